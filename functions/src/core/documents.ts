import type {
  BulkWriter,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { AppError } from '../../../src/domain/errors';

/** Firestore's limit for the values of one `in` or `array-contains-any` filter. */
export const MAX_IN_VALUES = 30;

export function parseDocument<Data>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Data>,
): Data | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export function requireDocument<Data>(snapshot: DocumentSnapshot, schema: z.ZodType<Data>): Data {
  const data = parseDocument(snapshot, schema);
  if (data === null) {
    throw new AppError('notFound');
  }
  return data;
}

export function parseDocuments<Data>(snapshot: QuerySnapshot, schema: z.ZodType<Data>): Data[] {
  return snapshot.docs.map(document => requireDocument(document, schema));
}

/** Reads documents in one request. The map leaves out ids that do not exist. */
export async function getDocumentsById<Data>(
  db: Firestore,
  collectionPath: string,
  ids: string[],
  schema: z.ZodType<Data>,
): Promise<Map<string, Data>> {
  const references: DocumentReference[] = [...new Set(ids)].map(id =>
    db.collection(collectionPath).doc(id),
  );
  const snapshots = references.length > 0 ? await db.getAll(...references) : [];
  return new Map(
    snapshots
      .filter(({ exists }) => exists)
      .map(snapshot => [snapshot.id, requireDocument(snapshot, schema)]),
  );
}

export async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Deletes the documents that match `query`, but not their subcollections. */
export function deleteDocuments(query: Query): Promise<void> {
  return writeMatches(query, (writer, reference) => writer.delete(reference));
}

export function updateDocuments(query: Query, fields: Record<string, unknown>): Promise<void> {
  return writeMatches(query, (writer, reference) => writer.update(reference, fields));
}

async function writeMatches(
  query: Query,
  writeDocument: (writer: BulkWriter, reference: DocumentReference) => Promise<unknown>,
): Promise<void> {
  const snapshot = await query.select().get();
  const writer = query.firestore.bulkWriter();
  await Promise.all([
    ...snapshot.docs.map(document => writeDocument(writer, document.ref)),
    writer.close(),
  ]);
}
