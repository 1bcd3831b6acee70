import { appUrl } from '../../dev/environment';
import { addDays, toVietnamDate } from '../../src/domain/dates';
import {
  addGuestAtFullTable,
  addInvitedGuest,
  createPublishedWedding,
  listGuests,
} from '../support/invitations';
import { listStoredDocuments } from '../support/storedData';
import { expect, fillField, getButton, getText, pressButton, test } from './fixtures';
import { sendReply } from './invitationPage';

async function openLink(openBrowser, url, options) {
  const page = await openBrowser(options);
  await page.goto(url);
  return page;
}

async function listGuestSummaries(wedding) {
  const summaries = (await listGuests(wedding)).map(({ name, attendance }) => {
    const { rsvp, headcount } = attendance[wedding.receptionId];
    return `${name}: ${rsvp} ${headcount}`;
  });
  return summaries.sort();
}

test('acceptance 7: a guest answers "yes, 3", and the owner’s open guest list shows it', async ({
  openApp,
  openBrowser,
}) => {
  const wedding = await createPublishedWedding();
  await addInvitedGuest(wedding);
  const ownerPage = await openApp(wedding.owner, `/projects/${wedding.projectId}/guests`);
  await expect(getText(ownerPage, 'Nguyễn Thị Hường')).toBeVisible();

  await sendReply(await openLink(openBrowser, wedding.url), { name: 'Lê Văn An', headcount: 3 });

  await expect(getButton(ownerPage, /Lê Văn An/)).toContainText('Đến · 3');
});

test('acceptance 8: past its deadline, the RSVP form is read-only', async ({ openBrowser }) => {
  const { url } = await createPublishedWedding({
    rsvpDeadline: addDays(toVietnamDate(Date.now()), -1),
  });

  const page = await openLink(openBrowser, url);

  await expect(page.getByText('Thiệp đã ngừng nhận hồi âm')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Họ và tên' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Sẽ đến' })).toBeDisabled();
  await expect(getButton(page, 'Gửi xác nhận')).toHaveCount(0);
});

test('a reply can be sent and changed with scripts off', async ({ openBrowser }) => {
  const wedding = await createPublishedWedding();
  const page = await openLink(openBrowser, wedding.url, { javaScriptEnabled: false });

  await sendReply(page, { name: 'Lê Văn An', headcount: 2 });
  await sendReply(page, { headcount: 4 });

  await expect.poll(() => listGuestSummaries(wedding)).toEqual(['Lê Văn An: yes 4']);
});

test('one personal link from two browsers gives one reply', async ({ openBrowser }) => {
  const wedding = await createPublishedWedding();
  const { url } = await addInvitedGuest(wedding);

  await sendReply(await openLink(openBrowser, url), { headcount: 2 });
  await sendReply(await openLink(openBrowser, url), { headcount: 3 });

  await expect.poll(() => listGuestSummaries(wedding)).toEqual(['Nguyễn Thị Hường: yes 3']);
  expect(await listStoredDocuments(`projects/${wedding.projectId}/replies`)).toHaveLength(1);
});

test('a reply sent offline keeps its input until there is a connection', async ({
  openBrowser,
}) => {
  const wedding = await createPublishedWedding();
  const page = await openLink(openBrowser, wedding.url);
  await fillField(page, 'Họ và tên', 'Lê Văn An');
  await page.getByRole('radio', { name: 'Sẽ đến' }).check();

  await page.context().setOffline(true);
  await pressButton(page, 'Gửi xác nhận');
  await expect(page.getByRole('alert')).toContainText('mất mạng');
  await page.context().setOffline(false);
  await sendReply(page, {});

  expect(await listGuestSummaries(wedding)).toEqual(['Lê Văn An: yes 1']);
});

test('two namesakes stay apart', async ({ openBrowser }) => {
  const wedding = await createPublishedWedding();

  await sendReply(await openLink(openBrowser, wedding.url), { name: 'Lê Văn An', headcount: 2 });
  await sendReply(await openLink(openBrowser, wedding.url), {
    name: 'Lê Văn An',
    answer: 'Không đến',
  });

  expect(await listGuestSummaries(wedding)).toEqual(['Lê Văn An: no 1', 'Lê Văn An: yes 2']);
});

test('one phone answers for two people, and can change either reply', async ({ openBrowser }) => {
  const wedding = await createPublishedWedding();
  const page = await openLink(openBrowser, wedding.url);

  await sendReply(page, { name: 'Lê Văn An' });
  await page.getByRole('link', { name: 'Trả lời giúp người khác' }).click();
  await sendReply(page, { name: 'Bà Tám', answer: 'Chưa chắc' });
  await page.getByRole('link', { name: 'Sửa trả lời của Lê Văn An' }).click();
  await sendReply(page, { headcount: 2 });

  await expect
    .poll(() => listGuestSummaries(wedding))
    .toEqual(['Bà Tám: maybe 1', 'Lê Văn An: yes 2']);
});

test('a full table takes a "no", which frees the seats', async ({ openBrowser }) => {
  const wedding = await createPublishedWedding();
  const { url } = await addGuestAtFullTable(wedding);

  await sendReply(await openLink(openBrowser, url), { answer: 'Không đến' });

  const [guest] = await listGuests(wedding);
  expect(guest.attendance[wedding.receptionId]).toMatchObject({
    rsvp: 'no',
    tableId: null,
    wasUnseated: false,
  });
});

test('inside the app, the phone’s device id finds the earlier reply without a cookie', async ({
  openBrowser,
}) => {
  const wedding = await createPublishedWedding();
  const page = await openLink(openBrowser, `${appUrl}${new URL(wedding.url).pathname}`);
  const invitation = page.frameLocator('iframe');
  await sendReply(invitation, { name: 'Lê Văn An' });

  await page.context().clearCookies();
  await page.reload();

  await expect(invitation.getByRole('textbox', { name: 'Họ và tên' })).toHaveValue('Lê Văn An');
});
