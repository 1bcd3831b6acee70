import { getPeerId, type Conversation } from '../../domain/chat/conversation';
import { i18n } from '../../i18n';

export function getConversationTitle(conversation: Conversation, userId: string): string {
  const peer = conversation.members[getPeerId(conversation, userId) ?? ''];
  return conversation.title || peer?.displayName || i18n.t('chat.ended');
}
