import { range } from 'es-toolkit';
import { createComment, createPost } from '../../../dev/sample/community';
import { makeFriends } from '../../../dev/sample/friends';
import { createServerContext } from '../../../dev/serverContext';
import { ensureActivePosts, rescorePosts } from '../../../functions/src/community/feed/scores';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/dates';
import { createId } from '../../../src/domain/ids';
import { createAccounts, getIds, listFeedIds } from '../../support/community';
import { countFirestoreUsage } from '../../support/firestoreRequests';
import { buildPost, buildUser, storeDocuments, storeFeedPosts } from '../../support/postFixtures';

let reader;
let author;

beforeEach(async () => {
  [reader, author] = await createAccounts(2);
  await ensureActivePosts(createServerContext());
});

async function hasEntry(postId) {
  return (await createServerContext().db.doc(`activePosts/${postId}`).get()).exists;
}

/** Fills the reader's first page with posts of the given age. */
function storeOwnPosts(ageMs) {
  const now = Date.now();
  return storeFeedPosts(
    range(30).map(index =>
      buildPost({
        id: createId(),
        authorId: reader.id,
        audience: 'onlyMe',
        createdAt: now - ageMs - index * MINUTE_MS,
        scoredAt: now,
      }),
    ),
  );
}

async function createInactivePost() {
  const postId = await createPost(
    author,
    { audience: 'friends' },
    { now: Date.now() - 4 * DAY_MS },
  );
  await rescorePosts(createServerContext());
  return postId;
}

test('a new friend’s earlier posts join the feed', async () => {
  const postId = await createPost(author, { audience: 'friends' });
  await makeFriends(reader, author);

  expect(await listFeedIds(reader, 'ranked')).toEqual([postId]);
});

test('a post written between two friendships joins the feed', async () => {
  await makeFriends(reader, author);
  await author.call('friend.remove', { userId: reader.id });
  const postId = await createPost(author, { audience: 'friends' });
  await makeFriends(reader, author);

  expect(await listFeedIds(reader, 'ranked')).toEqual([postId]);
});

test('a post whose audience widens to friends joins their feeds', async () => {
  await makeFriends(reader, author);
  const postId = await createPost(author, { audience: 'onlyMe' });
  await author.call('post.update', { postId, text: 'Báo tin vui', audience: 'friends' });

  expect(await listFeedIds(reader, 'ranked')).toEqual([postId]);
});

test('the hourly job deletes the entry of a quiet post after two days', async () => {
  expect(await hasEntry(await createInactivePost())).toBe(false);
});

test.each(['ranked', 'newest'])('an inactive post stays in the %s feed', async sort => {
  await makeFriends(reader, author);
  const postId = await createInactivePost();

  expect(await listFeedIds(reader, sort)).toEqual([postId]);
});

test('a comment lifts an inactive post above active ones', async () => {
  await makeFriends(reader, author);
  const postId = await createInactivePost();
  await storeOwnPosts(46 * HOUR_MS);
  await createComment(author, postId);

  // 3 / 98^1.5 is just above 1 / 48^1.5.
  expect((await listFeedIds(reader, 'ranked'))[0]).toBe(postId);
});

test('deleting a post deletes its entry', async () => {
  const postId = await createPost(author, { audience: 'friends' });
  await author.call('post.delete', { postId });

  expect(await hasEntry(postId)).toBe(false);
});

test('a page of active posts costs the same with 1,000 friends as with none', async () => {
  await storeOwnPosts(0);

  async function countPageUsage(friendCount) {
    const friendIds = range(friendCount).map(() => createId());
    await storeDocuments('socialGraphs', [{ id: reader.id, friendIds }]);
    return countFirestoreUsage(() => reader.call('feed.list', { sort: 'ranked' }));
  }

  expect(await countPageUsage(1_000)).toEqual(await countPageUsage(0));
});

describe('posts of format version 1', () => {
  function buildVersion1Post(authorId, audience, ageMs) {
    return {
      id: createId(),
      authorId,
      audience,
      audienceKey: `${audience === 'friends' ? 'friends' : 'author'}:${authorId}`,
      groupId: null,
      pageId: null,
      text: 'Tụi mình sắp cưới!',
      media: [],
      likeCount: 0,
      commentCount: 0,
      score: 1 / 2 ** 1.5,
      rescoreAt: Date.now(),
      isHidden: false,
      isEdited: false,
      createdAt: Date.now() - ageMs,
    };
  }

  test.each(['ranked', 'newest'])('give the whole %s feed', async sort => {
    const friendIds = range(40).map(index => `${sort}${index}`);
    const visiblePosts = [
      buildVersion1Post(reader.id, 'onlyMe', 1_000),
      buildVersion1Post(reader.id, 'friends', 2_000),
      ...friendIds.map((id, index) => buildVersion1Post(id, 'friends', (index + 3) * 1_000)),
    ];
    await storeDocuments(
      'users',
      friendIds.map(id => buildUser(id)),
    );
    await storeDocuments('socialGraphs', [
      { id: reader.id, friendIds },
      ...friendIds.map(id => ({ id, friendIds: [reader.id] })),
    ]);
    await createServerContext().db.doc('migrations/activePosts').delete();
    await storeDocuments('posts', [
      ...visiblePosts,
      buildVersion1Post(friendIds[0], 'onlyMe', 0),
      buildVersion1Post(author.id, 'friends', 0),
    ]);

    expect(await listFeedIds(reader, sort)).toEqual(getIds(visiblePosts));
  });
});
