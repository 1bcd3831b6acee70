import { useState } from 'react';
import { useActionAfterClose } from './useActionAfterClose';

type MountedSheet = {
  sheetProps: { isVisible: boolean; onClose(): void; onHidden(): void };
  /** Runs `action` after `onDismiss`, so it may open another sheet. A rejection shows a toast. */
  closeAndRun(action: () => unknown): void;
};

/** For a `Sheet` that opens when it mounts. `onDismiss` is called once it is hidden, and unmounts it. */
export function useMountedSheet(onDismiss: () => void): MountedSheet {
  const [isVisible, setIsVisible] = useState(true);
  const onClose = (): void => setIsVisible(false);
  const { closeAndRun, onHidden } = useActionAfterClose(onClose);

  function finishClosing(): void {
    onDismiss();
    void onHidden();
  }

  return { sheetProps: { isVisible, onClose, onHidden: finishClosing }, closeAndRun };
}
