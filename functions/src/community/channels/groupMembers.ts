import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import {
  getAdminRole,
  groupSchema,
  membershipSchema,
  type Group,
} from '../../../../src/domain/community/channel';
import { AppError } from '../../../../src/domain/errors';
import { getUsers, toUserSummary } from '../../account/users';
import type { OperationContext } from '../../core/context';
import { requireDocument } from '../../core/documents';
import { consumeRateLimit } from '../../core/rateLimit';
import type { Handler } from '../../core/serverArea';
import { notifyUsers } from '../notifyUsers';
import { readQueryPage } from '../paging';
import { RATE_LIMITS } from '../rateLimits';
import { isUserVisibleTo, withViewer } from '../viewer';
import {
  assertAdmin,
  GROUPS,
  requireChannel,
  requireChannelAdmin,
  requireReadableGroup,
} from './channelAccess';
import { changeAdminIds } from './channels';
import { changeMembership, getMembershipReference } from './memberships';

export const joinGroup: Handler<'group.join'> = withViewer(async (context, { groupId }) => {
  const userId = context.user.id;
  const group = await requireChannel(context, GROUPS, groupId);
  await consumeRateLimit(context, RATE_LIMITS.groupJoin, userId);

  const newState = await context.db.runTransaction(transaction =>
    changeMembership(context, transaction, { groupId, userId }, state => {
      const isAdmitted = state === 'member' || (state === null && group.privacy === 'public');
      return isAdmitted ? 'member' : 'pending';
    }),
  );
  if (newState === 'pending') {
    await notifyUsers(context, {
      recipientIds: group.adminIds,
      kind: 'groupRequest',
      link: `/groups/${groupId}/members?state=pending`,
      subject: group.name,
    });
  }
});

export const leaveGroup: Handler<'group.leave'> = (context, { groupId }) =>
  context.db.runTransaction(async transaction => {
    const userId = context.user.id;
    const group = await getGroupForUpdate(context, transaction, groupId);
    assertCanEndMembership(group, userId, userId);
    await changeMembership(context, transaction, { groupId, userId }, state => {
      // A request to a public group follows a removal, and withdrawing it must not lift that.
      const wasRemoved = state === 'removed' || (state === 'pending' && group.privacy === 'public');
      return wasRemoved ? 'removed' : null;
    });
  });

export const approveMember: Handler<'group.approveMember'> = withViewer(
  async (context, membership) => {
    const group = await requireChannelAdmin(context, GROUPS, membership.groupId);
    const newState = await context.db.runTransaction(transaction =>
      changeMembership(context, transaction, membership, state =>
        state === 'pending' ? 'member' : state,
      ),
    );
    if (newState === 'member') {
      await notifyUsers(context, {
        recipientIds: [membership.userId],
        kind: 'groupApproved',
        link: `/groups/${group.id}`,
        subject: group.name,
      });
    }
  },
);

export const removeMember: Handler<'group.removeMember'> = (context, membership) =>
  context.db.runTransaction(async transaction => {
    const group = await getGroupForUpdate(context, transaction, membership.groupId);
    assertAdmin(group, context.user.id);
    assertCanEndMembership(group, context.user.id, membership.userId);
    await changeMembership(context, transaction, membership, state =>
      state === null ? null : 'removed',
    );
  });

export const setGroupAdmin: Handler<'group.setAdmin'> = (context, { groupId, userId, isAdmin }) =>
  context.db.runTransaction(async transaction => {
    const group = await getGroupForUpdate(context, transaction, groupId);
    const adminIds = changeAdminIds(group, context.user.id, { userId, isAdmin });
    const membership = await transaction.get(getMembershipReference(context, groupId, userId));
    if (membership.get('state') !== 'member') {
      throw new AppError('notFound');
    }
    transaction.update(context.db.doc(`groups/${groupId}`), { adminIds });
  });

export const listMembers: Handler<'group.listMembers'> = withViewer(
  async (context, { groupId, state, cursor }) => {
    const { db, viewer } = context;
    const group = await requireReadableGroup(context, groupId);
    if (state === 'pending') {
      assertAdmin(group, viewer.id);
    }
    // Otherwise a member could escape removal by blocking the admins.
    const listsEveryone = state === 'member' && group.adminIds.includes(viewer.id);

    return readQueryPage({
      query: db
        .collection('groupMemberships')
        .where('groupId', '==', groupId)
        .where('state', '==', state),
      order: ['createdAt', 'asc'],
      cursor,
      schema: membershipSchema,
      async toItems(memberships) {
        const users = await getUsers(
          context,
          memberships.map(({ userId }) => userId),
        );
        const listedUsers = compact(memberships.map(({ userId }) => users.get(userId))).filter(
          user => listsEveryone || isUserVisibleTo(viewer, user),
        );
        return Promise.all(
          listedUsers.map(async user => ({
            ...(await toUserSummary(context, user)),
            adminRole: getAdminRole(group, user.id),
          })),
        );
      },
    });
  },
);

async function getGroupForUpdate(
  { db }: OperationContext,
  transaction: Transaction,
  groupId: string,
): Promise<Group> {
  return requireDocument(await transaction.get(db.doc(`groups/${groupId}`)), groupSchema);
}

/** Ending an admin's membership also ends their role, so the rules of `changeAdminIds` apply. */
function assertCanEndMembership(group: Group, actorId: string, userId: string): void {
  if (group.adminIds.includes(userId)) {
    changeAdminIds(group, actorId, { userId, isAdmin: false });
  }
}
