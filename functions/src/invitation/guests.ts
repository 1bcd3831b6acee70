import type { Transaction } from 'firebase-admin/firestore';
import { COLLECTIONS, type Guest } from '../../../src/domain/project/collections';
import type { ServerContext } from '../core/context';
import { parseDocument } from '../core/documents';

/** Follows merges to the guest that replaced `guestId`. Resolves to null for a deleted guest. */
export async function resolveGuest(
  context: ServerContext,
  projectId: string,
  guestId: string,
  transaction?: Transaction,
): Promise<Guest | null> {
  const reference = context.db.doc(`projects/${projectId}/guests/${guestId}`);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  if (!snapshot.get('isDeleted')) {
    return parseDocument(snapshot, COLLECTIONS.guests.entity);
  }
  const mergedInto: string | null = snapshot.get('mergedInto');
  return mergedInto ? resolveGuest(context, projectId, mergedInto, transaction) : null;
}

/** `guestId`, followed by the ids of all guests that were merged into it, directly or not. */
export async function listMergedGuestIds(
  context: ServerContext,
  projectId: string,
  guestId: string,
): Promise<string[]> {
  const tombstones = await context.db
    .collection(`projects/${projectId}/guests`)
    .where('mergedInto', '==', guestId)
    .get();
  const mergedIds = await Promise.all(
    tombstones.docs.map(({ id }) => listMergedGuestIds(context, projectId, id)),
  );
  return [guestId, ...mergedIds.flat()];
}
