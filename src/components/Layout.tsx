import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../constants/theme';

type LayoutProps = ViewProps & {
  gap?: keyof typeof spacing | 'none';
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
};

export function Column({ gap = 'md', isFlexible, style, ...props }: LayoutProps): ReactElement {
  return (
    <View
      {...props}
      style={[gap !== 'none' && gapStyles[gap], isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({
  gap = 'sm',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return <Column {...props} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const gapStyles = StyleSheet.create(mapValues(spacing, gap => ({ gap })));

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
