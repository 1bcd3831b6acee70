import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { colors, radii } from '../../constants/theme';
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
      trailing={
        !isRead && (
          <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.primary },
});
