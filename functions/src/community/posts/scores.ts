import { FieldValue, type QuerySnapshot } from 'firebase-admin/firestore';
import { postSchema, type Post } from '../../../../src/domain/community/post';
import { decayPoints, getScoreFields } from '../../../../src/domain/community/ranking';
import type { ServerContext } from '../../core/context';
import { requireDocument } from '../../core/documents';
import { tryConditionalWrite } from '../conditionalWrite';

const RESCORE_BATCH_SIZE = 200;

/**
 * Keeps the stored score an upper bound when a post gains `points`. It is an increment because a
 * transaction on a popular post would abort under a burst. Losing points needs no write.
 */
export function getScoreIncrement({ now }: ServerContext, post: Post, points: number): FieldValue {
  return FieldValue.increment(decayPoints(points, post.createdAt, now));
}

/** Lowers stored scores to their current values. The feed is exact without it, but reads more. */
export async function rescorePosts({ db, now }: ServerContext): Promise<void> {
  const duePosts = db.collection('posts').where('rescoreAt', '<=', now).limit(RESCORE_BATCH_SIZE);
  let snapshot: QuerySnapshot;
  do {
    snapshot = await duePosts.get();
    // The precondition protects the increment of a concurrent like; that post is read again.
    await Promise.all(
      snapshot.docs.map(document =>
        tryConditionalWrite(
          document.ref.update(getScoreFields(requireDocument(document, postSchema), now), {
            lastUpdateTime: document.updateTime,
          }),
        ),
      ),
    );
  } while (snapshot.size === RESCORE_BATCH_SIZE);
}
