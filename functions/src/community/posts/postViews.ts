import type { Channel } from '../../../../src/domain/community/channel';
import type { Post, PostView } from '../../../../src/domain/community/post';
import type { Target } from '../../../../src/domain/markers';
import { toUserSummary } from '../../account/users';
import type { ServerContext } from '../../core/context';
import { getMediaView, getMediaViews } from '../../media/views';
import { findExistingIds, loadMarkers } from '../markers';
import type { ViewerContext } from '../viewer';
import { getLikeId } from './likes';
import {
  canDeletePost,
  canEditPost,
  canWriteIn,
  filterVisiblePosts,
  type VisiblePost,
} from './postAccess';

export function getPostTarget(post: Post): Target {
  return { targetType: 'post', targetId: post.id };
}

/** Reads the caller's likes and saves of `posts`. */
export async function createPostMapper(
  context: ViewerContext,
  posts: Post[],
): Promise<(post: VisiblePost) => Promise<PostView>> {
  const userId = context.user.id;
  const [likeIds, isSaved] = await Promise.all([
    findExistingIds(
      context.db.collection('likes'),
      posts.map(post => getLikeId(post.id, userId)),
    ),
    loadMarkers(context, 'saved', posts.map(getPostTarget)),
  ]);

  return async post => ({
    ...post,
    author: post.page ? null : await toUserSummary(context, post.author),
    group: await toChannelSummary(context, post.group),
    page: await toChannelSummary(context, post.page),
    media: await getMediaViews(context, post.media),
    isLiked: likeIds.has(getLikeId(post.id, userId)),
    isSaved: isSaved(getPostTarget(post)),
    canComment: canWriteIn(context, post),
    canEdit: canEditPost(post, userId),
    canDelete: canDeletePost(post, userId),
  });
}

/** Leaves out the posts that the viewer may not see. */
export async function toVisiblePostViews(
  context: ViewerContext,
  posts: Post[],
): Promise<PostView[]> {
  const [visiblePosts, toPostView] = await Promise.all([
    filterVisiblePosts(context, posts),
    createPostMapper(context, posts),
  ]);
  return Promise.all(visiblePosts.map(toPostView));
}

async function toChannelSummary(
  context: ServerContext,
  channel: Channel | undefined,
): Promise<PostView['group']> {
  if (!channel) {
    return null;
  }
  const cover = await getMediaView(context, channel.cover);
  return { id: channel.id, name: channel.name, imageUrl: cover?.previewUrl ?? null };
}
