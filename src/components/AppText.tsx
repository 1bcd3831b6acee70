import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '../constants/theme';

type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'ink',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      {...props}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
