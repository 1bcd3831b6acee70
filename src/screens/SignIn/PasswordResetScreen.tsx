import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useZodForm } from '../../components/form/useZodForm';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { emailSchema } from '../../domain/account/credentials';
import { EmailField } from '../../features/account/CredentialFields';
import { getCurrentLanguage } from '../../i18n';
import type { SignInScreenProps } from '../../navigation/types';
import { SignInLayout } from './SignInLayout';

const resetSchema = z.object({ email: emailSchema });

export function PasswordResetScreen({
  navigation,
  route,
}: SignInScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useZodForm(resetSchema, route.params);
  const [recipient, setRecipient] = useState<string | null>(null);

  async function sendResetMail({ email }: z.output<typeof resetSchema>): Promise<void> {
    await api.sendPasswordReset(email, getCurrentLanguage());
    setRecipient(email);
  }

  return (
    <SignInLayout
      title={t('signIn.resetTitle')}
      message={t('signIn.resetMessage')}
      onBack={navigation.goBack}
    >
      <EmailField control={form.control} name="email" />
      {recipient ? (
        <Notice
          tone="success"
          icon={MailCheck}
          message={t('signIn.resetSent', { email: recipient })}
        />
      ) : null}
      <SubmitButton form={form} label={t('signIn.sendLink')} onSubmit={sendResetMail} />
    </SignInLayout>
  );
}
