import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useActionAfterClose } from './useActionAfterClose';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
};

type ConfirmationBodyProps = Confirmation & { onConfirm(): unknown; onClose(): void };

export function ConfirmationBody({
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmationBodyProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText color="secondary">{message}</AppText>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

/** `onConfirm` runs once the sheet has closed, so it may navigate. A rejection shows a toast. */
export function ConfirmSheet({
  isVisible,
  onConfirm,
  ...props
}: ConfirmationBodyProps & { isVisible: boolean }): ReactElement {
  const { closeAndRun, onHidden } = useActionAfterClose(props.onClose);
  return (
    <Sheet title={props.title} isVisible={isVisible} onClose={props.onClose} onHidden={onHidden}>
      <ConfirmationBody {...props} onConfirm={() => closeAndRun(onConfirm)} />
    </Sheet>
  );
}
