import { compact } from 'es-toolkit';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { MediaCollage } from '../../components/media/MediaCollage';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import type { PostView } from '../../domain/community/post';
import { formatTimeAgo } from '../../i18n/formatting';
import { PostAction } from './PostAction';
import { getPublisherName } from './postLabels';
import { PostMenu } from './PostMenu';
import { usePostCommands } from './usePostCommands';

type PostCardProps = {
  post: PostView;
  /** Given on the post's own screen, which shows the whole text. */
  detail?: { onComment(): void; onRemoved(): void };
};

const PREVIEW_LINE_COUNT = 6;
const PREVIEW_LENGTH = 280;

export const PostCard = memo(function PostCardContent({
  post,
  detail,
}: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const { openPost, openPublisher, toggleLike, toggleSave } = usePostCommands(post);

  return (
    <Card style={styles.card}>
      <Row gap="none" style={styles.header}>
        <Byline post={post} onPress={openPublisher} />
        <PostMenu key={post.id} post={post} onRemoved={detail?.onRemoved} />
      </Row>
      {post.text !== '' &&
        (detail ? (
          <AppText selectable>{post.text}</AppText>
        ) : (
          <TextPreview text={post.text} onPress={openPost} />
        ))}
      <MediaCollage key={post.id} media={post.media} />
      <Row gap="none" style={styles.actions}>
        <PostAction
          icon={Heart}
          label={t(post.isLiked ? 'post.unlike' : 'post.like', { count: post.likeCount })}
          count={post.likeCount}
          isActive={post.isLiked}
          onPress={toggleLike}
        />
        <PostAction
          icon={MessageCircle}
          label={t('post.comments', { count: post.commentCount })}
          count={post.commentCount}
          onPress={detail?.onComment ?? openPost}
        />
        <Column isFlexible />
        <PostAction
          icon={Bookmark}
          label={t(post.isSaved ? 'post.unsave' : 'post.save')}
          isActive={post.isSaved}
          onPress={toggleSave}
        />
      </Row>
    </Card>
  );
});

function Byline({ post, onPress }: { post: PostView; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const name = getPublisherName(post);
  const audience = post.page ? t('page.title') : t(`audience.${post.audience}`);
  // A group's name comes last, because a long one is truncated.
  const details = compact([
    formatTimeAgo(post.createdAt),
    post.isEdited && t('post.edited'),
    post.group?.name ?? audience,
  ]);
  return (
    <Touchable role="link" onPress={onPress} style={styles.byline}>
      <Avatar
        name={name}
        icon={post.page ? Store : undefined}
        imageUrl={post.page?.imageUrl ?? post.author?.avatarUrl}
        size={40}
      />
      <Column gap="none" isFlexible>
        <AppText variant="strong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {details.join(' · ')}
        </AppText>
      </Column>
    </Touchable>
  );
}

function TextPreview({ text, onPress }: { text: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const isLong = text.length > PREVIEW_LENGTH || text.split('\n').length > PREVIEW_LINE_COUNT;
  return (
    <Touchable role="link" onPress={onPress} style={styles.preview}>
      <AppText numberOfLines={isLong ? PREVIEW_LINE_COUNT : undefined}>{text}</AppText>
      {isLong && (
        <AppText variant="strong" color="primary">
          {t('post.readMore')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingBottom: spacing.xs },
  header: { marginRight: -spacing.sm },
  byline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  preview: { justifyContent: 'center' },
  actions: { marginHorizontal: -spacing.md, marginTop: -spacing.xs },
});
