import { Mutex } from 'es-toolkit';
import { useState } from 'react';
import { getErrorDetails, type ErrorDetails } from '../../domain/errors';
import { useCallOperation } from '../../store/useCallOperation';
import { runExclusive } from '../../utils/runExclusive';

/** A message that the listener has not delivered yet. With an `error`, it waits for the user. */
export type OutgoingMessage = {
  id: string;
  text: string;
  mediaIds: string[];
  error?: ErrorDetails;
};

export type Outbox = {
  messages: OutgoingMessage[];
  /** Sending a failed message again keeps its id, so the server stores it at most once. */
  sendMessage(message: OutgoingMessage): Promise<void>;
  discardMessage(messageId: string): void;
};

export function useOutbox(conversationId: string): Outbox {
  const callOperation = useCallOperation();
  const [messages, setMessages] = useState<OutgoingMessage[]>([]);
  // Sends run one at a time, so messages are stored in the order in which they were typed.
  const [mutex] = useState(() => new Mutex());

  return {
    messages,
    async sendMessage({ id, text, mediaIds }) {
      setMessages(current => [
        { id, text, mediaIds },
        ...current.filter(message => message.id !== id),
      ]);
      try {
        await runExclusive(mutex, () =>
          callOperation('chat.sendMessage', { conversationId, messageId: id, text, mediaIds }),
        );
      } catch (error) {
        setMessages(current =>
          current.map(message =>
            message.id === id ? { ...message, error: getErrorDetails(error) } : message,
          ),
        );
      }
    },
    discardMessage: messageId =>
      setMessages(current => current.filter(({ id }) => id !== messageId)),
  };
}
