import { noop } from 'es-toolkit';
import { useCallback, useState, useSyncExternalStore } from 'react';
import type { DataSource } from '../api/Api';
import { useSession } from '../context/SessionContext';
import { useIsOnline } from '../store/hooks';
import type { Loadable, PagedLoadable } from '../types/Loadable';
import { getSourceKey } from './ListenerPool';

export type LiveItems<Item> = Loadable<Item[]> & { isReconnecting: boolean };

/**
 * Listens to `currentSource` while mounted; a null source listens to nothing. The source is compared
 * by value. Items stay while the connection is down.
 */
export function useLiveItems<Item>(currentSource: DataSource<Item> | null): LiveItems<Item> {
  const { listenerPool } = useSession();
  const isOnline = useIsOnline();
  const [source, setSource] = useState(currentSource);
  if (getSourceKey(source) !== getSourceKey(currentSource)) {
    setSource(currentSource);
  }

  const subscribeToSource = useCallback(
    (onChange: () => void) => (source ? listenerPool.addSubscriber(source, onChange) : noop),
    [listenerPool, source],
  );
  const { items, isDisconnected } = useSyncExternalStore(subscribeToSource, () =>
    listenerPool.getState(currentSource),
  );

  const isReconnecting = source !== null && (!isOnline || isDisconnected);
  return {
    data: items,
    error: isReconnecting ? { code: isOnline ? 'unreachable' : 'offline', params: {} } : undefined,
    refetch: () => listenerPool.restartListener(source),
    isReconnecting,
  };
}

const LIVE_PAGE_SIZE = 30;

/** Like `useLiveItems`, with a limit that grows by a page each time the list reaches its end. */
export function useLivePages<Item>(
  getSource: (limit: number) => DataSource<Item>,
): PagedLoadable<Item> {
  // The shorter list stays on screen until the longer one has loaded.
  const [{ limit, previousItems }, setPaging] = useState<{ limit: number; previousItems?: Item[] }>(
    {
      limit: LIVE_PAGE_SIZE,
    },
  );
  const { data, ...listener } = useLiveItems(getSource(limit));
  const hasNextPage = data?.length === limit;
  return {
    ...listener,
    data: data ?? previousItems,
    hasNextPage,
    fetchNextPage: () =>
      hasNextPage && setPaging({ limit: limit + LIVE_PAGE_SIZE, previousItems: data }),
  };
}
