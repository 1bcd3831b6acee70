import { createComment, createGroup, createPage, createPost } from '../../../dev/sample/community';
import { makeFriends } from '../../../dev/sample/friends';
import { createAccounts, getIds, listAllItems } from '../../support/community';
import { getRefusalCode } from '../../support/refusals';

let owner;
let member;
let outsider;

beforeEach(async () => {
  [owner, member, outsider] = await createAccounts(3);
});

describe('groups', () => {
  const getGroup = (account, groupId) => account.call('group.get', { groupId });

  test('joining a public group twice counts one member', async () => {
    const groupId = await createGroup(owner, {}, [member, member]);
    expect(await member.call('group.listMine', {})).toMatchObject([
      { id: groupId, membership: 'member', memberCount: 2 },
    ]);
  });

  test('a private group admits a user only after an admin approves', async () => {
    const groupId = await createGroup(owner, { privacy: 'private' });
    await outsider.call('group.join', { groupId });
    expect(
      getIds(await listAllItems(owner, 'group.listMembers', { groupId, state: 'pending' })),
    ).toEqual([outsider.id]);
    expect((await getGroup(outsider, groupId)).membership).toBe('pending');

    await owner.call('group.approveMember', { groupId, userId: outsider.id });
    expect((await getGroup(outsider, groupId)).membership).toBe('member');
  });

  test('an admin cannot add a user who has not asked', async () => {
    const groupId = await createGroup(owner);
    await owner.call('group.approveMember', { groupId, userId: outsider.id });
    expect((await getGroup(outsider, groupId)).membership).toBe('none');
  });

  test('a removed member needs approval to rejoin, also after withdrawing a request', async () => {
    const groupId = await createGroup(owner, {}, [member]);
    await owner.call('group.removeMember', { groupId, userId: member.id });
    for (const operation of ['group.join', 'group.leave', 'group.join']) {
      await member.call(operation, { groupId });
    }
    expect(await getGroup(member, groupId)).toMatchObject({
      membership: 'pending',
      memberCount: 1,
    });
  });

  test.each([
    'group.approveMember',
    'group.removeMember',
    'group.setAdmin',
    'group.listMembers',
    'group.save',
    'group.delete',
  ])('%s is refused for a plain member', async operation => {
    const groupId = await createGroup(owner, {}, [member]);
    const input = {
      groupId,
      userId: member.id,
      isAdmin: true,
      state: 'pending',
      name: 'Khác',
      topic: 'venue',
      privacy: 'public',
    };
    expect(await getRefusalCode(member.call(operation, input))).toBe('forbidden');
  });

  test('an outsider can neither post nor comment in a public group', async () => {
    const groupId = await createGroup(owner);
    expect(await getRefusalCode(createPost(outsider, { groupId }))).toBe('groupMembersOnly');
    expect(
      await getRefusalCode(createComment(outsider, await createPost(owner, { groupId }))),
    ).toBe('groupMembersOnly');
  });

  test('a private group cannot become public', async () => {
    const groupId = await createGroup(owner, { privacy: 'private' });
    expect(await getRefusalCode(createGroup(owner, { groupId, privacy: 'public' }))).toBe(
      'groupStaysPrivate',
    );
  });

  test('the owner can leave only after naming an admin, who becomes the owner', async () => {
    const groupId = await createGroup(owner, {}, [member]);
    expect(await getRefusalCode(owner.call('group.leave', { groupId }))).toBe('lastChannelAdmin');

    await owner.call('group.setAdmin', { groupId, userId: member.id, isAdmin: true });
    await owner.call('group.leave', { groupId });
    expect((await getGroup(member, groupId)).adminRole).toBe('owner');
  });

  test('an admin cannot remove the owner', async () => {
    const groupId = await createGroup(owner, {}, [member]);
    await owner.call('group.setAdmin', { groupId, userId: member.id, isAdmin: true });
    expect(
      await getRefusalCode(member.call('group.removeMember', { groupId, userId: owner.id })),
    ).toBe('forbidden');
  });
});

describe('Pages', () => {
  test('following twice counts one follower', async () => {
    const pageId = await createPage(owner, {}, [member, member]);
    expect(await member.call('page.listMine', {})).toMatchObject([
      { id: pageId, isFollowed: true, followerCount: 1 },
    ]);
  });

  test('a Page’s post does not reveal its admin', async () => {
    const pageId = await createPage(owner);
    await createPost(owner, { pageId });
    const { items } = await outsider.call('post.list', { sourceType: 'page', sourceId: pageId });
    expect(items).toMatchObject([{ page: { id: pageId } }]);
    expect(JSON.stringify(items)).not.toContain(owner.id);
  });

  test('a follower cannot post as the Page', async () => {
    const pageId = await createPage(owner, {}, [member]);
    expect(await getRefusalCode(createPost(member, { pageId }))).toBe('forbidden');
  });

  test('only a friend can be made an admin', async () => {
    const pageId = await createPage(owner);
    const addAdmin = () =>
      owner.call('page.setAdmin', { pageId, userId: member.id, isAdmin: true });
    expect(await getRefusalCode(addAdmin())).toBe('forbidden');

    await makeFriends(owner, member);
    await addAdmin();
    expect(getIds(await member.call('page.listAdmins', { pageId }))).toEqual([owner.id, member.id]);
  });

  test('a former admin cannot edit the posts that they wrote as the Page', async () => {
    const pageId = await createPage(owner);
    await makeFriends(owner, member);
    await owner.call('page.setAdmin', { pageId, userId: member.id, isAdmin: true });
    const postId = await createPost(member, { pageId });
    await owner.call('page.setAdmin', { pageId, userId: member.id, isAdmin: false });

    expect(
      await getRefusalCode(
        member.call('post.update', { postId, text: 'Khác', audience: 'public' }),
      ),
    ).toBe('forbidden');
  });
});

describe.each([
  ['group.list', createGroup],
  ['page.list', createPage],
])('%s', (operation, createChannel) => {
  const listIds = async filter => getIds(await listAllItems(outsider, operation, filter));

  test('lists a topic’s channels, largest first', async () => {
    const smallId = await createChannel(owner, { topic: 'honeymoon' });
    const largeId = await createChannel(owner, { topic: 'honeymoon' }, [member, outsider]);
    expect(await listIds({ topic: 'honeymoon' })).toEqual([largeId, smallId]);
    expect((await listIds({}))[0]).toBe(largeId);
  });

  test('searches names without accents, within the topic if one is given', async () => {
    const channelId = await createChannel(owner, { name: 'Áo dài Huế', topic: 'attire' });
    expect(await listIds({ query: 'hue ao' })).toEqual([channelId]);
    expect(await listIds({ query: 'hue ao', topic: 'venue' })).toEqual([]);
  });
});
