import type { ReactElement, Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, sizes, spacing, typography } from '../../constants/theme';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';
import type { FieldBinding } from './useZodForm';

type TextFieldProps = FieldFrameProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** An `IconButton` inside the right end of the field. */
    accessory?: ReactElement;
  };

/** Never rewrite `value` while the user types: that breaks Telex input. Schemas normalize on save. */
export function TextField({
  label,
  hint,
  error,
  accessory,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.container}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          {...inputProps}
          style={[
            fieldStyles.box,
            styles.input,
            inputProps.multiline && styles.multiline,
            accessory && styles.withAccessory,
            error ? fieldStyles.invalid : null,
            style,
          ]}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </FieldFrame>
  );
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.body.fontSize, color: colors.ink, outlineColor: colors.primary },
  container: { justifyContent: 'center' },
  withAccessory: { paddingRight: sizes.control },
  accessory: { position: 'absolute', right: spacing.xs },
  multiline: { minHeight: 104, paddingVertical: spacing.md, verticalAlign: 'top' },
});
