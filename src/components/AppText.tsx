import { mapValues } from 'es-toolkit';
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
      style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]}
    />
  );
}

const colorStyles = StyleSheet.create(mapValues(colors, color => ({ color })));

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
