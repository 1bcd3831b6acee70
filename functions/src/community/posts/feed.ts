import { chunk, union } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { COMMUNITY_LIMITS } from '../../../../src/domain/community/limits';
import {
  audienceKeys,
  postSchema,
  type FeedCursor,
  type Post,
} from '../../../../src/domain/community/post';
import { getScore, RANKING_WINDOW_MS } from '../../../../src/domain/community/ranking';
import type { Target } from '../../../../src/domain/markers';
import { MAX_IN_VALUES } from '../../core/documents';
import type { Handler } from '../../core/serverArea';
import { omitMarked } from '../markers';
import { fillPage, NEWEST_FIRST, orderQuery, PAGE_SIZE, type ResultPage } from '../paging';
import { withViewer, type ViewerContext } from '../viewer';
import { getPostTarget, toVisiblePostViews } from './postViews';
import { backfillReader, createReaderQuery } from './readers';
import { readTopPosts } from './readTopPosts';

type FeedPage = ResultPage<Post, FeedCursor>;

const FIRST_CURSOR: FeedCursor = { rankedIds: [], timeCursor: null };
/** Covers the rounding of the increments that a stored score is the sum of. */
const SCORE_TOLERANCE = 1 + 1e-9;
/** Leaves out `readerIds`, which can be far larger than the rest of a post. */
const POST_FIELDS = postSchema.keyof().options;

export const listFeed: Handler<'feed.list'> = withViewer(async (context, { sort, cursor }) => {
  await backfillReader(context);
  return fillPage(cursor, async position => {
    const start = position ?? FIRST_CURSOR;
    const { items, nextCursor } = await (sort === 'ranked' && !start.timeCursor
      ? readRankedPage(context, start)
      : readNewestPage(context, start));
    const unmutedPosts = await omitMarked(context, 'muted', items, getSourceTargets);
    const posts = await omitMarked(context, 'hidden', unmutedPosts, post => [
      getPostTarget(post),
      ...getSourceTargets(post),
    ]);
    return { items: await toVisiblePostViews(context, posts), nextCursor };
  });
});

async function readRankedPage(context: ViewerContext, cursor: FeedCursor): Promise<FeedPage> {
  const { now } = context;
  const posts = await readTopPosts(
    createFeedQueries(context).map(query => query.where('score', '>', 0).orderBy('score', 'desc')),
    { getRank: post => getScore(post, now), getRankBound: post => post.score * SCORE_TOLERANCE },
    cursor.rankedIds,
    cursor.rankedIds.length,
  );
  const rankedIds = [...cursor.rankedIds, ...posts.map(post => post.id)];

  if (posts.length < PAGE_SIZE) {
    // Only posts older than the ranking window are left.
    return {
      items: posts,
      nextCursor: { rankedIds, timeCursor: { value: now - RANKING_WINDOW_MS, id: null } },
    };
  }
  const isCursorFull = rankedIds.length + PAGE_SIZE > COMMUNITY_LIMITS.rankedPostsPerFeed;
  return {
    items: posts,
    nextCursor: { rankedIds, timeCursor: isCursorFull ? { value: now, id: null } : null },
  };
}

async function readNewestPage(
  context: ViewerContext,
  { rankedIds, timeCursor }: FeedCursor,
): Promise<FeedPage> {
  const getCreationTime = (post: Post): number => post.createdAt;
  const posts = await readTopPosts(
    createFeedQueries(context).map(query => orderQuery(query, NEWEST_FIRST, timeCursor)),
    { getRank: getCreationTime, getRankBound: getCreationTime },
    rankedIds,
  );
  const lastPost = posts[PAGE_SIZE - 1];
  return {
    items: posts,
    nextCursor: lastPost
      ? { rankedIds, timeCursor: { value: lastPost.createdAt, id: lastPost.id } }
      : null,
  };
}

function createFeedQueries(context: ViewerContext): Query[] {
  const { db, viewer } = context;
  const keys = [
    audienceKeys.public,
    ...viewer.groupIds.map(audienceKeys.forGroup),
    ...union(viewer.followedPageIds, viewer.managedPageIds).map(audienceKeys.forPage),
  ];
  const keyQueries = chunk(keys, MAX_IN_VALUES).map(batch =>
    db.collection('posts').where('audienceKey', 'in', batch),
  );
  return [createReaderQuery(context, viewer.id), ...keyQueries].map(query =>
    query.select(...POST_FIELDS),
  );
}

/** The Page, or the author and the group, by which a post can be muted or hidden. */
function getSourceTargets({ authorId, groupId, pageId }: Post): Target[] {
  if (pageId) {
    return [{ targetType: 'page', targetId: pageId }];
  }
  const author: Target = { targetType: 'user', targetId: authorId };
  return groupId ? [author, { targetType: 'group', targetId: groupId }] : [author];
}
