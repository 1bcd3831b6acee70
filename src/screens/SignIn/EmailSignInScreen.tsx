import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useZodForm } from '../../components/form/useZodForm';
import { useServices } from '../../context/ServicesContext';
import { emailSchema } from '../../domain/account/credentials';
import { EmailField, PasswordField } from '../../features/account/CredentialFields';
import type { SignInScreenProps } from '../../navigation/types';
import { SignInLayout } from './SignInLayout';

const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function EmailSignInScreen({ navigation }: SignInScreenProps<'EmailSignIn'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const form = useZodForm(signInSchema, { email: '', password: '' });

  return (
    <SignInLayout
      title={t('signIn.welcomeBack')}
      message={t('signIn.signInMessage')}
      onBack={navigation.goBack}
    >
      <EmailField control={form.control} name="email" />
      <PasswordField control={form.control} name="password" />
      <SubmitButton
        form={form}
        label={t('signIn.signIn')}
        onSubmit={({ email, password }) => api.signInWithEmail(email, password)}
      />
      <Button
        variant="text"
        isCompact
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
      />
    </SignInLayout>
  );
}
