import { intersection } from 'es-toolkit';
import { isAdult } from '../../../src/domain/account/user';
import { canView } from '../../../src/domain/community/visibility';
import { isOpenToDating } from '../../../src/domain/dating/dating';
import { AppError } from '../../../src/domain/errors';
import { getUsers, toUserSummary } from '../account/users';
import { getGraphPair, listFriendIds, toRelation } from '../community/relations';
import type { OperationContext } from '../core/context';
import { getDocumentsById, parseDocument } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { setAttachedMedia } from '../media/attachments';
import { getMediaViews } from '../media/views';
import {
  datingProfileSchema,
  getCandidate,
  listUnexpiredIntroductions,
  toDatingCard,
  type Candidate,
  type DatingProfile,
} from './records';

export const getOwnProfile: Handler<'dating.getOwnProfile'> = async context => {
  const profile = await loadOwnProfile(context);
  return { ...profile, photos: await getMediaViews(context, profile.photos) };
};

export const setDatingEnabled: Handler<'dating.setEnabled'> = async (context, { isEnabled }) => {
  if (isEnabled) {
    assertAdult(context);
  }
  const { audience } = await loadOwnProfile(context);
  await context.db
    .doc(`datingProfiles/${context.user.id}`)
    .set({ isEnabled, audience }, { merge: true });
};

export const saveProfile: Handler<'dating.saveProfile'> = async (
  context,
  { mediaIds, ...fields },
) => {
  assertAdult(context);
  const reference = context.db.doc(`datingProfiles/${context.user.id}`);
  const photos = await setAttachedMedia(context, {
    ownerPath: reference.path,
    uploaderId: context.user.id,
    mediaIds,
    kinds: ['photo'],
  });
  await reference.set({ ...fields, photos }, { merge: true });
};

export const getCard: Handler<'dating.getCard'> = async (context, { userId }) => {
  const candidate = await getVisibleCandidate(context, userId);
  return candidate && toDatingCard(context, candidate);
};

export const listCandidates: Handler<'introduction.listCandidates'> = async context => {
  const candidates = await listIntroducibleFriends(context);
  return Promise.all(candidates.map(({ user }) => toUserSummary(context, user)));
};

/** The caller's friends whose profile the caller may see, optionally only those among `userIds`. */
export async function listIntroducibleFriends(
  context: OperationContext,
  userIds?: string[],
): Promise<Candidate[]> {
  assertAdult(context);
  const viewerId = context.user.id;
  const friendIds = await listFriendIds(context, viewerId);
  const profiles = await getDocumentsById(
    context.db,
    'datingProfiles',
    userIds ? intersection(userIds, friendIds) : friendIds,
    datingProfileSchema,
  );
  const users = await getUsers(context, [...profiles.keys()]);

  return [...profiles].flatMap(([userId, profile]) => {
    const user = users.get(userId);
    // A block ends a friendship, so no friend is blocked.
    const viewer = {
      id: viewerId,
      isFriend: true,
      isBlocked: false,
      hasIntroductionAccess: profile.introducerIds.includes(viewerId),
    };
    return user &&
      isOpenToDating(user, profile, context.now) &&
      canView(viewer, { author: user, audience: profile.audience })
      ? [{ user, profile }]
      : [];
  });
}

/** Minors see no dating profile, whatever its audience. */
export async function getVisibleCandidate(
  context: OperationContext,
  userId: string,
): Promise<Candidate | null> {
  const viewerId = context.user.id;
  const [candidate, [viewerGraph, graph], introductions] = await Promise.all([
    getCandidate(context, userId),
    getGraphPair(context, viewerId, userId),
    listUnexpiredIntroductions(context, viewerId),
  ]);
  if (!candidate || !isAdult(context.user.birthDate, context.now)) {
    return null;
  }
  const relation = toRelation(viewerGraph, graph);
  const isIntroducer = relation.isFriend && candidate.profile.introducerIds.includes(viewerId);
  const viewer = {
    id: viewerId,
    ...relation,
    hasMutualFriend: intersection(viewerGraph.friendIds, graph.friendIds).length > 0,
    hasIntroductionAccess:
      isIntroducer || introductions.some(({ personIds }) => personIds.includes(userId)),
  };
  return canView(viewer, { author: candidate.user, audience: candidate.profile.audience })
    ? candidate
    : null;
}

async function loadOwnProfile({ db, user }: OperationContext): Promise<DatingProfile> {
  const stored = parseDocument(
    await db.doc(`datingProfiles/${user.id}`).get(),
    datingProfileSchema,
  );
  return stored ?? datingProfileSchema.parse({ audience: user.settings.datingAudience });
}

function assertAdult({ user, now }: OperationContext): void {
  if (!isAdult(user.birthDate, now)) {
    throw new AppError('adultsOnly');
  }
}
