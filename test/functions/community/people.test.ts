import { range } from 'es-toolkit';
import { createAccount } from '../../../dev/sample/accounts';
import { updateUser } from '../../../dev/sample/community';
import { blockUser, makeFriends } from '../../../dev/sample/friends';
import { uploadPhoto } from '../../../dev/sample/photos';
import { createProject } from '../../../dev/sample/projects';
import { createServerContext } from '../../../dev/serverContext';
import { getProject } from '../../../functions/src/project/access';
import { COMMUNITY_LIMITS } from '../../../src/domain/community/limits';
import { createAccounts, getIds } from '../../support/community';
import { getRefusalCode } from '../../support/refusals';
import { buildUser, storeDocuments } from '../../support/postFixtures';

let sender;
let recipient;

beforeEach(async () => {
  [sender, recipient] = await createAccounts(2);
});

describe('friendship', () => {
  async function getFriendships() {
    const profiles = await Promise.all([
      sender.call('profile.get', { userId: recipient.id }),
      recipient.call('profile.get', { userId: sender.id }),
    ]);
    return profiles.map(profile => profile.friendship);
  }

  test.each([
    [
      'accepting it',
      () => recipient.call('friend.accept', { userId: sender.id }),
      ['friend', 'friend'],
    ],
    [
      'a request in return',
      () => recipient.call('friend.request', { userId: sender.id }),
      ['friend', 'friend'],
    ],
    [
      'declining it',
      () => recipient.call('friend.decline', { userId: sender.id }),
      ['none', 'none'],
    ],
    [
      'cancelling it',
      () => sender.call('friend.cancel', { userId: recipient.id }),
      ['none', 'none'],
    ],
    [
      'the sender accepting it',
      () => sender.call('friend.accept', { userId: recipient.id }),
      ['sent', 'received'],
    ],
  ])(
    'a request followed by %s leaves the expected state on both sides',
    async (_name, answerRequest, expectedFriendships) => {
      await sender.call('friend.request', { userId: recipient.id });
      await answerRequest();
      expect(await getFriendships()).toEqual(expectedFriendships);
    },
  );

  test('accepting without a request is refused', async () => {
    expect(await getRefusalCode(recipient.call('friend.accept', { userId: sender.id }))).toBe(
      'notFound',
    );
  });

  test('a block deletes an open request', async () => {
    await sender.call('friend.request', { userId: recipient.id });
    await blockUser(recipient, sender);
    expect(await recipient.call('friend.listRequests', {})).toEqual({ received: [], sent: [] });
  });

  test('a request cannot cross a block', async () => {
    await blockUser(recipient, sender);
    expect(await getRefusalCode(sender.call('friend.request', { userId: recipient.id }))).toBe(
      'notFound',
    );
  });

  test('unblocking does not restore the friendship', async () => {
    await makeFriends(sender, recipient);
    await blockUser(sender, recipient);
    await sender.call('block.remove', { userId: recipient.id });
    expect(await getFriendships()).toEqual(['none', 'none']);
  });

  test('only the blocker sees a block in their list', async () => {
    await blockUser(sender, recipient);
    expect(getIds(await sender.call('block.list', {}))).toEqual([recipient.id]);
    expect(await recipient.call('block.list', {})).toEqual([]);
  });

  test('a friend past the limit is refused', async () => {
    await storeDocuments('socialGraphs', [
      { id: recipient.id, friendIds: range(COMMUNITY_LIMITS.friendsPerUser).map(String) },
    ]);
    expect(await getRefusalCode(makeFriends(sender, recipient))).toBe('limitReached');
  });
});

describe('search', () => {
  const findIds = async query => getIds(await sender.call('profile.search', { query }));
  let person;

  beforeAll(async () => {
    person = await createAccount({
      id: 'zzz',
      displayName: 'Đặng Thị Hồng',
      username: 'hong.dang97',
    });
    await storeDocuments(
      'users',
      range(100).map(index => buildUser(`user${index}`, 'Đặng Thị Lan')),
    );
  });

  test.each(['dang thi hong', 'HỒNG ĐẶNG', 'Hồng'.normalize('NFD'), 'dang ho', '@Hong.Dang97'])(
    '“%s” finds Đặng Thị Hồng',
    async query => {
      expect(await findIds(query)).toEqual([person.id]);
    },
  );

  test('punctuation alone finds nobody', async () => {
    expect(await findIds('/ *')).toEqual([]);
  });

  test('an only-me profile is found by name only by friends', async () => {
    const privatePerson = await createAccount({ displayName: 'Tôn Nữ Quỳnh' });
    await updateUser(privatePerson, { profileAudience: 'onlyMe' });
    expect(await findIds('ton nu quynh')).toEqual([]);

    await makeFriends(privatePerson, sender);
    expect(await findIds('ton nu quynh')).toEqual([privatePerson.id]);
  });
});

describe('profile', () => {
  const fields = { displayName: 'Khổng Gia Uy', avatarId: null, coverId: null };

  test('a new name is searchable', async () => {
    await sender.call('profile.update', fields);
    expect(getIds(await recipient.call('profile.search', { query: 'khong uy' }))).toContain(
      sender.id,
    );
  });

  test('a new name reaches the user’s projects', async () => {
    const { projectId } = await createProject(sender);
    await sender.call('profile.update', fields);
    expect(
      (await getProject(createServerContext(), projectId)).members[sender.id].displayName,
    ).toBe(fields.displayName);
  });

  test('another user’s upload cannot become an avatar', async () => {
    const avatarId = await uploadPhoto(recipient);
    expect(await getRefusalCode(sender.call('profile.update', { ...fields, avatarId }))).toBe(
      'uploadFailed',
    );
  });
});
