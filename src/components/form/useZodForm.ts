import { toNestErrors } from '@hookform/resolvers';
import { uniqBy } from 'es-toolkit';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { getErrorMessage } from '../toasts';
import { translateIssue } from './translateIssue';

export type FieldBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
export type ZodForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** A form that is validated by the schema that the server uses, with translated errors. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): ZodForm<Values, Output> {
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver(values, _context, options) {
      const result = schema.safeParse(values);
      if (result.success) {
        return { values: result.data, errors: {} };
      }
      const issues = uniqBy(result.error.issues, issue => issue.path.join('.'));
      const errors = Object.fromEntries(
        issues.map(issue => [
          issue.path.join('.') || 'root',
          { type: issue.code, message: translateIssue(issue) },
        ]),
      );
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
}

/** Validates and submits. If `onSubmit` fails, the values stay and `errors.root` holds the reason. */
export function submitForm<Values extends FieldValues, Output>(
  form: ZodForm<Values, Output>,
  onSubmit: (output: Output) => unknown,
): Promise<void> {
  return form.handleSubmit(async output => {
    try {
      await onSubmit(output);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  })();
}
