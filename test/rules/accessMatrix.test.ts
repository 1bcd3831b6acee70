import { SUBCOLLECTION_NAMES, COLLECTIONS } from '../../src/domain/project/collections';
import { createUser, getDatabase, isAllowed, seedDocuments } from './environment';
import { SERVER_ONLY_COLLECTIONS } from './collectionPaths';

const MEMBERS = {
  owner: { role: 'owner', hasMoneyGrant: true },
  partner: { role: 'partner', hasMoneyGrant: false },
  editor: { role: 'editor', hasMoneyGrant: false },
  grantedViewer: { role: 'viewer', hasMoneyGrant: true },
  suspended: { role: 'editor', hasMoneyGrant: true },
};
const VIEWERS = [...Object.keys(MEMBERS), 'stranger', 'visitor'];
const ACTIVE_MEMBERS = ['owner', 'partner', 'editor', 'grantedViewer'];
const MONEY_MEMBERS = ['owner', 'partner', 'grantedViewer'];
const COUPLE = ['owner', 'partner'];
const OWNER = ['owner'];
const NO_ACCESS = { get: [], list: [], create: [], update: [], delete: [] };

const createMarker = targetId => ({ targetType: 'post', targetId, label: 'A post', createdAt: 1 });

const CASES = [
  {
    path: 'users/owner',
    data: createUser('owner'),
    change: { bio: 'Xin chào' },
    expected: { get: OWNER, update: OWNER },
  },
  ...['saved', 'muted', 'hidden'].map(list => ({
    path: `users/owner/${list}/post_existing`,
    data: createMarker('existing'),
    newData: createMarker('new'),
    change: { label: 'Renamed' },
    expected: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  })),
  {
    path: 'users/owner/notifications/n',
    data: { isRead: false },
    change: { isRead: true },
    expected: { get: OWNER, list: OWNER, update: OWNER },
  },
  { path: 'projects/p', expected: { get: ACTIVE_MEMBERS } },
  ...[...SUBCOLLECTION_NAMES, 'replies', 'wishes'].map(name => {
    const readers = COLLECTIONS[name]?.scope === 'money' ? MONEY_MEMBERS : ACTIVE_MEMBERS;
    return { path: `projects/p/${name}/item`, expected: { get: readers, list: readers } };
  }),
  { path: 'conversations/c', expected: { get: COUPLE } },
  { path: 'conversations/c/messages/m', expected: { get: COUPLE, list: COUPLE } },
  { path: 'spaces/s', expected: { get: COUPLE } },
  { path: 'spaces/s/entries/e', expected: { get: COUPLE, list: COUPLE } },
  ...SERVER_ONLY_COLLECTIONS.map(collection => ({
    path: `${collection}/owner`,
    viewers: ['owner', 'stranger', 'visitor'],
    expected: {},
  })),
];

const PARENT_DOCUMENTS = {
  ...Object.fromEntries(
    VIEWERS.map(id => [
      `users/${id}`,
      createUser(id, { status: id === 'suspended' ? 'suspended' : 'active' }),
    ]),
  ),
  'projects/p': { ownerId: 'owner', members: MEMBERS, memberIds: Object.keys(MEMBERS) },
  'conversations/c': { memberIds: [...COUPLE, 'suspended'] },
  'spaces/s': { memberIds: [...COUPLE, 'suspended'] },
};

beforeAll(() => seedDocuments(PARENT_DOCUMENTS));

async function listAllowedViewers(viewers, sendRequest) {
  const results = await Promise.all(
    viewers.map(viewer => isAllowed(sendRequest(getDatabase(viewer), viewer))),
  );
  return viewers.filter((_viewer, index) => results[index]);
}

test.each(CASES)('$path allows each request only to the expected viewers', async testCase => {
  const {
    path,
    data = PARENT_DOCUMENTS[path] ?? { ownerId: 'owner', userId: 'owner', memberIds: OWNER },
    newData = data,
    change = { note: 'x' },
    viewers = VIEWERS,
  } = testCase;
  await seedDocuments({ [path]: data });

  const allowed = {
    get: await listAllowedViewers(viewers, database => database.doc(path).get()),
    list: await listAllowedViewers(viewers, database => database.doc(path).parent.get()),
    create: await listAllowedViewers(viewers, database =>
      database.doc(path).parent.doc('post_new').set(newData),
    ),
    update: await listAllowedViewers(viewers, database => database.doc(path).update(change)),
    delete: await listAllowedViewers(viewers, database => database.doc(path).delete()),
  };

  expect(allowed).toEqual({ ...NO_ACCESS, ...testCase.expected });
});

describe.each(['projects', 'conversations', 'spaces'])('%s', collection => {
  test('an active user can list their own', async () => {
    const allowed = await listAllowedViewers(VIEWERS, (database, viewer) =>
      database.collection(collection).where('memberIds', 'array-contains', viewer).get(),
    );

    expect(allowed).toEqual([...ACTIVE_MEMBERS, 'stranger']);
  });

  test('nobody can list those of another user', async () => {
    const allowed = await listAllowedViewers(VIEWERS, database =>
      database.collection(collection).where('memberIds', 'array-contains', 'owner').get(),
    );

    expect(allowed).toEqual(OWNER);
  });
});

test.each(['guests', 'messages', 'entries', 'notifications', 'saved'])(
  'a collection group query of %s is denied',
  async collection => {
    expect(
      await listAllowedViewers(VIEWERS, database => database.collectionGroup(collection).get()),
    ).toEqual([]);
  },
);
