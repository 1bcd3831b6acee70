import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { LoadableList } from '../../components/LoadableList';
import { LoadableScreen } from '../../components/LoadableScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { CommentView } from '../../domain/community/comment';
import type { PostView } from '../../domain/community/post';
import { PostCard } from '../../features/posts/PostCard';
import { updateCachedPost } from '../../features/posts/usePostCommands';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { useOperationQuery } from '../../store/useOperationQuery';
import { CommentBubble } from './CommentBubble';
import { CommentInput } from './CommentInput';
import { useCommentThread } from './useCommentThread';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation();
  const loadable = useOperationQuery('post.get', { postId: route.params.postId });
  return (
    <LoadableScreen title={t('post.title')} loadable={loadable}>
      {post => <PostDetail post={post} refetchPost={loadable.refetch} />}
    </LoadableScreen>
  );
}

function PostDetail({
  post,
  refetchPost,
}: {
  post: PostView;
  refetchPost(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { rows, listRef, repliedTo, setRepliedTo, toggleReplies, sendComment } = useCommentThread(
    post.id,
  );
  const inputRef = useRef<TextInput>(null);
  const { id, likeCount, commentCount, group } = post;

  useEffect(() => {
    dispatch(updateCachedPost({ id, likeCount, commentCount }));
  }, [dispatch, id, likeCount, commentCount]);

  function startComment(parent: CommentView | null): void {
    setRepliedTo(parent);
    inputRef.current?.focus();
  }

  const footer =
    group && !post.canComment ? (
      <Notice
        message={t('errors.groupMembersOnly')}
        action={{
          label: t('group.open'),
          onPress: () => navigation.navigate('Group', { groupId: group.id }),
        }}
      />
    ) : (
      <CommentInput
        inputRef={inputRef}
        repliedToName={repliedTo?.author.displayName}
        onCancelReply={() => setRepliedTo(null)}
        onSend={sendComment}
      />
    );

  return (
    <Screen title={t('post.title')} footer={footer}>
      <LoadableList
        ref={listRef}
        loadable={{ ...rows, refetch: () => Promise.all([refetchPost(), rows.refetch()]) }}
        header={
          <PostCard
            post={post}
            detail={{ onComment: () => startComment(null), onRemoved: navigation.goBack }}
          />
        }
        renderItem={row => (
          <CommentBubble
            comment={row}
            onReply={post.canComment ? () => startComment(row) : undefined}
            onToggleReplies={() => toggleReplies(row.id)}
          />
        )}
        empty={
          <AppText variant="small" color="secondary" isCentered>
            {t('comment.empty')}
          </AppText>
        }
      />
    </Screen>
  );
}
