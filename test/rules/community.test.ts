import { createUser, getDatabase, isAllowed, seedDocuments } from './environment';

const VIEWERS = [
  'self',
  'friend',
  'stranger',
  'blocked',
  'formerFriend',
  'groupMember',
  'formerMember',
];

const POSTS = {
  'posts/public': { authorId: 'self', audience: 'public', audienceKey: 'public' },
  'posts/friends': { authorId: 'self', audience: 'friends', audienceKey: 'friends:self' },
  'posts/onlyMe': { authorId: 'self', audience: 'onlyMe', audienceKey: 'author:self' },
  'posts/group': { authorId: 'self', audience: 'group', audienceKey: 'group:g' },
};
const DOCUMENTS = {
  ...POSTS,
  'comments/c': { postId: 'public', authorId: 'self' },
  'likes/public:self': { postId: 'public', userId: 'self' },
  'groups/g': { adminIds: ['self'] },
  'groupMemberships/g:groupMember': { groupId: 'g', userId: 'groupMember' },
  'pages/p': { adminIds: ['self'] },
  'friendRequests/stranger:self': { senderId: 'stranger', recipientId: 'self' },
  'socialGraphs/self': { friendIds: ['friend'], blockedIds: ['blocked'] },
};

beforeAll(() =>
  seedDocuments({
    ...DOCUMENTS,
    ...Object.fromEntries(VIEWERS.map(id => [`users/${id}`, createUser(id)])),
  }),
);

async function listAllowedPaths(paths, sendRequest) {
  const results = await Promise.all(paths.map(path => isAllowed(sendRequest(path))));
  return paths.filter((_path, index) => results[index]);
}

describe.each(VIEWERS)('the viewer %s', viewer => {
  test('gets their own user document, but no community document', async () => {
    const ownPath = `users/${viewer}`;
    const allowedPaths = await listAllowedPaths([ownPath, ...Object.keys(DOCUMENTS)], path =>
      getDatabase(viewer).doc(path).get(),
    );
    expect(allowedPaths).toEqual([ownPath]);
  });

  test('cannot list the posts of any audience', async () => {
    const posts = getDatabase(viewer).collection('posts');
    expect(
      await listAllowedPaths(Object.keys(POSTS), path =>
        posts.where('audienceKey', '==', POSTS[path].audienceKey).get(),
      ),
    ).toEqual([]);
  });
});

test.each([
  ['posts/public', { likeCount: 1_000 }],
  ['groups/g', { adminIds: ['self', 'friend'] }],
  ['pages/p', { followerCount: 1_000 }],
  ['socialGraphs/self', { groupIds: ['g'] }],
])('not even its owner can update %s', async (path, fields) => {
  expect(await isAllowed(getDatabase('self').doc(path).update(fields))).toBe(false);
});
