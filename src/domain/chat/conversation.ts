import { z } from 'zod';
import { mediaRefSchema } from '../media/media';
import { idSchema, timestampSchema } from '../schemas';

export const CHAT_LIMITS = { groupMembers: 50, photosPerMessage: 6, messagesPerPage: 20 } as const;

/** `conversations/{id}`. */
export const conversationSchema = z.object({
  id: idSchema,
  kind: z.enum(['direct', 'group', 'match', 'quote']),
  /** Empty for a direct or match chat, which is named after the other person. */
  title: z.string(),
  /** The in-app path of what the chat is about, such as a quote. */
  link: z.string().nullable(),
  memberIds: z.array(idSchema),
  members: z.record(idSchema, z.object({ displayName: z.string(), unreadCount: z.number().int() })),
  /** Users who may join a group and have not answered yet. They cannot read it. */
  invitedIds: z.array(idSchema),
  messageCount: z.number().int(),
  /** `text` is empty for a message with only photos. */
  lastMessage: z.object({ senderId: idSchema, text: z.string() }).nullable(),
  updatedAt: timestampSchema,
});

/** `conversations/{id}/messages/{id}`. `sequence` counts from 1 in the order of the commits. */
export const messageSchema = z.object({
  id: idSchema,
  sequence: z.number().int(),
  senderId: idSchema,
  senderName: z.string(),
  text: z.string(),
  media: z.array(mediaRefSchema),
  sentAt: timestampSchema,
});

export type Conversation = z.infer<typeof conversationSchema>;
export type ChatMessage = z.infer<typeof messageSchema>;

export function isOneToOne({ kind }: Conversation): boolean {
  return kind === 'direct' || kind === 'match';
}

/** The other person of a one-to-one chat. Undefined for other chats, and after that person has left. */
export function getPeerId(conversation: Conversation, userId: string): string | undefined {
  return isOneToOne(conversation) ? conversation.memberIds.find(id => id !== userId) : undefined;
}

const REPORT_ID_SEPARATOR = '--';

/** A report about a chat names one sender in it. */
export function getChatReportId(conversationId: string, senderId: string): string {
  return `${senderId}${REPORT_ID_SEPARATOR}${conversationId}`;
}

export function parseChatReportId(reportId: string): { conversationId: string; senderId: string } {
  const [senderId = '', ...conversationIdParts] = reportId.split(REPORT_ID_SEPARATOR);
  return { senderId, conversationId: conversationIdParts.join(REPORT_ID_SEPARATOR) || reportId };
}
