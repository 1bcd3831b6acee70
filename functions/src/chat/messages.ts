import { difference, mapValues } from 'es-toolkit';
import type { ChatMessage, Conversation } from '../../../src/domain/chat/conversation';
import { MINUTE_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { getTargetKey } from '../../../src/domain/markers';
import type { NotificationKind } from '../../../src/domain/notifications/notification';
import type { OperationContext } from '../core/context';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { attachMedia } from '../media/attachments';
import { markNotificationRead, sendNotification } from '../notifications/sendNotification';
import { checkSendAccess } from './access';
import { getConversationLink, requireConversation, writeConversation } from './conversations';

const MESSAGES_PER_USER = { name: 'message', maxCount: 120, windowMs: MINUTE_MS };
const PREVIEW_LENGTH = 100;

export const sendMessage: Handler<'chat.sendMessage'> = async (
  context,
  { conversationId, messageId, text, mediaIds },
) => {
  const { db, now, user } = context;
  const [{ canSend, blockedMemberIds }] = await Promise.all([
    checkSendAccess(context, await requireConversation(context, conversationId)),
    consumeRateLimit(context, MESSAGES_PER_USER, user.id),
  ]);
  if (!canSend) {
    throw new AppError('chatClosed');
  }
  const reference = db.doc(`conversations/${conversationId}/messages/${messageId}`);
  const media = await attachMedia(context, {
    ownerPath: reference.path,
    uploaderId: user.id,
    mediaIds,
    kinds: ['photo'],
  });
  const listRecipientIds = ({ memberIds }: Conversation): string[] =>
    difference(memberIds, [user.id, ...blockedMemberIds]);

  const updatedConversation = await db.runTransaction(async transaction => {
    const [conversation, existingMessage] = await Promise.all([
      requireConversation(context, conversationId, transaction),
      transaction.get(reference),
    ]);
    if (existingMessage.exists) {
      return null;
    }
    const message: ChatMessage = {
      id: messageId,
      sequence: conversation.messageCount + 1,
      senderId: user.id,
      senderName: user.displayName,
      text,
      media,
      sentAt: now,
    };
    const updated = appendMessage(conversation, message, listRecipientIds(conversation));
    transaction.create(reference, message);
    writeConversation(context, transaction, updated);
    return updated;
  });
  if (updatedConversation) {
    await notifyRecipients(context, updatedConversation, listRecipientIds(updatedConversation));
  }
};

export const markRead: Handler<'chat.markRead'> = async (context, { conversationId }) => {
  const { db, user } = context;
  const conversation = await db.runTransaction(async transaction => {
    const current = await requireConversation(context, conversationId, transaction);
    writeConversation(context, transaction, {
      ...current,
      members: { ...current.members, [user.id]: { displayName: user.displayName, unreadCount: 0 } },
    });
    return current;
  });
  await markNotificationRead(context, user.id, getNotificationKey(conversation));
};

function appendMessage(
  conversation: Conversation,
  message: ChatMessage,
  recipientIds: string[],
): Conversation {
  return {
    ...conversation,
    members: mapValues(conversation.members, (member, id) =>
      recipientIds.includes(id) ? { ...member, unreadCount: member.unreadCount + 1 } : member,
    ),
    messageCount: message.sequence,
    lastMessage: {
      senderId: message.senderId,
      text: [...message.text].slice(0, PREVIEW_LENGTH).join(''),
    },
    updatedAt: message.sentAt,
  };
}

function getNotificationKey({ id, kind }: Conversation): { kind: NotificationKind; link: string } {
  return { kind: kind === 'match' ? 'matchMessage' : 'message', link: getConversationLink(id) };
}

async function notifyRecipients(
  context: OperationContext,
  conversation: Conversation,
  userIds: string[],
): Promise<void> {
  const muteKey = getTargetKey({ targetType: 'conversation', targetId: conversation.id });
  const mutes = await Promise.all(
    userIds.map(id => context.db.doc(`users/${id}/muted/${muteKey}`).get()),
  );
  await sendNotification(context, {
    ...getNotificationKey(conversation),
    recipientIds: userIds.filter((_id, index) => !mutes[index]?.exists),
    actorId: context.user.id,
    actorName: context.user.displayName,
  });
}
