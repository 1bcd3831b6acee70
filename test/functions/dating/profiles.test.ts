import { createAccount } from '../../../dev/sample/accounts';
import { enableDating } from '../../../dev/sample/chats';
import { blockUser, makeFriends } from '../../../dev/sample/friends';
import { toTimestamp } from '../../../src/domain/dates';
import { getRefusalCode } from '../../support/refusals';

test.each([
  ['2009-05-10', '2027-05-09', '23:59', 'adultsOnly'],
  ['2009-05-10', '2027-05-10', '00:00', null],
  ['2012-02-29', '2030-02-28', '23:59', 'adultsOnly'],
  ['2012-02-29', '2030-03-01', '00:00', null],
])(
  'for someone born on %s, enabling dating on %s at %s gives the refusal %s',
  async (birthDate, date, time, expected) => {
    const account = await createAccount({ birthDate });

    expect(
      await getRefusalCode(
        account.call('dating.setEnabled', { isEnabled: true }, { now: toTimestamp(date, time) }),
      ),
    ).toBe(expected);
  },
);

test('dating is off by default', async () => {
  const account = await createAccount();

  expect(await account.call('dating.getOwnProfile', {})).toMatchObject({
    isEnabled: false,
    audience: 'introducersOnly',
  });
});

describe('a dating profile', () => {
  let owner;
  const viewers = {};

  beforeAll(async () => {
    owner = await createAccount();
    for (const name of ['introducer', 'friend', 'friendOfFriend', 'stranger', 'blocked']) {
      viewers[name] = await createAccount();
    }
    viewers.minorFriend = await createAccount({
      birthDate: `${new Date().getFullYear() - 15}-01-01`,
    });
    for (const friend of [viewers.introducer, viewers.friend, viewers.minorFriend]) {
      await makeFriends(owner, friend);
    }
    await makeFriends(viewers.friend, viewers.friendOfFriend);
    await blockUser(owner, viewers.blocked);
  });

  async function listAllowedViewers() {
    const cards = await Promise.all(
      Object.values(viewers).map(viewer => viewer.call('dating.getCard', { userId: owner.id })),
    );
    return Object.keys(viewers).filter((_name, index) => cards[index]);
  }

  test.each([
    ['introducersOnly', ['introducer']],
    ['friendsOfFriends', ['introducer', 'friend', 'friendOfFriend']],
    ['public', ['introducer', 'friend', 'friendOfFriend', 'stranger']],
  ])('with the audience %s is seen by %j', async (audience, expected) => {
    await enableDating(owner, { audience, introducerIds: [viewers.introducer.id] });

    expect(await listAllowedViewers()).toEqual(expected);
  });

  test('is offered for introductions only to friends who may see it', async () => {
    await enableDating(owner, {
      audience: 'introducersOnly',
      introducerIds: [viewers.introducer.id],
    });

    expect(await viewers.introducer.call('introduction.listCandidates', {})).toMatchObject([
      { id: owner.id },
    ]);
    expect(await viewers.friend.call('introduction.listCandidates', {})).toEqual([]);
  });

  test('is hidden from everyone as soon as it is switched off', async () => {
    await enableDating(owner, { audience: 'public' });

    await owner.call('dating.setEnabled', { isEnabled: false });

    expect(await listAllowedViewers()).toEqual([]);
  });
});
