import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import type { ThreadRow } from '../../domain/community/comment';
import { formatTimeAgo } from '../../i18n/formatting';
import { CommentMenu } from './CommentMenu';

type CommentBubbleProps = { comment: ThreadRow; onReply?(): void; onToggleReplies(): void };

export function CommentBubble({
  comment,
  onReply,
  onToggleReplies,
}: CommentBubbleProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, indentLevel, mentionedName, replyCount, isCollapsed } = comment;
  const Chevron = isCollapsed ? ChevronDown : ChevronUp;

  return (
    <Row gap="none" style={[styles.row, { marginLeft: indentLevel * spacing.xl }]}>
      <Touchable
        role="link"
        aria-label={author.displayName}
        onPress={() => navigation.navigate('Profile', { userId: author.id })}
      >
        <Avatar name={author.displayName} imageUrl={author.avatarUrl} size={36} />
      </Touchable>
      <Column gap="none" isFlexible>
        <Column gap="none" style={styles.bubble}>
          <Row gap="none" isWrapping>
            <AppText variant="label" numberOfLines={1} style={styles.authorName}>
              {author.displayName}
            </AppText>
            <AppText variant="caption" color="secondary">
              {compact([
                formatTimeAgo(comment.createdAt),
                comment.isEdited && t('post.edited'),
              ]).join(' · ')}
            </AppText>
          </Row>
          <AppText selectable>
            {mentionedName !== null && (
              <AppText variant="strong" color="primaryOnTint">{`@${mentionedName} `}</AppText>
            )}
            {comment.text}
          </AppText>
        </Column>
        <Row gap="none">
          <Row gap="none" isFlexible isWrapping>
            {onReply && (
              <Touchable
                aria-label={t('comment.replyTo', { name: author.displayName })}
                onPress={onReply}
                style={styles.action}
              >
                <AppText variant="label" color="secondary">
                  {t('comment.reply')}
                </AppText>
              </Touchable>
            )}
            {replyCount > 0 && (
              <Touchable
                aria-expanded={!isCollapsed}
                onPress={onToggleReplies}
                style={styles.action}
              >
                <AppText variant="label" color="primary">
                  {t('comment.replies', { count: replyCount })}
                </AppText>
                <Chevron size={16} color={colors.primary} />
              </Touchable>
            )}
          </Row>
          <CommentMenu key={comment.id} comment={comment} />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  bubble: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.neutral,
  },
  authorName: { marginRight: spacing.sm },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.md },
});
