import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { FormDateField } from '../../components/form/DateField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { registrationSchema } from '../../domain/account/operations';
import { LegalText, type LegalDocument } from '../../features/account/LegalText';
import { useSignOut } from '../../features/account/useSignOut';
import { getCurrentLanguage } from '../../i18n';
import { useCallOperation } from '../../store/useCallOperation';
import { SignInLayout } from './SignInLayout';

const formSchema = registrationSchema.omit({ language: true });
const INITIAL_BIRTH_DATE = '2000-01-01';

export function RegistrationScreen(): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const signOut = useSignOut();
  const form = useZodForm(formSchema, { displayName: '', username: '', hasAcceptedTerms: false });
  const { control } = form;
  const consent = useController({ control, name: 'hasAcceptedTerms' });
  const consentError = consent.fieldState.error?.message;

  return (
    <SignInLayout
      title={t('signIn.registrationTitle')}
      message={t('signIn.registrationMessage')}
      onBack={signOut}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('signIn.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="username"
        label={t('signIn.username')}
        hint={t('signIn.usernameHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={t('signIn.birthDate')}
        hint={t('signIn.birthDateHint')}
        initialValue={INITIAL_BIRTH_DATE}
      />
      <Column gap="xs">
        <CheckRow
          title={t('signIn.consent')}
          isChecked={consent.field.value}
          onPress={() => consent.field.onChange(!consent.field.value)}
        />
        <Row>
          <LegalButton document="rules" />
          <LegalButton document="privacy" />
        </Row>
        {consentError ? <Notice tone="danger" message={consentError} /> : null}
      </Column>
      <SubmitButton
        form={form}
        label={t('signIn.start')}
        onSubmit={values =>
          callOperation('account.register', { ...values, language: getCurrentLanguage() })
        }
      />
    </SignInLayout>
  );
}

function LegalButton({ document }: { document: LegalDocument }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        isCompact
        isFlexible
        label={t(`legal.${document}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t(`legal.${document}`)} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <LegalText document={document} />
      </Sheet>
    </>
  );
}
