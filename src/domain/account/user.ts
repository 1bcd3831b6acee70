import { z } from 'zod';
import { toVietnamDate } from '../dates';
import { mediaRefSchema } from '../media/media';
import { photoAudienceSchema } from '../project/project';
import { dateSchema, idSchema, languageSchema, nameSchema, timestampSchema } from '../schemas';

export const ADULT_AGE = 18;

export const audienceSchema = z.enum(['public', 'friends', 'onlyMe']);
export const datingAudienceSchema = z.enum(['friendsOfFriends', 'introducersOnly', 'public']);

export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite(username => username.replace(/^@/, ''))
  .regex(/^[a-z0-9][a-z0-9._]{2,29}$/, 'invalidUsername');

export const settingsSchema = z.object({
  language: languageSchema.default('vi'),
  postAudience: audienceSchema.default('friends'),
  datingAudience: datingAudienceSchema.default('introducersOnly'),
  photoAudience: photoAudienceSchema.default('members'),
  isLockEnabled: z.boolean().default(false),
  // Rules cannot check the types of list items, so a malformed list must not fail other users' calls.
  disabledNotificationKinds: z.array(z.string()).default([]).catch([]),
});

/** `users/{id}`. Only its owner reads it; other users get a `UserSummary` from a function. */
export const userSchema = z.object({
  id: idSchema,
  authId: idSchema,
  displayName: nameSchema,
  username: z.string(),
  birthDate: dateSchema,
  bio: z.string().default(''),
  avatar: mediaRefSchema.nullable().default(null),
  cover: mediaRefSchema.nullable().default(null),
  profileAudience: audienceSchema.default('friends'),
  settings: settingsSchema,
  confirmedEmail: z.string().nullable().default(null),
  status: z.enum(['active', 'suspended', 'deleting']).default('active'),
  suspensionReason: z.string().default(''),
  termsAcceptedAt: timestampSchema,
  createdAt: timestampSchema,
});

export const userSummarySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  username: z.string(),
  avatarUrl: z.string().nullable(),
});

export type Audience = z.infer<typeof audienceSchema>;
export type DatingAudience = z.infer<typeof datingAudienceSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type User = z.infer<typeof userSchema>;
export type UserSummary = z.infer<typeof userSummarySchema>;

/** In a common year, a 29 February birthday counts from 1 March. */
export function getAge(birthDate: string, now: number): number {
  const today = toVietnamDate(now);
  const yearCount = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

export function isAdult(birthDate: string, now: number): boolean {
  return getAge(birthDate, now) >= ADULT_AGE;
}
