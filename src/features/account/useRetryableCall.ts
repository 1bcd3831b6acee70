import { useRef, useState } from 'react';
import { getErrorMessage } from '../../components/toasts';

export type CallState = { isRunning: boolean; isSlow: boolean; errorMessage: string | null };

const SLOW_CALL_MS = 5_000;
const IDLE_STATE: CallState = { isRunning: false, isSlow: false, errorMessage: null };

/** Tracks a call that the user may start again while it is slow. Only the latest attempt counts. */
export function useRetryableCall(): CallState & {
  startCall(call: () => Promise<unknown>): void;
  retryCall(): void;
} {
  const [state, setState] = useState(IDLE_STATE);
  const latestAttempt = useRef<{ call(): Promise<unknown> } | null>(null);

  function startCall(call: () => Promise<unknown>): void {
    const attempt = { call };
    latestAttempt.current = attempt;
    const updateState = (changes: Partial<CallState>): unknown =>
      latestAttempt.current === attempt && setState({ ...IDLE_STATE, ...changes });

    updateState({ isRunning: true });
    const slowTimer = setTimeout(
      () => updateState({ isRunning: true, isSlow: true }),
      SLOW_CALL_MS,
    );
    void call()
      .finally(() => clearTimeout(slowTimer))
      .then(
        () => updateState({}),
        error => updateState({ errorMessage: getErrorMessage(error) }),
      );
  }

  return {
    ...state,
    startCall,
    retryCall: () => latestAttempt.current && startCall(latestAttempt.current.call),
  };
}
