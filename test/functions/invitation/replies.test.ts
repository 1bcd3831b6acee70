import { range } from 'es-toolkit';
import { publishInvitation, requestSite } from '../../../dev/sample/invitations';
import { MINUTE_MS } from '../../../src/domain/dates';
import { buildCreate, buildDelete, buildUpdate } from '../../../src/domain/edits/mutations';
import {
  addGuestAtFullTable,
  addInvitedGuest,
  createPublishedWedding,
  editWedding,
  getPageHtml,
  listGuests,
  listNotificationKinds,
  postReply,
} from '../../support/invitations';
import { listStoredDocuments } from '../../support/storedData';

const deviceId = 'the-only-phone';
let wedding, owner, projectId, receptionId;

beforeEach(async () => {
  wedding = await createPublishedWedding();
  ({ owner, projectId, receptionId } = wedding);
});

async function listAttendances() {
  return (await listGuests(wedding)).map(guest => guest.attendance[receptionId]);
}

describe('the general link', () => {
  test('a reply adds a guest marked as coming from the invitation', async () => {
    await postReply(wedding, { name: ' Lê Văn An '.normalize('NFD'), note: 'Ăn chay' });

    expect(await listGuests(wedding)).toMatchObject([
      { name: 'Lê Văn An', note: 'Ăn chay', source: 'invitation' },
    ]);
  });

  test('a second reply from the same device updates the first', async () => {
    await postReply(wedding, { deviceId, name: 'An' });
    await postReply(wedding, { deviceId, name: 'Lê Văn An', rsvp: 'no' });

    expect(await listGuests(wedding)).toMatchObject([
      { name: 'Lê Văn An', attendance: { [receptionId]: { rsvp: 'no' } } },
    ]);
  });

  test('a double tap adds one guest', async () => {
    await Promise.all(range(2).map(() => postReply(wedding, { deviceId })));

    expect(await listGuests(wedding)).toHaveLength(1);
  });

  test('a changed reply keeps the name and note that the planners wrote', async () => {
    await postReply(wedding, { deviceId });
    const [guest] = await listGuests(wedding);
    await editWedding(
      wedding,
      buildUpdate('guests', guest, { name: 'An (lớp 12)', note: 'Cần xe đón' }),
    );

    await postReply(wedding, { deviceId, note: 'Đến muộn' });

    expect(await listGuests(wedding)).toMatchObject([{ name: 'An (lớp 12)', note: 'Cần xe đón' }]);
  });

  test('a device whose guest was deleted can reply again', async () => {
    await postReply(wedding, { deviceId });
    await editWedding(wedding, buildDelete('guests', (await listGuests(wedding))[0].id));

    await postReply(wedding, { deviceId, headcount: 2 });

    expect(await listAttendances()).toMatchObject([{ headcount: 2 }]);
  });

  test('after a merge the device answers for the remaining guest, who has both replies', async () => {
    await postReply(wedding, { deviceId });
    const [duplicate] = await listGuests(wedding);
    const { guestId } = await addInvitedGuest(wedding);
    await editWedding(wedding, buildDelete('guests', duplicate.id, guestId));

    await postReply(wedding, { deviceId, headcount: 4 });

    expect(await listAttendances()).toMatchObject([{ headcount: 4 }]);
    expect(await owner.call('invitationReply.listHistory', { projectId, guestId })).toHaveLength(2);
  });

  test.each([
    { name: ' ' },
    { rsvp: 'none' },
    { headcount: 0 },
    { headcount: 11 },
    { headcount: 1.5 },
  ])('a reply with %j is refused, and the form keeps the note', async values => {
    const response = await postReply(wedding, { note: 'Ăn chay', ...values });

    expect(response.status).toBe(400);
    expect(await response.text()).toMatch(/role="alert".*Ăn chay/s);
    expect(await listGuests(wedding)).toEqual([]);
  });

  test('an answer for a ceremony that the link does not show is refused', async () => {
    await editWedding(
      wedding,
      buildCreate(
        'ceremonies',
        { type: 'engagement', title: 'Ăn hỏi', date: wedding.weddingDate, time: '08:00' },
        'private',
      ),
    );

    expect((await postReply({ ...wedding, receptionId: 'private' })).status).toBe(400);
  });

  test('a browser without cookies is thanked for its reply', async () => {
    const { headers } = await postReply(wedding);

    expect(await getPageHtml(headers.get('location'))).toContain('đã nhận được hồi âm');
  });

  test('an address that was forwarded after replying gives the next visitor a first form', async () => {
    const { headers } = await postReply(wedding, { party: 1 }, { now: Date.now() - MINUTE_MS });

    const html = await getPageHtml(headers.get('location'));

    expect(html).not.toContain('đã nhận được hồi âm');
    expect(html).toContain('/rsvp?party=0');
  });

  test('documents that members read hold no device id', async () => {
    await postReply(wedding, { deviceId });

    expect(
      JSON.stringify([
        await listGuests(wedding),
        await listStoredDocuments(`projects/${projectId}/replies`),
      ]),
    ).not.toContain(deviceId);
  });
});

