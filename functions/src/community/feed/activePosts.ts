// `activePosts/{postId}` indexes each post that may score MIN_ACTIVE_SCORE or more. An entry lists
// the post's readers, so one query finds the active posts of all of a user's friends. The list
// grants nothing, because visibility is checked on the post; readers are therefore only added.
import {
  FieldValue,
  type DocumentReference,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { audienceKeys, type Post } from '../../../../src/domain/community/post';
import { decayPoints } from '../../../../src/domain/community/ranking';
import { DAY_MS } from '../../../../src/domain/dates';
import type { ServerContext } from '../../core/context';
import { updateDocuments } from '../../core/documents';
import { getSocialGraph } from '../socialGraph';

/** A post stays active this long without a like or comment. Stored entries depend on the value. */
export const MIN_ACTIVE_MS = 2 * DAY_MS;
export const MIN_ACTIVE_SCORE = decayPoints(1, 0, MIN_ACTIVE_MS);

type EntryUpdate = Pick<Post, 'audienceKey' | 'createdAt'> & {
  readerKeys: FieldValue;
  /** The post's score is at most MIN_ACTIVE_SCORE plus this, so an increment can create the entry. */
  excessScore: number | FieldValue;
};

export function getUserKey(userId: string): string {
  return `user:${userId}`;
}

export function getEntryReference({ db }: ServerContext, postId: string): DocumentReference {
  return db.doc(`activePosts/${postId}`);
}

/** Writes or deletes the entry according to `post.score`. Call it before other writes of `transaction`. */
export async function syncEntry(
  context: ServerContext,
  transaction: Transaction,
  post: Post,
): Promise<void> {
  const reference = getEntryReference(context, post.id);
  if (post.score < MIN_ACTIVE_SCORE) {
    transaction.delete(reference);
    return;
  }
  const update = await buildEntryUpdate(context, post, post.score - MIN_ACTIVE_SCORE, transaction);
  transaction.set(reference, update, { merge: true });
}

/** `batch` must add the same `scoreGain` to the post. */
export async function raiseEntry(
  context: ServerContext,
  batch: WriteBatch,
  post: Post,
  scoreGain: number,
): Promise<void> {
  const update = await buildEntryUpdate(context, post, FieldValue.increment(scoreGain));
  batch.set(getEntryReference(context, post.id), update, { merge: true });
}

/** Adds each user to the entries of the other's friends-only posts. Call it before other writes of `transaction`. */
export async function addMutualReaders(
  { db }: ServerContext,
  transaction: Transaction,
  userIds: [string, string],
): Promise<void> {
  const entries = await transaction.get(
    db
      .collection('activePosts')
      .where('audienceKey', 'in', userIds.map(audienceKeys.forFriends))
      .select(),
  );
  for (const entry of entries.docs) {
    transaction.update(entry.ref, {
      readerKeys: FieldValue.arrayUnion(...userIds.map(getUserKey)),
    });
  }
}

export function removeReader({ db }: ServerContext, readerId: string): Promise<void> {
  const key = getUserKey(readerId);
  return updateDocuments(db.collection('activePosts').where('readerKeys', 'array-contains', key), {
    readerKeys: FieldValue.arrayRemove(key),
  });
}

async function buildEntryUpdate(
  context: ServerContext,
  { authorId, audience, audienceKey, createdAt }: Post,
  excessScore: EntryUpdate['excessScore'],
  transaction?: Transaction,
): Promise<EntryUpdate> {
  const isPrivate = audience === 'friends' || audience === 'onlyMe';
  const friendIds =
    audience === 'friends' ? (await getSocialGraph(context, authorId, transaction)).friendIds : [];
  const readerKeys = isPrivate ? [authorId, ...friendIds].map(getUserKey) : [audienceKey];
  return { audienceKey, createdAt, excessScore, readerKeys: FieldValue.arrayUnion(...readerKeys) };
}
