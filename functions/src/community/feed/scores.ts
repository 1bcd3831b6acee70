import { chunk } from 'es-toolkit';
import { FieldValue, type Query, type WriteBatch } from 'firebase-admin/firestore';
import { postSchema, type Post } from '../../../../src/domain/community/post';
import {
  COMMENT_POINTS,
  decayPoints,
  getScoreFields,
  LIKE_POINTS,
} from '../../../../src/domain/community/ranking';
import type { ServerContext } from '../../core/context';
import { parseDocument } from '../../core/documents';
import { MIN_ACTIVE_SCORE, raiseEntry, syncEntry } from './activePosts';

const POINTS_BY_COUNTER = { likeCount: LIKE_POINTS, commentCount: COMMENT_POINTS };
const CONCURRENT_UPDATES = 100;

/**
 * Adds 1 to `counter` and keeps the stored score an upper bound. It uses increments because a
 * transaction on a popular post would abort under a burst. Losing points needs no new score.
 */
export async function incrementCounter(
  context: ServerContext,
  batch: WriteBatch,
  post: Post,
  counter: keyof typeof POINTS_BY_COUNTER,
): Promise<void> {
  const scoreGain = decayPoints(POINTS_BY_COUNTER[counter], post.createdAt, context.now);
  batch.update(context.db.doc(`posts/${post.id}`), {
    [counter]: FieldValue.increment(1),
    score: FieldValue.increment(scoreGain),
  });
  if (scoreGain > 0) {
    await raiseEntry(context, batch, post, scoreGain);
  }
}

/** Writes `changes`, the post's current score and its entry in one commit, unless the post is gone. */
export function rewritePost(
  context: ServerContext,
  postId: string,
  changes: Partial<Post> = {},
): Promise<void> {
  const reference = context.db.doc(`posts/${postId}`);
  return context.db.runTransaction(async transaction => {
    const post = parseDocument(await transaction.get(reference), postSchema);
    if (post) {
      const fields = { ...changes, ...getScoreFields(post, context.now) };
      await syncEntry(context, transaction, { ...post, ...fields });
      transaction.update(reference, fields);
    }
  });
}

/** Lowers stored scores to their current values. The feed is exact without it, but reads more. */
export function rescorePosts(context: ServerContext): Promise<void> {
  return rewritePosts(
    context,
    context.db.collection('posts').where('rescoreAt', '<=', context.now),
  );
}

/** Migrates from format version 1, which has no `activePosts`. It may be repeated or run twice at once. */
export async function ensureActivePosts(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const marker = db.doc('migrations/activePosts');
  if (!(await marker.get()).exists) {
    await rewritePosts(context, db.collection('posts').where('score', '>=', MIN_ACTIVE_SCORE));
    await marker.set({ completedAt: now });
  }
}

async function rewritePosts(context: ServerContext, query: Query): Promise<void> {
  const { docs } = await query.select().get();
  for (const batch of chunk(docs, CONCURRENT_UPDATES)) {
    await Promise.all(batch.map(({ id }) => rewritePost(context, id)));
  }
}
