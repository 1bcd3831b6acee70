import { partition } from 'es-toolkit';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/toasts';
import { useSession } from '../../context/SessionContext';
import {
  buildProposalEdits,
  listProposedParties,
  proposeSeating,
} from '../../domain/planning/autoSeating';
import { getAddressedName } from '../../domain/invitation/invitation';
import {
  countPeople,
  countTablesNeeded,
  getCommonCapacity,
  type Party,
} from '../../domain/planning/seatingPlan';
import { canEdit } from '../../domain/project/permissions';
import { SplitPartySheet } from '../../features/guests/SplitPartySheet';
import { useSeatingPlan } from '../../features/guests/useSeatingPlan';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { ProposedTableCard } from './ProposedTableCard';
import { useUndoAutoSeating } from './useUndoAutoSeating';

const MAX_OVERSIZED_NOTICES = 3;

export const AutoSeatingScreen = createProjectScreen(AutoSeating, 'planning', canEdit);

/** Previews a proposal. Nothing is saved until it is applied. */
function AutoSeating({
  navigation,
  route: { params },
}: ProjectScreenProps<'AutoSeating'>): ReactElement {
  const { t } = useTranslation();
  const { editQueue } = useSession();
  const { tables, unseatedParties } = useSeatingPlan(params.projectId, params.ceremonyId);
  const undoAutoSeating = useUndoAutoSeating(params.projectId, params.ceremonyId);
  const [includesUnanswered, setIncludesUnanswered] = useState(true);
  const [partyToSplit, setPartyToSplit] = useState<Party | null>(null);

  const proposal = useMemo(
    () =>
      proposeSeating(
        unseatedParties.filter(party => includesUnanswered || party.rsvp !== 'none'),
        tables,
      ),
    [unseatedParties, includesUnanswered, tables],
  );
  const proposedParties = proposal.tables.flatMap(listProposedParties);
  const peopleCount = countPeople(proposedParties);
  const capacity = getCommonCapacity(tables);
  const maxCapacity = Math.max(capacity, ...tables.map(({ table }) => table.capacity));
  const [oversizedParties, waitingParties] = partition(
    proposal.unseatedParties,
    party => party.headcount > maxCapacity,
  );

  async function applyProposal(): Promise<void> {
    await editQueue.enqueueEdits(params.projectId, buildProposalEdits(proposal));
    navigation.goBack();
    showToast(t('autoSeating.applied', { count: peopleCount }), {
      action: {
        label: t('common.undo'),
        onPress: () => undoAutoSeating(proposedParties.map(party => party.id)),
      },
    });
  }

  const header = (
    <>
      <AppText variant="small" color="secondary">
        {t('autoSeating.explanation')}
      </AppText>
      <SwitchRow
        title={t('autoSeating.includeUnanswered')}
        value={includesUnanswered}
        onChange={setIncludesUnanswered}
      />
      {waitingParties.length > 0 && (
        <Notice
          message={t('autoSeating.needsTables', {
            peopleCount: countPeople(waitingParties),
            count: countTablesNeeded(waitingParties, capacity),
          })}
          action={{
            label: t('seating.addTables'),
            onPress: () => navigation.navigate('NewTables', params),
          }}
        />
      )}
      {oversizedParties.slice(0, MAX_OVERSIZED_NOTICES).map(party => (
        <Notice
          key={party.id}
          message={t('autoSeating.oversizedParty', {
            name: getAddressedName(party.guest),
            count: party.headcount,
          })}
          action={{ label: t('seating.split'), onPress: () => setPartyToSplit(party) }}
        />
      ))}
    </>
  );
  return (
    <Screen
      title={t('autoSeating.title')}
      footer={
        peopleCount > 0 && (
          <Button
            label={t('autoSeating.apply', { peopleCount, count: proposal.tables.length })}
            onPress={applyProposal}
          />
        )
      }
    >
      <ItemList
        items={proposal.tables}
        header={header}
        hasGaps
        renderItem={plan => <ProposedTableCard plan={plan} />}
        empty={
          <EmptyState
            icon={WandSparkles}
            title={t('autoSeating.emptyTitle')}
            message={t('autoSeating.emptyMessage')}
          />
        }
      />
      {partyToSplit && (
        <SplitPartySheet {...params} party={partyToSplit} onDismiss={() => setPartyToSplit(null)} />
      )}
    </Screen>
  );
}
