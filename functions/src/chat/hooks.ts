import { pick } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import {
  CHAT_LIMITS,
  messageSchema,
  parseChatReportId,
} from '../../../src/domain/chat/conversation';
import { AppError } from '../../../src/domain/errors';
import type { OperationContext, ServerContext } from '../core/context';
import { deleteDocuments, parseDocuments, updateDocuments } from '../core/documents';
import type { ContentSnapshot } from '../core/serverArea';
import { deleteMediaByIds } from '../media/deletion';
import { removeParticipant, requireConversation } from './conversations';

/** The reported sender's latest messages. Moderators do not see what anyone else wrote. */
export async function getChatSnapshot(
  context: OperationContext,
  reportId: string,
): Promise<ContentSnapshot> {
  const { conversationId, senderId } = parseChatReportId(reportId);
  const { memberIds } = await requireConversation(context, conversationId);
  const latest = await context.db
    .collection(`conversations/${conversationId}/messages`)
    .where('senderId', '==', senderId)
    .orderBy('sequence', 'desc')
    .limit(CHAT_LIMITS.messagesPerPage)
    .get();
  if (latest.empty && !memberIds.includes(senderId)) {
    throw new AppError('notFound');
  }
  const messages = parseDocuments(latest, messageSchema).reverse();
  return {
    authorId: senderId,
    text: messages.map(({ text }) => text).join('\n'),
    media: messages.flatMap(({ media }) => media),
  };
}

export async function exportChatData(
  context: ServerContext,
  userId: string,
): Promise<Record<string, unknown>> {
  const messages = parseDocuments(await queryOwnMessages(context, userId).get(), messageSchema);
  return { messages: messages.map(message => pick(message, ['text', 'media', 'sentAt'])) };
}

export async function deleteChatData(context: ServerContext, userId: string): Promise<void> {
  const conversations = context.db.collection('conversations');
  const messages = parseDocuments(await queryOwnMessages(context, userId).get(), messageSchema);
  await deleteMediaByIds(
    context,
    messages.flatMap(({ media }) => media.map(({ id }) => id)),
  );
  await deleteDocuments(queryOwnMessages(context, userId));
  await updateDocuments(conversations.where('lastMessage.senderId', '==', userId), {
    lastMessage: null,
  });

  for (const field of ['memberIds', 'invitedIds']) {
    const snapshot = await conversations.where(field, 'array-contains', userId).get();
    await Promise.all(snapshot.docs.map(({ id }) => removeParticipant(context, id, userId)));
  }
}

function queryOwnMessages({ db }: ServerContext, userId: string): Query {
  return db.collectionGroup('messages').where('senderId', '==', userId);
}
