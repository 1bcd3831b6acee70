import { useLinkTo } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getNotificationsSource,
  getUnreadNotificationsSource,
} from '../../api/notificationSources';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LiveList } from '../../components/LiveList';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import type { AppNotification } from '../../domain/notifications/notification';
import { useLivePages } from '../../sync/useLiveItems';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { userId } = useSession();
  const linkTo = useLinkTo();
  const notifications = useLivePages(limit => getNotificationsSource(userId, limit));
  const hasUnread = notifications.data?.some(({ isRead }) => !isRead);

  function markRead({ id }: AppNotification): Promise<void> {
    return api.updateDocument(`users/${userId}/notifications/${id}`, { isRead: true });
  }

  async function markAllRead(): Promise<void> {
    await Promise.all((await api.fetchItems(getUnreadNotificationsSource(userId))).map(markRead));
  }

  function openNotification(notification: AppNotification): void {
    markRead(notification).catch(noop);
    linkTo(notification.link);
  }

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        hasUnread && (
          <IconButton
            variant="outlined"
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            onPress={markAllRead}
          />
        )
      }
    >
      <LiveList
        loadable={notifications}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
