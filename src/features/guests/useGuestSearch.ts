import { useMemo } from 'react';
import { createGuestSearch, sortGuests } from '../../domain/planning/guestSearch';
import type { GuestSummary } from '../../domain/project/guest';

/** The guests whose name or phone matches `query`, ordered by given name. Memoize `guests`. */
export function useGuestSearch<Item extends GuestSummary>(
  guests: readonly Item[],
  query: string,
): readonly Item[] {
  const searchGuests = useMemo(() => createGuestSearch(sortGuests(guests)), [guests]);
  return useMemo(() => searchGuests(query), [searchGuests, query]);
}
