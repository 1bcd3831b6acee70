import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';

type DiscardGuardProps = {
  hasChanges: boolean;
  /** While true, leaving needs no confirmation, so that a save can navigate away. */
  isSavingRef?: RefObject<boolean>;
};

/** Asks before the screen is left with unsaved input, by the header, a gesture or Android's back button. */
export function DiscardGuard({ hasChanges, isSavingRef }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) =>
    isSavingRef?.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
