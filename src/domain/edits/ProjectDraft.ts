import type { CollectionName, Entity, EntityRecord } from '../project/collections';
import { RecordIndex } from './RecordIndex';

/** One project's records: the cache on the phone, a Firestore transaction on the server. */
export interface ProjectReader {
  getRecord(collection: CollectionName, id: string): EntityRecord | undefined;
  findRecords(collection: CollectionName, path: string, value: string): EntityRecord[];
  countEntities(collection: CollectionName): number;
}

export type ChangedRecord = { collection: CollectionName; record: EntityRecord };

/** Uncommitted writes over a `ProjectReader`. Reads see the writes; the base is not changed. */
export class ProjectDraft implements ProjectReader {
  private readonly writes = new Map<CollectionName, RecordIndex>();
  private readonly countChanges = new Map<CollectionName, number>();

  constructor(private readonly base: ProjectReader) {}

  getRecord(collection: CollectionName, id: string): EntityRecord | undefined {
    return this.writes.get(collection)?.getRecord(id) ?? this.base.getRecord(collection, id);
  }

  findRecords(collection: CollectionName, path: string, value: string): EntityRecord[] {
    const writes = this.writes.get(collection);
    const unchanged = this.base
      .findRecords(collection, path, value)
      .filter(record => !writes?.getRecord(record.id));
    return [...unchanged, ...(writes?.findRecords(path, value) ?? [])];
  }

  countEntities(collection: CollectionName): number {
    return this.base.countEntities(collection) + (this.countChanges.get(collection) ?? 0);
  }

  getEntity<Name extends CollectionName>(collection: Name, id: string): Entity<Name> | undefined {
    const record = this.getRecord(collection, id);
    return record?.isDeleted ? undefined : (record as Entity<Name> | undefined);
  }

  /** Like `getEntity`, but follows merges to the entity that replaced a deleted one. */
  resolveEntity<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Entity<Name> | undefined {
    const record = this.getRecord(collection, id);
    return record?.isDeleted && record.mergedInto
      ? this.resolveEntity(collection, record.mergedInto)
      : this.getEntity(collection, id);
  }

  /** Tombstones have no fields, so only live entities can match. */
  findEntities<Name extends CollectionName>(
    collection: Name,
    path: string,
    value: string,
  ): Entity<Name>[] {
    return this.findRecords(collection, path, value) as Entity<Name>[];
  }

  putRecord(collection: CollectionName, record: EntityRecord): void {
    const wasLive = this.getEntity(collection, record.id) !== undefined;
    const countChange = Number(!record.isDeleted) - Number(wasLive);
    this.countChanges.set(collection, (this.countChanges.get(collection) ?? 0) + countChange);

    const writes = this.writes.get(collection) ?? new RecordIndex();
    writes.putRecord(record);
    this.writes.set(collection, writes);
  }

  listChangedRecords(): ChangedRecord[] {
    return [...this.writes].flatMap(([collection, writes]) =>
      writes.listRecords().map(record => ({ collection, record })),
    );
  }
}
