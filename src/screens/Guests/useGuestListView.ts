import { useMemo, useState } from 'react';
import {
  EMPTY_GUEST_FILTER,
  getRsvpTotals,
  matchesGuestFilter,
  type GuestFilter,
  type RsvpTotals,
} from '../../domain/planning/guestList';
import type { Ceremony, Guest } from '../../domain/project/collections';
import { getAttendance } from '../../domain/project/guest';
import { ALL_CEREMONIES } from '../../features/guests/CeremonyPicker';
import { useGuestCeremonies } from '../../features/guests/useGuestCeremonies';
import { useGuestSearch } from '../../features/guests/useGuestSearch';
import { useEntities } from '../../store/projectHooks';

export type GuestListView = {
  allGuests: readonly Guest[];
  visibleGuests: Guest[];
  ceremonies: Ceremony[];
  /** The chosen ceremony, or all of them. */
  visibleCeremonies: Ceremony[];
  /** Follow the ceremony and every filter but the reply. */
  totals: RsvpTotals;
  ceremonyId: string;
  query: string;
  filter: GuestFilter;
  setCeremonyId(ceremonyId: string): void;
  setQuery(query: string): void;
  updateFilter(patch: Partial<GuestFilter>): void;
  resetView(): void;
};

export function useGuestListView(projectId: string): GuestListView {
  const allGuests = useEntities(projectId, 'guests');
  const ceremonies = useGuestCeremonies(projectId);
  const [chosenCeremonyId, setCeremonyId] = useState(ALL_CEREMONIES);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_GUEST_FILTER);
  const ceremony = ceremonies.find(({ id }) => id === chosenCeremonyId);

  const visibleCeremonies = useMemo(
    () => (ceremony ? [ceremony] : ceremonies),
    [ceremony, ceremonies],
  );
  const ceremonyGuests = useMemo(
    () => (ceremony ? allGuests.filter(guest => getAttendance(guest, ceremony.id)) : allGuests),
    [allGuests, ceremony],
  );
  const matches = useGuestSearch(ceremonyGuests, query);
  const visibleGuests = useMemo(
    () => matches.filter(guest => matchesGuestFilter(guest, filter, visibleCeremonies)),
    [matches, filter, visibleCeremonies],
  );
  const totals = useMemo(() => {
    const totalsFilter = { ...filter, rsvp: null };
    return getRsvpTotals(
      ceremonyGuests.filter(guest => matchesGuestFilter(guest, totalsFilter, visibleCeremonies)),
      visibleCeremonies,
    );
  }, [ceremonyGuests, filter, visibleCeremonies]);

  return {
    allGuests,
    visibleGuests,
    ceremonies,
    visibleCeremonies,
    totals,
    ceremonyId: ceremony?.id ?? ALL_CEREMONIES,
    query,
    filter,
    setCeremonyId,
    setQuery,
    updateFilter: patch => setFilter({ ...filter, ...patch }),
    resetView() {
      setCeremonyId(ALL_CEREMONIES);
      setQuery('');
      setFilter(EMPTY_GUEST_FILTER);
    },
  };
}
