import { difference, Mutex, noop, partition } from 'es-toolkit';
import type { Api } from '../api/Api';
import {
  readQueuedEdits,
  removeQueuedEdits,
  writeQueuedEdits,
  type QueuedEdit,
} from '../db/editQueueStorage';
import type { Conflict, EditResult, Mutation } from '../domain/edits/edit';
import type { AppStore } from '../store/createStore';
import { setQueuedEdits, setSendFailed } from '../store/editQueueSlice';
import { markSynced } from '../store/projectsSlice';
import { runExclusive } from '../utils/runExclusive';
import { getRetryDelay } from './backoff';
import type { ProjectSync } from './ProjectSync';
import { createQueueEntries, getNextBatch } from './queueEntries';

type EditQueueDependencies = {
  userId: string;
  api: Api;
  store: AppStore;
  projectSync: ProjectSync;
  onConflict(conflict: Conflict): void;
};

/** Stores project edits on the phone and sends them in order until the server has answered each. */
export class EditQueue {
  private readonly storageMutex = new Mutex();
  private readonly sendMutex = new Mutex();
  private lastSequence = 0;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(private readonly dependencies: EditQueueDependencies) {}

  async restoreEdits(): Promise<void> {
    const entries = await readQueuedEdits(this.dependencies.userId);
    this.lastSequence = entries.at(-1)?.sequence ?? 0;
    this.setEntries(entries);
  }

  /**
   * Queues one atomic edit per group of mutations, and resolves to their ids once they are stored.
   * If a rule refuses any of them or storage fails, it rejects and queues none.
   */
  enqueueEdits(projectId: string, mutationGroups: Mutation[][]): Promise<string[]> {
    const { userId, store } = this.dependencies;
    return runExclusive(this.storageMutex, async () => {
      const entries = createQueueEntries(store.getState(), {
        userId,
        projectId,
        mutationGroups,
        firstSequence: this.lastSequence + 1,
      });
      this.lastSequence += entries.length;
      await writeQueuedEdits(userId, entries);
      this.setEntries([...this.getEntries(), ...entries]);
      void this.sendPendingEdits();
      return entries.map(({ edit }) => edit.id);
    });
  }

  /** Resolves, once the server has answered all of `editIds`, to those that it refused. */
  waitForResults(editIds: string[]): Promise<QueuedEdit[]> {
    const ids = new Set(editIds);
    return new Promise(resolve => {
      const checkResults = (): void => {
        const entries = this.getEntries().filter(({ edit }) => ids.has(edit.id));
        if (entries.every(entry => entry.refusal)) {
          unsubscribe();
          resolve(entries);
        }
      };
      const unsubscribe = this.dependencies.store.subscribe(checkResults);
      checkResults();
    });
  }

  async dismissRefusedEdits(entries: QueuedEdit[]): Promise<void> {
    await removeQueuedEdits(this.dependencies.userId, entries);
    this.setEntries(this.getEntries().filter(entry => !entries.includes(entry)));
  }

  /** Never rejects: after a failure it schedules its own retry. */
  sendPendingEdits(): Promise<void> {
    const { store, projectSync } = this.dependencies;
    return runExclusive(this.sendMutex, async () => {
      clearTimeout(this.retryTimer);
      try {
        while (
          !this.isStopped &&
          store.getState().session.isOnline &&
          (await this.sendNextBatch())
        ) {
          this.failureCount = 0;
        }
      } catch {
        this.failureCount += 1;
        this.retryTimer = setTimeout(
          () => this.sendPendingEdits(),
          getRetryDelay(this.failureCount),
        );
      }
      projectSync.setListenersPaused(false);
      store.dispatch(setSendFailed(this.failureCount > 0));
    });
  }

  stopSending(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Resolves to false when nothing is pending. */
  private async sendNextBatch(): Promise<boolean> {
    const { api, store, projectSync, onConflict } = this.dependencies;
    const batch = getNextBatch(this.getEntries());
    const projectId = batch[0]?.projectId;
    if (!projectId) {
      return false;
    }
    // A listener's cost per commit grows with its result set, so a long backlog is read once, at its end.
    if (this.getEntries().filter(entry => !entry.refusal).length > batch.length) {
      projectSync.setListenersPaused(true);
    }
    const { results, records } = await api.callOperation('project.applyEdits', {
      projectId,
      sentAt: Date.now(),
      edits: batch.map(({ edit }) => edit),
    });
    // The records are cached before their edits leave the queue, so a restart shows one or the other.
    await projectSync.receiveRecords(projectId, records);
    if (!this.isStopped) {
      await this.recordResults(batch, results);
      store.dispatch(markSynced(Date.now()));
      results.flatMap(result => result.conflicts).forEach(conflict => onConflict(conflict));
    }
    return true;
  }

  private async recordResults(batch: QueuedEdit[], results: EditResult[]): Promise<void> {
    const { userId } = this.dependencies;
    const answered = batch.map((entry, index) => ({
      ...entry,
      refusal: results[index]?.refusal ?? null,
    }));
    const [refused, applied] = partition(answered, entry => entry.refusal !== null);

    // If storage fails here, the edits are replayed after a restart and get the same results.
    await Promise.all([
      removeQueuedEdits(userId, applied),
      writeQueuedEdits(userId, refused),
    ]).catch(noop);
    const otherEntries = difference(this.getEntries(), batch);
    this.setEntries([...otherEntries, ...refused].sort((a, b) => a.sequence - b.sequence));
  }

  private getEntries(): QueuedEdit[] {
    return this.dependencies.store.getState().editQueue.entries;
  }

  private setEntries(entries: QueuedEdit[]): void {
    this.dependencies.store.dispatch(setQueuedEdits(entries));
  }
}
