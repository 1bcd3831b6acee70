import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { IconButton } from './IconButton';

type MenuButtonProps = {
  title: string;
  actions: SheetAction[];
  label?: string;
  icon?: LucideIcon;
  variant?: 'plain' | 'outlined' | 'overlay';
};

/** An icon button that opens an `ActionSheet`. */
export function MenuButton({
  title,
  actions,
  label,
  icon = Ellipsis,
  variant,
}: MenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={icon}
        variant={variant}
        label={label ?? t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={title}
        actions={actions}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
