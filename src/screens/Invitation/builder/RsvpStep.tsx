import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/form/DateField';
import { FormStepperField } from '../../../components/form/StepperField';
import { useZodForm } from '../../../components/form/useZodForm';
import { contentFieldsSchema } from '../../../domain/invitation/content';
import { LIMITS } from '../../../domain/limits';
import { StepForm } from './StepForm';
import type { StepProps } from './useBuilder';

const stepSchema = contentFieldsSchema.pick({ rsvpDeadline: true, maxHeadcount: true });

export function RsvpStep({ builder }: StepProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(stepSchema, builder.invitation.draft);
  return (
    <StepForm builder={builder} form={form}>
      <FormDateField
        control={form.control}
        name="rsvpDeadline"
        label={t('builder.deadline')}
        hint={t('builder.deadlineHint')}
        isOptional
      />
      <FormStepperField
        control={form.control}
        name="maxHeadcount"
        label={t('builder.maxHeadcount')}
        max={LIMITS.partySize}
      />
    </StepForm>
  );
}
