import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import type { Option } from '../types/Option';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type SegmentsProps<Value> = {
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

/** Two to four tabs in one bar. For more options, use a `ChipBar`. */
export function Segments<Value extends string>({
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.bar}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'white' : 'secondary'}
              isCentered
              numberOfLines={2}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.md,
    backgroundColor: colors.neutral,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md - 3,
  },
  selected: { backgroundColor: colors.primary },
});
