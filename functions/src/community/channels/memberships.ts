import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { membershipSchema, type Membership } from '../../../../src/domain/community/channel';
import type { ServerContext } from '../../core/context';
import { parseDocument } from '../../core/documents';
import { addEdge, getSocialGraph, removeEdge } from '../socialGraph';

/** Null when the user has no membership document. */
export type MembershipState = Membership['state'] | null;

export function getMembershipReference(
  { db }: ServerContext,
  groupId: string,
  userId: string,
): DocumentReference {
  return db.doc(`groupMemberships/${groupId}:${userId}`);
}

/**
 * Changes a membership together with the user's graph and the group's counter. Resolves to the
 * new state, or to undefined when it did not change. The caller's own reads must come first.
 */
export async function changeMembership(
  context: ServerContext,
  transaction: Transaction,
  { groupId, userId }: Pick<Membership, 'groupId' | 'userId'>,
  getNextState: (state: MembershipState) => MembershipState,
): Promise<MembershipState | undefined> {
  const reference = getMembershipReference(context, groupId, userId);
  const graph = await getSocialGraph(context, userId, transaction);
  const state = parseDocument(await transaction.get(reference), membershipSchema)?.state ?? null;
  const nextState = getNextState(state);
  if (nextState === state) {
    return undefined;
  }

  if (nextState === null) {
    transaction.delete(reference);
  } else {
    transaction.set(reference, { groupId, userId, state: nextState, createdAt: context.now });
  }

  const groupReference = context.db.doc(`groups/${groupId}`);
  if (nextState === 'member') {
    addEdge(context, transaction, graph, 'groupIds', groupId);
    transaction.update(groupReference, { memberCount: FieldValue.increment(1) });
  } else if (state === 'member') {
    removeEdge(context, transaction, graph, 'groupIds', groupId);
    transaction.update(groupReference, {
      memberCount: FieldValue.increment(-1),
      adminIds: FieldValue.arrayRemove(userId),
    });
  }
  return nextState;
}
