import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseVnd } from '../../domain/money';
import { formatNumber, formatVnd } from '../../i18n/formatting';
import type { FieldFrameProps } from './FieldFrame';
import { TextField } from './TextField';
import type { FieldBinding } from './useZodForm';

type MoneyFieldOptions = FieldFrameProps & {
  /** The value of an empty field. */
  emptyValue?: 0 | null;
  autoFocus?: boolean;
  onSubmitEditing?(): void;
};

type MoneyFieldProps = MoneyFieldOptions & {
  value: number | null | undefined;
  /** Receives NaN for unreadable text, which every number schema refuses. */
  onChange(value: number | null): void;
};

/** An amount in VND that may be typed as "15tr" or "1.500k". The hint shows the parsed amount. */
export function MoneyField({
  emptyValue = null,
  value = emptyValue,
  onChange,
  hint,
  error,
  ...props
}: MoneyFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const parseText = (text: string): number | null =>
    text.trim() === '' ? emptyValue : (parseVnd(text) ?? NaN);

  // The typed text stays as it is until the parent sets another amount.
  const formattedValue = value === null || value === emptyValue ? '' : formatNumber(value);
  const text = Object.is(parseText(typedText), value) ? typedText : formattedValue;
  const amount = parseVnd(text);
  const unreadableMessage = Number.isNaN(value)
    ? t('fields.unreadableAmount', { text })
    : undefined;

  function changeText(newText: string): void {
    setTypedText(newText);
    onChange(parseText(newText));
  }

  return (
    <TextField
      {...props}
      value={text}
      onChangeText={changeText}
      placeholder={t('fields.amountPlaceholder')}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={40}
      keyboardType="numbers-and-punctuation"
      hint={amount === null ? (unreadableMessage ?? hint) : `= ${formatVnd(amount)}`}
      error={error && (unreadableMessage ?? error)}
    />
  );
}

export function FormMoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & MoneyFieldOptions): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <MoneyField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
