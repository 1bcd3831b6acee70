import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../constants/theme';
import { LIMITS } from '../domain/limits';
import { formatNumber } from '../i18n/formatting';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Notice } from './Notice';

type SendBarProps = {
  label: string;
  value: string;
  onChange(text: string): void;
  canSend: boolean;
  onSend(): unknown;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
};

/** The input and send button for a chat message or a comment. */
export function SendBar({
  label,
  value,
  onChange,
  canSend,
  onSend,
  leading,
  ref,
}: SendBarProps): ReactElement {
  const { t } = useTranslation();
  const isTooLong = value.length > LIMITS.messageLength;
  return (
    <>
      {isTooLong && (
        <Notice
          tone="danger"
          message={t('validation.tooLong', { limit: formatNumber(LIMITS.messageLength) })}
        />
      )}
      <Row>
        {leading}
        <TextInput
          ref={ref}
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.secondary}
          value={value}
          onChangeText={onChange}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon={SendHorizontal}
          label={t('common.send')}
          isDisabled={!canSend || isTooLong}
          onPress={onSend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: radii.lg,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    backgroundColor: colors.neutral,
    outlineColor: colors.primary,
  },
});
