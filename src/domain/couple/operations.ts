import { z } from 'zod';
import { userSummarySchema } from '../account/user';
import { dataExportSchema } from '../media/dataExport';
import type { OperationGroup } from '../operationDefinition';
import { dateSchema, emptySchema, idSchema } from '../schemas';
import { entryFieldsSchema, entryKindSchema, SPACE_LIMITS } from './space';

export type CoupleErrorCode = 'alreadyInSpace' | 'startDateInFuture';

const userIdSchema = z.object({ userId: idSchema });
const entryIdSchema = z.object({ entryId: idSchema });
const invitationChange = { input: userIdSchema, output: z.void(), invalidates: ['space'] };

/** A user has at most one space, so no operation takes its id. */
export const coupleOperations = {
  'space.getInvitations': {
    input: emptySchema,
    output: z.object({
      invitee: userSummarySchema.nullable(),
      inviters: z.array(userSummarySchema),
      /** Whom the caller can invite: their wedding partner and their friends. */
      candidates: z.array(userSummarySchema),
    }),
  },
  /** Replaces the caller's earlier invitation. */
  'space.invite': invitationChange,
  'space.cancelInvitation': { ...invitationChange, input: emptySchema },
  'space.acceptInvitation': invitationChange,
  'space.declineInvitation': invitationChange,
  'space.setStartDate': { input: z.object({ startDate: dateSchema }), output: z.void() },
  'space.saveEntry': {
    input: entryFieldsSchema.extend({
      ...entryIdSchema.shape,
      kind: entryKindSchema,
      mediaIds: z.array(idSchema).max(SPACE_LIMITS.photosPerEntry).default([]),
    }),
    output: z.void(),
  },
  'space.setEntryDone': { input: entryIdSchema.extend({ isDone: z.boolean() }), output: z.void() },
  'space.deleteEntry': { input: entryIdSchema, output: z.void() },
  'space.export': { input: emptySchema, output: dataExportSchema, timeoutMs: 120_000 },
  'space.leave': {
    input: z.object({ removesOwnContent: z.boolean() }),
    output: z.void(),
    invalidates: ['space', 'album'],
    timeoutMs: 120_000,
  },
} satisfies OperationGroup;
