import { createGroup, createPage, createPost } from '../../../dev/sample/community';
import { makeFriends } from '../../../dev/sample/friends';
import { createAccounts, getIds, listAllItems, listFeedIds } from '../../support/community';

let owner;
let member;

beforeEach(async () => {
  [owner, member] = await createAccounts(2);
});

describe.each([
  ['group', 'groupId', createGroup, { memberCount: 1 }],
  ['page', 'pageId', createPage, { followerCount: 0 }],
])('a blocked %s', (channelType, idField, createChannel, expectedCount) => {
  let channelId;
  let postId;

  function setBlocked(account, isBlocked) {
    return account.call('channelBlock.set', { channelType, channelId, isBlocked });
  }

  function getChannel(account) {
    return account.call(`${channelType}.get`, { [idField]: channelId });
  }

  beforeEach(async () => {
    channelId = await createChannel(owner, {}, [member]);
    postId = await createPost(owner, { [idField]: channelId });
    await setBlocked(member, true);
  });

  test('loses the user once, also after a retry', async () => {
    await setBlocked(member, true);
    expect(await getChannel(owner)).toMatchObject(expectedCount);
  });

  test('is not found by id or in the directory', async () => {
    await expect(getChannel(member)).rejects.toThrow('notFound');
    expect(getIds(await listAllItems(member, `${channelType}.list`, {}))).not.toContain(channelId);
  });

  test('has no post that is found by id or in the feed', async () => {
    await expect(member.call('post.get', { postId })).rejects.toThrow('notFound');
    expect(await listFeedIds(member)).toEqual([]);
  });

  test('is in the user’s list of blocks', async () => {
    expect(await member.call('channelBlock.list', {})).toMatchObject([
      { channelType, id: channelId },
    ]);
  });

  test('is found again once unblocked', async () => {
    await setBlocked(member, false);
    expect((await getChannel(member)).id).toBe(channelId);
  });

  test('cannot be one that the user manages', async () => {
    await expect(setBlocked(owner, true)).rejects.toThrow('forbidden');
  });
});

test('a user can still open their own post in a group that they blocked', async () => {
  const groupId = await createGroup(owner, {}, [member]);
  const postId = await createPost(member, { groupId });
  await member.call('channelBlock.set', {
    channelType: 'group',
    channelId: groupId,
    isBlocked: true,
  });

  expect((await member.call('post.get', { postId })).canDelete).toBe(true);
});

test('a user cannot be made an admin of a Page that they blocked', async () => {
  const pageId = await createPage(owner);
  await makeFriends(owner, member);
  await member.call('channelBlock.set', {
    channelType: 'page',
    channelId: pageId,
    isBlocked: true,
  });

  await expect(
    owner.call('page.setAdmin', { pageId, userId: member.id, isAdmin: true }),
  ).rejects.toThrow('forbidden');
});
