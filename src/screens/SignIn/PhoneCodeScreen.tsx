import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { formatPhone } from '../../domain/phones';
import { CodeEntry } from '../../features/account/CodeEntry';
import { getCurrentLanguage } from '../../i18n';
import type { SignInScreenProps } from '../../navigation/types';
import { SignInLayout } from './SignInLayout';

export function PhoneCodeScreen({
  navigation,
  route,
}: SignInScreenProps<'PhoneCode'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { phone } = route.params;

  return (
    <SignInLayout
      title={t('signIn.codeTitle')}
      message={t('signIn.codeSent', { recipient: formatPhone(phone) })}
      onBack={navigation.goBack}
    >
      <CodeEntry
        onVerify={code => api.verifyPhoneCode(phone, code)}
        onResend={() => api.requestPhoneCode(phone, getCurrentLanguage())}
      />
    </SignInLayout>
  );
}
