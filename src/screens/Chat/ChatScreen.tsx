import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useContext, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { ReconnectingNotice } from '../../components/LiveList';
import { LoadableView } from '../../components/LoadableView';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { IsConcealedContext } from '../../context/LockContext';
import { useSession } from '../../context/SessionContext';
import { getPeerId, isOneToOne, type Conversation } from '../../domain/chat/conversation';
import { SafetyWarning } from '../../features/dating/SafetyWarning';
import { useCallOperation } from '../../store/useCallOperation';
import { useIsAppInForeground } from '../../utils/useIsAppInForeground';
import { ChatMenu } from './ChatMenu';
import { getConversationTitle } from './conversationTitle';
import { createChatScreen, type ChatScreenProps } from './createChatScreen';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { useMessages } from './useMessages';
import { useOutbox } from './useOutbox';

export const ChatScreen = createChatScreen(Thread);

function Thread({ conversation, access }: ChatScreenProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const messages = useMessages(conversation);
  const outbox = useOutbox(conversation.id);
  useMarkRead(conversation);

  const hasPeerLeft = isOneToOne(conversation) && !getPeerId(conversation, userId);
  const isClosed = hasPeerLeft || access.data?.canSend === false;
  const unsentMessages = outbox.messages.filter(
    ({ id }) => !messages.data?.some(message => message.id === id),
  );

  return (
    <Screen
      title={getConversationTitle(conversation, userId)}
      actions={
        <ChatMenu
          conversation={conversation}
          lastSenderId={messages.data?.find(({ senderId }) => senderId !== userId)?.senderId}
        />
      }
      footer={
        isClosed ? (
          <Notice tone="neutral" message={t('errors.chatClosed')} />
        ) : (
          <MessageComposer
            onSend={outbox.sendMessage}
            hasFailedMessages={unsentMessages.some(({ error }) => error)}
          />
        )
      }
    >
      <Column gap="sm" style={styles.notices}>
        {conversation.kind === 'match' && <SafetyWarning />}
        {messages.data && messages.error && <ReconnectingNotice />}
      </Column>
      <LoadableView loadable={messages}>
        {storedMessages => (
          <MessageList
            messages={storedMessages.filter(
              ({ senderId }) => !access.data?.blockedSenderIds.includes(senderId),
            )}
            outbox={{ ...outbox, messages: unsentMessages }}
            showsSenders={!isOneToOne(conversation)}
            onLoadOlder={messages.hasNextPage ? messages.fetchNextPage : undefined}
          />
        )}
      </LoadableView>
    </Screen>
  );
}

function useMarkRead({ id: conversationId, members, messageCount }: Conversation): void {
  const callOperation = useCallOperation();
  const { userId } = useSession();
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const isConcealed = useContext(IsConcealedContext);
  const shouldMarkRead =
    isFocused && isInForeground && !isConcealed && (members[userId]?.unreadCount ?? 0) > 0;

  useEffect(() => {
    if (shouldMarkRead) {
      // After a failure the chat stays unread until it is opened again.
      callOperation('chat.markRead', { conversationId }).catch(noop);
    }
  }, [callOperation, conversationId, messageCount, shouldMarkRead]);
}

const styles = StyleSheet.create({ notices: { paddingHorizontal: spacing.gutter } });
