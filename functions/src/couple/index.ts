import type { coupleOperations } from '../../../src/domain/couple/operations';
import { entrySchema } from '../../../src/domain/couple/space';
import { deleteDocuments, parseDocuments } from '../core/documents';
import type { ServerArea } from '../core/serverArea';
import { sendAnniversaryReminders } from './anniversaries';
import { deleteEntry, saveEntry, setEntryDone } from './entries';
import { exportSpace } from './exportSpace';
import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  getInvitations,
  invitePartner,
} from './invitations';
import {
  deleteEmptySpaces,
  deleteEntries,
  leaveSpace,
  removeSpaceMember,
  setStartDate,
} from './spaces';

export const coupleArea: ServerArea<typeof coupleOperations> = {
  handlers: {
    'space.getInvitations': getInvitations,
    'space.invite': invitePartner,
    'space.cancelInvitation': cancelInvitation,
    'space.acceptInvitation': acceptInvitation,
    'space.declineInvitation': declineInvitation,
    'space.setStartDate': setStartDate,
    'space.saveEntry': saveEntry,
    'space.setEntryDone': setEntryDone,
    'space.deleteEntry': deleteEntry,
    'space.export': exportSpace,
    'space.leave': leaveSpace,
  },
  hourlyJobs: [sendAnniversaryReminders, deleteEmptySpaces],

  async exportUserData({ db }, userId) {
    return {
      coupleSpaceEntries: parseDocuments(
        await db.collectionGroup('entries').where('authorId', '==', userId).get(),
        entrySchema,
      ),
    };
  },

  async deleteUserData(context, userId) {
    const { db } = context;
    await deleteEntries(context, db.collectionGroup('entries').where('authorId', '==', userId));
    await deleteDocuments(db.collection('spaceInvitations').where('inviteeId', '==', userId));
    await db.doc(`spaceInvitations/${userId}`).delete();
    await removeSpaceMember(context, userId);
  },
};
