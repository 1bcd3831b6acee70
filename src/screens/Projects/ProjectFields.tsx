import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormDateField } from '../../components/form/DateField';
import { FormSelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import type { ZodForm } from '../../components/form/useZodForm';
import type { newProjectSchema } from '../../domain/project/operations';
import { PROVINCES } from '../../domain/provinces';

export type ProjectValues = z.output<typeof newProjectSchema>;

const PROVINCE_OPTIONS = PROVINCES.map(province => ({ value: province, label: province }));

export function ProjectFields({
  form: { control },
  children,
}: {
  /** Shown below the wedding date. */
  children?: ReactNode;
  form: ZodForm<z.input<typeof newProjectSchema>, ProjectValues>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('project.titleField')}
        placeholder={t('project.titlePlaceholder')}
        autoCapitalize="words"
      />
      <FormDateField
        control={control}
        name="weddingDate"
        label={t('project.weddingDate')}
        hint={t('project.weddingDateHint')}
        showsLunarDate
      />
      {children}
      <FormSelectField
        control={control}
        name="province"
        label={t('project.province')}
        options={PROVINCE_OPTIONS}
      />
    </>
  );
}
