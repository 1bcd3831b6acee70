import type { FunctionComponent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConversationSource } from '../../api/chatSources';
import { ErrorState, LoadingState } from '../../components/LoadableView';
import { Screen } from '../../components/Screen';
import type { Conversation } from '../../domain/chat/conversation';
import type { OperationOutput } from '../../domain/operations';
import { LockGate } from '../../features/lock/LockGate';
import { useOperationQuery } from '../../store/useOperationQuery';
import { useLiveItems } from '../../sync/useLiveItems';
import type { Loadable } from '../../types/Loadable';

export type ChatScreenProps = {
  conversation: Conversation;
  access: Loadable<OperationOutput<'chat.getAccess'>>;
};
type ChatRouteProps = { route: { params: { conversationId: string } } };

/** Wraps a screen whose route has a `conversationId`. A match chat is behind the lock. */
export function createChatScreen(
  Content: FunctionComponent<ChatScreenProps>,
): FunctionComponent<ChatRouteProps> {
  return function ChatRoute({ route }: ChatRouteProps): ReactElement {
    const { t } = useTranslation();
    const access = useOperationQuery('chat.getAccess', route.params);
    const listener = useLiveItems(getConversationSource(route.params.conversationId));
    const conversation = listener.data?.[0];
    const error = access.error ?? listener.error;

    // A group waits for `access`, which says whose messages to hide.
    if (
      !conversation ||
      error?.code === 'notFound' ||
      (conversation.kind === 'group' && !access.data)
    ) {
      return (
        <Screen title={t('tabs.chats')}>
          {error ? <ErrorState error={error} onRetry={access.refetch} /> : <LoadingState />}
        </Screen>
      );
    }
    return (
      <LockGate title={t('tabs.chats')} isProtected={conversation.kind === 'match'}>
        <Content conversation={conversation} access={access} />
      </LockGate>
    );
  };
}
