import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { QueuedEdit } from '../db/editQueueStorage';
import { applyEdit, type Editor } from '../domain/edits/applyEdit';
import { ProjectDraft, type ProjectReader } from '../domain/edits/ProjectDraft';
import { RecordIndex } from '../domain/edits/RecordIndex';
import type { CollectionName, Entity, EntityRecord, Project } from '../domain/project/collections';
import type { RootState } from './createStore';
import type { CollectionState, ProjectState } from './projectsSlice';

type Records = CollectionState['records'];

const NO_RECORDS: Records = {};
const NO_PROJECT: ProjectState = {};

const isLive = (record: EntityRecord): boolean => !record.isDeleted;
const listLiveRecords = weakMapMemoize((records: Records) => Object.values(records).filter(isLive));
const getRecordIndex = weakMapMemoize(
  (records: Records) => new RecordIndex(Object.values(records)),
);

function getRecords(project: ProjectState | undefined, collection: CollectionName): Records {
  return project?.[collection]?.records ?? NO_RECORDS;
}

function createReader(project: ProjectState): ProjectReader {
  return {
    getRecord: (collection, id) => getRecords(project, collection)[id],
    findRecords: (collection, path, value) =>
      getRecordIndex(getRecords(project, collection)).findRecords(path, value),
    countEntities: collection => listLiveRecords(getRecords(project, collection)).length,
  };
}

export function getEditor(draft: ProjectDraft, projectId: string, userId: string): Editor {
  return { userId, member: draft.getEntity('projects', projectId)?.members[userId] };
}

const overlayPendingEdits = weakMapMemoize(
  (project: ProjectState, entries: QueuedEdit[], projectId: string, userId: string) => {
    const draft = new ProjectDraft(createReader(project));
    const editor = getEditor(draft, projectId, userId);
    entries
      .filter(entry => entry.projectId === projectId && !entry.refusal)
      .forEach(({ edit }) => applyEdit(draft, edit, editor));
    return draft;
  },
);

/** The server's state with the pending edits laid over it. Treat the result as read-only. */
export function selectProjectView(state: RootState, projectId: string): ProjectDraft {
  return overlayPendingEdits(
    state.projects.byId[projectId] ?? NO_PROJECT,
    state.editQueue.entries,
    projectId,
    state.session.user?.id ?? '',
  );
}

const listViewEntities = weakMapMemoize(
  (view: ProjectDraft, records: Records, collection: CollectionName) => {
    const changes = view.listChangedRecords().filter(change => change.collection === collection);
    const changedRecords = Object.fromEntries(changes.map(({ record }) => [record.id, record]));
    return listLiveRecords(changes.length > 0 ? { ...records, ...changedRecords } : records);
  },
);

/** The array keeps its identity until the collection changes. Its order is not meaningful. */
export function selectEntities<Name extends CollectionName>(
  state: RootState,
  projectId: string,
  collection: Name,
): readonly Entity<Name>[] {
  const records = getRecords(state.projects.byId[projectId], collection);
  return listViewEntities(
    selectProjectView(state, projectId),
    records,
    collection,
  ) as Entity<Name>[];
}

export function selectEntity<Name extends CollectionName>(
  state: RootState,
  projectId: string,
  collection: Name,
  id: string,
): Entity<Name> | undefined {
  return selectProjectView(state, projectId).getEntity(collection, id);
}

/** Returns a new array on each call; select it with `shallowEqual`. */
export function selectProjects(state: RootState): Project[] {
  return Object.keys(state.projects.byId)
    .flatMap(projectId => selectEntity(state, projectId, 'projects', projectId) ?? [])
    .sort((a, b) => a.weddingDate.localeCompare(b.weddingDate));
}

/** The latest queued edit of each entity id. */
export const selectQueuedEditsByEntityId = createSelector(
  [(state: RootState) => state.editQueue.entries],
  entries =>
    new Map(entries.flatMap(entry => entry.edit.mutations.map(({ id }) => [id, entry] as const))),
);
