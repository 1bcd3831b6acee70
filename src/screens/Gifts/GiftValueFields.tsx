import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMoneyField } from '../../components/form/MoneyField';
import { FormSelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import type { ZodForm } from '../../components/form/useZodForm';
import { Segments } from '../../components/Segments';
import type { GiftValues } from '../../domain/desk/giftForm';
import { parseGold } from '../../domain/desk/gold';
import {
  giftKindSchema,
  isMoneyKind,
  type GiftFields,
  type GiftKind,
} from '../../domain/project/gift';
import { describeGold } from '../../i18n/desk/labels';
import { getSideOptions } from '../../i18n/planning/labels';

type GiftValueFieldsProps = {
  form: ZodForm<GiftValues, GiftFields>;
  /** Passed to the input of the chosen kind: the amount, the weight or the description. */
  mainInputProps?: { autoFocus: boolean; onSubmitEditing(): void };
};

export function GiftValueFields({
  form: { control, getValues, setValue },
  mainInputProps,
}: GiftValueFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const goldHundredths = parseGold(useWatch({ control, name: 'goldText' }));

  function changeKind(newKind: GiftKind): void {
    // The amount field loses its text when it unmounts, so an unreadable amount could not be shown again.
    if (Number.isNaN(getValues('amount'))) {
      setValue('amount', 0);
    }
    setKind(newKind);
  }

  return (
    <>
      <Segments
        options={giftKindSchema.options.map(value => ({ value, label: t(`giftKind.${value}`) }))}
        value={kind}
        onChange={changeKind}
      />
      {isMoneyKind(kind) && (
        <FormMoneyField
          {...mainInputProps}
          control={control}
          name="amount"
          label={t('gifts.amount')}
          emptyValue={0}
        />
      )}
      {kind === 'gold' && (
        <FormTextField
          {...mainInputProps}
          control={control}
          name="goldText"
          label={t('gifts.gold')}
          placeholder={t('gifts.goldPlaceholder')}
          hint={goldHundredths ? `= ${describeGold(goldHundredths, t)}` : undefined}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={40}
        />
      )}
      {kind === 'present' && (
        <FormTextField
          {...mainInputProps}
          control={control}
          name="note"
          label={t('gifts.present')}
        />
      )}
      <FormSelectField
        control={control}
        name="side"
        variant="chips"
        label={t('guestField.side')}
        options={getSideOptions(t)}
      />
      {kind !== 'present' && (
        <FormTextField control={control} name="note" label={t('fields.note')} />
      )}
    </>
  );
}
