import { useMemo } from 'react';
import { createGuestSearch, sortGuests } from '../../domain/planning/guestSearch';
import type { Guest } from '../../domain/project/collections';

/** The guests whose name or phone matches `query`, ordered by given name. Memoize `guests`. */
export function useGuestSearch(guests: readonly Guest[], query: string): readonly Guest[] {
  const searchGuests = useMemo(() => createGuestSearch(sortGuests(guests)), [guests]);
  return useMemo(() => searchGuests(query), [searchGuests, query]);
}
