import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { AppNotification } from '../../domain/notifications/notification';
import { formatTimeAgo } from '../../i18n/formatting';
import { describeNotification } from '../../i18n/notifications/describeNotification';
import { getKindIcon } from './kindIcons';

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: AppNotification;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { kind, eventCount, isRead, updatedAt } = notification;
  return (
    <ListRow
      leading={<Avatar icon={getKindIcon(kind)} />}
      title={describeNotification(notification, t)}
      titleColor={isRead ? 'secondary' : 'ink'}
      subtitle={compact([
        eventCount > 1 && t('notifications.moreEvents', { count: eventCount - 1 }),
        formatTimeAgo(updatedAt),
      ]).join(' · ')}
      trailing={!isRead && <Badge label={t('notifications.unread')} />}
      onPress={onPress}
    />
  );
}
