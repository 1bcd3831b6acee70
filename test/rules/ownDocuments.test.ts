import { LIMITS } from '../../src/domain/limits';
import { createUser, getDatabase, isAllowed, seedDocuments } from './environment';

const MARKER = { targetType: 'post', targetId: 'p', label: 'A post', createdAt: 1 };

beforeEach(() =>
  seedDocuments({
    'users/owner': createUser('owner'),
    'users/suspended': createUser('suspended', { status: 'suspended' }),
    'users/owner/notifications/n': { isRead: false, link: '/' },
  }),
);

test.each([
  ['a bio at the limit', { bio: 'ế'.repeat(LIMITS.bioLength) }, true],
  ['a bio past the limit', { bio: 'a'.repeat(LIMITS.bioLength + 1) }, false],
  ['a known audience', { profileAudience: 'onlyMe' }, true],
  ['an unknown audience', { profileAudience: 'everyone' }, false],
  ['a known setting', { 'settings.disabledNotificationKinds': ['like'] }, true],
  ['an unknown setting', { 'settings.isPremium': true }, false],
  ['a setting of the wrong type', { 'settings.isLockEnabled': 'yes' }, false],
  ['the birth date', { birthDate: '1990-01-01' }, false],
  ['the username', { username: 'other' }, false],
  ['the confirmed email', { confirmedEmail: 'a@haiho.example' }, false],
  ['a moderator flag', { moderator: true }, false],
])('whether a user may write %s', async (_description, change, expected) => {
  expect(await isAllowed(getDatabase('owner').doc('users/owner').update(change))).toBe(expected);
});

test('a suspended user can read their document but not lift the suspension', async () => {
  const reference = getDatabase('suspended').doc('users/suspended');

  expect(await isAllowed(reference.get())).toBe(true);
  expect(await isAllowed(reference.update({ status: 'active' }))).toBe(false);
});

test('a new account cannot create its own user document', async () => {
  expect(
    await isAllowed(getDatabase('newcomer').doc('users/newcomer').set(createUser('newcomer'))),
  ).toBe(false);
});

test.each([
  ['valid fields', {}, true],
  ['an extra field', { isPinned: true }, false],
  ['a target that differs from its id', { targetId: 'other' }, false],
  ['a label past the limit', { label: 'a'.repeat(LIMITS.nameLength + 1) }, false],
])('whether a marker with %s is accepted', async (_description, fields, expected) => {
  expect(
    await isAllowed(
      getDatabase('owner')
        .doc('users/owner/saved/post_p')
        .set({ ...MARKER, ...fields }),
    ),
  ).toBe(expected);
});

test('only the read flag of a notification can change', async () => {
  const reference = getDatabase('owner').doc('users/owner/notifications/n');

  expect(await isAllowed(reference.update({ isRead: true }))).toBe(true);
  expect(await isAllowed(reference.update({ link: '/other' }))).toBe(false);
});
