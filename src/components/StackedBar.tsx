import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../constants/theme';

export type ChartSegment = { value: number; color: ColorName };

/** Shares of a whole in one bar. It is decorative: the same figures must stand beside it as text. */
export function StackedBar({ segments }: { segments: ChartSegment[] }): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({ value, color }) => (
        <View key={color} style={{ flexGrow: value, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 8,
    flexDirection: 'row',
    borderRadius: radii.round,
    backgroundColor: colors.neutral,
    overflow: 'hidden',
  },
});
