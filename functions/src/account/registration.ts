import { isAdult, userSchema } from '../../../src/domain/account/user';
import { hasDatePassed } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import type { ParsedInput } from '../../../src/domain/operations';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/serverArea';
import { getUserSearchPrefixes } from './users';

/** Creates the user document once. A repeated call changes nothing, the birth date included. */
export async function registerUser(
  { db, auth, now }: ServerContext,
  userId: string,
  input: ParsedInput<'account.register'>,
): Promise<void> {
  assertPastBirthDate(input.birthDate, now);
  // The ID token of a deleted account stays valid for up to an hour.
  if ((await auth.getUsers([{ uid: userId }])).users.length === 0) {
    throw new AppError('unauthenticated');
  }
  const user = userSchema.parse({
    ...input,
    id: userId,
    authId: userId,
    settings: { language: input.language },
    termsAcceptedAt: now,
    createdAt: now,
  });
  const userReference = db.doc(`users/${userId}`);
  const usernameReference = db.doc(`usernames/${user.username}`);

  await db.runTransaction(async transaction => {
    const [existingUser, reservation] = await transaction.getAll(userReference, usernameReference);
    if (existingUser?.exists) {
      return;
    }
    if (reservation?.exists) {
      throw new AppError('usernameTaken');
    }
    transaction.create(usernameReference, { userId });
    transaction.create(userReference, { ...user, searchPrefixes: getUserSearchPrefixes(user) });
  });
}

export const correctBirthDate: Handler<'account.correctBirthDate'> = async (
  { db, now, user },
  { birthDate },
) => {
  assertPastBirthDate(birthDate, now);
  // Any earlier date is refused for a minor: a date one day short of 18 would pass tomorrow.
  if (!isAdult(user.birthDate, now) && birthDate < user.birthDate) {
    throw new AppError('birthDateLocked');
  }
  await db.doc(`users/${user.id}`).update({ birthDate });
};

function assertPastBirthDate(birthDate: string, now: number): void {
  if (!hasDatePassed(birthDate, now)) {
    throw new AppError('invalidBirthDate');
  }
}
