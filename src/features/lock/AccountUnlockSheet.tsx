import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { ReauthenticationForm } from '../account/ReauthenticationForm';

type AccountUnlockSheetProps = { isVisible: boolean; onResult(isSignedIn: boolean): void };

/** Replaces the system prompt on a phone that cannot show one. */
export function AccountUnlockSheet({ isVisible, onResult }: AccountUnlockSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('lock.prompt')} isVisible={isVisible} onClose={() => onResult(false)}>
      <AppText color="secondary">{t('lock.signInToUnlock')}</AppText>
      {/* Unmounted on closing, so that the password is not there at the next prompt. */}
      {isVisible && <ReauthenticationForm onSignedIn={() => onResult(true)} />}
    </Sheet>
  );
}
