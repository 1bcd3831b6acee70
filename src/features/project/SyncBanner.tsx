import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../store/hooks';
import { useConnectionError } from '../../store/projectHooks';

/** Reports refused edits or a lost connection. Renders nothing while all is in sync. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const connectionError = useConnectionError();
  const { entries, hasSendFailed } = useAppSelector(state => state.editQueue);
  const refusedCount = entries.filter(entry => entry.refusal).length;
  const action = { label: t('sync.view'), onPress: () => navigation.navigate('SyncStatus') };

  if (refusedCount > 0) {
    return (
      <Notice
        tone="danger"
        icon={TriangleAlert}
        message={t('sync.refusedCount', { count: refusedCount })}
        action={action}
      />
    );
  }
  if (!connectionError && !hasSendFailed) {
    return null;
  }
  return (
    <Notice
      tone="pending"
      icon={CloudOff}
      title={t(connectionError?.code === 'offline' ? 'sync.offline' : 'common.reconnecting')}
      message={
        entries.length > 0
          ? t('sync.unsentCount', { count: entries.length })
          : t('sync.canKeepEditing')
      }
      action={action}
    />
  );
}
