import { isEqual, mapValues } from 'es-toolkit';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../../components/form/FormScreen';
import { submitForm, type ZodForm } from '../../../components/form/useZodForm';
import type { ContentFields, MediaSlot } from '../../../domain/invitation/content';
import type { Uploads } from '../../../features/media/useUploads';
import { StepMenu, StepProgress } from './StepNavigation';
import { BUILDER_STEPS, type Builder, type BuilderStep } from './useBuilder';

type StepFormProps<Values extends FieldValues, Output> = PropsWithChildren<{
  builder: Builder;
  form: ZodForm<Values, Output>;
  uploads?: Partial<Record<MediaSlot, Uploads>>;
}>;

/** The frame of an editing step. Leaving it for any other step validates and saves it. */
export function StepForm<Values extends FieldValues, Output extends Partial<ContentFields>>({
  builder,
  form,
  uploads = {},
  children,
}: StepFormProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { step } = builder;
  const nextStep = BUILDER_STEPS[BUILDER_STEPS.indexOf(step) + 1] ?? step;
  const uploadIds = Object.values(uploads).flatMap(({ items }) => items.map(({ id }) => id));
  const [initialUploadIds] = useState(uploadIds);
  const isUploading = Object.values(uploads).some(({ isReady }) => !isReady);

  function saveAndOpen(target: BuilderStep, fields: Output): Promise<void> {
    return builder.openStep(target, {
      fields,
      mediaIds: mapValues(uploads, slot => slot?.mediaIds),
    });
  }

  const navigationProps = {
    step,
    isDisabled: isUploading,
    onOpenStep: (target: BuilderStep) => submitForm(form, fields => saveAndOpen(target, fields)),
  };
  return (
    <FormScreen
      title={t(`builderStep.${step}`)}
      form={form}
      submitLabel={t('common.continue')}
      onSubmit={fields => saveAndOpen(nextStep, fields)}
      isSubmitDisabled={isUploading}
      hasOtherChanges={!isEqual(uploadIds, initialUploadIds)}
      actions={<StepMenu {...navigationProps} />}
    >
      <StepProgress {...navigationProps} />
      {children}
    </FormScreen>
  );
}
