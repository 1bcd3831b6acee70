import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useZodForm } from '../../components/form/useZodForm';
import { useServices } from '../../context/ServicesContext';
import { emailSchema, newPasswordSchema } from '../../domain/account/credentials';
import { EmailField, PasswordField } from '../../features/account/CredentialFields';
import type { SignInScreenProps } from '../../navigation/types';
import { SignInLayout } from './SignInLayout';

const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export function EmailSignUpScreen({ navigation }: SignInScreenProps<'EmailSignUp'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useZodForm(signUpSchema, { email: '', password: '' });

  return (
    <SignInLayout
      title={t('signIn.signUpTitle')}
      message={t('signIn.signUpMessage')}
      onBack={navigation.goBack}
    >
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" isNew />
      <SubmitButton
        form={form}
        label={t('common.continue')}
        onSubmit={({ email, password }) => api.signUpWithEmail(email, password)}
      />
    </SignInLayout>
  );
}
