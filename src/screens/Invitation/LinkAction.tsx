import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useAsyncAction } from '../../components/useAsyncAction';
import { colors, radii, sizes, spacing } from '../../constants/theme';

type LinkActionProps = { label: string; icon: LucideIcon; onPress(): unknown };

/** A tile with an icon above its label, which takes an equal share of a `Row`. */
export function LinkAction({ label, icon: Icon, onPress }: LinkActionProps): ReactElement {
  const { runAction, isRunning } = useAsyncAction(onPress);
  return (
    <Touchable aria-busy={isRunning} onPress={() => runAction()} style={styles.tile}>
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      ) : (
        <Icon size={sizes.icon} color={colors.primary} />
      )}
      <AppText variant="caption" color="primaryOnTint" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.tint,
  },
  spinner: { height: sizes.icon },
});
