import { keyBy, xor } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import type { Guest } from '../../domain/project/collections';
import { canEdit } from '../../domain/project/permissions';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { useEntities } from '../../store/projectHooks';
import { GuestListHeader } from './GuestListHeader';
import { GuestListItem } from './GuestListItem';
import { GuestListMenu } from './GuestListMenu';
import { SelectionBar } from './SelectionBar';
import { useGuestListView } from './useGuestListView';

export const GuestsScreen = createProjectScreen(Guests);

function Guests({
  navigation,
  project: { id: projectId },
  member,
}: ProjectScreenProps<'Guests'>): ReactElement {
  const { t } = useTranslation();
  const view = useGuestListView(projectId);
  const tables = useEntities(projectId, 'tables');
  const tablesById = useMemo(() => keyBy(tables, table => table.id), [tables]);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isEditable = canEdit(member, 'planning');

  function pressGuest({ id: guestId }: Guest): void {
    if (selectedIds) {
      setSelectedIds(xor(selectedIds, [guestId]));
    } else {
      navigation.navigate('Guest', { projectId, guestId });
    }
  }

  const actions = selectedIds ? (
    <IconButton
      variant="outlined"
      icon={X}
      label={t('guestSelection.stop')}
      onPress={() => setSelectedIds(null)}
    />
  ) : (
    <GuestListMenu
      projectId={projectId}
      isEditable={isEditable}
      onStartSelection={() => setSelectedIds([])}
    />
  );
  const empty =
    view.allGuests.length > 0 ? (
      <EmptyState
        icon={SearchX}
        title={t('guests.noMatchTitle')}
        message={t('guests.noMatchMessage')}
      >
        <Button variant="secondary" label={t('guests.clearFilter')} onPress={view.resetView} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={Users}
        title={t('guests.emptyTitle')}
        message={t(isEditable ? 'guests.emptyMessage' : 'project.readOnlyEmpty')}
      >
        {isEditable && (
          <Button
            variant="secondary"
            label={t('guestImport.title')}
            onPress={() => navigation.navigate('ImportGuests', { projectId })}
          />
        )}
      </EmptyState>
    );
  return (
    <Screen
      title={
        selectedIds ? t('guestSelection.count', { count: selectedIds.length }) : t('guests.title')
      }
      actions={actions}
      footer={
        selectedIds && (
          <SelectionBar
            projectId={projectId}
            view={view}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
          />
        )
      }
    >
      <ItemList
        items={view.visibleGuests}
        header={<GuestListHeader view={view} />}
        empty={empty}
        renderItem={guest => (
          <GuestListItem
            guest={guest}
            ceremonies={view.visibleCeremonies}
            tablesById={tablesById}
            isSelected={selectedIds?.includes(guest.id)}
            onPress={() => pressGuest(guest)}
          />
        )}
      />
      {isEditable && !selectedIds && (
        <FloatingButton
          label={t('guests.add')}
          onPress={() =>
            navigation.navigate('EditGuest', {
              projectId,
              ceremonyId: view.ceremonyId || undefined,
            })
          }
        />
      )}
    </Screen>
  );
}
