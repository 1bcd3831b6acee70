import { useNavigation } from '@react-navigation/native';
import type { PostView } from '../../domain/community/post';
import { useAppDispatch } from '../../store/hooks';
import { setCachedResult, updateCachedItem } from '../../store/operationCache';
import { useCallOperation } from '../../store/useCallOperation';
import { useOwnDocuments } from '../../store/useOwnDocuments';
import { getPostTarget } from './postLabels';

type PostCommands = {
  openPost(): Promise<void>;
  openPublisher(): void;
  toggleLike(): Promise<void>;
  toggleSave(): Promise<void>;
};

/** Updates the post in every list that shows it, without a refetch that would reorder the feed. */
export function updateCachedPost(
  changes: Partial<PostView> & Pick<PostView, 'id'>,
): ReturnType<typeof updateCachedItem> {
  return updateCachedItem(['feed.list', 'post.list', 'post.get', 'saved.listPosts'], changes);
}

export function usePostCommands(post: PostView): PostCommands {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const callOperation = useCallOperation();
  const { setMarker } = useOwnDocuments();
  const { id, isLiked, isSaved, likeCount } = post;

  async function updateOptimistically(
    changes: Partial<PostView>,
    rollback: Partial<PostView>,
    saveChanges: () => Promise<void>,
  ): Promise<void> {
    dispatch(updateCachedPost({ ...changes, id }));
    try {
      await saveChanges();
    } catch (error) {
      dispatch(updateCachedPost({ ...rollback, id }));
      throw error;
    }
    // A list that was loading meanwhile may have brought the earlier values.
    dispatch(updateCachedPost({ ...changes, id }));
  }

  return {
    async openPost() {
      await dispatch(setCachedResult('post.get', { postId: id }, post));
      navigation.navigate('Post', { postId: id });
    },
    openPublisher() {
      if (post.page) {
        navigation.navigate('Page', { pageId: post.page.id });
      } else if (post.author) {
        navigation.navigate('Profile', { userId: post.author.id });
      }
    },
    toggleLike: () =>
      updateOptimistically(
        { isLiked: !isLiked, likeCount: likeCount + (isLiked ? -1 : 1) },
        { isLiked, likeCount },
        () => callOperation('post.setLike', { postId: id, isLiked: !isLiked }),
      ),
    toggleSave: () =>
      updateOptimistically({ isSaved: !isSaved }, { isSaved }, () =>
        setMarker('saved', getPostTarget(post), !isSaved),
      ),
  };
}
