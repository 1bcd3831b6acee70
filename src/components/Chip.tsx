import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Row } from './Layout';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  isSelected?: boolean;
  onPress(): void;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox' | 'button';
};

export function Chip({
  label,
  isSelected = false,
  onPress,
  icon: Icon,
  role = 'radio',
}: ChipProps): ReactElement {
  const color = isSelected ? 'primaryOnTint' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon size={16} color={colors[color]} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

/** One horizontally scrolling line of chips. It extends into the gutter on both sides. */
export function ChipBar({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.neutral,
    backgroundColor: colors.neutral,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
