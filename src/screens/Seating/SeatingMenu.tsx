import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { MenuButton } from '../../components/MenuButton';
import { buildDelete } from '../../domain/edits/mutations';
import { countPeople, type SeatingPlan } from '../../domain/planning/seatingPlan';
import { usePrintActions } from '../../features/desk/usePrintActions';
import { useExportSpreadsheet } from '../../features/project/useExportSpreadsheet';
import { useSaveEach } from '../../store/projectHooks';
import { buildSeatingSheet } from './seatingSheet';
import { useUndoAutoSeating } from './useUndoAutoSeating';

type SeatingMenuProps = {
  projectId: string;
  ceremonyId: string;
  plan: SeatingPlan;
  isEditable: boolean;
  onSearch(): void;
};

export function SeatingMenu({
  projectId,
  ceremonyId,
  plan,
  isEditable,
  onSearch,
}: SeatingMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveEach = useSaveEach(projectId);
  const undoAutoSeating = useUndoAutoSeating(projectId, ceremonyId);
  const exportSpreadsheet = useExportSpreadsheet();
  const printActions = usePrintActions(projectId, ceremonyId);
  const autoSeatedParties = plan.parties.filter(party => party.isAutoSeated);
  const emptyTables = plan.tables.filter(table => table.seatedCount === 0);
  const deleteLabel = t('seating.deleteEmptyTables', { count: emptyTables.length });

  const readActions: SheetAction[] = [
    { label: t('seating.findGuest'), icon: Search, onPress: onSearch },
    {
      label: t('seating.export'),
      icon: FileDown,
      onPress: () => exportSpreadsheet(t('seating.exportFileName'), [buildSeatingSheet(plan, t)]),
    },
    ...printActions,
  ];
  const editActions: SheetAction[] = compact([
    {
      label: t('seating.addTables'),
      icon: Plus,
      onPress: () => navigation.navigate('NewTables', { projectId, ceremonyId }),
    },
    autoSeatedParties.length > 0 && {
      label: t('autoSeating.undo'),
      icon: Undo,
      confirmation: {
        title: t('autoSeating.undo'),
        message: t('autoSeating.undoMessage', { count: countPeople(autoSeatedParties) }),
        confirmLabel: t('common.undo'),
      },
      onPress: () => undoAutoSeating(autoSeatedParties.map(party => party.id)),
    },
    emptyTables.length > 0 && {
      label: deleteLabel,
      icon: Trash,
      isDestructive: true,
      confirmation: {
        title: deleteLabel,
        message: t('seating.deleteEmptyMessage'),
        confirmLabel: t('common.delete'),
      },
      onPress: () => saveEach(emptyTables.map(({ id }) => buildDelete('tables', id))),
    },
  ]);
  return (
    <MenuButton
      variant="outlined"
      title={t('seating.title')}
      actions={isEditable ? [...readActions, ...editActions] : readActions}
    />
  );
}
