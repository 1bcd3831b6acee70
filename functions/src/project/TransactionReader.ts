import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import type { ProjectReader } from '../../../src/domain/edits/ProjectDraft';
import {
  getCollectionPath,
  parseRecord,
  type CollectionName,
  type EntityRecord,
} from '../../../src/domain/project/collections';

export type EntityCounts = Partial<Record<CollectionName, number>>;

/**
 * Lets the synchronous rules of `src/domain` read from a Firestore transaction.
 * A read that is not loaded yet returns nothing and is recorded; `loadPendingReads` fetches it.
 */
export class TransactionReader implements ProjectReader {
  private readonly records = new Map<string, EntityRecord | undefined>();
  private readonly matches = new Map<string, EntityRecord[]>();
  private readonly counts = new Map<CollectionName, number>();
  private readonly pendingRecords = new Map<string, { collection: CollectionName; id: string }>();
  private readonly pendingQueries = new Map<string, () => Promise<void>>();

  constructor(
    private readonly db: Firestore,
    private readonly transaction: Transaction,
    private readonly projectId: string,
    private readonly knownCounts: EntityCounts,
  ) {}

  getRecord(collection: CollectionName, id: string): EntityRecord | undefined {
    const key = `${collection}/${id}`;
    const isOtherProject = collection === 'projects' && id !== this.projectId;
    if (!this.records.has(key) && !isOtherProject) {
      this.pendingRecords.set(key, { collection, id });
    }
    return this.records.get(key);
  }

  findRecords(collection: CollectionName, path: string, value: string): EntityRecord[] {
    const key = `${collection}/${path}/${value}`;
    if (!this.matches.has(key)) {
      this.pendingQueries.set(key, async () => {
        const snapshot = await this.transaction.get(
          this.getCollection(collection).where(path, '==', value),
        );
        this.matches.set(
          key,
          snapshot.docs.map(document => parseRecord(collection, document.data())),
        );
        this.matches
          .get(key)
          ?.forEach(record => this.records.set(`${collection}/${record.id}`, record));
      });
    }
    return this.matches.get(key) ?? [];
  }

  countEntities(collection: CollectionName): number {
    const count = this.knownCounts[collection] ?? this.counts.get(collection);
    if (count === undefined && collection !== 'projects') {
      // Counted outside the transaction, which would otherwise lock the whole collection.
      this.pendingQueries.set(collection, async () => {
        const snapshot = await this.getCollection(collection)
          .where('isDeleted', '==', false)
          .count()
          .get();
        this.counts.set(collection, snapshot.data().count);
      });
    }
    return count ?? 0;
  }

  hasPendingReads(): boolean {
    return this.pendingRecords.size > 0 || this.pendingQueries.size > 0;
  }

  async loadPendingReads(): Promise<void> {
    await Promise.all([
      this.loadPendingRecords(),
      ...[...this.pendingQueries.values()].map(runQuery => runQuery()),
    ]);
    this.pendingRecords.clear();
    this.pendingQueries.clear();
  }

  private async loadPendingRecords(): Promise<void> {
    const pending = [...this.pendingRecords];
    const references = pending.map(([, { collection, id }]) =>
      this.getCollection(collection).doc(id),
    );
    const snapshots = references.length > 0 ? await this.transaction.getAll(...references) : [];
    pending.forEach(([key, { collection }], index) => {
      const data = snapshots[index]?.data();
      this.records.set(key, data && parseRecord(collection, data));
    });
  }

  private getCollection(collection: CollectionName): CollectionReference {
    return this.db.collection(getCollectionPath(this.projectId, collection));
  }
}
