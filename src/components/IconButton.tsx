import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, type ColorName } from '../constants/theme';
import { Touchable } from './Touchable';
import { useAsyncAction } from './useAsyncAction';

const ICON_COLORS = {
  plain: 'ink',
  outlined: 'primary',
  filled: 'white',
  overlay: 'white',
} as const;

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
  /** `outlined` is for headers, and `overlay` for use on a photo. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  isDisabled?: boolean;
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isDisabled,
}: IconButtonProps): ReactElement {
  const { runAction, isRunning } = useAsyncAction(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={isDisabled}
      onPress={() => runAction()}
      style={[styles.plain, styles[variant]]}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon size={sizes.icon} color={colors[color]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  outlined: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.white },
  filled: { backgroundColor: colors.primary },
  overlay: { backgroundColor: colors.scrim },
});
