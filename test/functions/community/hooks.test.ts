import { createAccount } from '../../../dev/sample/accounts';
import {
  addMarker,
  createComment,
  createGroup,
  createPage,
  createPost,
  updateUser,
} from '../../../dev/sample/community';
import { blockUser, makeFriends } from '../../../dev/sample/friends';
import { uploadPhoto } from '../../../dev/sample/photos';
import { createServerContext } from '../../../dev/serverContext';
import { communityArea } from '../../../functions/src/community';
import { createAccounts, getIds, listFeedIds } from '../../support/community';
import { getRefusalCode } from '../../support/refusals';

describe('moderation', () => {
  let author;
  let reader;
  let ids;

  const isFound = async call => (await getRefusalCode(call)) !== 'notFound';
  const VISIBILITY_CHECKS = Object.entries({
    user: async () => (await reader.call('profile.get', { userId: ids.user })).details !== null,
    post: () => isFound(reader.call('post.get', { postId: ids.post })),
    comment: async () => (await reader.call('comment.list', { postId: ids.post })).items.length > 0,
    group: () => isFound(reader.call('group.get', { groupId: ids.group })),
    page: () => isFound(reader.call('page.get', { pageId: ids.page })),
  });

  beforeAll(async () => {
    [author, reader] = await createAccounts(2);
    await updateUser(author, { profileAudience: 'public' });
    const postId = await createPost(author);
    ids = {
      user: author.id,
      post: postId,
      comment: await createComment(author, postId),
      group: await createGroup(author),
      page: await createPage(author),
    };
  });

  test.each(VISIBILITY_CHECKS)(
    'a hidden %s disappears until it is restored',
    async (targetType, isVisible) => {
      const { setHidden } = communityArea.reportTargets[targetType];
      await setHidden(createServerContext(), ids[targetType], true);
      expect(await isVisible()).toBe(false);

      await setHidden(createServerContext(), ids[targetType], false);
      expect(await isVisible()).toBe(true);
    },
  );

  test.each(VISIBILITY_CHECKS)(
    'a %s can be reported only by a user who can see it',
    async targetType => {
      const blockedUser = await createAccount();
      await blockUser(author, blockedUser);
      const report = { targetType, targetId: ids[targetType], reason: 'spam' };

      expect(await getRefusalCode(reader.call('report.create', report))).toBeNull();
      expect(await getRefusalCode(blockedUser.call('report.create', report))).toBe('notFound');
    },
  );

  test('a suspended author’s posts leave the feed at once', async () => {
    const spammer = await createAccount();
    const postId = await createPost(spammer);
    await updateUser(spammer, { status: 'suspended' });
    expect(await listFeedIds(reader)).not.toContain(postId);
  });
});

test('the export holds the user’s posts and comments, and nobody else’s', async () => {
  const [user, otherUser] = await createAccounts(2);
  const postId = await createPost(user, { text: 'Bài của tôi' });
  await createComment(user, postId, { text: 'Lời của tôi' });
  await createComment(otherUser, postId);

  expect(await communityArea.exportUserData(createServerContext(), user.id)).toMatchObject({
    posts: [{ text: 'Bài của tôi' }],
    comments: [{ text: 'Lời của tôi' }],
  });
});

describe('after a user’s data is deleted', () => {
  const PRIVATE_TEXT = 'Chuyện riêng của người ra đi';
  let user;
  let friend;
  let friendPostId;
  let sharedGroupId;
  let friendPageId;
  let replyId;

  beforeAll(async () => {
    const [blocker, requester] = await createAccounts(2);
    [user, friend] = await createAccounts(2);
    await makeFriends(user, friend);
    await blockUser(blocker, user);
    await requester.call('friend.request', { userId: user.id });
    await user.call('profile.update', {
      displayName: PRIVATE_TEXT,
      avatarId: await uploadPhoto(user),
      coverId: null,
    });

    sharedGroupId = await createGroup(user, { coverId: await uploadPhoto(user) }, [friend]);
    friendPageId = await createPage(friend, {}, [user]);
    await createGroup(user, { name: PRIVATE_TEXT });
    await createPage(user, { name: PRIVATE_TEXT }, [friend]);

    const ownPostId = await createPost(user, {
      text: PRIVATE_TEXT,
      mediaIds: [await uploadPhoto(user)],
    });
    await addMarker(friend, 'saved', {
      targetType: 'post',
      targetId: ownPostId,
      label: PRIVATE_TEXT,
    });
    await addMarker(friend, 'muted', {
      targetType: 'user',
      targetId: user.id,
      label: PRIVATE_TEXT,
    });

    friendPostId = await createPost(friend);
    await user.call('post.setLike', { postId: friendPostId, isLiked: true });
    let repliedToId = null;
    for (let depth = 0; depth <= 2; depth++) {
      repliedToId = await createComment(user, friendPostId, { text: PRIVATE_TEXT, repliedToId });
    }
    replyId = await createComment(friend, friendPostId, { repliedToId });

    // The hook must be idempotent, so it runs twice.
    await communityArea.deleteUserData(createServerContext(), user.id);
    await communityArea.deleteUserData(createServerContext(), user.id);
  });

  test.each([
    'socialGraphs',
    'friendRequests',
    'posts',
    'activePosts',
    'comments',
    'likes',
    'groups',
    'groupMemberships',
    'pages',
    'media',
    'saved',
    'muted',
  ])('%s holds neither their id nor their text', async collection => {
    const { docs } = await createServerContext().db.collectionGroup(collection).get();
    const storedText = JSON.stringify(docs.map(document => [document.id, document.data()]));
    expect(storedText).not.toContain(user.id);
    expect(storedText).not.toContain(PRIVATE_TEXT);
  });

  test('counters no longer include them', async () => {
    expect(await friend.call('post.get', { postId: friendPostId })).toMatchObject({
      likeCount: 0,
      commentCount: 1,
    });
    expect((await friend.call('page.get', { pageId: friendPageId })).followerCount).toBe(0);
  });

  test('replies to their comments stay', async () => {
    expect(getIds((await friend.call('comment.list', { postId: friendPostId })).items)).toEqual([
      replyId,
    ]);
  });

  test('their group passes to its earliest member, without the cover that they uploaded', async () => {
    expect(await friend.call('group.get', { groupId: sharedGroupId })).toMatchObject({
      adminRole: 'owner',
      memberCount: 1,
      cover: null,
    });
  });
});
