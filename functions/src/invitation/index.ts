import type { invitationOperations } from '../../../src/domain/invitation/operations';
import { isCouple } from '../../../src/domain/project/permissions';
import type { ServerContext } from '../core/context';
import { deleteDocuments } from '../core/documents';
import type { ServerArea } from '../core/serverArea';
import { getInvitation, getInvitationSummary, saveDraft } from './draft';
import { findInvitation } from './invitationRecord';
import { LINKS_COLLECTION } from './linkRecord';
import { getPersonalLink, revokePersonalLinks } from './personalLinks';
import { createInvitationPdf } from './print/createInvitationPdf';
import {
  createPreviewLink,
  publishInvitation,
  replaceGeneralLink,
  setInvitationClosed,
  updateInvitationSettings,
} from './publishing';
import { listReplyHistory } from './replyHistory';
import { sendInvitations } from './sending';
import { setWishVisible } from './wishes';

export const invitationArea: ServerArea<typeof invitationOperations> = {
  handlers: {
    'invitation.get': getInvitation,
    'invitation.getSummary': getInvitationSummary,
    'invitation.saveDraft': saveDraft,
    'invitation.publish': publishInvitation,
    'invitation.setClosed': setInvitationClosed,
    'invitation.updateSettings': updateInvitationSettings,
    'invitation.send': sendInvitations,
    'invitation.createPdf': createInvitationPdf,
    'invitationLink.createPreview': createPreviewLink,
    'invitationLink.replaceGeneral': replaceGeneralLink,
    'invitationLink.getPersonal': getPersonalLink,
    'invitationLink.revokePersonal': revokePersonalLinks,
    'invitationReply.listHistory': listReplyHistory,
    'wish.setVisible': setWishVisible,
  },
  exportUserData: exportInvitations,
  deleteUserData: ({ db }, userId) =>
    deleteDocuments(db.collection('sendQuotas').where('userId', '==', userId)),
  deleteProjectData: deleteInvitation,
};

async function exportInvitations(
  context: ServerContext,
  userId: string,
): Promise<Record<string, unknown>> {
  const projects = await context.db
    .collection('projects')
    .where('memberIds', 'array-contains', userId)
    .get();
  const ownProjects = projects.docs.filter(project => isCouple(project.get('members')[userId]));
  const invitations = await Promise.all(
    ownProjects.map(async ({ id }) => {
      const invitation = await findInvitation(context, id);
      return invitation
        ? [{ projectId: id, draft: invitation.draft, published: invitation.published }]
        : [];
    }),
  );
  return { invitations: invitations.flat() };
}

async function deleteInvitation({ db }: ServerContext, projectId: string): Promise<void> {
  await db.doc(`invitations/${projectId}`).delete();
  await deleteDocuments(db.collection(LINKS_COLLECTION).where('projectId', '==', projectId));
}
