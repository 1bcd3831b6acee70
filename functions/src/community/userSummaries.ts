import { compact } from 'es-toolkit';
import type { UserSummary } from '../../../src/domain/account/user';
import { getUsers, toUserSummary } from '../account/users';
import type { ServerContext } from '../core/context';

/** In the order of `userIds`, without accounts that are suspended or deleted. */
export async function listActiveUserSummaries(
  context: ServerContext,
  userIds: string[],
): Promise<UserSummary[]> {
  const users = await getUsers(context, userIds);
  return Promise.all(
    compact(userIds.map(id => users.get(id)))
      .filter(user => user.status === 'active')
      .map(user => toUserSummary(context, user)),
  );
}
