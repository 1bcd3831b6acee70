import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useCurrentUser } from '../../context/SessionContext';
import { SignOutButton } from '../../features/account/SignOutButton';

/** Replaces the whole app while the account is suspended or being deleted. */
export function InactiveAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { supportEmail } = useServices();
  const { status, suspensionReason } = useCurrentUser();
  const isSuspended = status === 'suspended';

  return (
    <ScrollContent>
      <EmptyState
        icon={ShieldAlert}
        title={t(isSuspended ? 'settings.suspendedTitle' : 'settings.deletingTitle')}
        message={
          isSuspended
            ? t('settings.suspendedMessage', { reason: suspensionReason, supportEmail })
            : t('settings.deletingMessage')
        }
      >
        {isSuspended && (
          <Button
            label={t('settings.support')}
            onPress={() => Linking.openURL(`mailto:${supportEmail}`)}
          />
        )}
        <SignOutButton />
      </EmptyState>
    </ScrollContent>
  );
}
