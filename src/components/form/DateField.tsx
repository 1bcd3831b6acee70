import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useDevice } from '../../context/ServicesContext';
import { toVietnamDate } from '../../domain/dates';
import { formatLongDate, formatLunarDate } from '../../i18n/formatting';
import type { FieldFrameProps } from './FieldFrame';
import { PickerBox } from './PickerBox';
import type { FieldBinding } from './useZodForm';

type DateFieldOptions = FieldFrameProps & {
  mode?: 'date' | 'time';
  /** Adds a button that sets the value to null. */
  isOptional?: boolean;
  showsLunarDate?: boolean;
  /** Where the picker opens while there is no value. */
  initialValue?: string;
};

type DateFieldProps = DateFieldOptions & {
  value: string | null | undefined;
  onChange(value: string | null): void;
};

const DEFAULT_TIME = '11:00';

export function DateField({
  mode = 'date',
  isOptional,
  showsLunarDate,
  initialValue,
  value,
  onChange,
  ...frameProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const valueText = value && isDate ? formatLongDate(value) : value;

  function confirmValue(newValue: string): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerBox
        {...frameProps}
        hint={value && showsLunarDate ? formatLunarDate(value) : frameProps.hint}
        valueText={valueText || undefined}
        icon={isDate ? Calendar : Clock}
        onOpen={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={frameProps.label}
          value={value || initialValue || (isDate ? toVietnamDate(Date.now()) : DEFAULT_TIME)}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & DateFieldOptions): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
