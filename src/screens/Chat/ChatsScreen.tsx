import { useNavigation } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { LiveList } from '../../components/LiveList';
import { Notice } from '../../components/Notice';
import { useLock } from '../../context/LockContext';
import { useSession } from '../../context/SessionContext';
import { getPeerId } from '../../domain/chat/conversation';
import { MAX_PEERS_PER_REQUEST } from '../../domain/chat/operations';
import { useConversations } from '../../features/chat/useConversations';
import { TabScreen } from '../../features/tabs/TabScreen';
import { useOperationQuery } from '../../store/useOperationQuery';
import { ChatInvitations } from './ChatInvitations';
import { ConversationRow } from './ConversationRow';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { isLocked, unlockApp } = useLock();
  const conversations = useConversations();
  const shown = conversations.data?.filter(({ kind }) => !isLocked || kind !== 'match');
  const hasLockedChats = shown?.length !== conversations.data?.length;

  const shownUserIds = (shown ?? []).flatMap(conversation => [
    getPeerId(conversation, userId),
    conversation.lastMessage?.senderId,
  ]);
  const userIds = uniq([userId, ...compact(shownUserIds)])
    .slice(0, MAX_PEERS_PER_REQUEST)
    .sort();
  const peers = useOperationQuery('chat.listPeers', shown ? { userIds } : null).data ?? [];

  return (
    <TabScreen title={t('tabs.chats')}>
      <LiveList
        loadable={{ ...conversations, data: shown }}
        header={
          <>
            <ChatInvitations />
            {hasLockedChats && (
              <Notice
                tone="neutral"
                icon={LockKeyhole}
                message={t('chat.someLocked')}
                action={{ label: t('lock.unlock'), onPress: unlockApp }}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('chat.emptyTitle')}
            message={t('chat.emptyMessage')}
          />
        }
        renderItem={conversation => (
          <ConversationRow conversation={conversation} visibleUsers={peers} />
        )}
      />
      <FloatingButton
        icon={SquarePen}
        label={t('chat.newChat')}
        onPress={() => navigation.navigate('NewChat')}
      />
    </TabScreen>
  );
}
