import { useRef, useState } from 'react';
import { showErrorToast } from './toasts';

type AsyncAction<Parameters extends unknown[]> = {
  runAction(...parameters: Parameters): Promise<void>;
  isRunning: boolean;
};

/** Runs `action` with a busy flag, ignores calls while it runs, and shows its failure as a toast. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
): AsyncAction<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      const result = action(...parameters);
      if (result instanceof Promise) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
