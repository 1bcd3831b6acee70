import { z } from 'zod';
import { audienceSchema, userSummarySchema, type UserSummary } from '../account/user';
import { LIMITS } from '../limits';
import { mediaViewSchema } from '../media/media';
import { matchesName } from '../names';
import { createTextSchema, nameSchema, timestampSchema } from '../schemas';

/** `sent` and `received` are open requests, from the viewer's side. */
export const friendshipSchema = z.enum(['self', 'none', 'sent', 'received', 'friend']);

export const personSchema = userSummarySchema.extend({ friendship: friendshipSchema });

export const profileSchema = personSchema.extend({
  avatar: mediaViewSchema.nullable(),
  /** Null for a viewer outside the profile's audience, who sees only enough to send a request. */
  details: z
    .object({
      cover: mediaViewSchema.nullable(),
      bio: z.string(),
      friendCount: z.number().int(),
      mutualFriendCount: z.number().int(),
      joinedAt: timestampSchema,
    })
    .nullable(),
});

export const profileFieldsSchema = z.object({
  displayName: nameSchema,
  bio: createTextSchema(LIMITS.bioLength),
  profileAudience: audienceSchema,
});

export type Friendship = z.infer<typeof friendshipSchema>;
export type Person = z.infer<typeof personSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export function matchesUser({ displayName, username }: UserSummary, query: string): boolean {
  return matchesName(`${displayName} ${username}`, query);
}
