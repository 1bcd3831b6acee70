import { zipObject } from 'es-toolkit';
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
import { createId } from '../../../src/domain/ids';
import { createAccounts, getIds, listFeedIds } from '../../support/community';
import { getRefusalCode } from '../../support/refusals';

const VIEWERS = [
  'self',
  'friend',
  'stranger',
  'blocked',
  'blocker',
  'formerFriend',
  'groupMember',
  'formerMember',
];
const UNBLOCKED_VIEWERS = [
  'self',
  'friend',
  'stranger',
  'formerFriend',
  'groupMember',
  'formerMember',
];

const PERSONAL_AUDIENCES = [
  { audience: 'public', expectedViewers: UNBLOCKED_VIEWERS },
  { audience: 'friends', expectedViewers: ['self', 'friend'] },
  { audience: 'onlyMe', expectedViewers: ['self'] },
];
const POST_AUDIENCES = [
  ...PERSONAL_AUDIENCES,
  { audience: 'group', expectedViewers: ['self', 'groupMember'] },
];

let viewers;
let author;
let groupId;

beforeAll(async () => {
  viewers = zipObject(VIEWERS, await createAccounts(VIEWERS.length));
  const { self, friend, blocked, blocker, formerFriend, groupMember, formerMember } = viewers;
  author = self;
  for (const account of [friend, formerFriend, blocked, blocker]) {
    await makeFriends(author, account);
  }
  groupId = await createGroup(author, { privacy: 'private' }, [
    groupMember,
    formerMember,
    blocked,
    blocker,
  ]);
  await formerFriend.call('friend.remove', { userId: author.id });
  await author.call('group.removeMember', { groupId, userId: formerMember.id });
  await blockUser(author, blocked);
  await blockUser(blocker, author);
  await updateUser(author, { profileAudience: 'public' });
});

/** The viewers for whom `hasAccess` resolves to a truthy value. Only `notFound` counts as a refusal. */
async function listViewersWith(hasAccess) {
  const results = await Promise.all(
    VIEWERS.map(name =>
      hasAccess(viewers[name]).catch(error => {
        expect(error.message).toBe('notFound');
        return false;
      }),
    ),
  );
  return VIEWERS.filter((_name, index) => results[index]);
}

async function isListed(pageCall, id) {
  return getIds((await pageCall).items).includes(id);
}

describe.each(POST_AUDIENCES)('a post for $audience', ({ audience, expectedViewers }) => {
  const postId = createId();
  const commentId = createId();
  const target = { targetType: 'post', targetId: postId };
  const getSource = () =>
    audience === 'group'
      ? { sourceType: 'group', sourceId: groupId }
      : { sourceType: 'user', sourceId: author.id };

  beforeAll(async () => {
    await createPost(author, { postId, audience, groupId: audience === 'group' ? groupId : null });
    await createComment(author, postId, { commentId });
    await Promise.all(
      Object.values(viewers).map(viewer => addMarker(viewer, 'saved', { ...target, label: '' })),
    );
  });

  test.each(
    Object.entries({
      'the ranked feed': async viewer => (await listFeedIds(viewer, 'ranked')).includes(postId),
      'the newest feed': async viewer => (await listFeedIds(viewer, 'newest')).includes(postId),
      'its profile or group': viewer => isListed(viewer.call('post.list', getSource()), postId),
      'the saved list': viewer => isListed(viewer.call('saved.listPosts', {}), postId),
      'its id': viewer => viewer.call('post.get', { postId }),
      'its comments': viewer => isListed(viewer.call('comment.list', { postId }), commentId),
      'a like': viewer => viewer.call('post.setLike', { postId, isLiked: true }).then(() => true),
    }),
  )('is reached only by its audience through %s', async (_path, hasAccess) => {
    expect(await listViewersWith(hasAccess)).toEqual(expectedViewers);
  });
});

test.each(PERSONAL_AUDIENCES)(
  'an album for $audience is on the Album tab only for its audience',
  async ({ audience, expectedViewers }) => {
    const albumId = createId();
    const mediaId = await uploadPhoto(author);
    await author.call('album.save', {
      albumId,
      ownerType: 'user',
      ownerId: author.id,
      title: 'Đà Lạt',
      audience,
    });
    await author.call('album.addItems', { albumId, mediaIds: [mediaId] });

    const hasAccess = viewer =>
      isListed(viewer.call('album.listProfileItems', { userId: author.id, cursor: null }), mediaId);
    expect(await listViewersWith(hasAccess)).toEqual(expectedViewers);
  },
);

test('narrowing a post’s audience takes effect at once', async () => {
  const postId = await createPost(author, { audience: 'public' });
  await author.call('post.update', { postId, text: 'Chỉ bạn bè', audience: 'friends' });

  expect(await listViewersWith(viewer => viewer.call('post.get', { postId }))).toEqual([
    'self',
    'friend',
  ]);
  expect(
    await listViewersWith(async viewer => (await listFeedIds(viewer)).includes(postId)),
  ).toEqual(['self', 'friend']);
});

test('making a group private closes its earlier posts at once', async () => {
  const fields = { groupId: createId(), name: 'Hội cô dâu', topic: 'planning' };
  await createGroup(author, fields, [viewers.groupMember]);
  const postId = await createPost(author, { groupId: fields.groupId });
  const hasAccess = viewer => viewer.call('post.get', { postId });
  expect(await listViewersWith(hasAccess)).toEqual(UNBLOCKED_VIEWERS);

  await author.call('group.save', { ...fields, privacy: 'private' });
  expect(await listViewersWith(hasAccess)).toEqual(['self', 'groupMember']);
});

test('a block also hides a Page that has no other admin', async () => {
  const pageId = await createPage(author);
  expect(await listViewersWith(viewer => viewer.call('page.get', { pageId }))).toEqual(
    UNBLOCKED_VIEWERS,
  );
});

test('a former member sees their own post in a private group, but not its comments', async () => {
  const [member] = await createAccounts(1);
  const leftGroupId = await createGroup(author, { privacy: 'private' }, [member]);
  const postId = await createPost(member, { groupId: leftGroupId });
  await member.call('group.leave', { groupId: leftGroupId });

  expect(await member.call('post.get', { postId })).toMatchObject({
    canDelete: true,
    canComment: false,
  });
  expect(await getRefusalCode(member.call('comment.list', { postId }))).toBe('notFound');
});

describe.each(PERSONAL_AUDIENCES)('a profile for $audience', ({ audience, expectedViewers }) => {
  beforeAll(() => updateUser(author, { profileAudience: audience }));

  test('shows its details only to its audience', async () => {
    const hasAccess = async viewer =>
      (await viewer.call('profile.get', { userId: author.id })).details;
    expect(await listViewersWith(hasAccess)).toEqual(expectedViewers);
  });

  test('lists its posts only to its audience', async () => {
    const hasAccess = viewer =>
      viewer.call('post.list', { sourceType: 'user', sourceId: author.id });
    expect(await listViewersWith(hasAccess)).toEqual(expectedViewers);
  });

  test('is found by its username, except across a block', async () => {
    const hasAccess = async viewer =>
      getIds(await viewer.call('profile.search', { query: `@${author.username}` })).includes(
        author.id,
      );
    expect(await listViewersWith(hasAccess)).toEqual(
      UNBLOCKED_VIEWERS.filter(name => name !== 'self'),
    );
  });
});
