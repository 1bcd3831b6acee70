import { compact } from 'es-toolkit';
import type { User } from '../../../../src/domain/account/user';
import {
  commentSchema,
  type Comment,
  type CommentView,
} from '../../../../src/domain/community/comment';
import { AppError } from '../../../../src/domain/errors';
import { getUser, getUsers, toUserSummary } from '../../account/users';
import { requireDocument } from '../../core/documents';
import type { Handler } from '../../core/serverArea';
import { omitMarked } from '../markers';
import { readQueryPage } from '../paging';
import { canDeletePost, requireDiscussion, type VisiblePost } from '../posts/postAccess';
import { isUserVisibleTo, isVisibleTo, withViewer, type ViewerContext } from '../viewer';

const COMMENT_PAGE_SIZE = 50;

export const listComments: Handler<'comment.list'> = withViewer(
  async (context, { postId, cursor }) => {
    const post = await requireDiscussion(context, postId);
    return readQueryPage({
      query: context.db.collection('comments').where('postId', '==', postId),
      order: ['sortKey', 'asc'],
      cursor,
      schema: commentSchema,
      pageSize: COMMENT_PAGE_SIZE,
      toItems: comments => toVisibleCommentViews(context, post, comments),
    });
  },
);

export async function requireVisibleComment(
  context: ViewerContext,
  commentId: string,
): Promise<{ comment: Comment; post: VisiblePost }> {
  const comment = requireDocument(
    await context.db.doc(`comments/${commentId}`).get(),
    commentSchema,
  );
  const [post, author] = await Promise.all([
    requireDiscussion(context, comment.postId),
    getUser(context, comment.authorId),
  ]);
  if (!isCommentVisible(context, comment, author)) {
    throw new AppError('notFound');
  }
  return { comment, post };
}

export function canDeleteComment(comment: Comment, post: VisiblePost, userId: string): boolean {
  return comment.authorId === userId || canDeletePost(post, userId);
}

/** Callers have checked the post, whose audience its comments share. */
function isCommentVisible(
  { viewer }: ViewerContext,
  { isHidden }: Comment,
  author: User | null | undefined,
): author is User {
  return isVisibleTo(viewer, { author, audience: 'public', isHidden });
}

async function toVisibleCommentViews(
  context: ViewerContext,
  post: VisiblePost,
  comments: Comment[],
): Promise<CommentView[]> {
  const [unhiddenComments, users] = await Promise.all([
    omitMarked(context, 'hidden', comments, ({ id }) => [{ targetType: 'comment', targetId: id }]),
    getUsers(
      context,
      compact(comments.flatMap(comment => [comment.authorId, comment.mentionedUserId])),
    ),
  ]);

  const views = unhiddenComments.map(async comment => {
    const author = users.get(comment.authorId);
    const mentionedUser = comment.mentionedUserId ? users.get(comment.mentionedUserId) : null;
    if (!isCommentVisible(context, comment, author)) {
      return null;
    }
    return {
      ...comment,
      author: await toUserSummary(context, author),
      mentionedName: isUserVisibleTo(context.viewer, mentionedUser)
        ? mentionedUser.displayName
        : null,
      canDelete: canDeleteComment(comment, post, context.user.id),
    };
  });
  return compact(await Promise.all(views));
}
