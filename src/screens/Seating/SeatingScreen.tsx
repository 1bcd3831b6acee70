import Armchair from 'lucide-react-native/icons/armchair';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { getMainCeremony } from '../../domain/planning/guestList';
import { canEdit } from '../../domain/project/permissions';
import { CeremonyPicker } from '../../features/guests/CeremonyPicker';
import { SeatPartySheet } from '../../features/guests/SeatPartySheet';
import { useGuestCeremonies } from '../../features/guests/useGuestCeremonies';
import { useSeatingPlan } from '../../features/guests/useSeatingPlan';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { PartyPickerSheet } from './PartyPickerSheet';
import { SeatingBoard } from './SeatingBoard';
import { SeatingMenu } from './SeatingMenu';
import { SeatingSummary } from './SeatingSummary';

export const SeatingScreen = createProjectScreen(Seating);

function Seating({ navigation, project, member }: ProjectScreenProps<'Seating'>): ReactElement {
  const { t } = useTranslation();
  const ceremonies = useGuestCeremonies(project.id);
  const [chosenCeremonyId, setChosenCeremonyId] = useState<string>();
  const [isSearching, setIsSearching] = useState(false);
  const [openPartyId, setOpenPartyId] = useState<string | null>(null);
  const ceremony =
    ceremonies.find(({ id }) => id === chosenCeremonyId) ??
    getMainCeremony(ceremonies, project.weddingDate);
  const params = { projectId: project.id, ceremonyId: ceremony?.id ?? '' };
  const plan = useSeatingPlan(project.id, params.ceremonyId);
  const openParty = plan.parties.find(({ id }) => id === openPartyId);
  const isEditable = canEdit(member, 'planning');

  const header = (
    <>
      <SyncBanner />
      <CeremonyPicker
        ceremonies={ceremonies}
        value={params.ceremonyId}
        onChange={setChosenCeremonyId}
      />
      <SeatingSummary
        {...params}
        title={ceremony?.title ?? ''}
        plan={plan}
        isEditable={isEditable}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon={Armchair}
      title={t('seating.emptyTitle')}
      message={t(isEditable ? 'seating.emptyMessage' : 'project.readOnlyEmpty')}
    >
      {isEditable && (
        <Button
          label={t('seating.addTables')}
          onPress={() => navigation.navigate('NewTables', params)}
        />
      )}
    </EmptyState>
  );
  return (
    <Screen
      title={t('seating.title')}
      actions={
        plan.tables.length > 0 && (
          <SeatingMenu
            {...params}
            plan={plan}
            isEditable={isEditable}
            onSearch={() => setIsSearching(true)}
          />
        )
      }
    >
      <SeatingBoard
        projectId={project.id}
        plan={plan}
        header={header}
        empty={empty}
        onPressParty={isEditable ? ({ id }) => setOpenPartyId(id) : undefined}
      />
      {isSearching && (
        <PartyPickerSheet
          title={t('seating.findGuest')}
          parties={plan.parties}
          tables={plan.tables}
          onPick={({ id }) =>
            isEditable
              ? setOpenPartyId(id)
              : navigation.navigate('Guest', { projectId: project.id, guestId: id })
          }
          onDismiss={() => setIsSearching(false)}
        />
      )}
      {openParty && (
        <SeatPartySheet {...params} party={openParty} onDismiss={() => setOpenPartyId(null)} />
      )}
    </Screen>
  );
}
