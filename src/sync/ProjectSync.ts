import { debounce, difference, groupBy, noop } from 'es-toolkit';
import { z } from 'zod';
import type { Api, Unsubscribe } from '../api/Api';
import { CURSOR_MARGIN_MS, getChangesSource, getProjectsSource } from '../api/projectSources';
import { ProjectCache, type CollectionAddress } from '../db/ProjectCache';
import { getAccountPrefix, readValue, writeValue } from '../db/storage';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  parseRecord,
  SUBCOLLECTION_NAMES,
  type CollectionName,
  type Project,
} from '../domain/project/collections';
import { canRead } from '../domain/project/permissions';
import type { AppStore } from '../store/createStore';
import { selectEntity } from '../store/projectSelectors';
import {
  markListLoaded,
  markSynced,
  mergeRecords,
  removeCollection,
  removeProject,
  setConnected,
  type CollectionState,
} from '../store/projectsSlice';
import { ServerClock } from './ServerClock';
import { watchWithRetry } from './watchWithRetry';

const SAVE_DELAY_MS = 200;

const projectListSchema = z.object({ projectIds: z.array(z.string()), lastSyncedAt: z.number() });

/** Keeps the store and the cache equal to the server's state of all the user's projects. */
export class ProjectSync {
  private readonly cache: ProjectCache;
  private readonly clock: ServerClock;
  private readonly listKey: string;
  private readonly listeners = new Map<string, Unsubscribe>();
  private readonly scheduleSave = debounce(() => this.saveCache().catch(noop), SAVE_DELAY_MS);
  private stopWatchingList: Unsubscribe = noop;
  private isPaused = false;
  private isStopped = false;

  constructor(
    private readonly userId: string,
    private readonly api: Api,
    private readonly store: AppStore,
  ) {
    this.cache = new ProjectCache(userId);
    this.clock = new ServerClock(api);
    this.listKey = `${getAccountPrefix(userId)}projects`;
  }

  async restoreCache(): Promise<void> {
    const list = await readValue(this.listKey, projectListSchema);
    if (!list) {
      return;
    }
    await Promise.all(
      listAddresses(list.projectIds, COLLECTION_NAMES).map(async address => {
        const cached = await this.cache.readCollection(address);
        if (cached) {
          this.store.dispatch(mergeRecords({ ...address, ...cached }));
        }
      }),
    );
    this.store.dispatch(markSynced(list.lastSyncedAt));
    this.store.dispatch(markListLoaded());
  }

  startListeners(): void {
    this.stopWatchingList = watchWithRetry(this.api, () => getProjectsSource(this.userId), {
      onItems: projects => this.receiveProjects(projects),
      onDisconnect: () => this.store.dispatch(setConnected(false)),
    });
  }

  stopListeners(): void {
    this.isStopped = true;
    this.stopWatchingList();
    this.listeners.forEach(unsubscribe => unsubscribe());
    this.scheduleSave.cancel();
  }

  /** While paused, the collection listeners are detached. They resume from their cursors. */
  setListenersPaused(isPaused: boolean): void {
    if (isPaused !== this.isPaused && !this.isStopped) {
      this.isPaused = isPaused;
      this.updateListeners();
    }
  }

  /** Takes the records that an operation returned, without waiting for a listener to deliver them. */
  async receiveRecords(
    projectId: string,
    changes: { collection: CollectionName; record: Record<string, unknown> }[],
  ): Promise<void> {
    const changesByCollection = groupBy(changes, change => change.collection);
    for (const collection of COLLECTION_NAMES) {
      const records = changesByCollection[collection]?.map(({ record }) =>
        parseRecord(collection, record),
      );
      if (records && (collection === 'projects' || this.isReadable({ projectId, collection }))) {
        this.store.dispatch(mergeRecords({ projectId, collection, records }));
      }
    }
    // The server has these records, so a failed write loses nothing.
    await this.saveCache().catch(noop);
  }

