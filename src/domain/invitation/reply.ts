import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Guest } from '../project/collections';
import { headcountSchema, rsvpSchema } from '../project/guest';
import { idSchema, nameSchema, noteSchema, timestampSchema } from '../schemas';

export const MAX_REPLY_HISTORY = 20;
export const MAX_PARTIES_PER_DEVICE = 20;

export const answerSchema = z.object({
  ceremonyId: idSchema,
  rsvp: rsvpSchema.exclude(['none']),
  headcount: headcountSchema,
});

export const replyFieldsSchema = z.object({
  name: nameSchema,
  note: noteSchema,
  answers: z.array(answerSchema).min(1).max(LIMITS.ceremoniesPerProject),
});

export const replyVersionSchema = replyFieldsSchema.extend({ repliedAt: timestampSchema });

/** `projects/{projectId}/replies/{guestId}`. `history` holds the earlier versions, newest first. */
export const replySchema = replyVersionSchema.extend({
  id: idSchema,
  history: z.array(replyVersionSchema),
});

export type Answer = z.infer<typeof answerSchema>;
export type ReplyFields = z.infer<typeof replyFieldsSchema>;
export type ReplyVersion = z.infer<typeof replyVersionSchema>;
export type Reply = z.infer<typeof replySchema>;

/** The couple's limit, raised for a guest whom the planners have listed with a larger party. */
export function getMaxHeadcount(
  { maxHeadcount }: { maxHeadcount: number },
  guest: Guest | null,
): number {
  return Math.max(
    maxHeadcount,
    ...Object.values(guest?.attendance ?? {}).map(({ headcount }) => headcount),
  );
}
