import { difference, intersection, uniq } from 'es-toolkit';
import { CHAT_LIMITS, conversationSchema } from '../../../src/domain/chat/conversation';
import { HOUR_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { listBlockedIds, listFriendIds } from '../community/relations';
import { parseDocuments } from '../core/documents';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { sendNotification } from '../notifications/sendNotification';
import {
  addMember,
  buildConversation,
  getConversation,
  removeParticipant,
  requireConversation,
  writeConversation,
} from './conversations';

const GROUP_CHANGES_PER_USER = { name: 'chatGroup', maxCount: 60, windowMs: HOUR_MS };
const MAX_LISTED_INVITATIONS = 30;

export const createGroup: Handler<'chat.createGroup'> = async (context, { groupId, ...fields }) => {
  const conversationId = `group_${groupId}`;
  await consumeRateLimit(context, GROUP_CHANGES_PER_USER, context.user.id);
  await context.db.runTransaction(async transaction => {
    if (!(await getConversation(context, conversationId, transaction))) {
      writeConversation(
        context,
        transaction,
        buildConversation(context, {
          id: conversationId,
          kind: 'group',
          title: fields.title,
          users: [context.user],
        }),
      );
    }
  });
  await updateGroup(context, { conversationId, ...fields });
  return { conversationId };
};

/** Any member may rename the group and invite their own friends. Other ids are ignored. */
export const updateGroup: Handler<'chat.updateGroup'> = async (
  context,
  { conversationId, title, inviteeIds },
) => {
  const { db, user } = context;
  await consumeRateLimit(context, GROUP_CHANGES_PER_USER, user.id);
  const invitedFriendIds = intersection(uniq(inviteeIds), await listFriendIds(context, user.id));

  const recipientIds = await db.runTransaction(async transaction => {
    const group = await requireConversation(context, conversationId, transaction);
    const participantIds = [...group.memberIds, ...group.invitedIds];
    const newIds = difference(invitedFriendIds, participantIds);
    if (group.kind !== 'group') {
      throw new AppError('forbidden');
    }
    if (participantIds.length + newIds.length > CHAT_LIMITS.groupMembers) {
      throw new AppError('limitReached', { limit: CHAT_LIMITS.groupMembers });
    }
    writeConversation(context, transaction, {
      ...group,
      title,
      invitedIds: [...group.invitedIds, ...newIds],
    });
    return newIds;
  });
  await sendNotification(context, {
    recipientIds,
    kind: 'chatInvitation',
    link: '/chats',
    actorId: user.id,
    actorName: user.displayName,
    subject: title,
  });
};

export const listInvitations: Handler<'chat.listInvitations'> = async ({ db, user }) => {
  const snapshot = await db
    .collection('conversations')
    .where('invitedIds', 'array-contains', user.id)
    .limit(MAX_LISTED_INVITATIONS)
    .get();
  return parseDocuments(snapshot, conversationSchema).map(({ id, title, memberIds }) => ({
    id,
    title,
    memberCount: memberIds.length,
  }));
};

export const acceptInvitation: Handler<'chat.acceptInvitation'> = async (
  context,
  { conversationId },
) => {
  const { db, user } = context;
  const blockedIds = await listBlockedIds(context, user.id);
  await db.runTransaction(async transaction => {
    const group = await getConversation(context, conversationId, transaction);
    if (!group || ![...group.invitedIds, ...group.memberIds].includes(user.id)) {
      throw new AppError('notFound');
    }
    if (intersection(group.memberIds, blockedIds).length > 0) {
      throw new AppError('cannotJoinChat');
    }
    writeConversation(context, transaction, addMember(group, user));
  });
};

export const declineInvitation: Handler<'chat.declineInvitation'> = async (
  context,
  { conversationId },
) => {
  if ((await getConversation(context, conversationId))?.invitedIds.includes(context.user.id)) {
    await removeParticipant(context, conversationId, context.user.id);
  }
};

/** After a match is ended, the other person keeps a read-only copy, which they can still report. */
export const leaveChat: Handler<'chat.leave'> = async (context, { conversationId }) => {
  const { kind } = await requireConversation(context, conversationId);
  if (kind !== 'group' && kind !== 'match') {
    throw new AppError('forbidden');
  }
  await removeParticipant(context, conversationId, context.user.id);
};
