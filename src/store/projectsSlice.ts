import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import type { CollectionAddress } from '../db/ProjectCache';
import type { CollectionName, EntityRecord } from '../domain/project/collections';

/** The server's state of one collection, without queued edits. */
export type CollectionState = {
  records: Record<string, EntityRecord>;
  /** Every commit up to this time is in `records`. Null until the collection has been loaded. */
  cursor: number | null;
};

export type ProjectState = Partial<Record<CollectionName, CollectionState>>;

type ProjectsState = {
  byId: Record<string, ProjectState>;
  isListLoaded: boolean;
  /** False once Firestore has reported a lost connection, until it delivers data again. */
  isConnected: boolean;
  lastSyncedAt: number | null;
};

type ReceivedRecords = CollectionAddress & { records: EntityRecord[]; cursor?: number | null };

const initialState: ProjectsState = {
  byId: {},
  isListLoaded: false,
  isConnected: true,
  lastSyncedAt: null,
};

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    /** Keeps the newer revision of each record: a listener and a response can arrive in any order. */
    mergeRecords(state, { payload }: PayloadAction<ReceivedRecords>) {
      const { projectId, collection } = payload;
      // Read outside the Immer draft, which would create a proxy for each of thousands of records.
      const previous = original(state)?.byId[projectId]?.[collection] ?? {
        records: {},
        cursor: null,
      };
      const newerRecords = payload.records.filter(
        ({ id, revision }) => revision > (previous.records[id]?.revision ?? 0),
      );
      const records =
        newerRecords.length > 0
          ? {
              ...previous.records,
              ...Object.fromEntries(newerRecords.map(record => [record.id, record])),
            }
          : previous.records;
      const cursor = payload.cursor ?? previous.cursor;

      if (records !== previous.records || cursor !== previous.cursor) {
        (state.byId[projectId] ??= {})[collection] = freeze({ records, cursor });
      }
    },
    removeCollection(state, { payload }: PayloadAction<CollectionAddress>) {
      delete state.byId[payload.projectId]?.[payload.collection];
    },
    removeProject(state, { payload: projectId }: PayloadAction<string>) {
      delete state.byId[projectId];
    },
    markListLoaded(state) {
      state.isListLoaded = true;
    },
    markSynced(state, { payload: syncedAt }: PayloadAction<number>) {
      state.lastSyncedAt = syncedAt;
    },
    setConnected(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
  },
});

export const {
  mergeRecords,
  removeCollection,
  removeProject,
  markListLoaded,
  markSynced,
  setConnected,
} = projectsSlice.actions;
