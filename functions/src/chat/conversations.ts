import { omit, without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../src/domain/account/user';
import { conversationSchema, type Conversation } from '../../../src/domain/chat/conversation';
import { AppError } from '../../../src/domain/errors';
import type { OperationContext, ServerContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { deleteMediaUnder } from '../media/attachments';

export type ChatMember = Pick<User, 'id' | 'displayName'>;
type NewConversation = Pick<Conversation, 'id' | 'kind'> &
  Partial<Pick<Conversation, 'title' | 'link'>> & { users: ChatMember[] };

export function getConversationLink(conversationId: string): string {
  return `/chats/${conversationId}`;
}

export async function getConversation(
  { db }: ServerContext,
  conversationId: string,
  transaction?: Transaction,
): Promise<Conversation | null> {
  const reference = db.doc(`conversations/${conversationId}`);
  return parseDocument(
    await (transaction ? transaction.get(reference) : reference.get()),
    conversationSchema,
  );
}

/** Throws `notFound` unless the caller is a member. */
export async function requireConversation(
  context: OperationContext,
  conversationId: string,
  transaction?: Transaction,
): Promise<Conversation> {
  const conversation = await getConversation(context, conversationId, transaction);
  if (!conversation?.memberIds.includes(context.user.id)) {
    throw new AppError('notFound');
  }
  return conversation;
}

export function writeConversation(
  { db }: ServerContext,
  transaction: Transaction,
  conversation: Conversation,
): void {
  transaction.set(db.doc(`conversations/${conversation.id}`), conversation);
}

export function buildConversation(
  { now }: ServerContext,
  { users, ...fields }: NewConversation,
): Conversation {
  const empty = {
    title: '',
    link: null,
    memberIds: [],
    members: {},
    invitedIds: [],
    messageCount: 0,
    lastMessage: null,
    updatedAt: now,
  };
  return users.reduce(addMember, { ...empty, ...fields });
}

export function addMember(
  conversation: Conversation,
  { id, displayName }: ChatMember,
): Conversation {
  const members = { [id]: { displayName, unreadCount: 0 }, ...conversation.members };
  return {
    ...conversation,
    members,
    memberIds: Object.keys(members),
    invitedIds: without(conversation.invitedIds, id),
  };
}

/** Removes a member or an invitee, and deletes the conversation when its last member has left. */
export async function removeParticipant(
  context: ServerContext,
  conversationId: string,
  userId: string,
): Promise<void> {
  const isEmpty = await context.db.runTransaction(async transaction => {
    const conversation = await getConversation(context, conversationId, transaction);
    if (!conversation) {
      return false;
    }
    const members = omit(conversation.members, [userId]);
    const memberIds = Object.keys(members);
    writeConversation(context, transaction, {
      ...conversation,
      members,
      memberIds,
      invitedIds: memberIds.length > 0 ? without(conversation.invitedIds, userId) : [],
    });
    return memberIds.length === 0;
  });
  if (isEmpty) {
    await deleteConversation(context, conversationId);
  }
}

export async function deleteConversation(
  context: ServerContext,
  conversationId: string,
): Promise<void> {
  const reference = context.db.doc(`conversations/${conversationId}`);
  await deleteMediaUnder(context, reference.path);
  await context.db.recursiveDelete(reference);
}
