import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { translateIssue } from '../../components/form/translateIssue';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { commentTextSchema } from '../../domain/community/comment';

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
  const issue = commentTextSchema.safeParse(text).error?.issues[0];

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
      {hasText && issue && <Notice tone="danger" message={translateIssue(issue)} />}
      <Row>
        <TextInput
          ref={inputRef}
          aria-label={t('comment.input')}
          placeholder={t('comment.input')}
          placeholderTextColor={colors.secondary}
          multiline
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon={SendHorizontal}
          label={t('comment.send')}
          isDisabled={issue !== undefined}
          onPress={sendText}
        />
      </Row>
      <DiscardGuard hasChanges={hasText} isSavingRef={isSavingRef} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.md, borderRadius: radii.md, backgroundColor: colors.tint },
  bannerText: { flex: 1 },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    outlineColor: colors.primary,
  },
});
