import { uniqBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n';
import type { Loadable, PagedLoadable } from '../types/Loadable';
import { ItemList, type ItemListProps } from './ItemList';
import { LoadableView, LoadingState } from './LoadableView';
import { Notice } from './Notice';

type LoadableListProps<Item> = Omit<ItemListProps<Item>, 'items'> & {
  loadable: Loadable<Item[]> & Partial<PagedLoadable<Item>>;
};

/** An `ItemList` of remote data, with loading and error states, pull to refresh and paging. */
export function LoadableList<Item extends { id: string }>({
  loadable,
  header,
  empty,
  ...listProps
}: LoadableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, refetch, hasNextPage, fetchNextPage } = loadable;
  // An item whose sort value changes between two requests can arrive on two pages.
  const items = useMemo(() => uniqBy(data ?? [], item => item.id), [data]);

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  function renderStaleNotice(onRetry: () => unknown): ReactElement | undefined {
    return (
      data &&
      error && (
        <Notice
          tone="pending"
          message={translateError(error)}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )
    );
  }

  const headerNotice = renderStaleNotice(refetch);
  return (
    <ItemList
      items={items}
      header={
        header || headerNotice ? (
          <>
            {header}
            {headerNotice}
          </>
        ) : null
      }
      empty={hasNextPage ? null : <LoadableView loadable={loadable}>{() => empty}</LoadableView>}
      refreshing={isRefreshing}
      onRefresh={refreshItems}
      onEndReached={error ? undefined : fetchNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={
        hasNextPage && fetchNextPage ? (renderStaleNotice(fetchNextPage) ?? <LoadingState />) : null
      }
      {...listProps}
    />
  );
}
