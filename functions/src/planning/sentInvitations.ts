import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import type { ParsedInput } from '../../../src/domain/operations';
import {
  assertCanGrant,
  assertMemberLimit,
  getJoinPath,
  MEMBER_INVITATION_DAYS,
} from '../../../src/domain/planning/membership';
import type { Project } from '../../../src/domain/project/collections';
import { findUserByUsername } from '../account/users';
import { getRelation } from '../community/relations';
import type { OperationContext } from '../core/context';
import { parseDocuments } from '../core/documents';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { sendNotification } from '../notifications/sendNotification';
import { COUPLE_EDIT, requireProject } from '../project/access';
import {
  getInvitationCollection,
  invitationRecordSchema,
  queryUserInvitations,
  toOpenInvitations,
  type InvitationRecord,
} from './invitationRecords';

type NewInvitation = ParsedInput<'memberInvitation.createLink'>;

const INVITATION_LIMIT = { name: 'memberInvitation', maxCount: 100, windowMs: DAY_MS };

export const sendInvitation: Handler<'memberInvitation.send'> = async (
  context,
  { username, ...invitation },
) => {
  const project = await authorizeInvitation(context, invitation);
  const invitee = await findUserByUsername(context, username);
  if (
    invitee?.status !== 'active' ||
    (await getRelation(context, context.user.id, invitee.id)).isBlocked
  ) {
    throw new AppError('inviteeNotFound', { username });
  }
  if (project.members[invitee.id]) {
    throw new AppError('alreadyProjectMember', { name: invitee.displayName });
  }
  if (await storeInvitation(context, invitation, invitee.id)) {
    await sendNotification(context, {
      recipientIds: [invitee.id],
      kind: 'projectInvitation',
      link: getJoinPath(invitation.invitationId),
      actorId: context.user.id,
      actorName: context.user.displayName,
      subject: project.title,
    });
  }
};

export const createInvitationLink: Handler<'memberInvitation.createLink'> = async (
  context,
  invitation,
) => {
  await authorizeInvitation(context, invitation);
  // A link can be forwarded, so it never makes someone the partner.
  if (invitation.role === 'partner') {
    throw new AppError('forbidden');
  }
  await storeInvitation(context, invitation, null);
};

export const revokeInvitation: Handler<'memberInvitation.revoke'> = async (
  context,
  { projectId, invitationId },
) => {
  await requireProject(context, projectId, COUPLE_EDIT);
  const snapshot = await getInvitationCollection(context).doc(invitationId).get();
  if (snapshot.get('projectId') === projectId) {
    await snapshot.ref.delete();
  }
};

export const listSentInvitations: Handler<'memberInvitation.listSent'> = async (
  context,
  { projectId },
) => {
  await requireProject(context, projectId, COUPLE_EDIT);
  const snapshot = await getInvitationCollection(context).where('projectId', '==', projectId).get();
  return toOpenInvitations(context, parseDocuments(snapshot, invitationRecordSchema));
};

async function authorizeInvitation(
  context: OperationContext,
  { projectId, role }: NewInvitation,
): Promise<Project> {
  const project = await requireProject(context, projectId, COUPLE_EDIT);
  assertCanGrant(project, context.user.id, role);
  assertMemberLimit(project);
  await consumeRateLimit(context, INVITATION_LIMIT, context.user.id);
  return project;
}

/** Replaces the invitee's earlier invitations to the project. Resolves to false on a retry. */
function storeInvitation(
  context: OperationContext,
  { invitationId, ...fields }: NewInvitation,
  inviteeId: string | null,
): Promise<boolean> {
  const reference = getInvitationCollection(context).doc(invitationId);
  const record: InvitationRecord = {
    ...fields,
    id: invitationId,
    inviterId: context.user.id,
    inviteeId,
    isAccepted: false,
    expiresAt: Timestamp.fromMillis(context.now + MEMBER_INVITATION_DAYS * DAY_MS),
  };
  return context.db.runTransaction(async transaction => {
    if ((await transaction.get(reference)).exists) {
      return false;
    }
    if (inviteeId) {
      const earlier = await transaction.get(
        queryUserInvitations(context, fields.projectId, inviteeId),
      );
      earlier.forEach(document => transaction.delete(document.ref));
    }
    transaction.create(reference, record);
    return true;
  });
}
