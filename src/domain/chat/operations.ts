import { z } from 'zod';
import { userSummarySchema } from '../account/user';
import { LIMITS } from '../limits';
import type { OperationGroup } from '../operationDefinition';
import { createTextSchema, emptySchema, idSchema, nameSchema } from '../schemas';
import { CHAT_LIMITS } from './conversation';

export type ChatErrorCode = 'chatClosed' | 'cannotJoinChat';

export const MAX_PEERS_PER_REQUEST = 100;

const conversationIdSchema = z.object({ conversationId: idSchema });
const inviteeIdsSchema = z.array(idSchema).max(CHAT_LIMITS.groupMembers - 1);
const membershipChange = { input: conversationIdSchema, output: z.void(), invalidates: ['chat'] };

export const groupFieldsSchema = z.object({ title: nameSchema, inviteeIds: inviteeIdsSchema });

export const chatOperations = {
  'chat.openDirect': { input: z.object({ userId: idSchema }), output: conversationIdSchema },
  'chat.createGroup': {
    input: groupFieldsSchema.extend({ groupId: idSchema.max(40) }),
    output: conversationIdSchema,
  },
  /** Renames a group and invites more friends. */
  'chat.updateGroup': {
    input: groupFieldsSchema.extend(conversationIdSchema.shape),
    output: z.void(),
  },
  'chat.listInvitations': {
    input: emptySchema,
    output: z.array(z.object({ id: idSchema, title: z.string(), memberCount: z.number().int() })),
  },
  'chat.acceptInvitation': membershipChange,
  'chat.declineInvitation': membershipChange,
  /** Leaves a group or ends a match. */
  'chat.leave': membershipChange,
  'chat.getAccess': {
    input: conversationIdSchema,
    output: z.object({ canSend: z.boolean(), blockedSenderIds: z.array(idSchema) }),
  },
  /** The current names and avatars of the given users, leaving out those the caller may not see. */
  'chat.listPeers': {
    input: z.object({ userIds: z.array(idSchema).max(MAX_PEERS_PER_REQUEST) }),
    output: z.array(userSummarySchema),
  },
  'chat.sendMessage': {
    input: conversationIdSchema
      .extend({
        messageId: idSchema,
        text: createTextSchema(LIMITS.messageLength),
        mediaIds: z.array(idSchema).max(CHAT_LIMITS.photosPerMessage).default([]),
      })
      .refine(({ text, mediaIds }) => text !== '' || mediaIds.length > 0),
    output: z.void(),
  },
  'chat.markRead': { input: conversationIdSchema, output: z.void() },
} satisfies OperationGroup;
