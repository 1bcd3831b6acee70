import { chunk, union } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Cursor } from '../../../../src/domain/community/cursor';
import { audienceKeys, postSchema, type Post } from '../../../../src/domain/community/post';
import { getDocumentsById, MAX_IN_VALUES, requireDocument } from '../../core/documents';
import { NEWEST_FIRST, orderQuery } from '../paging';
import type { ViewerContext, ViewerGraph } from '../viewer';
import { getUserKey, MIN_ACTIVE_MS, MIN_ACTIVE_SCORE } from './activePosts';
import type { PostSource } from './readTopPosts';

/** Covers the rounding of the increments that a stored score is the sum of. */
const SCORE_TOLERANCE = 1 + 1e-9;

/** The viewer's posts within the ranking window, by stored score. */
export function createRankedSources(context: ViewerContext): PostSource[] {
  return [
    {
      queries: createEntryQueries(context).map(query => query.orderBy('excessScore', 'desc')),
      maxRank: Infinity,
      getRankBound: entry => (MIN_ACTIVE_SCORE + entry.get('excessScore')) * SCORE_TOLERANCE,
      loadPosts: entries => loadEntryPosts(context, entries),
    },
    {
      queries: createPostQueries(context).map(query =>
        query.where('score', '>', 0).where('score', '<', MIN_ACTIVE_SCORE).orderBy('score', 'desc'),
      ),
      maxRank: MIN_ACTIVE_SCORE,
      getRankBound: post => post.get('score') * SCORE_TOLERANCE,
      loadPosts: parsePosts,
    },
  ];
}

/** The viewer's posts after `cursor`, by creation time. */
export function createNewestSources(context: ViewerContext, cursor: Cursor | null): PostSource[] {
  const orderByTime = (query: Query): Query => orderQuery(query, NEWEST_FIRST, cursor);
  return [
    {
      queries: createEntryQueries(context).map(orderByTime),
      maxRank: Infinity,
      getRankBound: entry => entry.get('createdAt'),
      loadPosts: entries => loadEntryPosts(context, entries),
    },
    {
      queries: createPostQueries(context).map(orderByTime),
      maxRank: context.now - MIN_ACTIVE_MS,
      getRankBound: post => post.get('createdAt'),
      loadPosts: parsePosts,
    },
  ];
}

function createEntryQueries({ db, viewer }: ViewerContext): Query[] {
  const keys = [getUserKey(viewer.id), ...listSharedKeys(viewer)];
  return chunk(keys, MAX_IN_VALUES).map(batch =>
    db
      .collection('activePosts')
      .where('readerKeys', 'array-contains-any', batch)
      .select('excessScore', 'createdAt'),
  );
}

function createPostQueries({ db, viewer }: ViewerContext): Query[] {
  const keys = [
    audienceKeys.forAuthor(viewer.id),
    ...[viewer.id, ...viewer.friendIds].map(audienceKeys.forFriends),
    ...listSharedKeys(viewer),
  ];
  return chunk(keys, MAX_IN_VALUES).map(batch =>
    db.collection('posts').where('audienceKey', 'in', batch),
  );
}

function listSharedKeys({ groupIds, followedPageIds, managedPageIds }: ViewerGraph): string[] {
  return [
    audienceKeys.public,
    ...groupIds.map(audienceKeys.forGroup),
    ...union(followedPageIds, managedPageIds).map(audienceKeys.forPage),
  ];
}

async function loadEntryPosts(
  { db }: ViewerContext,
  entries: QueryDocumentSnapshot[],
): Promise<Post[]> {
  const postIds = entries.map(entry => entry.id);
  return [...(await getDocumentsById(db, 'posts', postIds, postSchema)).values()];
}

async function parsePosts(documents: QueryDocumentSnapshot[]): Promise<Post[]> {
  return documents.map(document => requireDocument(document, postSchema));
}
