import { createServerContext } from '../../../dev/serverContext';
import { invitationArea } from '../../../functions/src/invitation';
import { toVietnamDate } from '../../../src/domain/dates';
import { createId } from '../../../src/domain/ids';
import { DAILY_SEND_LIMITS } from '../../../src/domain/invitation/sending';
import { createRandomPhone, getInboxMessages } from '../../support/inbox';
import { addInvitedGuest, createPublishedWedding, listGuests } from '../../support/invitations';
import { listStoredDocuments } from '../../support/storedData';

let wedding, owner, guest, phone;

beforeEach(async () => {
  wedding = await createPublishedWedding();
  owner = wedding.owner;
  phone = createRandomPhone();
  guest = await addInvitedGuest(wedding, { salutation: 'Cô', phone });
  await setConfirmedEmail(owner.email);
});

function setConfirmedEmail(confirmedEmail) {
  return createServerContext().db.doc(`users/${owner.id}`).update({ confirmedEmail });
}

async function sendInvitations(guests, input = {}, overrides = {}) {
  const guestIds = guests.map(({ guestId }) => guestId);
  const results = await owner.call(
    'invitation.send',
    { projectId: wedding.projectId, requestId: createId(), channel: 'sms', guestIds, ...input },
    overrides,
  );
  return results.map(({ status }) => status);
}

test('an SMS addresses the guest and carries their personal link', async () => {
  await sendInvitations([guest]);

  const [{ text }] = await getInboxMessages(phone);
  expect(text).toContain('Cô Nguyễn Thị Hường');
  expect(text).toContain(guest.url);
});

test('a mail names the couple, and replies go to the sender', async () => {
  const email = `${createId().toLowerCase()}@haiho.example`;

  await sendInvitations([await addInvitedGuest(wedding, { email })], { channel: 'mail' });

  expect(await getInboxMessages(email)).toMatchObject([
    { subject: 'Thiệp cưới Minh Quân & Thu Hà', replyTo: owner.email },
  ]);
});

test('each guest has a result, and only those who were reached are marked as sent', async () => {
  const guests = [
    guest,
    await addInvitedGuest(wedding),
    await addInvitedGuest(wedding, { phone: createRandomPhone() }),
  ];
  const sms = {
    sendSms: ({ to }) =>
      to === phone ? Promise.resolve() : Promise.reject(new Error('Rejected by the provider')),
  };

  const statuses = await sendInvitations(guests, {}, { services: { sms } });

  expect(statuses).toEqual(['sent', 'noContact', 'failed']);
  expect(
    (await listGuests(wedding)).filter(({ invitationSentAt }) => invitationSentAt),
  ).toMatchObject([{ id: guest.guestId }]);
});

test('a retried request sends nothing twice', async () => {
  await sendInvitations([guest], { requestId: 'request' });

  expect(await sendInvitations([guest], { requestId: 'request' })).toEqual(['sent']);
  expect(await getInboxMessages(phone)).toHaveLength(1);
});

test('sending stops at the daily limit', async () => {
  await createServerContext()
    .db.doc(`sendQuotas/${owner.id}_sms_${toVietnamDate(Date.now())}`)
    .set({ usedCount: DAILY_SEND_LIMITS.sms - 1 });
  const secondGuest = await addInvitedGuest(wedding, { phone: createRandomPhone() });

  expect(await sendInvitations([guest, secondGuest])).toEqual(['sent', 'dailyLimit']);
});

test('an unconfirmed sender is refused', async () => {
  await setConfirmedEmail(null);

  await expect(sendInvitations([guest])).rejects.toThrow('senderNotConfirmed');
});

test('without an SMS service the feature is unavailable', async () => {
  await expect(sendInvitations([guest], {}, { services: {} })).rejects.toThrow(
    'serviceUnavailable',
  );
});

test('deleting the sender’s data deletes their quota', async () => {
  await sendInvitations([guest]);

  await invitationArea.deleteUserData(createServerContext(), owner.id);

  expect(JSON.stringify(await listStoredDocuments('sendQuotas'))).not.toContain(owner.id);
});
