import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAsyncAction } from './useAsyncAction';

const VARIANTS = {
  primary: { text: 'white', background: 'primary' },
  secondary: { text: 'primaryOnTint', background: 'tint' },
  neutral: { text: 'ink', background: 'neutral' },
  text: { text: 'primaryOnTint', background: 'transparent' },
  danger: { text: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type ButtonProps = {
  label: string;
  /** While a returned promise is pending the button shows a spinner; a rejection shows a toast. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, where several buttons have the same label. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  /** Takes an equal share of a `Row`. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  accessibilityLabel = label,
  isCompact,
  isFlexible,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const { runAction, isRunning } = useAsyncAction(onPress);
  const { text, background } = VARIANTS[variant];
  const showsSpinner = isBusy || isRunning;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={showsSpinner}
      disabled={isDisabled || isBusy}
      onPress={() => runAction()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor: colors[background] },
      ]}
    >
      {showsSpinner ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        Icon && <Icon size={20} color={colors[text]} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        color={text}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  flexible: { flex: 1 },
  label: { flexShrink: 1 },
});
