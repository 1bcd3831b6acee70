import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getAge, userSchema, type User } from '../../../src/domain/account/user';
import {
  datingFieldsSchema,
  isOpenToDating,
  type DatingCard,
} from '../../../src/domain/dating/dating';
import { mediaRefSchema } from '../../../src/domain/media/media';
import { idSchema, timestampSchema } from '../../../src/domain/schemas';
import { toUserSummary } from '../account/users';
import type { ServerContext } from '../core/context';
import { parseDocument, parseDocuments } from '../core/documents';
import { getMediaViews } from '../media/views';

/** `datingProfiles/{userId}`. */
export const datingProfileSchema = datingFieldsSchema.extend({
  isEnabled: z.boolean().default(false),
  /** Hidden by a moderator. */
  isHidden: z.boolean().default(false),
  photos: z.array(mediaRefSchema).default([]),
});

/** `introductions/{id}`. No client can read it, because it holds both consents. */
export const introductionSchema = z.object({
  id: idSchema,
  introducerId: idSchema,
  /** Sorted, so that a pair has one value. */
  personIds: z.array(idSchema),
  note: z.string(),
  /** A person who has not answered has no entry. */
  consents: z.record(idSchema, z.enum(['yes', 'no'])),
  /** Set when both have said yes. */
  conversationId: idSchema.nullable(),
  createdAt: timestampSchema,
  endsAt: timestampSchema,
});

export type DatingProfile = z.infer<typeof datingProfileSchema>;
export type Introduction = z.infer<typeof introductionSchema>;
/** An active adult whose dating profile is switched on. */
export type Candidate = { user: User; profile: DatingProfile };

export async function getCandidate(
  { db, now }: ServerContext,
  userId: string,
  transaction?: Transaction,
): Promise<Candidate | null> {
  const [userSnapshot, profileSnapshot] = await (transaction ?? db).getAll(
    db.doc(`users/${userId}`),
    db.doc(`datingProfiles/${userId}`),
  );
  const user = userSnapshot && parseDocument(userSnapshot, userSchema);
  const profile = profileSnapshot && parseDocument(profileSnapshot, datingProfileSchema);
  return user && profile && isOpenToDating(user, profile, now) ? { user, profile } : null;
}

/** Includes declined ones, so that nothing derived from the list reveals an answer. */
export async function listUnexpiredIntroductions(
  { db, now }: ServerContext,
  userId: string,
): Promise<Introduction[]> {
  const snapshot = await db
    .collection('introductions')
    .where('personIds', 'array-contains', userId)
    .where('endsAt', '>', now)
    .orderBy('endsAt', 'desc')
    .get();
  return parseDocuments(snapshot, introductionSchema);
}

export function getOtherPersonId({ personIds }: Introduction, userId: string): string {
  return personIds.find(id => id !== userId) ?? userId;
}

export async function toDatingCard(
  context: ServerContext,
  { user, profile }: Candidate,
): Promise<DatingCard> {
  return {
    person: await toUserSummary(context, user),
    age: getAge(user.birthDate, context.now),
    about: profile.about,
    photos: await getMediaViews(context, profile.photos),
  };
}
