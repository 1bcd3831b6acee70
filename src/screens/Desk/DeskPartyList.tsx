import { partition } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { Column } from '../../components/Layout';
import { SearchField } from '../../components/SearchField';
import { Segments } from '../../components/Segments';
import type { GuestSummary } from '../../domain/project/guest';
import { needsSeats } from '../../domain/project/seatingRules';
import { PartyRow } from '../../features/guests/PartyRow';
import { useGuestSearch } from '../../features/guests/useGuestSearch';
import { describeExpectedParty } from '../../i18n/desk/labels';
import { joinDetails } from '../../i18n/planning/labels';
import type { Desk, PartyStatus } from './useDesk';

const FILTERS = {
  all: ({ attendance, arrivedCount }) => attendance !== undefined || arrivedCount > 0,
  waiting: ({ attendance, arrivedCount }) =>
    attendance !== undefined && needsSeats(attendance) && arrivedCount < attendance.headcount,
  arrived: ({ arrivedCount }) => arrivedCount > 0,
} satisfies Record<string, (status: PartyStatus) => boolean>;

type DeskPartyListProps = {
  desk: Desk;
  summary: ReactNode;
  query: string;
  onQueryChange(query: string): void;
  onPick(guest: GuestSummary): void;
};

/** A search ignores the filter and covers every guest, since someone may come to the other family's reception. */
export function DeskPartyList({
  desk,
  summary,
  query,
  onQueryChange,
  onPick,
}: DeskPartyListProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  const matches = [
    ...useGuestSearch(desk.guests, query),
    ...useGuestSearch(desk.deletedGuests, query),
  ];
  const isSearching = query.trim() !== '';
  const [listedGuests, otherGuests] = partition(matches, guest =>
    FILTERS[isSearching ? 'all' : filter](desk.getPartyStatus(guest)),
  );

  function renderParty(guest: GuestSummary): ReactElement {
    const { attendance, table, arrivedCount } = desk.getPartyStatus(guest);
    return (
      <PartyRow
        guest={guest}
        detail={describeExpectedParty(attendance, t)}
        trailing={
          <Column gap="xs" style={styles.status}>
            {table && (
              <AppText variant="label" numberOfLines={2}>
                {table.label}
              </AppText>
            )}
            {arrivedCount > 0 && (
              <Badge tone="success" label={joinDetails(t('desk.arrived'), String(arrivedCount))} />
            )}
          </Column>
        }
        onPress={() => onPick(guest)}
      />
    );
  }

  // The summary is hidden during a search, so that the matches stay above the keyboard.
  const header = (
    <>
      <SearchField label={t('guests.search')} value={query} onChange={onQueryChange} />
      {!isSearching && (
        <>
          {summary}
          <Segments
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'waiting', label: t('desk.waiting') },
              { value: 'arrived', label: t('desk.arrived') },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
    </>
  );
  return (
    <ItemList
      items={isSearching ? [...listedGuests, ...otherGuests] : listedGuests}
      header={header}
      renderItem={renderParty}
      empty={
        <EmptyState
          icon={Users}
          title={t(isSearching ? 'guests.noMatchTitle' : 'desk.emptyTitle')}
          message={t(isSearching ? 'desk.noMatchMessage' : 'desk.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ status: { maxWidth: '35%', alignItems: 'flex-end' } });
