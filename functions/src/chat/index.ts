import type { chatOperations } from '../../../src/domain/chat/operations';
import type { ServerArea } from '../core/serverArea';
import { getChatAccess, listPeers, openDirectChat } from './access';
import {
  acceptInvitation,
  createGroup,
  declineInvitation,
  leaveChat,
  listInvitations,
  updateGroup,
} from './groups';
import { deleteChatData, exportChatData, getChatSnapshot } from './hooks';
import { markRead, sendMessage } from './messages';

export const chatArea: ServerArea<typeof chatOperations> = {
  handlers: {
    'chat.openDirect': openDirectChat,
    'chat.createGroup': createGroup,
    'chat.updateGroup': updateGroup,
    'chat.listInvitations': listInvitations,
    'chat.acceptInvitation': acceptInvitation,
    'chat.declineInvitation': declineInvitation,
    'chat.leave': leaveChat,
    'chat.getAccess': getChatAccess,
    'chat.listPeers': listPeers,
    'chat.sendMessage': sendMessage,
    'chat.markRead': markRead,
  },
  reportTargets: { conversation: { getSnapshot: getChatSnapshot } },
  exportUserData: exportChatData,
  deleteUserData: deleteChatData,
};
