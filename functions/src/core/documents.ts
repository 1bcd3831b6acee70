import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { AppError } from '../../../src/domain/errors';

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

/** Deletes the documents that match `query`, but not their subcollections. */
export async function deleteDocuments(query: Query): Promise<void> {
  const snapshot = await query.select().get();
  const writer = query.firestore.bulkWriter();
  await Promise.all([
    ...snapshot.docs.map(document => writer.delete(document.ref)),
    writer.close(),
  ]);
}
