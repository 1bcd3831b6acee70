import { attempt, chunk, Mutex } from 'es-toolkit';
import { z } from 'zod';
import { parseRecord, type CollectionName, type EntityRecord } from '../domain/project/collections';
import { runExclusive } from '../utils/runExclusive';
import {
  getAccountPrefix,
  listKeys,
  readValue,
  readValues,
  removeValues,
  writeValue,
  writeValues,
} from './storage';

/** A record is at most about 5 KB, so a chunk stays under 500 KB. */
const RECORDS_PER_CHUNK = 100;

const manifestSchema = z.object({ cursor: z.number().nullable(), chunkCount: z.number() });
const chunkSchema = z.array(z.record(z.string(), z.unknown()));

export type CollectionAddress = { projectId: string; collection: CollectionName };
export type CachedCollection = { records: EntityRecord[]; cursor: number | null };

/** One account's copy of its projects' collections in AsyncStorage. */
export class ProjectCache {
  private readonly storedChunks = new Map<string, EntityRecord[]>();
  private readonly mutex = new Mutex();
  private readonly rootPrefix: string;

  constructor(userId: string) {
    this.rootPrefix = `${getAccountPrefix(userId)}cache/`;
  }

  /** Resolves to undefined when any part is missing or damaged, so the collection is fetched whole. */
  async readCollection(address: CollectionAddress): Promise<CachedCollection | undefined> {
    const prefix = this.getPrefix(address);
    const manifest = await readValue(`${prefix}manifest`, manifestSchema);
    const storedValues = manifest
      ? await readValues(`${prefix}chunks/`, chunkSchema).catch(() => [])
      : [];
    const values = storedValues.slice(0, manifest?.chunkCount).filter(value => value !== undefined);
    const [, chunks] = attempt(() =>
      values.map(items => items.map(data => parseRecord(address.collection, data))),
    );
    if (!manifest || chunks?.length !== manifest.chunkCount) {
      return undefined;
    }
    chunks.forEach((records, index) => this.storedChunks.set(getChunkKey(prefix, index), records));
    return { records: chunks.flat(), cursor: manifest.cursor };
  }

  /** Writes only changed chunks, then the manifest, so the cursor never runs ahead of the records. */
  writeCollection(
    address: CollectionAddress,
    { records, cursor }: CachedCollection,
  ): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const prefix = this.getPrefix(address);
      const entries = chunk(records, RECORDS_PER_CHUNK).map(
        (items, index): [string, EntityRecord[]] => [getChunkKey(prefix, index), items],
      );
      const changedEntries = entries.filter(
        ([key, items]) => !hasSameItems(items, this.storedChunks.get(key)),
      );

      await writeValues(changedEntries);
      changedEntries.forEach(([key, items]) => this.storedChunks.set(key, items));
      await writeValue(`${prefix}manifest`, { cursor, chunkCount: entries.length });
    });
  }

  removeAllExcept(addresses: CollectionAddress[]): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const keptPrefixes = addresses.map(address => this.getPrefix(address));
      const keys = (await listKeys(this.rootPrefix)).filter(
        key => !keptPrefixes.some(prefix => key.startsWith(prefix)),
      );
      keys.forEach(key => this.storedChunks.delete(key));
      await removeValues(keys);
    });
  }

  private getPrefix({ projectId, collection }: CollectionAddress): string {
    return `${this.rootPrefix}${projectId}/${collection}/`;
  }
}

function getChunkKey(prefix: string, index: number): string {
  return `${prefix}chunks/${String(index).padStart(5, '0')}`;
}

function hasSameItems(items: EntityRecord[], otherItems: EntityRecord[] | undefined): boolean {
  return (
    items.length === otherItems?.length && items.every((item, index) => item === otherItems[index])
  );
}
