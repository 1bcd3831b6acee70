import { useSyncExternalStore } from 'react';
import { useSession } from '../../context/SessionContext';

const EMPTY_SELECTION: string[] = [];
const selectionsByUserId = new Map<string, string[]>();
const listeners = new Set<() => void>();

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The ids of the packages selected for comparison. All screens share them until the app closes. */
export function useComparedIds(): [string[], (packageIds: string[]) => void] {
  const { userId } = useSession();
  const comparedIds = useSyncExternalStore(
    addListener,
    () => selectionsByUserId.get(userId) ?? EMPTY_SELECTION,
  );

  function setComparedIds(packageIds: string[]): void {
    selectionsByUserId.set(userId, packageIds);
    listeners.forEach(listener => listener());
  }

  return [comparedIds, setComparedIds];
}
