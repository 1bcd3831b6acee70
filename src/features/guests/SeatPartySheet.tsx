import { useNavigation } from '@react-navigation/native';
import Armchair from 'lucide-react-native/icons/armchair';
import Split from 'lucide-react-native/icons/split';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CheckMark } from '../../components/CheckRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SearchListSheet } from '../../components/SearchListSheet';
import { Sheet } from '../../components/Sheet';
import { useMountedSheet } from '../../components/useMountedSheet';
import { matchesName } from '../../domain/names';
import { getAddressedName } from '../../domain/invitation/invitation';
import { countFreeSeats, rankTables, type TablePlan } from '../../domain/planning/seatingPlan';
import { describeTableGuests } from '../../i18n/planning/labels';
import { SplitPartySheet, type PartySheetProps } from './SplitPartySheet';
import { useSeatGuest } from './useSeatGuest';
import { useSeatingPlan } from './useSeatingPlan';

/** Picks a table for a party, or goes on to split it. Open while mounted. */
export function SeatPartySheet(props: PartySheetProps): ReactElement {
  const { projectId, ceremonyId, party, onDismiss } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tables } = useSeatingPlan(projectId, ceremonyId);
  const seatGuest = useSeatGuest(projectId);
  const [query, setQuery] = useState('');
  // iOS presents one modal at a time, so the split sheet waits until this one is hidden.
  const [step, setStep] = useState<'picking' | 'splitRequested' | 'splitting'>('picking');
  const { sheetProps, closeAndRun } = useMountedSheet(
    step === 'picking' ? onDismiss : () => setStep('splitting'),
  );

  if (step === 'splitting') {
    return <SplitPartySheet {...props} />;
  }

  if (tables.length === 0) {
    return (
      <Sheet {...sheetProps} title={t('seating.assignTable')}>
        <EmptyState
          icon={Armchair}
          title={t('seating.emptyTitle')}
          message={t('seating.emptyMessage')}
        >
          <Button
            label={t('seating.addTables')}
            onPress={() =>
              closeAndRun(() => navigation.navigate('NewTables', { projectId, ceremonyId }))
            }
          />
        </EmptyState>
      </Sheet>
    );
  }

  function requestSplit(): void {
    setStep('splitRequested');
    sheetProps.onClose();
  }

  function renderTable(plan: TablePlan): ReactElement {
    const freeSeatCount = countFreeSeats(plan);
    const badge = (
      <Badge
        tone={freeSeatCount >= party.headcount ? 'success' : 'neutral'}
        label={
          freeSeatCount > 0 ? t('seating.freeSeats', { count: freeSeatCount }) : t('seating.full')
        }
      />
    );
    return (
      <ListRow
        title={plan.table.label}
        subtitle={describeTableGuests(plan, t)}
        trailing={plan.id === party.tableId ? <CheckMark role="radio" isChecked /> : badge}
        onPress={() => closeAndRun(() => seatGuest(party.guest, plan.table))}
      />
    );
  }

  return (
    <SearchListSheet
      {...sheetProps}
      title={t('seating.chooseTable', {
        name: getAddressedName(party.guest),
        count: party.headcount,
      })}
      search={{ label: t('seating.searchTables'), value: query, onChange: setQuery }}
      items={rankTables(tables, party).filter(plan =>
        matchesName(`${plan.table.label} ${describeTableGuests(plan, t)}`, query),
      )}
      renderItem={renderTable}
      emptyMessage={t('seating.noMatchingTables')}
      footer={
        party.headcount > 1 && (
          <Button
            variant="secondary"
            icon={Split}
            label={t('seating.split')}
            onPress={requestSplit}
          />
        )
      }
    />
  );
}
