import { mapValues, TimeoutError, withTimeout } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { AppError } from '../domain/errors';
import type { DatabaseApi, DataSource, Observer, Unsubscribe } from './Api';
import { REQUEST_TIMEOUT_MS } from './callFunction';
import { rethrowAsAppError } from './firebaseErrors';

// Losing and regaining the connection changes only a snapshot's metadata.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createDatabaseApi(firestore: Firestore): DatabaseApi {
  return {
    watchItems: (source, observer) =>
      source.documentId
        ? watchDocument(firestore, source, source.documentId, observer)
        : watchQuery(firestore, source, observer),
    fetchItems: source => fetchItems(firestore, source).catch(rethrowAsAppError),
    setDocument: (path, data) => waitForWrite(setDoc(doc(firestore, path), data)),
    updateDocument: (path, fields) => waitForWrite(updateDoc(doc(firestore, path), fields)),
    deleteDocument: path => waitForWrite(deleteDoc(doc(firestore, path))),
    async reconnectDatabase() {
      // The SDK runs these in call order. Queued together, they cannot interleave with another pair.
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },
  };
}

function watchDocument<Item>(
  firestore: Firestore,
  source: DataSource<Item>,
  documentId: string,
  observer: Observer<Item>,
): Unsubscribe {
  return onSnapshot(doc(firestore, source.collectionPath, documentId), LISTEN_OPTIONS, {
    error: observer.onError,
    next(snapshot) {
      if (snapshot.metadata.fromCache) {
        observer.onDisconnect();
        return;
      }
      const items = snapshot.exists() ? [parseSnapshot(source, snapshot)] : [];
      observer.onItems(items, items);
    },
  });
}

function watchQuery<Item>(
  firestore: Firestore,
  source: DataSource<Item>,
  observer: Observer<Item>,
): Unsubscribe {
  const itemsById = new Map<string, Item>();
  const unreportedIds = new Set<string>();
  const getItems = (ids: string[]): Item[] => ids.flatMap(id => itemsById.get(id) ?? []);

  return onSnapshot(buildQuery(firestore, source), LISTEN_OPTIONS, {
    error: observer.onError,
    next(snapshot) {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') {
          itemsById.delete(change.doc.id);
        } else {
          itemsById.set(change.doc.id, parseSnapshot(source, change.doc));
          unreportedIds.add(change.doc.id);
        }
      }
      // Offline, the SDK reports an empty or partial cached result instead of an error.
      if (snapshot.metadata.fromCache) {
        observer.onDisconnect();
        return;
      }
      observer.onItems(getItems(snapshot.docs.map(({ id }) => id)), getItems([...unreportedIds]));
      unreportedIds.clear();
    },
  });
}

async function fetchItems<Item>(firestore: Firestore, source: DataSource<Item>): Promise<Item[]> {
  const snapshots = source.documentId
    ? [await getDocFromServer(doc(firestore, source.collectionPath, source.documentId))]
    : (await getDocsFromServer(buildQuery(firestore, source))).docs;
  return snapshots
    .filter(snapshot => snapshot.exists())
    .map(snapshot => parseSnapshot(source, snapshot));
}

function buildQuery(firestore: Firestore, source: DataSource<unknown>): Query {
  return query(
    collection(firestore, source.collectionPath),
    ...(source.filters ?? []).map(filter => where(...filter)),
    ...(source.order ? [orderBy(...source.order)] : []),
    ...(source.limit ? [limit(source.limit)] : []),
  );
}

function parseSnapshot<Item>(source: DataSource<Item>, snapshot: DocumentSnapshot): Item {
  const fields = mapValues(snapshot.data() ?? {}, value =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return source.parseItem({ ...fields, id: snapshot.id });
}

/** Without a connection, the SDK's write promise stays pending instead of rejecting. */
async function waitForWrite(write: Promise<void>): Promise<void> {
  try {
    await withTimeout(() => write, REQUEST_TIMEOUT_MS);
  } catch (error) {
    rethrowAsAppError(error instanceof TimeoutError ? new AppError('unreachable') : error);
  }
}
