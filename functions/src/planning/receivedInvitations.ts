import { AppError } from '../../../src/domain/errors';
import { assertMemberLimit } from '../../../src/domain/planning/membership';
import type { Member } from '../../../src/domain/project/project';
import { parseDocument, parseDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { getProject } from '../project/access';
import {
  getInvitationCollection,
  invitationRecordSchema,
  isAddressedTo,
  isInvitationOpen,
  queryUserInvitations,
  toOpenInvitations,
} from './invitationRecords';
import { setMembers } from './members';

export const listReceivedInvitations: Handler<'memberInvitation.listReceived'> = async context => {
  const snapshot = await getInvitationCollection(context)
    .where('inviteeId', '==', context.user.id)
    .get();
  return toOpenInvitations(context, parseDocuments(snapshot, invitationRecordSchema));
};

/** Resolves to null for an invitation that is missing, closed or addressed to another user. */
export const getInvitation: Handler<'memberInvitation.get'> = async (context, { invitationId }) => {
  const record = parseDocument(
    await getInvitationCollection(context).doc(invitationId).get(),
    invitationRecordSchema,
  );
  if (!record || !isAddressedTo(record, context.user.id)) {
    return null;
  }
  const [invitation = null] = await toOpenInvitations(context, [record]);
  return invitation;
};

export const acceptInvitation: Handler<'memberInvitation.accept'> = (context, { invitationId }) => {
  const { db, now, user } = context;
  const reference = getInvitationCollection(context).doc(invitationId);

  return db.runTransaction(async transaction => {
    const record = parseDocument(await transaction.get(reference), invitationRecordSchema);
    const project = record && (await getProject(context, record.projectId, transaction));
    // An existing member keeps their role, and the link stays usable.
    if (project?.members[user.id]) {
      return { records: [{ collection: 'projects', record: project }] };
    }
    if (
      !record ||
      !project ||
      !isAddressedTo(record, user.id) ||
      !isInvitationOpen(record, project, now)
    ) {
      throw new AppError('memberInvitationExpired');
    }
    assertMemberLimit(project);
    const ownInvitations = await transaction.get(
      queryUserInvitations(context, project.id, user.id),
    );

    const member: Member = {
      role: record.role,
      hasMoneyGrant: record.hasMoneyGrant,
      displayName: user.displayName,
      invitedBy: record.inviterId,
    };
    const records = await setMembers(context, transaction, project, {
      ...project.members,
      [user.id]: member,
    });
    // An invitation that stayed open would let the user back in after a removal.
    ownInvitations.docs
      .filter(({ id }) => id !== invitationId)
      .forEach(({ ref }) => transaction.delete(ref));
    transaction.update(reference, { inviteeId: user.id, isAccepted: true });
    return { records };
  });
};

/** A link is addressed to nobody, so declining leaves it usable. */
export const declineInvitation: Handler<'memberInvitation.decline'> = async (
  context,
  { invitationId },
) => {
  const snapshot = await getInvitationCollection(context).doc(invitationId).get();
  if (snapshot.get('inviteeId') === context.user.id) {
    await snapshot.ref.delete();
  }
};
