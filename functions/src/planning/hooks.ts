import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { SUBCOLLECTION_NAMES } from '../../../src/domain/project/collections';
import type { ServerContext } from '../core/context';
import { deleteDocuments, parseDocuments, updateDocuments } from '../core/documents';
import type { AreaHooks } from '../core/serverArea';
import { getInvitationCollection, invitationRecordSchema } from './invitationRecords';

/** Leaves out the id, which is a link token, and the other user's id. */
const exportedInvitationSchema = invitationRecordSchema.pick({
  projectId: true,
  role: true,
  hasMoneyGrant: true,
  isAccepted: true,
});

export const planningHooks: AreaHooks = {
  hourlyJobs: [deleteExpiredInvitations],

  async exportUserData(context, userId) {
    const invitations = getInvitationCollection(context);
    const [sent, received] = await Promise.all([
      invitations.where('inviterId', '==', userId).get(),
      invitations.where('inviteeId', '==', userId).get(),
    ]);
    return {
      sentProjectInvitations: parseDocuments(sent, exportedInvitationSchema),
      receivedProjectInvitations: parseDocuments(received, exportedInvitationSchema),
    };
  },

  async deleteUserData(context, userId) {
    const invitations = getInvitationCollection(context);
    await Promise.all([
      deleteDocuments(invitations.where('inviterId', '==', userId)),
      deleteDocuments(invitations.where('inviteeId', '==', userId)),
      clearUserReferences(context, 'tasks', 'assigneeId', userId),
      ...SUBCOLLECTION_NAMES.map(collection =>
        clearUserReferences(context, collection, 'createdBy', userId),
      ),
    ]);
  },

  deleteProjectData: (context, projectId) =>
    deleteDocuments(getInvitationCollection(context).where('projectId', '==', projectId)),
};

function deleteExpiredInvitations(context: ServerContext): Promise<void> {
  return deleteDocuments(
    getInvitationCollection(context).where('expiresAt', '<=', Timestamp.fromMillis(context.now)),
  );
}

/** Covers every project, also those that the user has left. The entities stay, since they are the couple's. */
function clearUserReferences(
  { db }: ServerContext,
  collection: string,
  field: string,
  userId: string,
): Promise<void> {
  return updateDocuments(db.collectionGroup(collection).where(field, '==', userId), {
    [field]: null,
    revision: FieldValue.increment(1),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
