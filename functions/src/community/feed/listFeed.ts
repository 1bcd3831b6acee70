import { COMMUNITY_LIMITS } from '../../../../src/domain/community/limits';
import type { FeedCursor, Post } from '../../../../src/domain/community/post';
import { getScore, RANKING_WINDOW_MS } from '../../../../src/domain/community/ranking';
import type { Target } from '../../../../src/domain/markers';
import type { Handler } from '../../core/serverArea';
import { omitMarked } from '../markers';
import { fillPage, PAGE_SIZE, type ResultPage } from '../paging';
import { loadViewer, type ViewerContext } from '../viewer';
import { getPostTarget, toVisiblePostViews } from '../posts/postViews';
import { createNewestSources, createRankedSources } from './feedSources';
import { readTopPosts } from './readTopPosts';
import { ensureActivePosts } from './scores';

type FeedPage = ResultPage<Post, FeedCursor>;

const FIRST_CURSOR: FeedCursor = { rankedIds: [], timeCursor: null };

export const listFeed: Handler<'feed.list'> = async (operationContext, { sort, cursor }) => {
  const [context] = await Promise.all([
    loadViewer(operationContext),
    ensureActivePosts(operationContext),
  ]);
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
};

async function readRankedPage(context: ViewerContext, cursor: FeedCursor): Promise<FeedPage> {
  const { now } = context;
  const posts = await readTopPosts({
    sources: createRankedSources(context),
    getRank: post => getScore(post, now),
    skippedIds: cursor.rankedIds,
    expectedSkipCount: cursor.rankedIds.length,
  });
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
  const posts = await readTopPosts({
    sources: createNewestSources(context, timeCursor),
    getRank: post => post.createdAt,
    skippedIds: rankedIds,
    expectedSkipCount: 0,
  });
  const lastPost = posts[PAGE_SIZE - 1];
  return {
    items: posts,
    nextCursor: lastPost
      ? { rankedIds, timeCursor: { value: lastPost.createdAt, id: lastPost.id } }
      : null,
  };
}

/** The Page, or the author and the group, by which a post can be muted or hidden. */
function getSourceTargets({ authorId, groupId, pageId }: Post): Target[] {
  if (pageId) {
    return [{ targetType: 'page', targetId: pageId }];
  }
  const author: Target = { targetType: 'user', targetId: authorId };
  return groupId ? [author, { targetType: 'group', targetId: groupId }] : [author];
}
