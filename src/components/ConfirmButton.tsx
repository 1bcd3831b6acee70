import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';
import { ConfirmSheet, type Confirmation } from './ConfirmSheet';
import { useAsyncAction } from './useAsyncAction';

/** A button that asks before it calls `onPress`. */
export function ConfirmButton({
  confirmation,
  onPress,
  ...buttonProps
}: ButtonProps & { confirmation: Confirmation }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const { runAction, isRunning } = useAsyncAction(onPress);
  return (
    <>
      <Button
        variant="danger"
        isBusy={isRunning}
        {...buttonProps}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmSheet
        {...confirmation}
        isVisible={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={runAction}
      />
    </>
  );
}
