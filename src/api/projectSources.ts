import {
  COLLECTIONS,
  getCollectionPath,
  parseRecord,
  type CollectionName,
  type EntityRecord,
  type Project,
} from '../domain/project/collections';
import type { DataSource } from './Api';

/** A commit can become visible a little after its timestamp, so the cursor stays this far back. */
export const CURSOR_MARGIN_MS = 10_000;

export type CommittedRecord = { record: EntityRecord; committedAt: number };

export function getProjectsSource(userId: string): DataSource<Project> {
  return {
    collectionPath: 'projects',
    filters: [['memberIds', 'array-contains', userId]],
    parseItem: COLLECTIONS.projects.entity.parse,
  };
}

/** The records, tombstones included, that the server committed after `cursor`. */
export function getChangesSource(
  projectId: string,
  collection: CollectionName,
  cursor: number,
): DataSource<CommittedRecord> {
  return {
    collectionPath: getCollectionPath(projectId, collection),
    filters: [['updatedAt', '>', new Date(cursor)]],
    parseItem: data => ({
      record: parseRecord(collection, data),
      committedAt: Math.ceil(Number(data.updatedAt)),
    }),
  };
}
