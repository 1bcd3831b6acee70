import { compact, intersection, sortBy, uniqBy } from 'es-toolkit';
import { usernameSchema, userSchema, type User } from '../../../src/domain/account/user';
import type { Friendship, Person, Profile } from '../../../src/domain/community/profile';
import { AppError } from '../../../src/domain/errors';
import { findUserByUsername, getUser, toUserSummary } from '../account/users';
import type { Handler } from '../core/serverArea';
import { getMediaView } from '../media/views';
import { getRequestReference } from './friends';
import { findExistingIds, omitMarked } from './markers';
import { searchDocuments } from './search';
import { getSocialGraph, type SocialGraph } from './socialGraph';
import { isUserVisibleTo, isVisibleTo, withViewer, type ViewerContext } from './viewer';

type LoadedProfile = { user: User; graph: SocialGraph; canViewDetails: boolean };

/** Throws `notFound` unless the viewer may see at least the user's name. */
export async function requireProfile(
  context: ViewerContext,
  userId: string,
): Promise<LoadedProfile> {
  const [user, graph] = await Promise.all([
    getUser(context, userId),
    getSocialGraph(context, userId),
  ]);
  if (!isUserVisibleTo(context.viewer, user)) {
    throw new AppError('notFound');
  }
  // The owner keeps access to a hidden profile, so that they can correct it.
  const isHidden = graph.isProfileHidden && userId !== context.viewer.id;
  return {
    user,
    graph,
    canViewDetails: isVisibleTo(context.viewer, {
      author: user,
      audience: user.profileAudience,
      isHidden,
    }),
  };
}

export const getProfile: Handler<'profile.get'> = withViewer(async (context, { userId }) => {
  const profile = await requireProfile(context, userId);
  const toPerson = await createPersonMapper(context, [userId]);
  return {
    ...(await toPerson(profile.user)),
    avatar: await getMediaView(context, profile.user.avatar),
    details: profile.canViewDetails ? await toProfileDetails(context, profile) : null,
  };
});

/** Lists an exact username first, then friends. Strangers find an `onlyMe` profile only by its username. */
export const searchPeople: Handler<'profile.search'> = withViewer(async (context, { query }) => {
  const { db, viewer } = context;
  const username = usernameSchema.safeParse(query).data;
  const [usernameMatch, nameMatches] = await Promise.all([
    username ? findUserByUsername(context, username) : null,
    searchDocuments(db.collection('users'), query, userSchema),
  ]);
  const isFriend = (user: User): boolean => viewer.friendIds.includes(user.id);
  const listedMatches = sortBy(
    nameMatches.filter(user => user.profileAudience !== 'onlyMe' || isFriend(user)),
    [user => (isFriend(user) ? 0 : 1), 'displayName'],
  );
  const visibleUsers = uniqBy(compact([usernameMatch, ...listedMatches]), user => user.id).filter(
    user => user.id !== viewer.id && isUserVisibleTo(viewer, user),
  );

  const [users, toPerson] = await Promise.all([
    omitMarked(context, 'hidden', visibleUsers, user => [
      { targetType: 'user', targetId: user.id },
    ]),
    createPersonMapper(
      context,
      visibleUsers.map(user => user.id),
    ),
  ]);
  return Promise.all(users.map(toPerson));
});

/** Reads the open requests between the viewer and `userIds`. */
async function createPersonMapper(
  context: ViewerContext,
  userIds: string[],
): Promise<(user: User) => Promise<Person>> {
  const { db, viewer } = context;
  const getSentId = (userId: string): string => getRequestReference(context, viewer.id, userId).id;
  const getReceivedId = (userId: string): string =>
    getRequestReference(context, userId, viewer.id).id;
  const requestIds = await findExistingIds(db.collection('friendRequests'), [
    ...userIds.map(getSentId),
    ...userIds.map(getReceivedId),
  ]);

  function getFriendship(userId: string): Friendship {
    if (userId === viewer.id) {
      return 'self';
    }
    if (viewer.friendIds.includes(userId)) {
      return 'friend';
    }
    if (requestIds.has(getSentId(userId))) {
      return 'sent';
    }
    return requestIds.has(getReceivedId(userId)) ? 'received' : 'none';
  }

  return async user => ({
    ...(await toUserSummary(context, user)),
    friendship: getFriendship(user.id),
  });
}

async function toProfileDetails(
  context: ViewerContext,
  { user, graph }: LoadedProfile,
): Promise<Profile['details']> {
  const { viewer } = context;
  return {
    cover: await getMediaView(context, user.cover),
    bio: user.bio,
    friendCount: graph.friendIds.length,
    mutualFriendCount:
      user.id === viewer.id ? 0 : intersection(graph.friendIds, viewer.friendIds).length,
    joinedAt: user.createdAt,
  };
}
