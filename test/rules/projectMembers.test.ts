import { createUser, getDatabase, isAllowed, seedDocuments } from './environment';

const COLLECTION_NAMES = ['guests', 'payments'];

beforeAll(() =>
  seedDocuments({
    'users/relative': createUser('relative'),
    'projects/p/guests/item': { note: '' },
    'projects/p/payments/item': { note: '' },
  }),
);

function setMembers(members) {
  return seedDocuments({ 'projects/p': { members, memberIds: Object.keys(members) } });
}

async function listAllowedCollections(sendRequest) {
  const results = await Promise.all(
    COLLECTION_NAMES.map(name =>
      isAllowed(sendRequest(getDatabase('relative').collection(`projects/p/${name}`))),
    ),
  );
  return COLLECTION_NAMES.filter((_name, index) => results[index]);
}

describe.each([
  { role: 'editor', hasMoneyGrant: true, readable: ['guests', 'payments'] },
  { role: 'viewer', hasMoneyGrant: false, readable: ['guests'] },
])('the role $role with money grant $hasMoneyGrant', ({ readable, ...member }) => {
  beforeEach(() => setMembers({ relative: member }));

  test(`reads only ${readable}`, async () => {
    expect(await listAllowedCollections(collection => collection.get())).toEqual(readable);
  });

  test('writes nothing directly', async () => {
    expect(
      await listAllowedCollections(collection => collection.doc('item').update({ note: 'x' })),
    ).toEqual([]);
  });

  test('cannot change its own role', async () => {
    expect(
      await isAllowed(
        getDatabase('relative').doc('projects/p').update({ 'members.relative.role': 'partner' }),
      ),
    ).toBe(false);
  });

  test('reads nothing once it is removed', async () => {
    await setMembers({});

    expect(await listAllowedCollections(collection => collection.get())).toEqual([]);
    expect(await listAllowedCollections(collection => collection.doc('item').get())).toEqual([]);
  });
});
