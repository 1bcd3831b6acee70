import { union } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Relation } from '../../../src/domain/community/visibility';
import type { ServerContext } from '../core/context';
import { getSocialGraph, listUserIdsWithEdge, type SocialGraph } from './socialGraph';

export async function getRelation(
  context: ServerContext,
  userId: string,
  otherUserId: string,
  transaction?: Transaction,
): Promise<Relation> {
  return toRelation(...(await getGraphPair(context, userId, otherUserId, transaction)));
}

export async function listFriendIds(context: ServerContext, userId: string): Promise<string[]> {
  return (await getSocialGraph(context, userId)).friendIds;
}

/** The users whom `userId` has blocked, and those who have blocked `userId`. */
export async function listBlockedIds(context: ServerContext, userId: string): Promise<string[]> {
  const [graph, blockerIds] = await Promise.all([
    getSocialGraph(context, userId),
    listUserIdsWithEdge(context, 'blockedIds', userId),
  ]);
  return union(graph.blockedIds, blockerIds);
}

export function getGraphPair(
  context: ServerContext,
  userId: string,
  otherUserId: string,
  transaction?: Transaction,
): Promise<[SocialGraph, SocialGraph]> {
  return Promise.all([
    getSocialGraph(context, userId, transaction),
    getSocialGraph(context, otherUserId, transaction),
  ]);
}

export function toRelation(graph: SocialGraph, otherGraph: SocialGraph): Relation {
  return {
    isFriend: graph.friendIds.includes(otherGraph.id),
    isBlocked: graph.blockedIds.includes(otherGraph.id) || otherGraph.blockedIds.includes(graph.id),
  };
}
