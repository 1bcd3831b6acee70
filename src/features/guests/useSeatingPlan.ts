import { useMemo } from 'react';
import { sortGuests } from '../../domain/planning/guestSearch';
import { getSeatingPlan, type SeatingPlan } from '../../domain/planning/seatingPlan';
import { useEntities } from '../../store/projectHooks';

/** One ceremony's tables and parties, the parties ordered by given name. */
export function useSeatingPlan(projectId: string, ceremonyId: string): SeatingPlan {
  const guests = useEntities(projectId, 'guests');
  const tables = useEntities(projectId, 'tables');
  return useMemo(
    () => getSeatingPlan(ceremonyId, sortGuests(guests), tables),
    [ceremonyId, guests, tables],
  );
}
