import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import type { Api, Unsubscribe } from '../../api/Api';
import { useServices } from '../../context/ServicesContext';
import { getRetryDelay } from '../../sync/backoff';
import { deleteStalePushToken } from './pushRegistration';

/**
 * Stops an account's notifications on this phone once its session has ended, for whatever reason.
 * `userId` is null while signed out, and undefined until the sign-in state is known.
 */
export function useNotificationCleanup(userId: string | null | undefined): void {
  const { api, device } = useServices();

  useEffect(() => {
    if (userId === null) {
      device.setScheduledNotifications([]).catch(console.error);
    }
  }, [device, userId]);

  useEffect(
    () => (userId === undefined ? undefined : startTokenCleanup(api, userId)),
    [api, userId],
  );
}

/** Tries whenever the phone is online, with back-off. Returns a function that stops it. */
function startTokenCleanup(api: Api, currentUserId: string | null): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function attemptDeletion(failureCount: number): void {
    deleteStalePushToken(api, currentUserId).catch(() => {
      clearTimeout(retryTimer);
      if (!isStopped) {
        retryTimer = setTimeout(
          () => attemptDeletion(failureCount + 1),
          getRetryDelay(failureCount),
        );
      }
    });
  }

  // The listener is also called once with the current state.
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== false) {
      attemptDeletion(0);
    }
  });

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    stopWatchingNetwork();
  };
}
