import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useAsyncAction } from '../../components/useAsyncAction';
import { colors, sizes, spacing } from '../../constants/theme';
import { formatNumber } from '../../i18n/formatting';

type PostActionProps = {
  icon: LucideIcon;
  label: string;
  count?: number;
  isActive?: boolean;
  onPress(): unknown;
};

/** Shows no spinner, because its action updates the post optimistically. */
export function PostAction({
  icon: Icon,
  label,
  count = 0,
  isActive,
  onPress,
}: PostActionProps): ReactElement {
  const { runAction } = useAsyncAction(onPress);
  const color = isActive ? 'primary' : 'ink';
  return (
    <Touchable aria-label={label} onPress={() => runAction()} style={styles.action}>
      <Icon size={sizes.icon} color={colors[color]} fill={isActive ? colors.primary : 'none'} />
      {count > 0 && (
        <AppText variant="label" color={color}>
          {formatNumber(count)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
});
