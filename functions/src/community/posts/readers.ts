// A friends-only or only-me post lists its readers in `readerIds`, so that one query finds the
// posts of all of a user's friends. The list grants nothing: `filterVisiblePosts` still decides.
import { chunk, difference } from 'es-toolkit';
import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';
import { audienceKeys, type Post } from '../../../../src/domain/community/post';
import type { ServerContext } from '../../core/context';
import { MAX_IN_VALUES, updateDocuments } from '../../core/documents';
import { getGraphReference, getSocialGraph } from '../socialGraph';
import type { ViewerContext } from '../viewer';

export function createReaderQuery({ db }: ServerContext, readerId: string): Query {
  return db.collection('posts').where('readerIds', 'array-contains', readerId);
}

/** Write the result in `transaction`, so that a friend who is added meanwhile is not missed. */
export async function listReaderIds(
  context: ServerContext,
  transaction: Transaction,
  { authorId, audience }: Pick<Post, 'authorId' | 'audience'>,
): Promise<string[]> {
  if (audience === 'friends') {
    const { friendIds } = await getSocialGraph(context, authorId, transaction);
    return [authorId, ...friendIds];
  }
  return audience === 'onlyMe' ? [authorId] : [];
}

/**
 * Adds the viewer to the earlier posts of each author who is new to their feed. This also migrates
 * posts of format version 1, which have no `readerIds`. An interrupted run resumes on the next call.
 */
export async function backfillReader(context: ViewerContext): Promise<void> {
  const { db, viewer } = context;
  const newAuthorIds = difference([viewer.id, ...viewer.friendIds], viewer.backfilledAuthorIds);

  // The viewer has a second key, for only-me posts.
  for (const authorIds of chunk(newAuthorIds, MAX_IN_VALUES - 1)) {
    const keys = authorIds.map(audienceKeys.forFriends);
    if (authorIds.includes(viewer.id)) {
      keys.push(audienceKeys.forAuthor(viewer.id));
    }
    await updateDocuments(db.collection('posts').where('audienceKey', 'in', keys), {
      readerIds: FieldValue.arrayUnion(viewer.id),
    });
    await getGraphReference(context, viewer.id).set(
      { backfilledAuthorIds: FieldValue.arrayUnion(...authorIds) },
      { merge: true },
    );
  }
}

/** Removes the reader from the posts of `authorId`, or from all posts. */
export function removeReader(
  context: ServerContext,
  readerId: string,
  authorId?: string,
): Promise<void> {
  const posts = createReaderQuery(context, readerId);
  return updateDocuments(authorId ? posts.where('authorId', '==', authorId) : posts, {
    readerIds: FieldValue.arrayRemove(readerId),
  });
}
