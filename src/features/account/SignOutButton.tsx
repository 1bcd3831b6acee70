import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/ConfirmButton';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { useSignOut } from './useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useAppSelector(
    state => state.editQueue.entries.filter(entry => !entry.refusal).length,
  );
  const { pushService } = useServices();
  const isOnline = useIsOnline();
  const dataMessage =
    unsentCount > 0
      ? t('settings.signOutUnsent', { count: unsentCount })
      : t('settings.signOutMessage');
  const message =
    pushService && !isOnline
      ? `${dataMessage}\n\n${t('notifications.offlineSignOut')}`
      : dataMessage;

  return (
    <ConfirmButton
      variant="neutral"
      icon={LogOut}
      label={t('settings.signOut')}
      confirmation={{
        title: t('settings.signOutTitle'),
        message,
        confirmLabel: t('settings.signOut'),
      }}
      onPress={signOut}
    />
  );
}
