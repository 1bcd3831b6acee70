import { useLinkTo } from '@react-navigation/native';
import { isEqual, Mutex, noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useCurrentUser } from '../../context/SessionContext';
import { listUpcomingReminders } from '../../domain/notifications/paymentReminders';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { selectEntities } from '../../store/projectSelectors';
import { runExclusive } from '../../utils/runExclusive';
import { registerPushToken } from './pushRegistration';

// Overlapping calls could schedule a reminder that a later call has cancelled.
const schedulingMutex = new Mutex();

/** Connects push, local payment reminders and notification taps while the user is signed in. */
export function useDeviceNotifications(): void {
  const { device } = useServices();
  const linkTo = useLinkTo();
  useEffect(() => device.onNotificationPress(linkTo), [device, linkTo]);
  usePushMessages();
  usePaymentReminders();
}

function usePushMessages(): void {
  const { api, device, pushService } = useServices();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();

  useEffect(
    () => pushService?.onMessage(message => device.showNotification(message).catch(console.error)),
    [device, pushService],
  );

  useEffect(() => {
    if (!pushService || !isOnline) {
      return undefined;
    }
    let isStopped = false;
    const registerToken = async (): Promise<void> => {
      const token =
        (await device.requestNotificationPermission()) && (await pushService.register());
      if (token && !isStopped) {
        await registerPushToken(api, { userId, token });
      }
    };
    // A registration ends with its sign-in, which a password change replaces.
    // A failed attempt is repeated on the next reconnect, launch or ID token.
    const stopWatching = api.watchIdToken(() => registerToken().catch(noop));
    return () => {
      isStopped = true;
      stopWatching();
    };
  }, [api, device, pushService, userId, isOnline]);
}

/** The store holds only payments that the user may see, so losing the money grant cancels these too. */
function usePaymentReminders(): void {
  const { t } = useTranslation();
  const { device } = useServices();
  const isDisabled = useCurrentUser().settings.disabledNotificationKinds.includes('paymentDue');
  const reminders = useAppSelector(state => {
    const payments = Object.keys(state.projects.byId).flatMap(projectId =>
      selectEntities(state, projectId, 'payments').map(payment => ({ projectId, payment })),
    );
    return isDisabled ? [] : listUpcomingReminders(payments, Date.now());
  }, isEqual);

  useEffect(() => {
    async function scheduleReminders(): Promise<void> {
      if (reminders.length > 0) {
        await device.requestNotificationPermission();
      }
      await device.setScheduledNotifications(
        reminders.map(({ subject, ...reminder }) => ({
          ...reminder,
          title: t('common.appName'),
          body: t('notifications.paymentTomorrow', { subject }),
        })),
      );
    }
    runExclusive(schedulingMutex, scheduleReminders).catch(console.error);
  }, [device, reminders, t]);
}
