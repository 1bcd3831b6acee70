import { z } from 'zod';
import { datingAudienceSchema, isAdult, userSummarySchema, type User } from '../account/user';
import { DAY_MS } from '../dates';
import { mediaViewSchema } from '../media/media';
import { idSchema, noteSchema, timestampSchema } from '../schemas';

export const DATING_LIMITS = { photos: 6, introducers: 50 } as const;
export const INTRODUCTION_LIFETIME_MS = 14 * DAY_MS;

export const datingFieldsSchema = z.object({
  about: noteSchema,
  audience: datingAudienceSchema,
  /** The friends who see the profile when `audience` is `introducersOnly`. */
  introducerIds: z.array(idSchema).max(DATING_LIMITS.introducers).default([]),
});

export const ownDatingProfileSchema = datingFieldsSchema.extend({
  isEnabled: z.boolean(),
  isHidden: z.boolean(),
  photos: z.array(mediaViewSchema),
});

/** A dating profile as someone else sees it. */
export const datingCardSchema = z.object({
  person: userSummarySchema,
  age: z.number().int(),
  about: z.string(),
  photos: z.array(mediaViewSchema),
});

/** Holds nothing that depends on the other person's answer. */
export const receivedIntroductionSchema = z.object({
  id: idSchema,
  introducerName: z.string(),
  note: z.string(),
  card: datingCardSchema,
  hasAccepted: z.boolean(),
  endsAt: timestampSchema,
});

/** A declined introduction is `waiting` until it expires, like an unanswered one. */
export const sentIntroductionSchema = z.object({
  id: idSchema,
  personNames: z.array(z.string()),
  state: z.enum(['waiting', 'matched', 'expired']),
  createdAt: timestampSchema,
});

export type OwnDatingProfile = z.infer<typeof ownDatingProfileSchema>;
export type DatingCard = z.infer<typeof datingCardSchema>;
export type ReceivedIntroduction = z.infer<typeof receivedIntroductionSchema>;
export type SentIntroduction = z.infer<typeof sentIntroductionSchema>;

export function isOpenToDating(
  user: Pick<User, 'birthDate' | 'status'>,
  profile: { isEnabled: boolean; isHidden: boolean },
  now: number,
): boolean {
  return (
    profile.isEnabled &&
    !profile.isHidden &&
    user.status === 'active' &&
    isAdult(user.birthDate, now)
  );
}
