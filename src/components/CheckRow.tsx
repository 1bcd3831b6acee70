import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { ListRow, type ListRowProps } from './ListRow';

type CheckMarkProps = { isChecked: boolean; role?: 'checkbox' | 'radio' };

export function CheckMark({ isChecked, role = 'checkbox' }: CheckMarkProps): ReactElement {
  return (
    <View style={[styles.mark, role === 'radio' && styles.round, isChecked && styles.checked]}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.white} />}
    </View>
  );
}

/** A `ListRow` that is a checkbox or a radio button. */
export function CheckRow({
  isChecked,
  role = 'checkbox',
  ...props
}: Omit<ListRowProps, 'role' | 'trailing'> & CheckMarkProps): ReactElement {
  return (
    <ListRow
      {...props}
      role={role}
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} role={role} />}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  round: { borderRadius: radii.round },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
