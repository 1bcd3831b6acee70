import { noop, once } from 'es-toolkit';
import { getUserSource } from '../api/accountSources';
import type { Api, Identity, Unsubscribe } from '../api/Api';
import { getAccountPrefix, readValue, removeValuesUnder, writeValue } from '../db/storage';
import { userSchema } from '../domain/account/user';
import type { Conflict } from '../domain/edits/edit';
import { createStore, type AppStore } from '../store/createStore';
import { operationsApi } from '../store/operationsApi';
import { setConnected } from '../store/projectsSlice';
import { setOnline, setUser } from '../store/sessionSlice';
import { EditQueue } from './EditQueue';
import { ListenerPool } from './ListenerPool';
import { ProjectSync } from './ProjectSync';
import { watchWithRetry } from './watchWithRetry';

/** Everything that belongs to one signed-in account. */
export type Session = Identity & {
  store: AppStore;
  projectSync: ProjectSync;
  editQueue: EditQueue;
  listenerPool: ListenerPool;
  /** Restores what is stored on the phone, then starts listening and sending. */
  startSync(): Promise<void>;
  stopSync(): void;
  setNetworkState(isOnline: boolean): void;
  /** Stops syncing and removes the account's cache, queue and drafts from the phone. */
  clearLocalData(): Promise<void>;
};

export function createSession(
  identity: Identity,
  api: Api,
  onConflict: (conflict: Conflict) => void,
): Session {
  const { userId } = identity;
  const userKey = `${getAccountPrefix(userId)}user`;
  const store = createStore(api);
  const projectSync = new ProjectSync(userId, api, store);
  const editQueue = new EditQueue({ userId, api, store, projectSync, onConflict });
  const listenerPool = new ListenerPool(api);
  // Rules allow no project query before the user document exists.
  const startProjectListeners = once(() => projectSync.startListeners());
  let stopWatchingUser: Unsubscribe = noop;
  let isStopped = false;

  function watchUser(): Unsubscribe {
    return watchWithRetry(api, () => getUserSource(userId), {
      onDisconnect: () => store.dispatch(setConnected(false)),
      onItems([user = null]) {
        const isAccountDeleted = user === null && Boolean(store.getState().session.user);
        if (isAccountDeleted) {
          clearLocalData().finally(api.signOut).catch(console.error);
          return;
        }
        store.dispatch(setUser(user));
        store.dispatch(setConnected(true));
        writeValue(userKey, user).catch(noop);
        if (user?.status === 'active') {
          startProjectListeners();
          void editQueue.sendPendingEdits();
        }
      },
    });
  }

  function stopSync(): void {
    isStopped = true;
    stopWatchingUser();
    projectSync.stopListeners();
    listenerPool.closeListeners();
    editQueue.stopSending();
  }

  async function clearLocalData(): Promise<void> {
    stopSync();
    await projectSync.clearCache();
    await removeValuesUnder(getAccountPrefix(userId));
  }

  return {
    ...identity,
    store,
    projectSync,
    editQueue,
    listenerPool,
    stopSync,
    clearLocalData,

    async startSync() {
      const [cachedUser] = await Promise.all([
        readValue(userKey, userSchema),
        projectSync.restoreCache(),
        editQueue.restoreEdits(),
      ]);
      if (cachedUser) {
        store.dispatch(setUser(cachedUser));
      }
      if (!isStopped) {
        stopWatchingUser = watchUser();
        void editQueue.sendPendingEdits();
      }
    },

    setNetworkState(isOnline) {
      const hasReconnected = isOnline && !store.getState().session.isOnline;
      store.dispatch(setOnline(isOnline));
      if (hasReconnected) {
        api.reconnectDatabase().catch(console.error);
        store.dispatch(operationsApi.util.invalidateTags(['operation']));
        void editQueue.sendPendingEdits();
      }
    },
  };
}
