import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { COMMUNITY_LIMITS } from '../../../src/domain/community/limits';
import { AppError } from '../../../src/domain/errors';
import type { ServerContext } from '../core/context';
import { updateDocuments } from '../core/documents';

const idListSchema = z.array(z.string()).default([]);

/** `socialGraphs/{userId}`: a user's capped lists, so that one read tells what they may see. */
const socialGraphSchema = z.object({
  id: z.string(),
  friendIds: idListSchema,
  /** The users whom this user has blocked. */
  blockedIds: idListSchema,
  blockedGroupIds: idListSchema,
  blockedPageIds: idListSchema,
  groupIds: idListSchema,
  followedPageIds: idListSchema,
  managedPageIds: idListSchema,
  /** Set by a moderator. */
  isProfileHidden: z.boolean().default(false),
});

export type SocialGraph = z.infer<typeof socialGraphSchema>;
export type GraphList = Extract<keyof SocialGraph, `${string}Ids`>;

const MAX_LENGTHS: Record<GraphList, number> = {
  friendIds: COMMUNITY_LIMITS.friendsPerUser,
  blockedIds: COMMUNITY_LIMITS.blocksPerUser,
  blockedGroupIds: COMMUNITY_LIMITS.blocksPerUser,
  blockedPageIds: COMMUNITY_LIMITS.blocksPerUser,
  groupIds: COMMUNITY_LIMITS.groupsPerUser,
  followedPageIds: COMMUNITY_LIMITS.followedPagesPerUser,
  managedPageIds: COMMUNITY_LIMITS.managedPagesPerUser,
};

export function getGraphReference({ db }: ServerContext, userId: string): DocumentReference {
  return db.doc(`socialGraphs/${userId}`);
}

export async function getSocialGraph(
  context: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<SocialGraph> {
  const reference = getGraphReference(context, userId);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return socialGraphSchema.parse({ ...snapshot.data(), id: userId });
}

/** `graph` must have been read in `transaction`. Throws `limitReached` when the list is full. */
export function addEdge(
  context: ServerContext,
  transaction: Transaction,
  graph: SocialGraph,
  list: GraphList,
  targetId: string,
): void {
  if (graph[list].length >= MAX_LENGTHS[list] && !graph[list].includes(targetId)) {
    throw new AppError('limitReached', { limit: MAX_LENGTHS[list] });
  }
  transaction.set(
    getGraphReference(context, graph.id),
    { [list]: FieldValue.arrayUnion(targetId) },
    { merge: true },
  );
}

/** `graph` must have been read in `transaction`. */
export function removeEdge(
  context: ServerContext,
  transaction: Transaction,
  graph: SocialGraph,
  list: GraphList,
  targetId: string,
): void {
  if (graph[list].includes(targetId)) {
    transaction.update(getGraphReference(context, graph.id), {
      [list]: FieldValue.arrayRemove(targetId),
    });
  }
}

/** The ids of the users whose `list` contains `targetId`. */
export async function listUserIdsWithEdge(
  { db }: ServerContext,
  list: GraphList,
  targetId: string,
): Promise<string[]> {
  const snapshot = await db
    .collection('socialGraphs')
    .where(list, 'array-contains', targetId)
    .select()
    .get();
  return snapshot.docs.map(document => document.id);
}

/** Removes `targetId` from `list` of every user. */
export function removeAllEdges(
  { db }: ServerContext,
  list: GraphList,
  targetId: string,
): Promise<void> {
  return updateDocuments(db.collection('socialGraphs').where(list, 'array-contains', targetId), {
    [list]: FieldValue.arrayRemove(targetId),
  });
}
