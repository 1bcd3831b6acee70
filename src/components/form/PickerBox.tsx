import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

type PickerBoxProps = FieldFrameProps & {
  valueText: string | undefined;
  icon: LucideIcon;
  onOpen(): void;
  onClear?(): void;
};

/** A field that shows its value and opens a picker. */
export function PickerBox({
  valueText,
  icon: Icon,
  onOpen,
  onClear,
  ...frameProps
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const text = valueText ?? t('common.choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <FieldFrame {...frameProps}>
      <Row gap="xs">
        <Touchable
          aria-label={`${frameProps.label}: ${text}`}
          onPress={openPicker}
          style={[fieldStyles.box, styles.box, frameProps.error ? fieldStyles.invalid : null]}
        >
          <AppText color={valueText ? 'ink' : 'secondary'} numberOfLines={2} style={styles.text}>
            {text}
          </AppText>
          <Icon size={20} color={colors.secondary} />
        </Touchable>
        {onClear && valueText ? (
          <IconButton
            icon={X}
            color="secondary"
            label={t('common.clearField', { label: frameProps.label })}
            onPress={onClear}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
