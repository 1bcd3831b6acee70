import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { SendBar } from '../../components/SendBar';
import { colors, radii, spacing } from '../../constants/theme';

type CommentInputProps = {
  inputRef: Ref<TextInput>;
  repliedToName: string | undefined;
  onCancelReply(): void;
  /** The text stays in the field when this rejects. */
  onSend(text: string): Promise<void>;
};

export function CommentInput({
  inputRef,
  repliedToName,
  onCancelReply,
  onSend,
}: CommentInputProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const isSavingRef = useRef(false);
  const hasText = text.trim() !== '';

  async function sendText(): Promise<void> {
    await onSend(text);
    // Keeps what was typed while the comment was being sent.
    setText(current => (current.startsWith(text) ? current.slice(text.length) : current));
  }

  return (
    <>
      {repliedToName !== undefined && (
        <Row style={styles.banner}>
          <AppText
            variant="label"
            color="primaryOnTint"
            numberOfLines={1}
            style={styles.bannerText}
          >
            {t('comment.replyingTo', { name: repliedToName })}
          </AppText>
          <IconButton
            icon={X}
            color="primaryOnTint"
            label={t('comment.cancelReply')}
            onPress={onCancelReply}
          />
        </Row>
      )}
      <SendBar
        ref={inputRef}
        label={t('comment.input')}
        value={text}
        onChange={setText}
        canSend={hasText}
        onSend={sendText}
      />
      <DiscardGuard hasChanges={hasText} isSavingRef={isSavingRef} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.md, borderRadius: radii.md, backgroundColor: colors.tint },
  bannerText: { flex: 1 },
});
