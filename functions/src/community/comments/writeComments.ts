import { without } from 'es-toolkit';
import { getThreadPosition, type Comment } from '../../../../src/domain/community/comment';
import { AppError } from '../../../../src/domain/errors';
import type { ParsedInput } from '../../../../src/domain/operations';
import type { ServerContext } from '../../core/context';
import { consumeRateLimit } from '../../core/rateLimit';
import type { Handler } from '../../core/serverArea';
import { tryConditionalWrite } from '../conditionalWrite';
import { incrementCounter } from '../feed/scores';
import { deleteMarkers } from '../markers';
import { notifyUsers } from '../notifyUsers';
import {
  assertCanWriteIn,
  listPostOwnerIds,
  requireDiscussion,
  type VisiblePost,
} from '../posts/postAccess';
import { RATE_LIMITS } from '../rateLimits';
import { withViewer, type ViewerContext } from '../viewer';
import { canDeleteComment, requireVisibleComment } from './readComments';

export const createComment: Handler<'comment.create'> = withViewer(
  async (context, { commentId, postId, repliedToId, text }) => {
    const { db, now, user } = context;
    const reference = db.doc(`comments/${commentId}`);
    if ((await reference.get()).exists) {
      // A retry after a lost response. The user may have changed the text in between.
      return applyCommentText(context, { commentId, text });
    }
    const { post, comment: repliedTo } = repliedToId
      ? await requireVisibleComment(context, repliedToId)
      : { post: await requireDiscussion(context, postId), comment: null };
    if (post.id !== postId) {
      throw new AppError('invalidInput', { field: 'repliedToId' });
    }
    assertCanWriteIn(context, post);
    await consumeRateLimit(context, RATE_LIMITS.comment, user.id);

    const comment: Omit<Comment, 'id'> = {
      ...getThreadPosition({ id: commentId, createdAt: now }, repliedTo),
      postId,
      authorId: user.id,
      text,
      isHidden: false,
      isEdited: false,
      createdAt: now,
    };
    const batch = db.batch().create(reference, comment);
    await incrementCounter(context, batch, post, 'commentCount');
    if (await tryConditionalWrite(batch.commit())) {
      await notifyAboutComment(context, post, comment, repliedTo);
    }
  },
);

export const updateComment: Handler<'comment.update'> = withViewer(applyCommentText);

export const deleteComment: Handler<'comment.delete'> = withViewer(
  async (context, { commentId }) => {
    const { comment, post } = await requireVisibleComment(context, commentId);
    if (!canDeleteComment(comment, post, context.user.id)) {
      throw new AppError('forbidden');
    }
    const replies = await context.db
      .collection('comments')
      .where('ancestorIds', 'array-contains', commentId)
      .where('postId', '==', post.id)
      .select()
      .get();
    await deleteComments(context, post.id, [commentId, ...replies.docs.map(reply => reply.id)]);
  },
);

/** Lowers the post's counter by the number of comments that still existed. */
export async function deleteComments(
  context: ServerContext,
  postId: string,
  commentIds: string[],
): Promise<void> {
  const { db } = context;
  const postReference = db.doc(`posts/${postId}`);
  await deleteMarkers(context, 'comment', commentIds);
  await db.runTransaction(async transaction => {
    const [post, ...comments] = await transaction.getAll(
      postReference,
      ...commentIds.map(id => db.doc(`comments/${id}`)),
    );
    const existingComments = comments.filter(comment => comment.exists);
    existingComments.forEach(comment => transaction.delete(comment.ref));
    if (post?.exists) {
      transaction.update(postReference, {
        commentCount: post.get('commentCount') - existingComments.length,
      });
    }
  });
}

async function applyCommentText(
  context: ViewerContext,
  { commentId, text }: ParsedInput<'comment.update'>,
): Promise<void> {
  const { comment, post } = await requireVisibleComment(context, commentId);
  if (comment.authorId !== context.user.id) {
    throw new AppError('forbidden');
  }
  assertCanWriteIn(context, post);
  if (text !== comment.text) {
    await context.db.doc(`comments/${commentId}`).update({ text, isEdited: true });
  }
}

/** Each user gets one notification: of the reply if it answers them, or else of the comment. */
async function notifyAboutComment(
  context: ViewerContext,
  post: VisiblePost,
  { mentionedUserId }: Pick<Comment, 'mentionedUserId'>,
  repliedTo: Comment | null,
): Promise<void> {
  const link = `/posts/${post.id}`;
  const repliedToIds = repliedTo ? [repliedTo.authorId] : [];
  await Promise.all([
    notifyUsers(context, {
      recipientIds: repliedToIds,
      kind: mentionedUserId ? 'mention' : 'reply',
      link,
    }),
    notifyUsers(context, {
      recipientIds: without(listPostOwnerIds(post), ...repliedToIds),
      kind: 'comment',
      link,
    }),
  ]);
}
