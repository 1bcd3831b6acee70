import { sortBy } from 'es-toolkit';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { canView } from '../../../src/domain/community/visibility';
import { AppError } from '../../../src/domain/errors';
import { foldText, getGivenName } from '../../../src/domain/names';
import { getUser } from '../account/users';
import type { OperationContext, ServerContext } from '../core/context';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { sendNotification } from '../notifications/sendNotification';
import { addMutualReaders } from './feed/activePosts';
import { RATE_LIMITS } from './rateLimits';
import { getGraphPair, listFriendIds, toRelation } from './relations';
import { addEdge, removeEdge, type SocialGraph } from './socialGraph';
import { listActiveUserSummaries } from './userSummaries';

const MAX_LISTED_REQUESTS = 200;

export function getRequestReference(
  { db }: ServerContext,
  senderId: string,
  recipientId: string,
): DocumentReference {
  return db.doc(`friendRequests/${senderId}:${recipientId}`);
}

/** The ids of the users with whom `userId` has an open request, newest first. */
export async function listRequestUserIds(
  { db }: ServerContext,
  userId: string,
): Promise<{ senderIds: string[]; recipientIds: string[] }> {
  const requests = db
    .collection('friendRequests')
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_REQUESTS);
  const [received, sent] = await Promise.all([
    requests.where('recipientId', '==', userId).get(),
    requests.where('senderId', '==', userId).get(),
  ]);
  return {
    senderIds: received.docs.map(request => request.get('senderId')),
    recipientIds: sent.docs.map(request => request.get('recipientId')),
  };
}

export const listFriends: Handler<'friend.list'> = async context => {
  const friends = await listActiveUserSummaries(
    context,
    await listFriendIds(context, context.user.id),
  );
  return sortBy(friends, [friend => foldText(getGivenName(friend.displayName)), 'displayName']);
};

export const listFriendRequests: Handler<'friend.listRequests'> = async context => {
  const { senderIds, recipientIds } = await listRequestUserIds(context, context.user.id);
  const [received, sent] = await Promise.all([
    listActiveUserSummaries(context, senderIds),
    listActiveUserSummaries(context, recipientIds),
  ]);
  return { received, sent };
};

export const requestFriend: Handler<'friend.request'> = async (context, { userId }) => {
  await consumeRateLimit(context, RATE_LIMITS.friendRequest, context.user.id);
  await consentToFriendship(context, userId, { canCreateRequest: true });
};

export const acceptFriend: Handler<'friend.accept'> = (context, { userId }) =>
  consentToFriendship(context, userId, { canCreateRequest: false });

export const declineFriend: Handler<'friend.decline'> = async (context, { userId }) => {
  await getRequestReference(context, userId, context.user.id).delete();
};

export const cancelFriendRequest: Handler<'friend.cancel'> = async (context, { userId }) => {
  await getRequestReference(context, context.user.id, userId).delete();
};

export const removeFriend: Handler<'friend.remove'> = (context, { userId }) =>
  context.db.runTransaction(async transaction => {
    const [graph, otherGraph] = await getGraphPair(context, context.user.id, userId, transaction);
    endFriendship(context, transaction, graph, otherGraph);
  });

/** Also deletes an open request in either direction. */
export function endFriendship(
  context: ServerContext,
  transaction: Transaction,
  graph: SocialGraph,
  otherGraph: SocialGraph,
): void {
  removeEdge(context, transaction, graph, 'friendIds', otherGraph.id);
  removeEdge(context, transaction, otherGraph, 'friendIds', graph.id);
  transaction.delete(getRequestReference(context, graph.id, otherGraph.id));
  transaction.delete(getRequestReference(context, otherGraph.id, graph.id));
}

/** Makes the two users friends if the other has asked, and otherwise stores the caller's request. */
async function consentToFriendship(
  context: OperationContext,
  otherUserId: string,
  { canCreateRequest }: { canCreateRequest: boolean },
): Promise<void> {
  const { db, now, user } = context;
  if (otherUserId === user.id) {
    throw new AppError('invalidInput', { field: 'userId' });
  }
  const otherUser = await getUser(context, otherUserId);
  const receivedReference = getRequestReference(context, otherUserId, user.id);
  const sentReference = getRequestReference(context, user.id, otherUserId);

  const notificationKind = await db.runTransaction(async transaction => {
    const [graph, otherGraph] = await getGraphPair(context, user.id, otherUserId, transaction);
    const [received, sent] = await transaction.getAll(receivedReference, sentReference);
    const relation = toRelation(graph, otherGraph);
    if (!canView({ id: user.id, ...relation }, { author: otherUser, audience: 'public' })) {
      throw new AppError('notFound');
    }
    if (relation.isFriend || sent?.exists) {
      return null;
    }
    if (received?.exists) {
      await addMutualReaders(context, transaction, [user.id, otherUserId]);
      addEdge(context, transaction, graph, 'friendIds', otherUserId);
      addEdge(context, transaction, otherGraph, 'friendIds', user.id);
      transaction.delete(receivedReference);
      return 'friendAccepted';
    }
    if (!canCreateRequest) {
      throw new AppError('notFound');
    }
    transaction.create(sentReference, {
      senderId: user.id,
      recipientId: otherUserId,
      createdAt: now,
    });
    return 'friendRequest';
  });

  if (notificationKind) {
    await sendNotification(context, {
      recipientIds: [otherUserId],
      kind: notificationKind,
      link: `/people/${user.id}`,
      actorId: user.id,
      actorName: user.displayName,
    });
  }
}
