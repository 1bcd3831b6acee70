import { useEffect, useEffectEvent, useReducer, useState } from 'react';
import type { DataSource } from '../api/Api';
import { useServices } from '../context/ServicesContext';
import { useIsOnline } from '../store/hooks';
import type { Loadable } from '../types/Loadable';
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
