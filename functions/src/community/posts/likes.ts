import { FieldValue } from 'firebase-admin/firestore';
import type { ServerContext } from '../../core/context';
import type { Handler } from '../../core/serverArea';
import { tryConditionalWrite } from '../conditionalWrite';
import { incrementCounter } from '../feed/scores';
import { notifyUsers } from '../notifyUsers';
import { withViewer, type ViewerContext } from '../viewer';
import { listPostOwnerIds, requireVisiblePost, type VisiblePost } from './postAccess';

export function getLikeId(postId: string, userId: string): string {
  return `${postId}:${userId}`;
}

/** The like and the counter change in one commit, which a repeated call fails as a whole. */
export const setLike: Handler<'post.setLike'> = withViewer(async (context, { postId, isLiked }) => {
  const post = await requireVisiblePost(context, postId);
  await (isLiked ? addLike(context, post) : removeLike(context, postId, context.user.id));
});

export async function removeLike(
  { db }: ServerContext,
  postId: string,
  userId: string,
): Promise<void> {
  const batch = db
    .batch()
    .delete(db.doc(`likes/${getLikeId(postId, userId)}`), { exists: true })
    .update(db.doc(`posts/${postId}`), { likeCount: FieldValue.increment(-1) });
  await tryConditionalWrite(batch.commit());
}

async function addLike(context: ViewerContext, post: VisiblePost): Promise<void> {
  const { db, now, user } = context;
  const batch = db.batch().create(db.doc(`likes/${getLikeId(post.id, user.id)}`), {
    postId: post.id,
    userId: user.id,
    createdAt: now,
  });
  await incrementCounter(context, batch, post, 'likeCount');

  if (await tryConditionalWrite(batch.commit())) {
    await notifyUsers(context, {
      recipientIds: listPostOwnerIds(post),
      kind: 'like',
      link: `/posts/${post.id}`,
    });
  }
}
