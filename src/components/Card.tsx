import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { Touchable } from './Touchable';

type CardProps = PropsWithChildren<{
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}>;

/** A card with `onPress` is one button, so it must not contain other controls. */
export function Card({ onPress, accessibilityLabel, style, children }: CardProps): ReactElement {
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
});
