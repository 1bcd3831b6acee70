import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { showToast } from '../../components/toasts';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { newPasswordSchema } from '../../domain/account/credentials';
import { PasswordField } from '../../features/account/CredentialFields';
import type { ScreenProps } from '../../navigation/types';

const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1),
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useServices();
  const { email } = useSession();
  const form = useZodForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });

  async function changePassword({
    currentPassword,
    newPassword,
  }: z.output<typeof passwordChangeSchema>): Promise<void> {
    await api.signInWithEmail(email ?? '', currentPassword);
    await api.changePassword(newPassword);
    showToast(t('settings.passwordChanged'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('settings.changePassword')} form={form} onSubmit={changePassword}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.currentPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('settings.newPassword')}
        isNew
      />
    </FormScreen>
  );
}
