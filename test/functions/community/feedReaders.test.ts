import { range } from 'es-toolkit';
import { createPost } from '../../../dev/sample/community';
import { blockUser, makeFriends } from '../../../dev/sample/friends';
import { createServerContext } from '../../../dev/serverContext';
import { createId } from '../../../src/domain/ids';
import { createAccounts, getIds, listFeedIds } from '../../support/community';
import { countFirestoreUsage } from '../../support/firestoreRequests';
import { buildUser, storeDocuments } from '../../support/postFixtures';

let reader;
let author;

beforeEach(async () => {
  [reader, author] = await createAccounts(2);
});

async function getReaderIds(postId) {
  return (await createServerContext().db.doc(`posts/${postId}`).get()).get('readerIds');
}

async function befriendAndOpenFeed() {
  await makeFriends(reader, author);
  await listFeedIds(reader);
}

test('a new friend’s earlier posts join the feed', async () => {
  const postId = await createPost(author, { audience: 'friends' });
  await listFeedIds(reader);
  await makeFriends(reader, author);

  expect(await listFeedIds(reader)).toEqual([postId]);
});

test('a post written between two friendships joins the feed', async () => {
  await befriendAndOpenFeed();
  await author.call('friend.remove', { userId: reader.id });
  const postId = await createPost(author, { audience: 'friends' });
  await makeFriends(reader, author);

  expect(await listFeedIds(reader)).toEqual([postId]);
});

test('a post whose audience widens to friends joins their feeds', async () => {
  await befriendAndOpenFeed();
  const postId = await createPost(author, { audience: 'onlyMe' });
  await author.call('post.update', { postId, text: 'Báo tin vui', audience: 'friends' });

  expect(await listFeedIds(reader)).toEqual([postId]);
});

test.each([
  ['unfriending', () => reader.call('friend.remove', { userId: author.id })],
  ['blocking', () => blockUser(author, reader)],
])('%s removes the reader from the author’s posts', async (_name, endFriendship) => {
  await makeFriends(reader, author);
  const postId = await createPost(author, { audience: 'friends' });
  await endFriendship();

  expect(await getReaderIds(postId)).toEqual([author.id]);
});

test('a page costs the same with 1,000 friends as with none', async () => {
  async function countPageUsage(friendCount) {
    const friendIds = range(friendCount).map(() => createId());
    await storeDocuments('socialGraphs', [{ id: reader.id, friendIds }]);
    await listFeedIds(reader);
    return countFirestoreUsage(() => reader.call('feed.list', { sort: 'ranked' }));
  }

  expect(await countPageUsage(1_000)).toEqual(await countPageUsage(0));
});

describe('posts and graphs of format version 1', () => {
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
    await storeDocuments('socialGraphs', [{ id: reader.id, friendIds }]);
    await storeDocuments('posts', [
      ...visiblePosts,
      buildVersion1Post(friendIds[0], 'onlyMe', 0),
      buildVersion1Post(author.id, 'friends', 0),
    ]);

    expect(await listFeedIds(reader, sort)).toEqual(getIds(visiblePosts));
  });
});
