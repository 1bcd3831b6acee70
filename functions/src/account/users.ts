import { userSchema, type User, type UserSummary } from '../../../src/domain/account/user';
import { toSearchPrefixes } from '../../../src/domain/names';
import type { ServerContext } from '../core/context';
import { getDocumentsById, parseDocument } from '../core/documents';
import { getMediaView } from '../media/views';

export async function getUser({ db }: ServerContext, userId: string): Promise<User | null> {
  return parseDocument(await db.doc(`users/${userId}`).get(), userSchema);
}

export function getUsers({ db }: ServerContext, userIds: string[]): Promise<Map<string, User>> {
  return getDocumentsById(db, 'users', userIds, userSchema);
}

export async function findUserByUsername(
  context: ServerContext,
  username: string,
): Promise<User | null> {
  const reservation = await context.db.doc(`usernames/${username}`).get();
  return reservation.exists ? getUser(context, reservation.get('userId')) : null;
}

export async function toUserSummary(context: ServerContext, user: User): Promise<UserSummary> {
  const avatar = await getMediaView(context, user.avatar);
  return {
    id: user.id,
    displayName: user.displayName,
    username: user.username,
    avatarUrl: avatar?.previewUrl ?? null,
  };
}

/** The value of a user document's `searchPrefixes` field. */
export function getUserSearchPrefixes(user: Pick<User, 'displayName' | 'username'>): string[] {
  return toSearchPrefixes(`${user.displayName} ${user.username}`);
}
