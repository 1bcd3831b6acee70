import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { AppText } from './AppText';

export const MAX_BADGE_COUNT = 9;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  return count > 0 ? (
    <View style={styles.badge}>
      <AppText variant="caption" color="white" maxFontSizeMultiplier={1.3}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
});
