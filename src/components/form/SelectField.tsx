import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Option } from '../../types/Option';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { OptionSheet } from '../OptionSheet';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PickerBox } from './PickerBox';
import type { FieldBinding } from './useZodForm';

type SelectFieldOptions<Value> = FieldFrameProps & {
  options: Option<Value>[];
  /** `chips` shows a few short options inline; `sheet` opens a list. */
  variant?: 'chips' | 'sheet';
};

type SelectFieldProps<Value> = SelectFieldOptions<Value> & {
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
};

export function SelectField<Value>({
  options,
  variant = 'sheet',
  value,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (variant === 'chips') {
    return (
      <FieldFrame {...frameProps}>
        <Row
          gap="none"
          isWrapping
          role="radiogroup"
          aria-label={frameProps.label}
          style={styles.chips}
        >
          {options.map(option => (
            <Chip
              key={String(option.value)}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
      </FieldFrame>
    );
  }
  return (
    <>
      <PickerBox
        {...frameProps}
        valueText={options.find(option => option.value === value)?.label}
        icon={ChevronDown}
        onOpen={() => setIsOpen(true)}
      />
      <OptionSheet
        title={frameProps.label}
        options={options}
        value={value}
        onChange={onChange}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & SelectFieldOptions<unknown>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm } });
