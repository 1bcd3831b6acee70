import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { submitForm, type ZodForm } from './useZodForm';

type SubmitButtonProps<Values extends FieldValues, Output> = Omit<ButtonProps, 'onPress'> & {
  form: ZodForm<Values, Output>;
  onSubmit(output: Output): unknown;
};

/** Submits a form that is not a `FormScreen`, and shows a failure above the button. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  onSubmit,
  ...buttonProps
}: SubmitButtonProps<Values, Output>): ReactElement {
  const errorMessage = useFormState({ control: form.control }).errors.root?.message;
  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button {...buttonProps} onPress={() => submitForm(form, onSubmit)} />
    </>
  );
}
