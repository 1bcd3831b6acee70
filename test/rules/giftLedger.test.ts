import { createUser, getDatabase, isAllowed, seedDocuments } from './environment';

const MEMBERS = {
  partner: { role: 'partner', hasMoneyGrant: false },
  editor: { role: 'editor', hasMoneyGrant: false },
  editorWithGrant: { role: 'editor', hasMoneyGrant: true },
  viewerWithGrant: { role: 'viewer', hasMoneyGrant: true },
};
const USER_IDS = [...Object.keys(MEMBERS), 'stranger'];

beforeAll(() =>
  seedDocuments({
    ...Object.fromEntries(USER_IDS.map(id => [`users/${id}`, createUser(id)])),
    'projects/p': { members: MEMBERS, memberIds: Object.keys(MEMBERS) },
    'projects/p/arrivals/item': { totalCount: 2 },
    'projects/p/gifts/item': { amount: 500_000 },
  }),
);

async function listAllowedUsers(sendRequest) {
  const results = await Promise.all(USER_IDS.map(id => isAllowed(sendRequest(getDatabase(id)))));
  return USER_IDS.filter((_id, index) => results[index]);
}

test('only the couple and members with the money grant read gifts', async () => {
  expect(await listAllowedUsers(db => db.collection('projects/p/gifts').get())).toEqual([
    'partner',
    'editorWithGrant',
    'viewerWithGrant',
  ]);
});

test('every member reads arrivals', async () => {
  expect(await listAllowedUsers(db => db.collection('projects/p/arrivals').get())).toEqual(
    Object.keys(MEMBERS),
  );
});

test('nobody writes a gift directly', async () => {
  expect(
    await listAllowedUsers(db => db.doc('projects/p/gifts/item').update({ amount: 0 })),
  ).toEqual([]);
});
