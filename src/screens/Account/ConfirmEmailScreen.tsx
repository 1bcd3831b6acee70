import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showToast } from '../../components/toasts';
import { useSession } from '../../context/SessionContext';
import { CodeEntry } from '../../features/account/CodeEntry';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation();
  const { email } = useSession();
  const callOperation = useCallOperation();
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function requestCode(): Promise<void> {
    await callOperation('account.requestEmailCode', {});
    setIsCodeSent(true);
  }

  async function confirmEmail(code: string): Promise<void> {
    await callOperation('account.confirmEmail', { code });
    showToast(t('settings.emailConfirmed'));
    navigation.goBack();
  }

  return (
    <Screen title={t('settings.confirmEmail')}>
      <ScrollContent>
        <EmptyState
          icon={MailCheck}
          title={email ?? ''}
          message={
            isCodeSent
              ? t('signIn.codeSent', { recipient: email })
              : t('settings.confirmEmailMessage')
          }
        >
          {isCodeSent ? (
            <CodeEntry onVerify={confirmEmail} onResend={requestCode} />
          ) : (
            <Button label={t('signIn.sendCode')} onPress={requestCode} />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
