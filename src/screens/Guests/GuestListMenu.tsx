import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '../../components/MenuButton';
import { useGuestCeremonies } from '../../features/guests/useGuestCeremonies';
import { useExportSpreadsheet } from '../../features/project/useExportSpreadsheet';
import { useEntities } from '../../store/projectHooks';
import { buildGuestSheet } from './guestSheet';

type GuestListMenuProps = { projectId: string; isEditable: boolean; onStartSelection(): void };

export function GuestListMenu({
  projectId,
  isEditable,
  onStartSelection,
}: GuestListMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guests = useEntities(projectId, 'guests');
  const ceremonies = useGuestCeremonies(projectId);
  const exportSpreadsheet = useExportSpreadsheet();

  const actions = compact([
    isEditable && {
      label: t('guestImport.title'),
      icon: FileUp,
      onPress: () => navigation.navigate('ImportGuests', { projectId }),
    },
    {
      label: t('guests.export'),
      icon: FileDown,
      onPress: () =>
        exportSpreadsheet(t('guests.exportFileName'), [buildGuestSheet(guests, ceremonies, t)]),
    },
    isEditable &&
      guests.length > 0 && {
        label: t('guestSelection.start'),
        icon: ListChecks,
        onPress: onStartSelection,
      },
    isEditable &&
      guests.length > 0 && {
        label: t('guests.sendInvitations'),
        icon: Send,
        onPress: () => navigation.navigate('SendInvitations', { projectId }),
      },
  ]);
  return (
    <MenuButton
      variant="outlined"
      title={t('guests.title')}
      label={t('guests.menu')}
      actions={actions}
    />
  );
}
