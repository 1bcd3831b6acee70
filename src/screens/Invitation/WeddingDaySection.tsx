import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../context/ServicesContext';
import type { InvitationSettings } from '../../domain/invitation/invitation';
import { useCallOperation } from '../../store/useCallOperation';

export function WeddingDaySection({
  projectId,
  settings,
}: {
  projectId: string;
  settings: InvitationSettings;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mediaStore } = useServices();
  const callOperation = useCallOperation();

  function updateSettings(changes: Partial<InvitationSettings>): Promise<void> {
    return callOperation('invitation.updateSettings', { projectId, settings: changes });
  }

  return (
    <Section title={t('invitation.weddingDay')}>
      <SwitchRow
        icon={Armchair}
        title={t('invitation.showTables')}
        subtitle={t('invitation.showTablesHint')}
        value={settings.showsTables}
        onChange={showsTables => updateSettings({ showsTables })}
      />
      <SwitchRow
        icon={Camera}
        title={t('invitation.allowUploads')}
        subtitle={t(mediaStore ? 'invitation.allowUploadsHint' : 'errors.serviceUnavailable')}
        isDisabled={!mediaStore}
        value={settings.allowsGuestUploads}
        onChange={allowsGuestUploads => updateSettings({ allowsGuestUploads })}
      />
      <ListRow
        icon={Images}
        title={t('invitation.guestPhotos')}
        onPress={() => navigation.navigate('ProjectAlbums', { projectId })}
      />
    </Section>
  );
}
