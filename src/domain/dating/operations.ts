import { z } from 'zod';
import { userSummarySchema } from '../account/user';
import type { OperationGroup } from '../operationDefinition';
import { emptySchema, idSchema, noteSchema } from '../schemas';
import {
  DATING_LIMITS,
  datingCardSchema,
  datingFieldsSchema,
  ownDatingProfileSchema,
  receivedIntroductionSchema,
  sentIntroductionSchema,
} from './dating';

export type DatingErrorCode = 'adultsOnly' | 'introductionRefused' | 'twoPeopleNeeded';

export const introductionFieldsSchema = z.object({
  personIds: z
    .array(idSchema)
    .refine(ids => ids.length === 2 && ids[0] !== ids[1], 'twoPeopleNeeded'),
  note: noteSchema,
});

const invalidates = ['dating', 'introduction'];

export const datingOperations = {
  'dating.getOwnProfile': { input: emptySchema, output: ownDatingProfileSchema },
  'dating.setEnabled': {
    input: z.object({ isEnabled: z.boolean() }),
    output: z.void(),
    invalidates,
  },
  'dating.saveProfile': {
    input: datingFieldsSchema.extend({
      mediaIds: z.array(idSchema).max(DATING_LIMITS.photos).default([]),
    }),
    output: z.void(),
    invalidates,
  },
  /** Null whether the profile is off, hidden from the caller or missing. */
  'dating.getCard': { input: z.object({ userId: idSchema }), output: datingCardSchema.nullable() },

  /** The caller's friends whose dating profile the caller may see. */
  'introduction.listCandidates': { input: emptySchema, output: z.array(userSummarySchema) },
  'introduction.create': {
    input: introductionFieldsSchema.extend({ introductionId: idSchema.max(40) }),
    output: z.void(),
    invalidates,
  },
  'introduction.listSent': { input: emptySchema, output: z.array(sentIntroductionSchema) },
  'introduction.listReceived': { input: emptySchema, output: z.array(receivedIntroductionSchema) },
  'introduction.answer': {
    input: z.object({ introductionId: idSchema, consent: z.enum(['yes', 'no']) }),
    /** The match chat, once both have said yes. */
    output: z.object({ conversationId: idSchema.nullable() }),
    invalidates,
  },
} satisfies OperationGroup;