describe('closing', () => {
  test('the server refuses a reply after the deadline', async () => {
    await publishInvitation(owner, { projectId, fields: { rsvpDeadline: '2020-01-01' } });

    expect((await postReply(wedding)).status).toBe(400);
    expect(await listGuests(wedding)).toEqual([]);
  });

  test('a closed invitation takes replies again once it is reopened', async () => {
    await owner.call('invitation.setClosed', { projectId, isClosed: true });
    expect((await postReply(wedding)).status).toBe(400);

    await owner.call('invitation.setClosed', { projectId, isClosed: false });
    expect((await postReply(wedding)).status).toBe(303);
  });
});

describe('a personal link', () => {
  test('it stays the same each time it is asked for', async () => {
    const { guestId, url } = await addInvitedGuest(wedding);

    expect(await owner.call('invitationLink.getPersonal', { projectId, guestId })).toEqual({ url });
  });

  test('earlier answers stay in the history, newest first', async () => {
    const { guestId, url } = await addInvitedGuest(wedding);
    await postReply({ url, receptionId }, { rsvp: 'maybe' });
    await postReply({ url, receptionId }, { rsvp: 'yes' });

    const history = await owner.call('invitationReply.listHistory', { projectId, guestId });

    expect(history.map(({ answers }) => answers[0].rsvp)).toEqual(['yes', 'maybe']);
  });

  test('a party that outgrows its table is unseated, and the couple is told', async () => {
    const { url } = await addGuestAtFullTable(wedding);

    await postReply({ url, receptionId }, { headcount: 3 });

    expect(await listAttendances()).toMatchObject([
      { headcount: 3, tableId: null, wasUnseated: true },
    ]);
    expect(await listNotificationKinds(owner)).toEqual(['partyUnseated', 'rsvp']);
  });

  test('it follows a merge to the remaining guest', async () => {
    const duplicate = await addInvitedGuest(wedding);
    const remaining = await addInvitedGuest(wedding, { name: 'Trần Lan Anh' });

    await editWedding(wedding, buildDelete('guests', duplicate.guestId, remaining.guestId));

    expect(await getPageHtml(duplicate.url)).toContain('Trần Lan Anh');
  });

  test('revoking ends the links of the guest and of those merged into them', async () => {
    const duplicate = await addInvitedGuest(wedding);
    const { guestId, url } = await addInvitedGuest(wedding);
    await editWedding(wedding, buildDelete('guests', duplicate.guestId, guestId));

    await owner.call('invitationLink.revokePersonal', { projectId, guestId });

    const renewed = await owner.call('invitationLink.getPersonal', { projectId, guestId });
    const responses = await Promise.all(
      [url, duplicate.url, renewed.url].map(link => requestSite(link)),
    );
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 200]);
  });

  test('it ends when the guest is deleted', async () => {
    const { guestId, url } = await addInvitedGuest(wedding);

    await editWedding(wedding, buildDelete('guests', guestId));

    expect((await requestSite(url)).status).toBe(404);
  });
});