  private receiveProjects(projects: Project[]): void {
    const { dispatch } = this.store;
    difference(
      this.listProjectIds(),
      projects.map(({ id }) => id),
    ).forEach(projectId => dispatch(removeProject(projectId)));
    projects.forEach(project =>
      dispatch(
        mergeRecords({
          projectId: project.id,
          collection: 'projects',
          records: [project],
          cursor: 0,
        }),
      ),
    );
    dispatch(setConnected(true));
    dispatch(markSynced(Date.now()));
    dispatch(markListLoaded());
    this.updateListeners();
    this.scheduleSave();
  }

  /** Listens to what the user may read, and drops what they have lost access to. */
  private updateListeners(): void {
    const obsoleteKeys = new Set(this.listeners.keys());
    for (const address of listAddresses(this.listProjectIds(), SUBCOLLECTION_NAMES)) {
      const key = `${address.projectId}/${address.collection}`;
      if (!this.isReadable(address)) {
        this.store.dispatch(removeCollection(address));
      } else if (!this.isPaused) {
        obsoleteKeys.delete(key);
        this.listeners.set(key, this.listeners.get(key) ?? this.watchCollection(address));
      }
    }
    for (const key of obsoleteKeys) {
      this.listeners.get(key)?.();
      this.listeners.delete(key);
    }
  }

  private watchCollection(address: CollectionAddress): Unsubscribe {
    const getCursor = (): number => this.getCollectionState(address)?.cursor ?? 0;
    const setCursor = (cursor: number): unknown =>
      this.store.dispatch(mergeRecords({ ...address, records: [], cursor }));

    return watchWithRetry(
      this.api,
      () => getChangesSource(address.projectId, address.collection, getCursor()),
      {
        onDisconnect: noop,
        onItems: async (items, changedItems) => {
          this.store.dispatch(
            mergeRecords({
              ...address,
              records: changedItems.map(({ record }) => record),
              cursor: getCursor(),
            }),
          );
          this.store.dispatch(markSynced(Date.now()));
          this.scheduleSave();

          const lastCommitAt = items.reduce(
            (latest, { committedAt }) => Math.max(latest, committedAt),
            0,
          );
          const receivedAt = lastCommitAt > getCursor() ? await this.clock.getServerTime() : null;
          if (receivedAt !== null && this.getCollectionState(address)) {
            setCursor(Math.max(getCursor(), Math.min(lastCommitAt, receivedAt - CURSOR_MARGIN_MS)));
            this.scheduleSave();
          }
        },
      },
    );
  }

  private async saveCache(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    const projectIds = this.listProjectIds();
    const collections = listAddresses(projectIds, COLLECTION_NAMES).flatMap(address => {
      const state = this.getCollectionState(address);
      return state
        ? [{ address, records: Object.values(state.records), cursor: state.cursor }]
        : [];
    });
    await Promise.all([
      this.cache.removeAllExcept(collections.map(({ address }) => address)),
      ...collections.map(collection => this.cache.writeCollection(collection.address, collection)),
      writeValue(this.listKey, {
        projectIds,
        lastSyncedAt: this.store.getState().projects.lastSyncedAt,
      }),
    ]);
  }

  /** Resolves after the writes that are in progress, so nothing is written back afterwards. */
  clearCache(): Promise<void> {
    return this.cache.removeAllExcept([]);
  }

  private isReadable({ projectId, collection }: CollectionAddress): boolean {
    const project = selectEntity(this.store.getState(), projectId, 'projects', projectId);
    return canRead(project?.members[this.userId], COLLECTIONS[collection].scope);
  }

  private getCollectionState({
    projectId,
    collection,
  }: CollectionAddress): CollectionState | undefined {
    return this.store.getState().projects.byId[projectId]?.[collection];
  }

  private listProjectIds(): string[] {
    return Object.keys(this.store.getState().projects.byId);
  }
}

function listAddresses(projectIds: string[], collections: CollectionName[]): CollectionAddress[] {
  return projectIds.flatMap(projectId =>
    collections.map(collection => ({ projectId, collection })),
  );
}
