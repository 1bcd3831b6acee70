import { range } from 'es-toolkit';
import { createAccount } from '../../../dev/sample/accounts';
import { createServerContext } from '../../../dev/serverContext';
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
