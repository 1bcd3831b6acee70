import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { useAsyncAction } from './useAsyncAction';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> & {
  value: boolean;
  /** A rejected promise shows a toast. */
  onChange(value: boolean): unknown;
  isDisabled?: boolean;
};

/** The whole row is the switch, so it is one large target and one screen reader element. */
export function SwitchRow({ value, onChange, isDisabled, ...props }: SwitchRowProps): ReactElement {
  const { runAction, isRunning } = useAsyncAction(onChange);
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      disabled={isDisabled || isRunning}
      onPress={() => runAction(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.white },
});
