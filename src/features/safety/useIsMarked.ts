import { getMarkersSource } from '../../api/accountSources';
import { useSession } from '../../context/SessionContext';
import { getTargetKey, type MarkerList, type Target } from '../../domain/markers';
import { useLiveItems } from '../../sync/useLiveItems';

/** Listens to whether `target` is in the user's `list`. */
export function useIsMarked(list: MarkerList, target: Target | undefined): boolean {
  const { userId } = useSession();
  const { data: markers = [] } = useLiveItems(
    target ? { ...getMarkersSource(userId, list), documentId: getTargetKey(target) } : null,
  );
  return markers.length > 0;
}
