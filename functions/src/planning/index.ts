import type { planningOperations } from '../../../src/domain/planning/operations';
import type { ServerArea } from '../core/serverArea';
import { setCover } from './cover';
import { planningHooks } from './hooks';
import { removeMember, updateMember } from './members';
import {
  acceptInvitation,
  declineInvitation,
  getInvitation,
  listReceivedInvitations,
} from './receivedInvitations';
import {
  createInvitationLink,
  listSentInvitations,
  revokeInvitation,
  sendInvitation,
} from './sentInvitations';
import { readSpreadsheetFile, writeSpreadsheetFile } from './spreadsheetHandlers';

export const planningArea: ServerArea<typeof planningOperations> = {
  ...planningHooks,
  handlers: {
    'project.setCover': setCover,
    'projectMember.update': updateMember,
    'projectMember.remove': removeMember,
    'memberInvitation.send': sendInvitation,
    'memberInvitation.createLink': createInvitationLink,
    'memberInvitation.revoke': revokeInvitation,
    'memberInvitation.listSent': listSentInvitations,
    'memberInvitation.listReceived': listReceivedInvitations,
    'memberInvitation.get': getInvitation,
    'memberInvitation.accept': acceptInvitation,
    'memberInvitation.decline': declineInvitation,
    'spreadsheet.read': readSpreadsheetFile,
    'spreadsheet.write': writeSpreadsheetFile,
  },
};
