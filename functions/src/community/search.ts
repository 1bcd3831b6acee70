import { minBy, uniq } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { toSearchWords } from '../../../src/domain/names';
import { countDocuments, requireDocument } from '../core/documents';

const TARGET_MATCH_COUNT = 30;
const MAX_SCANNED_DOCUMENTS = 2_000;
const MAX_COMPARED_WORDS = 5;

/**
 * Finds documents whose `searchPrefixes` contain every word of `text`. Firestore allows one
 * `array-contains` filter, so it queries the rarest word and checks the others in memory.
 */
export async function searchDocuments<Data>(
  collection: Query,
  text: string,
  schema: z.ZodType<Data>,
): Promise<Data[]> {
  const words = uniq(toSearchWords(text));
  let query = await queryRarestWord(collection, text);
  const matches: Data[] = [];
  let scannedCount = 0;

  while (query && matches.length < TARGET_MATCH_COUNT && scannedCount < MAX_SCANNED_DOCUMENTS) {
    const batchSize = Math.min(
      TARGET_MATCH_COUNT + scannedCount,
      MAX_SCANNED_DOCUMENTS - scannedCount,
    );
    const { docs } = await query.limit(batchSize).get();
    const matchingDocuments = docs.filter(document =>
      words.every(word => document.get('searchPrefixes').includes(word)),
    );
    matches.push(...matchingDocuments.map(document => requireDocument(document, schema)));
    scannedCount += docs.length;
    query = docs.length === batchSize ? query.startAfter(docs.at(-1)) : undefined;
  }
  return matches;
}

/** Narrows `collection` to the word of `text` with the fewest matches. Undefined when `text` has no words. */
export async function queryRarestWord(collection: Query, text: string): Promise<Query | undefined> {
  const queries = uniq(toSearchWords(text))
    .slice(-MAX_COMPARED_WORDS)
    .map(word => collection.where('searchPrefixes', 'array-contains', word));
  if (queries.length <= 1) {
    return queries[0];
  }
  const countedQueries = await Promise.all(
    queries.map(async query => ({
      query,
      count: await countDocuments(query.limit(MAX_SCANNED_DOCUMENTS)),
    })),
  );
  return minBy(countedQueries, ({ count }) => count)?.query;
}
