import { chunk } from 'es-toolkit';
import { useRef, useState } from 'react';
import { createId } from '../../domain/ids';
import {
  MAX_GUESTS_PER_SEND,
  type SendChannel,
  type SendResult,
} from '../../domain/invitation/sending';
import { useCallOperation } from '../../store/useCallOperation';

type BulkSend = {
  /** From 0 to 1 while sending, or else null. */
  progress: number | null;
  sendInvitations(channel: SendChannel, guestIds: string[]): Promise<SendResult[]>;
};

export function useBulkSend(projectId: string): BulkSend {
  const callOperation = useCallOperation();
  const [progress, setProgress] = useState<number | null>(null);
  // Kept after a failed run, so that the server skips the guests whom that run reached.
  const requestIdRef = useRef<string | null>(null);

  async function sendInvitations(
    channel: SendChannel,
    allGuestIds: string[],
  ): Promise<SendResult[]> {
    const requestId = requestIdRef.current ?? createId();
    const results: SendResult[] = [];
    requestIdRef.current = requestId;
    try {
      for (const guestIds of chunk(allGuestIds, MAX_GUESTS_PER_SEND)) {
        setProgress(results.length / allGuestIds.length);
        results.push(
          ...(await callOperation('invitation.send', { projectId, requestId, channel, guestIds })),
        );
      }
    } finally {
      setProgress(null);
    }
    requestIdRef.current = null;
    return results;
  }

  return { progress, sendInvitations };
}
