import { useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ConfirmButton } from '../ConfirmButton';
import type { Confirmation } from '../ConfirmSheet';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';
import { DiscardGuard } from './DiscardGuard';
import { submitForm, type ZodForm } from './useZodForm';

type FormScreenProps<Values extends FieldValues, Output> = PropsWithChildren<{
  title: string;
  form: ZodForm<Values, Output>;
  /** Saves and navigates away. A rejection is shown above the button, and the input stays. */
  onSubmit(output: Output): unknown;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** Unsaved input that the form does not hold, such as uploads. */
  hasOtherChanges?: boolean;
  actions?: ReactNode;
  /** Adds a delete button below the fields. */
  deletion?: { label: string; confirmation: Confirmation; onDelete(): unknown };
}>;

export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  submitLabel,
  isSubmitDisabled,
  hasOtherChanges = false,
  actions,
  deletion,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { errors, dirtyFields } = useFormState({ control: form.control });
  const isSavingRef = useRef(false);
  // The invalid field may be scrolled out of view, so the footer also says that there is one.
  const errorMessage =
    Object.keys(errors).length > 0 ? (errors.root?.message ?? t('errors.invalidInput')) : null;

  async function runUnguarded(action: () => unknown): Promise<void> {
    isSavingRef.current = true;
    try {
      await action();
    } finally {
      isSavingRef.current = false;
    }
  }

  const footer = (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        label={submitLabel ?? t('common.save')}
        isDisabled={isSubmitDisabled}
        onPress={() => runUnguarded(() => submitForm(form, onSubmit))}
      />
    </>
  );
  return (
    <Screen title={title} actions={actions} footer={footer}>
      <ScrollContent>
        {children}
        {deletion && (
          <ConfirmButton
            label={deletion.label}
            confirmation={deletion.confirmation}
            onPress={() => runUnguarded(deletion.onDelete)}
          />
        )}
      </ScrollContent>
      <DiscardGuard
        hasChanges={hasOtherChanges || Object.keys(dirtyFields).length > 0}
        isSavingRef={isSavingRef}
      />
    </Screen>
  );
}
