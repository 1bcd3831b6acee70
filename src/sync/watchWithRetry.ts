import type { DatabaseApi, DataSource, Observer, Unsubscribe } from '../api/Api';
import { getRetryDelay } from './backoff';

/** Listens to `getSource()` and subscribes again, with back-off, whenever the listener fails. */
export function watchWithRetry<Item>(
  api: Pick<DatabaseApi, 'watchItems'>,
  getSource: () => DataSource<Item>,
  observer: Omit<Observer<Item>, 'onError'>,
): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribeToSource();

  function subscribeToSource(): Unsubscribe {
    return api.watchItems(getSource(), {
      onItems(items, changedItems) {
        failureCount = 0;
        observer.onItems(items, changedItems);
      },
      onDisconnect: observer.onDisconnect,
      onError() {
        failureCount += 1;
        retryTimer = setTimeout(() => {
          unsubscribe = subscribeToSource();
        }, getRetryDelay(failureCount));
        // Called last, because it may unsubscribe.
        observer.onDisconnect();
      },
    });
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
