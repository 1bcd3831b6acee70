import { StackActions, useLinkTo, useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../components/ActionSheet';
import { useSession } from '../../context/SessionContext';
import {
  getChatReportId,
  getPeerId,
  isOneToOne,
  type Conversation,
} from '../../domain/chat/conversation';
import { SafetyMenu } from '../../features/safety/SafetyMenu';
import { useCallOperation } from '../../store/useCallOperation';
import { getConversationTitle } from './conversationTitle';

type ChatMenuProps = {
  conversation: Conversation;
  /** The other person who wrote last. A report names them after they have ended a match. */
  lastSenderId: string | undefined;
};

export function ChatMenu({ conversation, lastSenderId }: ChatMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const callOperation = useCallOperation();
  const { userId } = useSession();
  const { id: conversationId, kind, link } = conversation;
  const title = getConversationTitle(conversation, userId);
  const peerId = getPeerId(conversation, userId);
  const reportedId = isOneToOne(conversation) ? (peerId ?? lastSenderId) : undefined;

  function createLeaveAction(label: string, message: string): SheetAction {
    return {
      label,
      icon: LogOut,
      isDestructive: true,
      confirmation: { title: label, message, confirmLabel: label },
      async onPress() {
        await callOperation('chat.leave', { conversationId });
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Chats' }));
      },
    };
  }

  const actions: SheetAction[] = compact([
    peerId !== undefined && {
      label: t('chat.viewProfile'),
      icon: UserRound,
      onPress: () => navigation.navigate('Profile', { userId: peerId }),
    },
    link !== null && { label: t('chat.viewQuote'), icon: FileText, onPress: () => linkTo(link) },
    !isOneToOne(conversation) && {
      label: t('chat.details'),
      icon: Users,
      onPress: () => navigation.navigate('ChatDetails', { conversationId }),
    },
    kind === 'group' && createLeaveAction(t('chat.leaveGroup'), t('chat.leaveGroupMessage')),
    kind === 'match' && createLeaveAction(t('chat.endMatch'), t('chat.endMatchMessage')),
  ]);

  return (
    <SafetyMenu
      variant="outlined"
      title={title}
      actions={actions}
      // The muted list is not behind the lock, so it does not name a match.
      muteTarget={{
        targetType: 'conversation',
        targetId: conversationId,
        label: kind === 'match' ? t('chat.thisChat') : title,
      }}
      blockTarget={peerId ? { id: peerId, displayName: title } : undefined}
      reportTarget={
        reportedId
          ? { targetType: 'conversation', targetId: getChatReportId(conversationId, reportedId) }
          : undefined
      }
    />
  );
}
