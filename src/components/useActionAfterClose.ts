import { useRef } from 'react';
import { showErrorToast } from './toasts';

type Action = () => unknown;

/** Defers an action until a `Sheet` is hidden. Pass `onHidden` to the sheet, which must stay mounted. */
export function useActionAfterClose(onClose: () => void): {
  closeAndRun(action: Action): void;
  onHidden(): Promise<void>;
} {
  const pendingAction = useRef<Action | null>(null);

  return {
    closeAndRun(action) {
      pendingAction.current = action;
      onClose();
    },
    async onHidden() {
      const runAction = pendingAction.current;
      pendingAction.current = null;
      try {
        await runAction?.();
      } catch (error) {
        showErrorToast(error);
      }
    },
  };
}
