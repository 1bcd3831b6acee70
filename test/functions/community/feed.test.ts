import { orderBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { createAccount } from '../../../dev/sample/accounts';
import {
  addMarker,
  createComment,
  createGroup,
  createPage,
  createPost,
} from '../../../dev/sample/community';
import { createServerContext } from '../../../dev/serverContext';
import { rescorePosts } from '../../../functions/src/community/feed/scores';
import { deleteDocuments } from '../../../functions/src/core/documents';
import { COMMUNITY_LIMITS } from '../../../src/domain/community/limits';
import { DAY_MS, HOUR_MS } from '../../../src/domain/dates';
import { getIds, listFeedIds } from '../../support/community';
import { buildPost, buildUser, storeDocuments, storeFeedPosts } from '../../support/postFixtures';

const now = Date.now();
const overrides = { now };
const authorIds = range(60).map(index => `author${index}`);
// More friends than one `in` filter holds, so that the feed has to merge queries.
const friendIds = authorIds.slice(0, 40);
const blockedIds = authorIds.slice(55);

let viewer;

async function deleteAllPosts() {
  const { db } = createServerContext();
  await deleteDocuments(db.collection('posts'));
  await deleteDocuments(db.collection('activePosts'));
}

/** Stores public posts one hour apart, and resolves to their ids, newest first. */
async function storeHourlyPosts(postCount) {
  const posts = range(postCount).map(index =>
    buildPost({
      id: `post${index}`,
      authorId: 'author0',
      createdAt: now - (index + 1) * HOUR_MS,
      scoredAt: now,
    }),
  );
  await storeFeedPosts(posts);
  return getIds(posts);
}

beforeAll(() =>
  storeDocuments(
    'users',
    authorIds.map(id => buildUser(id)),
  ),
);

beforeEach(async () => {
  viewer = await createAccount();
  await storeDocuments('socialGraphs', [
    { id: viewer.id, friendIds, blockedIds },
    ...friendIds.map(id => ({ id, friendIds: [viewer.id] })),
  ]);
  await deleteAllPosts();
});

describe('for any set of posts', () => {
  // Whole hours and small counts produce many ties, and posts that are exactly 30 days old.
  const postFields = fc.record({
    authorId: fc.constantFrom(...authorIds),
    audience: fc.constantFrom('public', 'friends', 'friends', 'onlyMe'),
    likeCount: fc.oneof(fc.nat(2), fc.nat(500)),
    commentCount: fc.oneof(fc.nat(1), fc.nat(50)),
    ageHours: fc.oneof(fc.nat(6), fc.nat(900), fc.constantFrom(720, 721)),
    scoreAgePercent: fc.nat(100),
  });
  const postSets = fc
    .array(postFields, { minLength: 30, maxLength: 130, size: 'max' })
    .map(fieldSets =>
      fieldSets.map(({ ageHours, scoreAgePercent, ...fields }, index) =>
        buildPost({
          ...fields,
          id: `post${index}`,
          createdAt: now - ageHours * HOUR_MS,
          scoredAt: now - (ageHours * HOUR_MS * scoreAgePercent) / 100,
        }),
      ),
    );

  function isVisible({ audience, authorId }) {
    return audience === 'public'
      ? !blockedIds.includes(authorId)
      : audience === 'friends' && friendIds.includes(authorId);
  }

  function getExpectedScore({ likeCount, commentCount, createdAt }) {
    const hours = (now - createdAt) / HOUR_MS;
    return hours > 720 ? 0 : (likeCount + 2 * commentCount + 1) / (hours + 2) ** 1.5;
  }

  test.each([
    ['ranked', [getExpectedScore, 'createdAt', 'id']],
    ['newest', ['createdAt', 'id']],
  ])('the %s pages equal sorting all visible posts', (sort, criteria) =>
    fc.assert(
      fc.asyncProperty(postSets, async posts => {
        await deleteAllPosts();
        await storeFeedPosts(posts);
        const expectedIds = getIds(orderBy(posts.filter(isVisible), criteria, ['desc']));
        expect(await listFeedIds(viewer, sort, { overrides })).toEqual(expectedIds);
      }),
      { seed: 2027, numRuns: 6, endOnFailure: true },
    ),
  );
});

test('a post that rises past the pages already shown appears once', async () => {
  const postIds = await storeHourlyPosts(45);
  const risenPost = buildPost({
    id: postIds.at(-1),
    authorId: 'author0',
    likeCount: 9_000,
    createdAt: now - 45 * HOUR_MS,
  });

  const shownIds = await listFeedIds(viewer, 'ranked', {
    overrides,
    onPage: () => storeFeedPosts([risenPost]),
  });

  expect(shownIds).toEqual([...postIds.slice(0, 20), postIds.at(-1), ...postIds.slice(20, -1)]);
});

test('a full ranked cursor continues in time order without a gap', async () => {
  const postIds = await storeHourlyPosts(30);
  const rankedIds = range(COMMUNITY_LIMITS.rankedPostsPerFeed - 20).map(index => `shown${index}`);

  const lastRankedPage = await viewer.call('feed.list', {
    sort: 'ranked',
    cursor: { rankedIds, timeCursor: null },
  });
  const nextPage = await viewer.call('feed.list', {
    sort: 'ranked',
    cursor: lastRankedPage.nextCursor,
  });

  expect(getIds([...lastRankedPage.items, ...nextPage.items])).toEqual(postIds);
});

test('a like and a comment lift a post from beyond the first batch onto the first page', async () => {
  const postId = (await storeHourlyPosts(45)).at(-1);
  await viewer.call('post.setLike', { postId, isLiked: true }, overrides);
  await createComment(viewer, postId, {}, overrides);

  const { items } = await viewer.call('feed.list', { sort: 'ranked' }, overrides);
  // 4 / 47^1.5 lies between the scores of the posts that are 16 and 17 hours old.
  expect(getIds(items).indexOf(postId)).toBe(16);
});

test('the hourly job lowers a stored score to its current value', async () => {
  const postId = await createPost(viewer, {}, overrides);
  const context = createServerContext({ now: now + 2 * HOUR_MS });
  await rescorePosts(context);
  expect((await context.db.doc(`posts/${postId}`).get()).get('score')).toBe(1 / 8);
});

test('the hourly job stops rescoring a post after 30 days', async () => {
  const postId = await createPost(viewer, {}, overrides);
  const context = createServerContext({ now: now + 31 * DAY_MS });
  await rescorePosts(context);
  expect((await context.db.doc(`posts/${postId}`).get()).data()).toMatchObject({
    score: 0,
    rescoreAt: null,
  });
});

test('the feed holds posts only of joined groups and followed Pages', async () => {
  const author = await createAccount();
  const joinedPostId = await createPost(author, {
    groupId: await createGroup(author, {}, [viewer]),
  });
  const followedPostId = await createPost(author, {
    pageId: await createPage(author, {}, [viewer]),
  });
  await createPost(author, { groupId: await createGroup(author) });
  await createPost(author, { pageId: await createPage(author) });

  expect(await listFeedIds(viewer)).toEqual([followedPostId, joinedPostId]);
});

test('a page skips a long run of muted posts', async () => {
  await storeHourlyPosts(45);
  await storeFeedPosts([
    buildPost({ id: 'unmuted', authorId: 'author1', createdAt: now - 5 * DAY_MS }),
  ]);
  await addMarker(viewer, 'muted', { targetType: 'user', targetId: 'author0', label: '' });

  expect(getIds((await viewer.call('feed.list', { sort: 'newest' })).items)).toEqual(['unmuted']);
});

test('a hidden post leaves the feed', async () => {
  const [hiddenId, otherId] = await storeHourlyPosts(2);
  await addMarker(viewer, 'hidden', { targetType: 'post', targetId: hiddenId, label: '' });
  expect(await listFeedIds(viewer)).toEqual([otherId]);
});
