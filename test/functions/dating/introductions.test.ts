import { createAccount } from '../../../dev/sample/accounts';
import {
  acceptIntroduction,
  enableDating,
  introducePeople,
  sendText,
} from '../../../dev/sample/chats';
import { blockUser, makeFriends } from '../../../dev/sample/friends';
import { INTRODUCTION_LIFETIME_MS } from '../../../src/domain/dating/dating';
import { getRefusalCode } from '../../support/refusals';
import { listStoredDocuments } from '../../support/storedData';

let introducer, first, second;

beforeEach(async () => {
  [introducer, first, second] = await Promise.all([
    createAccount(),
    createAccount(),
    createAccount(),
  ]);
  for (const person of [first, second]) {
    await makeFriends(introducer, person);
    await enableDating(person, { audience: 'introducersOnly', introducerIds: [introducer.id] });
  }
});

async function listMatchChats() {
  return (await listStoredDocuments('conversations')).filter(({ memberIds }) =>
    memberIds.includes(first.id),
  );
}

test.each([
  [
    'one is not a friend of the introducer',
    () => first.call('friend.remove', { userId: introducer.id }),
  ],
  ['one has dating switched off', () => first.call('dating.setEnabled', { isEnabled: false })],
  [
    'one has not picked this introducer',
    () => first.call('dating.saveProfile', { audience: 'introducersOnly' }),
  ],
  ['one has blocked the other', () => blockUser(second, first)],
  ['they have already been introduced', () => introducePeople(introducer, [second, first])],
])('the refusal is the same when %s', async (_description, arrangeCause) => {
  await arrangeCause();

  await expect(introducePeople(introducer, [first, second])).rejects.toMatchObject({
    details: { code: 'introductionRefused', params: {} },
  });
});

describe('an introduction', () => {
  let introductionId;
  const declineIntroduction = person =>
    person.call('introduction.answer', { introductionId, consent: 'no' });

  beforeEach(async () => {
    introductionId = await introducePeople(introducer, [first, second]);
  });

  test('opens no chat after one yes', async () => {
    await acceptIntroduction(first, introductionId);

    expect(await listMatchChats()).toEqual([]);
  });

  test('opens one chat when both accept at the same moment', async () => {
    await Promise.all(
      [first, second, first, second].map(person => acceptIntroduction(person, introductionId)),
    );

    expect(await listMatchChats()).toMatchObject([
      { kind: 'match', memberIds: expect.arrayContaining([second.id]) },
    ]);
  });

  test('cannot be answered by the introducer', async () => {
    await expect(acceptIntroduction(introducer, introductionId)).rejects.toThrow('notFound');
  });

  test('looks the same to the other two after a no', async () => {
    const observeOthers = async () => ({
      answer: await acceptIntroduction(second, introductionId),
      inbox: await second.call('introduction.listReceived', {}),
      card: await second.call('dating.getCard', { userId: first.id }),
      exportedData: await second.call('account.exportData', {}),
      sent: await introducer.call('introduction.listSent', {}),
      repeatRefusal: await getRefusalCode(introducePeople(introducer, [first, second])),
      notifications: await listStoredDocuments(`users/${introducer.id}/notifications`),
    });
    const expected = await observeOthers();

    await declineIntroduction(first);

    expect(expected.inbox).toHaveLength(1);
    expect(await observeOthers()).toEqual(expected);
  });

  test('cannot be accepted after the same person declined', async () => {
    await acceptIntroduction(second, introductionId);
    await declineIntroduction(first);

    expect(await acceptIntroduction(first, introductionId)).toBeNull();
  });

  test('is paused while one person has dating switched off', async () => {
    await acceptIntroduction(first, introductionId);
    await first.call('dating.setEnabled', { isEnabled: false });

    expect(await second.call('introduction.listReceived', {})).toEqual([]);
    await expect(acceptIntroduction(second, introductionId)).rejects.toThrow('notFound');

    await first.call('dating.setEnabled', { isEnabled: true });
    expect(await acceptIntroduction(second, introductionId)).not.toBeNull();
  });

  test('makes no match after a block', async () => {
    await acceptIntroduction(first, introductionId);
    await blockUser(first, second);

    await expect(acceptIntroduction(second, introductionId)).rejects.toThrow('notFound');
  });

  test('expires after 14 days', async () => {
    const later = { now: Date.now() + INTRODUCTION_LIFETIME_MS };

    await expect(
      first.call('introduction.answer', { introductionId, consent: 'yes' }, later),
    ).rejects.toThrow('notFound');
    expect(await introducer.call('introduction.listSent', {}, later)).toMatchObject([
      { state: 'expired' },
    ]);
  });

  test('closes its chat when either person ends the match', async () => {
    await acceptIntroduction(first, introductionId);
    const conversationId = await acceptIntroduction(second, introductionId);
    await sendText(first, conversationId, 'Chào');

    await second.call('chat.leave', { conversationId });

    await expect(sendText(first, conversationId, 'Alo')).rejects.toThrow('chatClosed');
  });
});
