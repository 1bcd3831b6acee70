import { useMemo, useState } from 'react';
import { getNewerMessagesSource, getOlderMessagesSource } from '../../api/chatSources';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../context/ServicesContext';
import { CHAT_LIMITS, type ChatMessage, type Conversation } from '../../domain/chat/conversation';
import { useLiveItems } from '../../sync/useLiveItems';
import type { PagedLoadable } from '../../types/Loadable';

/** A thread's messages, newest first: a live last page, and older pages that are fetched on request. */
export function useMessages(conversation: Conversation): PagedLoadable<ChatMessage> {
  const { api } = useServices();
  const [liveBoundary] = useState(conversation.messageCount - CHAT_LIMITS.messagesPerPage);
  const [older, setOlder] = useState<{ messages: ChatMessage[]; nextSequence: number }>({
    messages: [],
    nextSequence: liveBoundary,
  });
  const live = useLiveItems(getNewerMessagesSource(conversation.id, liveBoundary));
  const hasNextPage = older.nextSequence > 0;

  const { runAction: fetchOlderPage } = useAsyncAction(async () => {
    const page = await api.fetchItems(getOlderMessagesSource(conversation.id, older.nextSequence));
    setOlder({
      messages: [...older.messages, ...page],
      nextSequence: (page.at(-1)?.sequence ?? 0) - 1,
    });
  });

  return {
    ...live,
    data: useMemo(
      () => live.data && [...live.data, ...older.messages],
      [live.data, older.messages],
    ),
    hasNextPage,
    fetchNextPage: () => hasNextPage && fetchOlderPage(),
  };
}
