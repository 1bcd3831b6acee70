import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getUnreadNotificationsSource } from '../../api/notificationSources';
import { CountBadge, MAX_BADGE_COUNT } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { useSession } from '../../context/SessionContext';
import { useLiveItems } from '../../sync/useLiveItems';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const count =
    useLiveItems(getUnreadNotificationsSource(userId, MAX_BADGE_COUNT + 1)).data?.length ?? 0;

  return (
    <View>
      <IconButton
        icon={Bell}
        label={t('notifications.bell', { count })}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
