import { mapValues, Mutex, noop } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { createServerContext } from '../../../dev/serverContext';
import { CURSOR_MARGIN_MS } from '../../../src/api/projectSources';
import { AppError } from '../../../src/domain/errors';
import { selectEntities } from '../../../src/store/projectSelectors';
import { createSession } from '../../../src/sync/createSession';
import { runExclusive } from '../../../src/utils/runExclusive';

/** Requests of all phones run one at a time, so that `requestLog` is in commit order. */
const serverMutex = new Mutex();

/** The app's real session against the real handlers, over a network and a clock that a test controls. */
export class SimulatedPhone {
  /** `online`, `offline` or `losingResponses`. */
  network = 'online';
  clockOffsetMs = 0;
  /** The clock offset at which each edit was made. It holds every edit that the phone accepted. */
  offsetsByEditId = new Map();
  watchers = new Set();
  sentRequests = [];

  constructor(account, projectId, requestLog) {
    this.account = account;
    this.projectId = projectId;
    this.requestLog = requestLog;
  }

  async restartApp() {
    await this.stopApp();
    const api = {
      // The server time is advanced by the margin, so that cursors move within a short test.
      callOperation: async (operation, input) =>
        operation === 'project.getServerTime'
          ? Date.now() + CURSOR_MARGIN_MS
          : this.sendEdits(input),
      reconnectDatabase: async () => {},
      watchItems: (source, observer) => {
        const watcher = { source, observer };
        this.watchers.add(watcher);
        return () => this.watchers.delete(watcher);
      },
    };
    this.session = createSession({ userId: this.account.id }, api, noop);
    this.setNetwork(this.network);
    await this.session.startSync();
  }

  async stopApp() {
    this.session?.stopSync();
    await this.session?.editQueue.sendPendingEdits();
  }

  setNetwork(network) {
    this.network = network;
    this.session.setNetworkState(network !== 'offline');
  }

  listEntities(collection) {
    return selectEntities(this.session.store.getState(), this.projectId, collection);
  }

  listQueuedEdits() {
    return this.session.store.getState().editQueue.entries;
  }

  /** An edit that the phone's own rules refuse is never accepted, so it is not recorded. */
  async saveEdit(mutation) {
    try {
      const editIds = await this.session.editQueue.enqueueEdits(this.projectId, [[mutation]]);
      editIds.forEach(editId => this.offsetsByEditId.set(editId, this.clockOffsetMs));
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
    }
  }

  /** Listeners receive nothing between calls, which models a lagging connection. */
  async deliverSnapshots() {
    for (const { source, observer } of this.network === 'offline' ? [] : this.watchers) {
      const items = await runExclusive(serverMutex, () => fetchItems(source));
      observer.onItems(items, items);
    }
  }

  async repeatRequest(index) {
    const request = this.sentRequests[index % this.sentRequests.length];
    if (request) {
      await this.executeRequest(request);
    }
  }

  async sendEdits({ projectId, sentAt, edits }) {
    const request = {
      projectId,
      sentAt: sentAt + this.clockOffsetMs,
      edits: edits.map(edit => ({
        ...edit,
        editedAt: edit.editedAt + (this.offsetsByEditId.get(edit.id) ?? this.clockOffsetMs),
      })),
    };
    this.sentRequests.push(request);
    const response = await this.executeRequest(request);
    if (this.network === 'losingResponses') {
      throw new AppError('unreachable');
    }
    return response;
  }

  executeRequest(request) {
    return runExclusive(serverMutex, async () => {
      const response = await this.account.call('project.applyEdits', request);
      this.requestLog.push(
        ...request.edits.map((edit, index) => ({ edit, result: response.results[index] })),
      );
      return response;
    });
  }
}

async function fetchItems({ collectionPath, documentId, filters = [], parseItem }) {
  const collection = createServerContext().db.collection(collectionPath);
  const query = filters.reduce((filtered, filter) => filtered.where(...filter), collection);
  const documents = documentId
    ? [await collection.doc(documentId).get()]
    : (await query.get()).docs;
  return documents.map(document =>
    parseItem({
      ...mapValues(document.data(), value =>
        value instanceof Timestamp ? value.toMillis() : value,
      ),
      id: document.id,
    }),
  );
}
