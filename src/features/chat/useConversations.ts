import { getMarkersSource } from '../../api/accountSources';
import { getConversationsSource } from '../../api/chatSources';
import { useSession } from '../../context/SessionContext';
import type { Conversation } from '../../domain/chat/conversation';
import { useLiveItems, useLivePages } from '../../sync/useLiveItems';
import type { PagedLoadable } from '../../types/Loadable';

export type ListedConversation = Conversation & { unreadCount: number; isMuted: boolean };

export function useConversations(): PagedLoadable<ListedConversation> {
  const { userId } = useSession();
  const conversations = useLivePages(limit => getConversationsSource(userId, limit));
  const mutedIds =
    useLiveItems(getMarkersSource(userId, 'muted')).data?.map(({ targetId }) => targetId) ?? [];
  return {
    ...conversations,
    data: conversations.data?.map(conversation => ({
      ...conversation,
      unreadCount: conversation.members[userId]?.unreadCount ?? 0,
      isMuted: mutedIds.includes(conversation.id),
    })),
  };
}

export function useUnreadChatCount(): number {
  return (
    useConversations().data?.filter(({ unreadCount, isMuted }) => unreadCount > 0 && !isMuted)
      .length ?? 0
  );
}
