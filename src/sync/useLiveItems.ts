import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import type { DataSource } from '../api/Api';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../store/hooks';
import type { Loadable, PagedLoadable } from '../types/Loadable';
import { watchWithRetry } from './watchWithRetry';

export type LiveItems<Item> = Loadable<Item[]> & { isReconnecting: boolean };

type ListenerState<Item> = { sourceKey?: string; items?: Item[]; isDisconnected: boolean };

/**
 * Listens to `source` while mounted; a null source listens to nothing. The source is compared by
 * value. Items stay while only its `limit` changes, and while the connection is down.
 */
export function useLiveItems<Item>(source: DataSource<Item> | null): LiveItems<Item> {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const [state, setState] = useState<ListenerState<Item>>({ isDisconnected: false });
  const [attemptCount, retrySubscription] = useReducer((count: number) => count + 1, 0);
  const sourceKey = JSON.stringify({ ...source, limit: undefined });

  const subscribeToSource = useEffectEvent(() =>
    source
      ? watchWithRetry(api, () => source, {
          onItems: items => setState({ sourceKey, items, isDisconnected: false }),
          onDisconnect: () =>
            setState(previous => ({
              sourceKey,
              items: previous.sourceKey === sourceKey ? previous.items : undefined,
              isDisconnected: true,
            })),
        })
      : undefined,
  );
  useEffect(() => subscribeToSource(), [sourceKey, source?.limit, attemptCount]);

  const isCurrent = state.sourceKey === sourceKey;
  const isReconnecting = source !== null && (!isOnline || (isCurrent && state.isDisconnected));
  return {
    data: isCurrent ? state.items : undefined,
    error: isReconnecting ? { code: isOnline ? 'unreachable' : 'offline', params: {} } : undefined,
    refetch: retrySubscription,
    isReconnecting,
  };
}

const LIVE_PAGE_SIZE = 30;

/** Like `useLiveItems`, with a limit that grows by a page each time the list reaches its end. */
export function useLivePages<Item>(
  getSource: (limit: number) => DataSource<Item>,
): PagedLoadable<Item> {
  const [limit, setLimit] = useState(LIVE_PAGE_SIZE);
  const items = useLiveItems(getSource(limit));
  const hasNextPage = items.data?.length === limit;
  return {
    ...items,
    hasNextPage,
    fetchNextPage: () => hasNextPage && setLimit(limit + LIVE_PAGE_SIZE),
  };
}
