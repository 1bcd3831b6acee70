import { difference, union } from 'es-toolkit';
import type { Space } from '../../../src/domain/couple/space';
import { DAY_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { createId } from '../../../src/domain/ids';
import { getCoupleIds } from '../../../src/domain/project/permissions';
import { getUser } from '../account/users';
import { listBlockedIds, listFriendIds } from '../community/relations';
import { listActiveUserSummaries } from '../community/userSummaries';
import type { OperationContext } from '../core/context';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { sendNotification } from '../notifications/sendNotification';
import { listUserProjects } from '../project/listUserProjects';
import { findSpace } from './spaces';

// An invitation is `spaceInvitations/{inviterId}`, with the field `inviteeId`.
const INVITATIONS_PER_USER = { name: 'spaceInvitation', maxCount: 10, windowMs: DAY_MS };

export const getInvitations: Handler<'space.getInvitations'> = async context => {
  const invitations = context.db.collection('spaceInvitations');
  const [sent, received, candidates] = await Promise.all([
    invitations.doc(context.user.id).get(),
    invitations.where('inviteeId', '==', context.user.id).get(),
    listActiveUserSummaries(context, await listCandidateIds(context)),
  ]);
  return {
    invitee: candidates.find(({ id }) => id === sent.get('inviteeId')) ?? null,
    inviters: candidates.filter(({ id }) => received.docs.some(invitation => invitation.id === id)),
    candidates,
  };
};

export const invitePartner: Handler<'space.invite'> = async (context, { userId }) => {
  const { db, user } = context;
  await consumeRateLimit(context, INVITATIONS_PER_USER, user.id);
  await assertCandidate(context, userId);
  if (await findSpace(context, user.id)) {
    throw new AppError('alreadyInSpace');
  }
  await db.doc(`spaceInvitations/${user.id}`).set({ inviteeId: userId });
  // The inviter is not told whether the invitee already has a space.
  if (!(await findSpace(context, userId))) {
    await sendNotification(context, {
      recipientIds: [userId],
      kind: 'spaceInvitation',
      link: '/space',
      actorId: user.id,
      actorName: user.displayName,
    });
  }
};

export const cancelInvitation: Handler<'space.cancelInvitation'> = async ({ db, user }) => {
  await db.doc(`spaceInvitations/${user.id}`).delete();
};

export const declineInvitation: Handler<'space.declineInvitation'> = async (
  { db, user },
  { userId },
) => {
  const invitation = await db.doc(`spaceInvitations/${userId}`).get();
  if (invitation.get('inviteeId') === user.id) {
    await invitation.ref.delete();
  }
};

export const acceptInvitation: Handler<'space.acceptInvitation'> = async (context, { userId }) => {
  const { db, user } = context;
  const [inviter] = await Promise.all([getUser(context, userId), assertCandidate(context, userId)]);

  await db.runTransaction(async transaction => {
    const [invitation, ownSpace, inviterSpace] = await Promise.all([
      transaction.get(db.doc(`spaceInvitations/${userId}`)),
      findSpace(context, user.id, transaction),
      findSpace(context, userId, transaction),
    ]);
    if (ownSpace) {
      throw new AppError('alreadyInSpace');
    }
    if (invitation.get('inviteeId') !== user.id || inviter?.status !== 'active' || inviterSpace) {
      throw new AppError('notFound');
    }
    const memberNames = { [userId]: inviter.displayName, [user.id]: user.displayName };
    const space: Space = {
      id: createId(),
      memberIds: Object.keys(memberNames),
      memberNames,
      startDate: null,
    };
    transaction.create(db.doc(`spaces/${space.id}`), space);
    space.memberIds.forEach(id => transaction.delete(db.doc(`spaceInvitations/${id}`)));
  });
};

async function listCandidateIds(context: OperationContext): Promise<string[]> {
  const userId = context.user.id;
  const [projects, friendIds, blockedIds] = await Promise.all([
    listUserProjects(context, userId),
    listFriendIds(context, userId),
    listBlockedIds(context, userId),
  ]);
  const coupleIds = projects
    .map(project => getCoupleIds(project.members))
    .filter(ids => ids.includes(userId));
  return difference(union(coupleIds.flat(), friendIds), [userId, ...blockedIds]);
}

async function assertCandidate(context: OperationContext, userId: string): Promise<void> {
  if (!(await listCandidateIds(context)).includes(userId)) {
    throw new AppError('notFound');
  }
}
