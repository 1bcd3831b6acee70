import { useState } from 'react';
import type { DataSource } from '../api/Api';
import type { PagedLoadable } from '../types/Loadable';
import { useLiveItems } from './useLiveItems';

const PAGE_SIZE = 30;

/** Listens to the first page of `source`, and raises the listener's limit for each further page. */
export function useLivePages<Item>(source: DataSource<Item>): PagedLoadable<Item> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const items = useLiveItems({ ...source, limit });
  return {
    ...items,
    hasNextPage: items.data?.length === limit,
    fetchNextPage: () => items.data?.length === limit && setLimit(limit + PAGE_SIZE),
  };
}
