import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useSession } from '../context/SessionContext';
import type { Mutation } from '../domain/edits/edit';
import type { ErrorDetails } from '../domain/errors';
import { sortCeremonies } from '../domain/project/ceremony';
import type { Ceremony, CollectionName, Entity, Project } from '../domain/project/collections';
import type { Member } from '../domain/project/project';
import { useAppSelector, useIsOnline } from './hooks';
import { selectEntities, selectEntity, selectProjects } from './projectSelectors';

export function useProjects(): Project[] {
  return useAppSelector(selectProjects, shallowEqual);
}

export function useProject(projectId: string): Project | undefined {
  return useEntity(projectId, 'projects', projectId);
}

/** The signed-in user's membership, for the functions of `domain/project/permissions`. */
export function useMember(projectId: string): Member | undefined {
  const { userId } = useSession();
  return useProject(projectId)?.members[userId];
}

export function useEntities<Name extends CollectionName>(
  projectId: string,
  collection: Name,
): readonly Entity<Name>[] {
  return useAppSelector(state => selectEntities(state, projectId, collection));
}

export function useEntity<Name extends CollectionName>(
  projectId: string,
  collection: Name,
  id: string | null | undefined,
): Entity<Name> | undefined {
  return useAppSelector(state => (id ? selectEntity(state, projectId, collection, id) : undefined));
}

/** In chronological order. */
export function useCeremonies(projectId: string): Ceremony[] {
  const ceremonies = useEntities(projectId, 'ceremonies');
  return useMemo(() => sortCeremonies(ceremonies), [ceremonies]);
}

/**
 * Returns a function that saves its mutations as one atomic edit. It resolves once the edit is
 * stored on the phone, and rejects with an `AppError` when a rule refuses it.
 */
export function useSaveEdit(projectId: string): (...mutations: Mutation[]) => Promise<void> {
  const { editQueue } = useSession();
  return useMemo(
    () =>
      async (...mutations) => {
        await editQueue.enqueueEdits(projectId, [mutations]);
      },
    [editQueue, projectId],
  );
}

/** Like `useSaveEdit`, for any number of independent mutations: the server may refuse one and apply the others. */
export function useSaveEach(projectId: string): (mutations: Mutation[]) => Promise<void> {
  const { editQueue } = useSession();
  return async mutations => {
    await editQueue.enqueueEdits(
      projectId,
      mutations.map(mutation => [mutation]),
    );
  };
}

/** Why Firestore cannot be reached, or undefined while it can. Listeners reconnect by themselves. */
export function useConnectionError(): ErrorDetails | undefined {
  const isOnline = useIsOnline();
  const isConnected = useAppSelector(state => state.projects.isConnected);
  return isOnline && isConnected
    ? undefined
    : { code: isOnline ? 'unreachable' : 'offline', params: {} };
}
