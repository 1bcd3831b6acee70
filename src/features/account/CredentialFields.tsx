import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/TextField';
import type { FieldBinding } from '../../components/form/useZodForm';
import { IconButton } from '../../components/IconButton';

export function EmailField<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...binding}
      label={t('signIn.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

type PasswordFieldProps = { label?: string; isNew?: boolean };

export function PasswordField<Values extends FieldValues, Output>({
  label,
  isNew,
  ...binding
}: FieldBinding<Values, Output> & PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...binding}
      label={label ?? t('signIn.password')}
      hint={isNew ? t('signIn.passwordHint') : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          color="secondary"
          label={t(isRevealed ? 'signIn.hideText' : 'signIn.showText')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
