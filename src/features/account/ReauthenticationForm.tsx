import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useZodForm } from '../../components/form/useZodForm';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { formatPhone } from '../../domain/phones';
import { CodeEntry } from './CodeEntry';
import { PasswordField } from './CredentialFields';
import { getCurrentLanguage } from '../../i18n';

type ReauthenticationProps = { onSignedIn(): void };

const passwordSchema = z.object({ password: z.string().min(1) });

/** Signs the current user in again, by the method that their account uses. */
export function ReauthenticationForm(props: ReauthenticationProps): ReactElement {
  const { email, phone } = useSession();
  return email ? (
    <PasswordForm {...props} email={email} />
  ) : (
    <PhoneCodeForm {...props} phone={phone ?? ''} />
  );
}

function PasswordForm({
  email,
  onSignedIn,
}: ReauthenticationProps & { email: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useZodForm(passwordSchema, { password: '' });
  return (
    <>
      <PasswordField control={form.control} name="password" />
      <SubmitButton
        form={form}
        label={t('lifecycle.confirmIdentity')}
        onSubmit={({ password }) => api.signInWithEmail(email, password).then(onSignedIn)}
      />
    </>
  );
}

function PhoneCodeForm({
  phone,
  onSignedIn,
}: ReauthenticationProps & { phone: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const requestCode = (): Promise<void> =>
    api.requestPhoneCode(phone, getCurrentLanguage()).then(() => setIsCodeSent(true));

  if (!isCodeSent) {
    return <Button label={t('signIn.sendCode')} onPress={requestCode} />;
  }
  return (
    <>
      <AppText color="secondary">{t('signIn.codeSent', { recipient: formatPhone(phone) })}</AppText>
      <CodeEntry
        onVerify={code => api.verifyPhoneCode(phone, code).then(onSignedIn)}
        onResend={requestCode}
      />
    </>
  );
}
