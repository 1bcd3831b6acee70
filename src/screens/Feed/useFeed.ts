import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../../components/toasts';
import { useSession } from '../../context/SessionContext';
import { readFeedPosts, readFeedSort, writeFeedPosts, writeFeedSort } from '../../db/feedStorage';
import type { FeedSort, PostView } from '../../domain/community/post';
import { useOperationPages } from '../../store/useOperationQuery';
import type { PagedLoadable } from '../../types/Loadable';

type Feed = {
  /** Undefined until it has been read from storage. */
  sort: FeedSort | undefined;
  changeSort(sort: FeedSort): void;
  posts: PagedLoadable<PostView>;
};

/** The posts stored on the phone stand in until the server answers, which also covers being offline. */
export function useFeed(): Feed {
  const { userId } = useSession();
  const [sort, setSort] = useState<FeedSort>();
  const [storedPosts, setStoredPosts] = useState<PostView[]>();
  const pages = useOperationPages('feed.list', sort ? { sort } : null);
  const fetchedPosts = pages.data;

  useEffect(() => {
    void Promise.all([readFeedSort(), readFeedPosts(userId)]).then(([storedSort, posts]) => {
      setSort(storedSort);
      setStoredPosts(posts);
    });
  }, [userId]);

  useEffect(() => {
    if (fetchedPosts) {
      setStoredPosts(fetchedPosts);
      // A failed write costs only the offline copy.
      writeFeedPosts(userId, fetchedPosts).catch(noop);
    }
  }, [userId, fetchedPosts]);

  return {
    sort,
    changeSort(newSort) {
      setSort(newSort);
      writeFeedSort(newSort).catch(showErrorToast);
    },
    posts: { ...pages, data: fetchedPosts ?? storedPosts },
  };
}
