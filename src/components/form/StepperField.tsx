import { clamp } from 'es-toolkit';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, typography } from '../../constants/theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';
import type { FieldBinding } from './useZodForm';

type StepperFieldOptions = FieldFrameProps & { min?: number; max: number };

type StepperFieldProps = StepperFieldOptions & {
  value: number;
  /** Receives only integers from `min` to `max`. */
  onChange(value: number): void;
};

/** An integer that is stepped with two buttons or typed. */
export function StepperField({
  min = 1,
  max,
  value,
  onChange,
  ...frameProps
}: StepperFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label } = frameProps;
  // Holds text that is the start of a valid number, such as an emptied field.
  const [partialText, setPartialText] = useState<string | null>(null);

  function changeValue(newValue: number): void {
    setPartialText(null);
    onChange(clamp(newValue, min, max));
  }

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    if (digits === '' || Number(digits) < min) {
      setPartialText(digits);
    } else {
      changeValue(Number(digits));
    }
  }

  return (
    <FieldFrame {...frameProps}>
      <Row>
        <IconButton
          variant="outlined"
          icon={Minus}
          label={t('fields.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          value={partialText ?? String(value)}
          onChangeText={changeText}
          onBlur={() => setPartialText(null)}
          style={[fieldStyles.box, styles.input]}
        />
        <IconButton
          variant="outlined"
          icon={Plus}
          label={t('fields.increase', { label })}
          isDisabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </Row>
    </FieldFrame>
  );
}

export function FormStepperField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & StepperFieldOptions): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <StepperField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    width: 72,
    textAlign: 'center',
    fontSize: typography.heading.fontSize,
    fontWeight: '700',
    color: colors.ink,
    outlineColor: colors.primary,
  },
});
