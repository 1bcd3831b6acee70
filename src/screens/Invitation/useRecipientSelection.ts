import { useMemo, useState } from 'react';
import { matchesRecipientFilter, type RecipientFilter } from '../../domain/invitation/sending';
import type { Guest } from '../../domain/project/collections';
import { useGuestSearch } from '../../features/guests/useGuestSearch';
import { useCeremonies, useEntities } from '../../store/projectHooks';

type RecipientSelection = {
  filter: RecipientFilter;
  /** Also clears the selection. */
  changeFilter(filter: RecipientFilter): void;
  query: string;
  setQuery(query: string): void;
  visibleGuests: readonly Guest[];
  selectedIds: ReadonlySet<string>;
  setSelected(guests: readonly Guest[], isSelected: boolean): void;
  replaceSelection(guestIds: string[]): void;
};

export function useRecipientSelection(projectId: string): RecipientSelection {
  const guests = useEntities(projectId, 'guests');
  const ceremonies = useCeremonies(projectId);
  const [filter, setFilter] = useState<RecipientFilter>('notSent');
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const filteredGuests = useMemo(
    () => guests.filter(guest => matchesRecipientFilter(guest, ceremonies, filter)),
    [guests, ceremonies, filter],
  );

  return {
    filter,
    query,
    setQuery,
    selectedIds,
    visibleGuests: useGuestSearch(filteredGuests, query),
    changeFilter(newFilter) {
      setFilter(newFilter);
      setSelectedIds(new Set());
    },
    setSelected(changedGuests, isSelected) {
      const ids = new Set(selectedIds);
      changedGuests.forEach(({ id }) => (isSelected ? ids.add(id) : ids.delete(id)));
      setSelectedIds(ids);
    },
    replaceSelection: guestIds => setSelectedIds(new Set(guestIds)),
  };
}
