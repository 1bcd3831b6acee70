import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../constants/theme';
import { AppText } from './AppText';

type BadgeProps = { label: string; tone?: Tone };

/** A pastel status label. For one that can be pressed, use `Chip`. */
export function Badge({ label, tone = 'brand' }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].background] }]}>
      <AppText variant="caption" color={tones[tone].text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { fontWeight: '500' },
});
