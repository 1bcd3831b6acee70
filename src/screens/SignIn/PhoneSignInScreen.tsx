import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useServices } from '../../context/ServicesContext';
import { AppError } from '../../domain/errors';
import { toE164 } from '../../domain/phones';
import { CallStatus } from '../../features/account/CallStatus';
import { useRetryableCall } from '../../features/account/useRetryableCall';
import { getCurrentLanguage } from '../../i18n';
import type { SignInScreenProps } from '../../navigation/types';
import { SignInLayout } from './SignInLayout';

export function PhoneSignInScreen({ navigation }: SignInScreenProps<'PhoneSignIn'>): ReactElement {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const [typedPhone, setTypedPhone] = useState('');
  const call = useRetryableCall();

  async function requestCode(): Promise<void> {
    const phone = toE164(typedPhone);
    if (!phone) {
      throw new AppError('invalidPhone');
    }
    await api.requestPhoneCode(phone, getCurrentLanguage());
    navigation.navigate('PhoneCode', { phone });
  }

  return (
    <SignInLayout
      title={t('signIn.phoneTitle')}
      message={t('signIn.phoneMessage')}
      onBack={navigation.goBack}
    >
      <FieldFrame label={t('signIn.phone')}>
        <device.PhoneField label={t('signIn.phone')} onChange={setTypedPhone} />
      </FieldFrame>
      <CallStatus {...call} />
      <Button
        label={t('signIn.sendCode')}
        isBusy={call.isRunning}
        onPress={() => call.startCall(requestCode)}
      />
    </SignInLayout>
  );
}
