import { omit, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { conversationSchema, type Conversation } from '../../../src/domain/chat/conversation';
import { quoteSchema, type Quote } from '../../../src/domain/marketplace/quote';
import { formatDate } from '../../../src/i18n/formatting';
import {
  addMember,
  buildConversation,
  getConversation,
  writeConversation,
} from '../chat/conversations';
import { withViewer } from '../community/viewer';
import type { OperationContext, ServerContext } from '../core/context';
import { getDocumentsById, parseDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { requireEditableQuote } from './quoteAccess';
import { getQuoteLink, toConversationId, toQuoteId } from './quoteRecords';

/** The users who can no longer act on the quotes whose `field` equals `id`. */
type Revocation = { userIds: string[]; field: 'projectId' | 'pageId'; id: string };

export const joinQuoteChat: Handler<'quote.joinChat'> = withViewer(async (context, { quoteId }) => {
  await context.db.runTransaction(async transaction => {
    const { quote } = await requireEditableQuote(context, transaction, quoteId);
    await addChatMember(context, transaction, quote);
  });
  return { conversationId: toConversationId(quoteId) };
});

/**
 * Adds the caller to the quote's chat, and creates the chat if it does not exist. Users join one by
 * one, because the member list would otherwise disclose the project's members and the Page's admins.
 */
export async function addChatMember(
  context: OperationContext,
  transaction: Transaction,
  quote: Quote,
): Promise<void> {
  const id = toConversationId(quote.id);
  const conversation =
    (await getConversation(context, id, transaction)) ??
    buildConversation(context, {
      id,
      kind: 'quote',
      title: `${quote.vendorName} · ${formatDate(quote.details.date, 'vi')}`,
      link: getQuoteLink(quote.id),
      users: [],
    });
  const { id: userId, displayName } = context.user;
  // Messages sent before the user joined count as unread.
  const members = {
    [userId]: { displayName, unreadCount: conversation.messageCount },
    ...conversation.members,
  };
  writeConversation(context, transaction, addMember({ ...conversation, members }, context.user));
}

/**
 * Reads the affected chats, and resolves to a function that removes the users from them.
 * The two steps are separate because a transaction's reads must come before its writes.
 */
export async function prepareChatRevocation(
  context: ServerContext,
  transaction: Transaction,
  { userIds, field, id }: Revocation,
): Promise<() => void> {
  const chatsByUser = await Promise.all(
    userIds.map(userId => listQuoteChats(context, transaction, userId)),
  );
  const chats = uniqBy(chatsByUser.flat(), chat => chat.id);
  const quotes = await getDocumentsById(
    context.db,
    'quotes',
    chats.map(chat => toQuoteId(chat.id)),
    quoteSchema,
  );
  const affectedChats = chats.filter(chat => quotes.get(toQuoteId(chat.id))?.[field] === id);

  return () => {
    for (const chat of affectedChats) {
      const members = omit(chat.members, userIds);
      writeConversation(context, transaction, {
        ...chat,
        members,
        memberIds: Object.keys(members),
      });
    }
  };
}

async function listQuoteChats(
  { db }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<Conversation[]> {
  const query = db
    .collection('conversations')
    .where('kind', '==', 'quote')
    .where('memberIds', 'array-contains', userId);
  return parseDocuments(await transaction.get(query), conversationSchema);
}
