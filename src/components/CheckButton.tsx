import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CheckMark } from './CheckRow';
import { Touchable } from './Touchable';
import { useAsyncAction } from './useAsyncAction';

type CheckButtonProps = {
  label: string;
  isChecked: boolean;
  /** A rejected promise shows a toast. */
  onChange(isChecked: boolean): unknown;
};

/** A checkbox for the `actions` of a `ListRow` whose own press opens something. */
export function CheckButton({ label, isChecked, onChange }: CheckButtonProps): ReactElement {
  const { runAction } = useAsyncAction(onChange);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => runAction(!isChecked)}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'center', justifyContent: 'center' } });
