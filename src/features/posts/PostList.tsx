import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadableList } from '../../components/LoadableList';
import type { PostView } from '../../domain/community/post';
import { useOperationPages, type PagedInput } from '../../store/useOperationQuery';
import type { PagedLoadable } from '../../types/Loadable';
import { PostCard } from './PostCard';

type PostListProps = { loadable: PagedLoadable<PostView>; header?: ReactNode; empty: ReactElement };

export function PostList(props: PostListProps): ReactElement {
  return (
    <LoadableList {...props} hasGaps renderItem={renderPost} getItemType={getPostLayoutType} />
  );
}

/** The scrolling body of a profile, a group or a Page. */
export function SourcePostList({
  header,
  ...source
}: PagedInput<'post.list'> & { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const posts = useOperationPages('post.list', source);
  return (
    <PostList
      loadable={posts}
      header={header}
      empty={
        <EmptyState
          icon={Newspaper}
          title={t('post.emptyTitle')}
          message={t('post.emptyMessage')}
        />
      }
    />
  );
}

function renderPost(post: PostView): ReactElement {
  return <PostCard post={post} />;
}

function getPostLayoutType(post: PostView): string {
  return post.media.length > 0 ? 'media' : 'text';
}
