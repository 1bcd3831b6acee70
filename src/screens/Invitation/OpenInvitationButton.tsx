import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** Leads to the invitation's home, which has the link and every way to send it. */
export function OpenInvitationButton({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon={Send}
      label={t('guests.sendInvitations')}
      onPress={() => navigation.navigate('InvitationHome', { projectId }, { pop: true })}
    />
  );
}
