import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing } from '../constants/theme';
import { Button, type ButtonProps } from './Button';

/** A screen's main action, at the bottom right of its parent. */
export function FloatingButton(props: ButtonProps): ReactElement {
  return (
    <View style={styles.container}>
      <Button icon={Plus} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    borderRadius: radii.md,
    boxShadow: shadows.floating,
  },
});
