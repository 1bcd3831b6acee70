import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ConfirmationBody, type Confirmation } from './ConfirmSheet';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useActionAfterClose } from './useActionAfterClose';

export type SheetAction = {
  label: string;
  icon: LucideIcon;
  /** Runs once the sheet has closed. A rejection shows a toast. */
  onPress(): unknown;
  isDestructive?: boolean;
  confirmation?: Confirmation;
};

type ActionSheetProps = {
  title: string;
  actions: SheetAction[];
  isVisible: boolean;
  onClose(): void;
};

export function ActionSheet({
  title,
  actions,
  isVisible,
  onClose,
}: ActionSheetProps): ReactElement {
  const [unconfirmedAction, setUnconfirmedAction] = useState<SheetAction | null>(null);
  const { closeAndRun, onHidden } = useActionAfterClose(onClose);

  function finishClosing(): void {
    setUnconfirmedAction(null);
    void onHidden();
  }

  return (
    <Sheet
      title={unconfirmedAction?.confirmation?.title ?? title}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={finishClosing}
    >
      {unconfirmedAction?.confirmation ? (
        <ConfirmationBody
          {...unconfirmedAction.confirmation}
          onClose={onClose}
          onConfirm={() => closeAndRun(unconfirmedAction.onPress)}
        />
      ) : (
        <Column gap="none">
          {actions.map(action => (
            <ListRow
              key={action.label}
              title={action.label}
              titleColor={action.isDestructive ? 'danger' : undefined}
              icon={action.icon}
              trailing={null}
              onPress={() =>
                action.confirmation ? setUnconfirmedAction(action) : closeAndRun(action.onPress)
              }
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
