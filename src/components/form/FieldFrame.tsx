import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Column } from '../Layout';

export type FieldFrameProps = { label: string; hint?: string; error?: string };

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
  invalid: { borderColor: colors.danger },
});
