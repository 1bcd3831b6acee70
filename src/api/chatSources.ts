import {
  CHAT_LIMITS,
  conversationSchema,
  messageSchema,
  type ChatMessage,
  type Conversation,
} from '../domain/chat/conversation';
import type { DataSource } from './Api';

export function getConversationsSource(userId: string, limit: number): DataSource<Conversation> {
  return {
    collectionPath: 'conversations',
    filters: [['memberIds', 'array-contains', userId]],
    order: ['updatedAt', 'desc'],
    limit,
    parseItem: conversationSchema.parse,
  };
}

export function getConversationSource(conversationId: string): DataSource<Conversation> {
  return {
    collectionPath: 'conversations',
    documentId: conversationId,
    parseItem: conversationSchema.parse,
  };
}

/** Every message after `sequence`, newest first. It has no limit, so a reconnect leaves no gap. */
export function getNewerMessagesSource(
  conversationId: string,
  sequence: number,
): DataSource<ChatMessage> {
  return {
    collectionPath: `conversations/${conversationId}/messages`,
    filters: [['sequence', '>', sequence]],
    order: ['sequence', 'desc'],
    parseItem: messageSchema.parse,
  };
}

/** One page of the messages up to `sequence`, newest first. */
export function getOlderMessagesSource(
  conversationId: string,
  sequence: number,
): DataSource<ChatMessage> {
  return {
    ...getNewerMessagesSource(conversationId, sequence),
    filters: [['sequence', '<=', sequence]],
    limit: CHAT_LIMITS.messagesPerPage,
  };
}
