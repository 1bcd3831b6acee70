import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { countFreeSeats, type Party } from '../../domain/planning/seatingPlan';
import { canEdit } from '../../domain/project/permissions';
import { buildUnseat } from '../../domain/project/seatingRules';
import { PartyRow } from '../../features/guests/PartyRow';
import { SeatPartySheet } from '../../features/guests/SeatPartySheet';
import { useSeatGuest } from '../../features/guests/useSeatGuest';
import { useSeatingPlan } from '../../features/guests/useSeatingPlan';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import { useLeaveWhenDeleted } from '../../features/project/useLeaveWhenDeleted';
import { useEntity, useSaveEdit } from '../../store/projectHooks';
import { PartyPickerSheet } from './PartyPickerSheet';
import { TableDrawing } from './TableDrawing';

export const SeatingTableScreen = createProjectScreen(SeatingTable);

function SeatingTable({
  navigation,
  route: { params },
  member,
}: ProjectScreenProps<'SeatingTable'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, tableId } = params;
  const saveEdit = useSaveEdit(projectId);
  const seatGuest = useSeatGuest(projectId);
  const ceremonyId = useEntity(projectId, 'tables', tableId)?.ceremonyId ?? '';
  const { tables, unseatedParties } = useSeatingPlan(projectId, ceremonyId);
  const [isPicking, setIsPicking] = useState(false);
  const [openParty, setOpenParty] = useState<Party | null>(null);
  const plan = tables.find(({ id }) => id === tableId);
  const isEditable = canEdit(member, 'planning');
  useLeaveWhenDeleted(plan);

  if (!plan) {
    return <UnavailableScreen title={t('seating.table')} />;
  }

  function renderParty(party: Party): ReactElement {
    const unseatButton = (
      <IconButton
        icon={X}
        color="secondary"
        label={t('seating.unseat', { name: party.guest.name })}
        onPress={() => saveEdit(buildUnseat(party.guest, ceremonyId))}
      />
    );
    return (
      <PartyRow
        guest={party.guest}
        detail={party.rsvp === 'yes' ? undefined : t(`rsvp.${party.rsvp}`)}
        leading={null}
        trailing={<Badge label={t('common.people', { count: party.headcount })} />}
        actions={isEditable && unseatButton}
        onPress={isEditable ? () => setOpenParty(party) : undefined}
      />
    );
  }

  const freeSeatCount = countFreeSeats(plan);
  const header = (
    <>
      <SyncBanner />
      <TableDrawing capacity={plan.table.capacity} seatedCount={plan.seatedCount} size={168} />
      <AppText color="secondary" isCentered>
        {freeSeatCount > 0 ? t('seating.freeSeats', { count: freeSeatCount }) : t('seating.full')}
      </AppText>
    </>
  );
  const editButton = (
    <IconButton
      variant="outlined"
      icon={Pencil}
      label={t('seating.editTable')}
      onPress={() => navigation.navigate('EditTable', params)}
    />
  );
  return (
    <Screen title={plan.table.label} actions={isEditable && editButton}>
      <ItemList items={plan.parties} header={header} renderItem={renderParty} empty={null} />
      {isEditable && (
        <FloatingButton label={t('seating.addGuest')} onPress={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <PartyPickerSheet
          title={t('seating.addGuest')}
          parties={unseatedParties}
          tables={tables}
          onPick={guest => seatGuest(guest, plan.table)}
          onDismiss={() => setIsPicking(false)}
        />
      )}
      {openParty && (
        <SeatPartySheet
          projectId={projectId}
          ceremonyId={ceremonyId}
          party={openParty}
          onDismiss={() => setOpenParty(null)}
        />
      )}
    </Screen>
  );
}
