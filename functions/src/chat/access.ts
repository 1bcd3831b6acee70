import { intersection, union } from 'es-toolkit';
import { getPeerId, isOneToOne, type Conversation } from '../../../src/domain/chat/conversation';
import { canView } from '../../../src/domain/community/visibility';
import { AppError } from '../../../src/domain/errors';
import { getUser } from '../account/users';
import { getRelation, listBlockedIds } from '../community/relations';
import { getSocialGraph } from '../community/socialGraph';
import { listActiveUserSummaries } from '../community/userSummaries';
import type { OperationContext } from '../core/context';
import { hashText } from '../core/hashing';
import type { Handler } from '../core/serverArea';
import {
  buildConversation,
  getConversation,
  requireConversation,
  writeConversation,
  type ChatMember,
} from './conversations';

const DIRECT_ID_HASH_LENGTH = 32;

export const openDirectChat: Handler<'chat.openDirect'> = async (context, { userId }) => {
  const friend = await getReachableUser(context, userId, 'friends');
  if (!friend || userId === context.user.id) {
    throw new AppError('notFound');
  }
  const id = `direct_${hashText([userId, context.user.id].sort().join()).slice(0, DIRECT_ID_HASH_LENGTH)}`;
  await context.db.runTransaction(async transaction => {
    if (!(await getConversation(context, id, transaction))) {
      writeConversation(
        context,
        transaction,
        buildConversation(context, { id, kind: 'direct', users: [context.user, friend] }),
      );
    }
  });
  return { conversationId: id };
};

export const getChatAccess: Handler<'chat.getAccess'> = async (context, { conversationId }) => {
  const conversation = await requireConversation(context, conversationId);
  const { canSend, blockedMemberIds } = await checkSendAccess(context, conversation);
  // The caller's own blocks also cover former members, whose messages stay in a group.
  const ownBlockedIds =
    conversation.kind === 'group'
      ? (await getSocialGraph(context, context.user.id)).blockedIds
      : [];
  return { canSend, blockedSenderIds: union(blockedMemberIds, ownBlockedIds) };
};

export const listPeers: Handler<'chat.listPeers'> = async (context, { userIds }) => {
  const [peers, blockedIds] = await Promise.all([
    listActiveUserSummaries(context, userIds),
    listBlockedIds(context, context.user.id),
  ]);
  return peers.filter(({ id }) => !blockedIds.includes(id));
};

/** A block closes every chat but a group, where the two only stop seeing each other's messages. */
export async function checkSendAccess(
  context: OperationContext,
  conversation: Conversation,
): Promise<{ canSend: boolean; blockedMemberIds: string[] }> {
  if (isOneToOne(conversation)) {
    const peerId = getPeerId(conversation, context.user.id);
    const peer = peerId
      ? await getReachableUser(
          context,
          peerId,
          conversation.kind === 'direct' ? 'friends' : 'public',
        )
      : null;
    return { canSend: peer !== null, blockedMemberIds: [] };
  }
  const blockedMemberIds = intersection(
    conversation.memberIds,
    await listBlockedIds(context, context.user.id),
  );
  return {
    canSend: conversation.kind === 'group' || blockedMemberIds.length === 0,
    blockedMemberIds,
  };
}

async function getReachableUser(
  context: OperationContext,
  userId: string,
  audience: 'friends' | 'public',
): Promise<ChatMember | null> {
  const [author, relation] = await Promise.all([
    getUser(context, userId),
    getRelation(context, context.user.id, userId),
  ]);
  return canView({ id: context.user.id, ...relation }, { author, audience }) ? author : null;
}
