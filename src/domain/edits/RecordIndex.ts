import type { EntityRecord } from '../project/collections';
import { getFieldValue } from './fieldPaths';

type IdsByValue = Map<unknown, Set<string>>;

/** The records of one collection, with an equality index per field path, built on first use. */
export class RecordIndex {
  private readonly records = new Map<string, EntityRecord>();
  private readonly indexes = new Map<string, IdsByValue>();

  constructor(records: EntityRecord[] = []) {
    records.forEach(record => this.putRecord(record));
  }

  getRecord(id: string): EntityRecord | undefined {
    return this.records.get(id);
  }

  listRecords(): EntityRecord[] {
    return [...this.records.values()];
  }

  findRecords(path: string, value: string): EntityRecord[] {
    const ids = this.getIndex(path).get(value) ?? [];
    return [...ids].flatMap(id => this.records.get(id) ?? []);
  }

  putRecord(record: EntityRecord): void {
    const previous = this.records.get(record.id);
    this.records.set(record.id, record);
    this.indexes.forEach((index, path) => {
      index.get(getFieldValue(previous, path))?.delete(record.id);
      addToIndex(index, path, record);
    });
  }

  private getIndex(path: string): IdsByValue {
    const existingIndex = this.indexes.get(path);
    if (existingIndex) {
      return existingIndex;
    }
    const index: IdsByValue = new Map();
    this.records.forEach(record => addToIndex(index, path, record));
    this.indexes.set(path, index);
    return index;
  }
}

function addToIndex(index: IdsByValue, path: string, record: EntityRecord): void {
  const value = getFieldValue(record, path);
  index.set(value, (index.get(value) ?? new Set<string>()).add(record.id));
}
