import { createUser, getDatabase, isAllowed, seedDocuments } from './environment';

beforeAll(() =>
  seedDocuments({
    ...Object.fromEntries(
      ['couple', 'vendor', 'otherVendor'].map(id => [`users/${id}`, createUser(id)]),
    ),
    'projects/p': { memberIds: ['couple'], members: { couple: { role: 'owner' } } },
    'pages/studio': { adminIds: ['vendor'], isVendor: true },
    'packages/photos': { pageId: 'studio', priceFrom: 1 },
    'quotes/q': { projectId: 'p', pageId: 'studio', requesterId: 'couple', state: 'answered' },
    'conversations/quote_q': { kind: 'quote', memberIds: ['couple', 'vendor'] },
  }),
);

test.each([
  ['couple', 'projects/p', true],
  ['vendor', 'projects/p', false],
  ['vendor', 'conversations/quote_q', true],
  ['otherVendor', 'conversations/quote_q', false],
  ['couple', 'quotes/q', false],
  ['vendor', 'quotes/q', false],
])('whether %s may read %s is %s', async (viewer, path, expected) => {
  expect(await isAllowed(getDatabase(viewer).doc(path).get())).toBe(expected);
});

test.each([
  ['couple', 'quotes/q', { state: 'accepted' }],
  ['vendor', 'quotes/q', { state: 'accepted' }],
  ['vendor', 'packages/photos', { priceFrom: 2 }],
  ['vendor', 'pages/studio', { adminIds: ['vendor', 'otherVendor'] }],
])('%s cannot update %s directly', async (viewer, path, fields) => {
  expect(await isAllowed(getDatabase(viewer).doc(path).update(fields))).toBe(false);
});

test.each([
  ['couple', true],
  ['vendor', false],
])("whether %s may save a package to the couple's list is %s", async (viewer, expected) => {
  const marker = { targetType: 'package', targetId: 'photos', label: 'Gói', createdAt: 0 };
  expect(
    await isAllowed(getDatabase(viewer).doc('users/couple/saved/package_photos').set(marker)),
  ).toBe(expected);
});
