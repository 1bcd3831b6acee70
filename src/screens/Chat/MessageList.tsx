import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { spacing } from '../../constants/theme';
import { CHAT_LIMITS, type ChatMessage } from '../../domain/chat/conversation';
import { MessageBubble } from './MessageBubble';
import type { Outbox } from './useOutbox';

type MessageListProps = {
  messages: ChatMessage[];
  outbox: Outbox;
  showsSenders: boolean;
  onLoadOlder?(): unknown;
};

/** Inverted, so that it opens at the newest message and stays there when the keyboard appears. */
export function MessageList({
  messages,
  outbox,
  showsSenders,
  onLoadOlder,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const items = [...outbox.messages, ...messages];

  if (items.length === 0 && !onLoadOlder) {
    return (
      <EmptyState icon={MessageCircle} title={t('chat.noMessages')} message={t('chat.sayHello')} />
    );
  }
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={items}
      renderItem={({ item, index }) => (
        <MessageBubble
          message={item}
          previous={messages[index - outbox.messages.length + 1]}
          showsSender={showsSenders}
          outbox={outbox}
        />
      )}
      initialNumToRender={CHAT_LIMITS.messagesPerPage}
      onEndReached={onLoadOlder}
      onEndReachedThreshold={0.1}
      ListFooterComponent={
        onLoadOlder && <Button variant="text" label={t('chat.loadOlder')} onPress={onLoadOlder} />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
