import { setTimeout as delay } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { createAccount } from '../../../dev/sample/accounts';
import { createServerContext } from '../../../dev/serverContext';
import { hashText } from '../../../functions/src/core/hashing';
import { executeOperation } from '../../../functions/src/executeOperation';
import {
  markNotificationRead,
  sendNotification,
} from '../../../functions/src/notifications/sendNotification';
import { createId } from '../../../src/domain/ids';
import { NOTIFICATION_SECTIONS } from '../../../src/domain/notifications/notification';
import { listNotifications } from '../../support/storedData';

const RSVP = { kind: 'rsvp', link: '/projects/p/guests' };
let recipient, token, sendPush, context;

beforeEach(async () => {
  recipient = await createAccount();
  token = createId();
  sendPush = jest.fn().mockResolvedValue({ invalidTokens: [] });
  context = createServerContext({ services: { push: { sendPush } } });
  await recipient.call('push.registerToken', { token });
});

function sendEvent(fields = RSVP) {
  return sendNotification(context, {
    recipientIds: [recipient.id],
    actorName: 'Lê Văn An',
    ...fields,
  });
}

test('a burst of events is one row with their count', async () => {
  await Promise.all(range(20).map(() => sendEvent()));

  expect(await listNotifications(recipient, 'rsvp')).toMatchObject([
    { eventCount: 20, isRead: false },
  ]);
});

test('consecutive events push once', async () => {
  await sendEvent();
  await sendEvent();

  expect(sendPush.mock.calls).toEqual([
    [[token], { title: 'Hai Họ', body: 'Lê Văn An đã trả lời thiệp mời', link: RSVP.link }],
  ]);
});

test('the count starts again after the row was read', async () => {
  await sendEvent();
  await markNotificationRead(context, recipient.id, RSVP);

  await sendEvent();

  expect(await listNotifications(recipient, 'rsvp')).toMatchObject([
    { eventCount: 1, isRead: false },
  ]);
});

test('a kind that is switched off is neither stored nor pushed', async () => {
  await context.db
    .doc(`users/${recipient.id}`)
    .update({ 'settings.disabledNotificationKinds': ['rsvp'] });

  await sendEvent();

  expect(await listNotifications(recipient, 'rsvp')).toEqual([]);
  expect(sendPush).not.toHaveBeenCalled();
});

test.each(NOTIFICATION_SECTIONS.dating)('the push for %s reveals nothing of dating', async kind => {
  await sendEvent({ kind, link: '/dating' });

  expect(sendPush).toHaveBeenCalledWith([token], {
    title: 'Hai Họ',
    body: 'Bạn có thông báo mới',
    link: '/notifications',
  });
});

test('a deleted token gets no push', async () => {
  await recipient.call('push.deleteToken', { token });

  await sendEvent();

  expect(sendPush).not.toHaveBeenCalled();
});

test('a token moves to the account that registered it last', async () => {
  await (await createAccount()).call('push.registerToken', { token });

  await sendEvent();

  expect(sendPush).not.toHaveBeenCalled();
});

test('a signed-out phone can delete its token', async () => {
  await executeOperation(context, null, { operation: 'push.deleteToken', input: { token } });

  await sendEvent();

  expect(sendPush).not.toHaveBeenCalled();
});

test('a suspended account gets no push', async () => {
  await context.db.doc(`users/${recipient.id}`).update({ status: 'suspended' });

  await sendEvent();

  expect(sendPush).not.toHaveBeenCalled();
});

test('a registration that was stored without its sign-in time gets a push', async () => {
  await context.db
    .doc(`pushTokens/${hashText(token)}`)
    .set({ token, userId: recipient.id, registeredAt: Date.now() });

  await sendEvent();

  expect(sendPush).toHaveBeenCalledWith([token], expect.anything());
});

describe('after a password change', () => {
  beforeEach(async () => {
    // Firebase stores the time of a revocation in whole seconds.
    await delay(1_000);
    await context.auth.updateUser(recipient.id, { password: 'another password' });
  });

  test('only a phone that has signed in since gets a push', async () => {
    const newToken = createId();
    await executeOperation(
      context,
      { ...recipient.caller, signedInAt: Date.now() },
      { operation: 'push.registerToken', input: { token: newToken } },
    );

    await sendEvent();

    expect(sendPush).toHaveBeenCalledWith([newToken], expect.anything());
  });

  test('an earlier session gets no push by registering again', async () => {
    await recipient.call('push.registerToken', { token });

    await sendEvent();

    expect(sendPush).not.toHaveBeenCalled();
  });
});
