import { compact } from 'es-toolkit';
import type { User } from '../../../../src/domain/account/user';
import {
  canReadGroup,
  groupSchema,
  pageSchema,
  type Group,
  type Page,
} from '../../../../src/domain/community/channel';
import { isChannelDestination, postSchema, type Post } from '../../../../src/domain/community/post';
import { AppError } from '../../../../src/domain/errors';
import { getUsers } from '../../account/users';
import { getDocumentsById, requireDocument } from '../../core/documents';
import { isVisibleTo, type ViewerContext, type ViewerGraph } from '../viewer';

/** A post that has passed the visibility check, with the documents that the check read. */
export type VisiblePost = Post & { author: User; group: Group | undefined; page: Page | undefined };

/** Every path to a post goes through this function. */
export async function filterVisiblePosts(
  context: ViewerContext,
  posts: Post[],
): Promise<VisiblePost[]> {
  const { db, viewer } = context;
  const [authors, groups, pages] = await Promise.all([
    getUsers(
      context,
      posts.map(post => post.authorId),
    ),
    getDocumentsById(db, 'groups', compact(posts.map(post => post.groupId)), groupSchema),
    getDocumentsById(db, 'pages', compact(posts.map(post => post.pageId)), pageSchema),
  ]);

  return posts.flatMap(post => {
    const author = authors.get(post.authorId);
    const group = post.groupId ? groups.get(post.groupId) : undefined;
    const page = post.pageId ? pages.get(post.pageId) : undefined;
    const channel = group ?? page;
    const isChannelDeleted = !channel && isChannelDestination(post);
    const content = {
      author,
      audience: group?.privacy === 'public' ? 'public' : post.audience,
      isHidden: post.isHidden || isChannelDeleted || channel?.isHidden,
    };
    return author && !isInBlockedChannel(viewer, post) && isVisibleTo(viewer, content, post.groupId)
      ? [{ ...post, author, group, page }]
      : [];
  });
}

export async function requireVisiblePost(
  context: ViewerContext,
  postId: string,
): Promise<VisiblePost> {
  const post = requireDocument(await context.db.doc(`posts/${postId}`).get(), postSchema);
  const [visiblePost] = await filterVisiblePosts(context, [post]);
  if (!visiblePost) {
    throw new AppError('notFound');
  }
  return visiblePost;
}

/** A Page's post belongs to its current admins, not to the admin who wrote it. */
export function listPostOwnerIds(post: VisiblePost): string[] {
  return post.page?.adminIds ?? [post.authorId];
}

export function canEditPost(post: VisiblePost, userId: string): boolean {
  return listPostOwnerIds(post).includes(userId);
}

/** Whoever may delete a post may also delete its comments. */
export function canDeletePost(post: VisiblePost, userId: string): boolean {
  return canEditPost(post, userId) || (post.group?.adminIds.includes(userId) ?? false);
}

/** A former member of a private group still sees their own post, but no longer its discussion. */
export async function requireDiscussion(
  context: ViewerContext,
  postId: string,
): Promise<VisiblePost> {
  const post = await requireVisiblePost(context, postId);
  if (post.group && !canReadGroup(post.group, context.viewer.groupIds.includes(post.group.id))) {
    throw new AppError('notFound');
  }
  return post;
}

/** Anyone can read a public group, but only its members write in it. */
export function canWriteIn({ viewer }: ViewerContext, { groupId }: Pick<Post, 'groupId'>): boolean {
  return groupId === null || viewer.groupIds.includes(groupId);
}

export function assertCanWriteIn(context: ViewerContext, destination: Pick<Post, 'groupId'>): void {
  if (!canWriteIn(context, destination)) {
    throw new AppError('groupMembersOnly');
  }
}

/** The viewer's own posts stay reachable, so that they can be deleted. */
function isInBlockedChannel(viewer: ViewerGraph, { authorId, groupId, pageId }: Post): boolean {
  return (
    authorId !== viewer.id &&
    (viewer.blockedGroupIds.includes(groupId ?? '') || viewer.blockedPageIds.includes(pageId ?? ''))
  );
}
