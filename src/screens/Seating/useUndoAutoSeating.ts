import { buildUnseat } from '../../domain/project/seatingRules';
import { useAppStore } from '../../store/hooks';
import { useSaveEach } from '../../store/projectHooks';
import { selectEntity } from '../../store/projectSelectors';

/** Returns a function that unseats `guestIds`, except those who have since been seated by hand. */
export function useUndoAutoSeating(
  projectId: string,
  ceremonyId: string,
): (guestIds: string[]) => Promise<void> {
  const store = useAppStore();
  const saveEach = useSaveEach(projectId);
  return guestIds => {
    const guests = guestIds.flatMap(
      id => selectEntity(store.getState(), projectId, 'guests', id) ?? [],
    );
    return saveEach(
      guests
        .filter(guest => guest.attendance[ceremonyId]?.isAutoSeated)
        .map(guest => buildUnseat(guest, ceremonyId)),
    );
  };
}
