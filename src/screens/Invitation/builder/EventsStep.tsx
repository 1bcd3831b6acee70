import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { BelowTheFold } from '../../../components/BelowTheFold';
import { Button } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { FormSelectField } from '../../../components/form/SelectField';
import { FormTextField } from '../../../components/form/TextField';
import { useZodForm } from '../../../components/form/useZodForm';
import { Section } from '../../../components/Section';
import {
  birthOrderSchema,
  contentFieldsSchema,
  type Family,
  type FamilySide,
} from '../../../domain/invitation/content';
import { formatPhone } from '../../../domain/phones';
import { formatLongDate } from '../../../i18n/formatting';
import { useCeremonies } from '../../../store/projectHooks';
import { StepForm } from './StepForm';
import type { StepProps } from './useBuilder';

const stepSchema = contentFieldsSchema.pick({ groom: true, bride: true, ceremonyIds: true });

export function EventsStep({ builder }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    projectId,
    invitation: { draft },
  } = builder;
  const ceremonies = useCeremonies(projectId);
  const form = useZodForm(stepSchema, {
    groom: toFormValues(draft.groom),
    bride: toFormValues(draft.bride),
    ceremonyIds: draft.ceremonyIds.filter(id => ceremonies.some(ceremony => ceremony.id === id)),
  });
  const { control } = form;
  const ceremonyIds = useController({ control, name: 'ceremonyIds' }).field;

  function renderFamily(side: FamilySide): ReactElement {
    const birthOrderOptions = [
      { value: null, label: t('builder.noBirthOrder') },
      ...birthOrderSchema.options.map(value => ({ value, label: t(`${side}BirthOrder.${value}`) })),
    ];
    return (
      <Section key={side} title={t(`builder.${side}`)} gap="md">
        <FormTextField
          control={control}
          name={`${side}.shortName`}
          label={t(`builder.${side}ShortName`)}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name={`${side}.fullName`}
          label={t(`builder.${side}FullName`)}
          autoCapitalize="words"
        />
        <FormSelectField
          control={control}
          name={`${side}.birthOrder`}
          label={t('builder.birthOrder')}
          variant="chips"
          options={birthOrderOptions}
        />
        <FormTextField
          control={control}
          name={`${side}.father`}
          label={t('builder.father')}
          placeholder={t('builder.fatherPlaceholder')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name={`${side}.mother`}
          label={t('builder.mother')}
          placeholder={t('builder.motherPlaceholder')}
          autoCapitalize="words"
        />
        <FormTextField control={control} name={`${side}.address`} label={t('builder.address')} />
        <FormTextField
          control={control}
          name={`${side}.phone`}
          label={t('builder.phone')}
          inputMode="tel"
        />
      </Section>
    );
  }

  return (
    <StepForm builder={builder} form={form}>
      <Section title={t('builder.ceremonies')}>
        <AppText variant="small" color="secondary">
          {t('builder.ceremoniesHint')}
        </AppText>
        {ceremonies.map(({ id, title, time, date, venueName, venueAddress }) => (
          <CheckRow
            key={id}
            title={title}
            subtitle={`${time} · ${formatLongDate(date)}\n${venueName || venueAddress || t('ceremonies.noVenue')}`}
            isChecked={ceremonyIds.value.includes(id)}
            onPress={() => ceremonyIds.onChange(xor(ceremonyIds.value, [id]))}
          />
        ))}
        <Button
          variant="text"
          label={t('builder.editCeremonies')}
          onPress={() => navigation.navigate('Ceremonies', { projectId })}
        />
      </Section>
      {renderFamily('groom')}
      <BelowTheFold>{renderFamily('bride')}</BelowTheFold>
    </StepForm>
  );
}

function toFormValues(family: Family): Family {
  return { ...family, phone: formatPhone(family.phone) };
}
