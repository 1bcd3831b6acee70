import { useMemo } from 'react';
import { listGuestCeremonies } from '../../domain/planning/guestList';
import type { Ceremony } from '../../domain/project/collections';
import { useCeremonies, useEntities } from '../../store/projectHooks';

/** The ceremonies that have a guest list, in chronological order. */
export function useGuestCeremonies(projectId: string): Ceremony[] {
  const ceremonies = useCeremonies(projectId);
  const guests = useEntities(projectId, 'guests');
  return useMemo(() => listGuestCeremonies(ceremonies, guests), [ceremonies, guests]);
}
