import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { escape, identity } from 'es-toolkit';
import { Platform } from 'react-native';
import { colors } from '../constants/theme';
import { i18n } from '../i18n';
import type { Device } from '../services/Device';
import type { PushMessage } from '../services/PushService';

let pressListener: ((link: string) => void) | null = null;
/** The link of a notification that was pressed before anything listened. */
let pendingLink: string | null = null;

// Registered at load, because a press can be reported before React has mounted.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(async event => handleEvent(event));
// iOS reports the notification that launched the app as an ordinary press.
if (Platform.OS === 'android') {
  void notifee
    .getInitialNotification()
    .then(initial => reportPress(initial?.notification.data?.link));
}

export const requestNotificationPermission: Device['requestNotificationPermission'] = async () =>
  (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;

export const showNotification: Device['showNotification'] = async message => {
  await notifee.displayNotification(await buildNotification(message));
};

export const setScheduledNotifications: Device['setScheduledNotifications'] =
  async notifications => {
    await notifee.cancelTriggerNotifications();
    // notifee rejects a trigger in the past.
    for (const { id, showAt, ...message } of notifications.filter(
      notification => notification.showAt > Date.now(),
    )) {
      await notifee.createTriggerNotification(
        { ...(await buildNotification(message)), id },
        { type: TriggerType.TIMESTAMP, timestamp: showAt },
      );
    }
  };

export const onNotificationPress: Device['onNotificationPress'] = listener => {
  pressListener = listener;
  reportPress(pendingLink);
  return () => {
    pressListener = null;
  };
};

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    reportPress(detail.notification?.data?.link);
  }
}

function reportPress(link: unknown): void {
  if (typeof link === 'string') {
    pendingLink = pressListener ? null : link;
    pressListener?.(link);
  }
}

async function buildNotification({ title, body, link }: PushMessage): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'activity',
    name: i18n.t('notifications.title'),
  });
  // On Android, notifee renders the title and the body as HTML.
  const toPlainText = Platform.OS === 'android' ? escape : identity;
  return {
    title: toPlainText(title),
    body: toPlainText(body),
    data: { link },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: { id: 'default' },
    },
  };
}
