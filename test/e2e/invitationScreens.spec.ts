import { readFile } from 'node:fs/promises';
import { createAccount } from '../../dev/sample/accounts';
import { requestSite } from '../../dev/sample/invitations';
import { createProject } from '../../dev/sample/projects';
import { createServerContext } from '../../dev/serverContext';
import { decodeQrCode, readPdfPages } from '../support/documents';
import { createRandomPhone, getInboxMessages } from '../support/inbox';
import { addInvitedGuest, createPublishedWedding, getPageHtml } from '../support/invitations';
import {
  addPhotos,
  chooseFiles,
  expect,
  fillField,
  getButton,
  getSheet,
  getText,
  pickDate,
  pressButton,
  test,
} from './fixtures';
import { continueToStep } from './invitationBuilder';
import { sendWish } from './invitationPage';

/** One second of silence: a WAV header for 8 kHz 8-bit mono, and its samples. */
const MUSIC_FILE = {
  name: 'ngay-chung-doi.wav',
  mimeType: 'audio/wav',
  buffer: Buffer.concat([
    Buffer.from(
      '52494646641f000057415645666d74201000000001000100401f0000401f00000100080064617461401f0000',
      'hex',
    ),
    Buffer.alloc(8_000, 128),
  ]),
};

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
}

test('the couple goes through the whole builder, and guests see every step’s result', async ({
  openApp,
  openBrowser,
}) => {
  const owner = await createAccount();
  const { projectId, weddingDate } = await createProject(owner);
  const page = await openApp(owner, `/projects/${projectId}/invitation`);

  await pressButton(page, 'Tạo thiệp');
  await page.getByRole('radio', { name: 'Trống đồng' }).click();
  await page.getByRole('radio', { name: 'Xanh chàm' }).click();
  await continueToStep(page, 'Ảnh cưới');
  await addPhotos(page, 'Chọn ảnh bìa', 1);
  await addPhotos(page, 'Thêm ảnh', 2);
  await continueToStep(page, 'Lễ cưới');
  await fillField(page, 'Họ tên cô dâu', 'Lê Thị Thu Hà');
  await page.getByRole('radio', { name: 'Út nữ' }).click();
  await continueToStep(page, 'Câu chuyện');
  await fillField(page, 'Chuyện của hai bạn', 'Gặp nhau trên chuyến tàu Tết.');
  await continueToStep(page, 'Nhạc nền');
  await chooseFiles(page, () => pressButton(page, 'Chọn tệp nhạc'), [MUSIC_FILE]);
  await pressButton(page, 'Nghe thử');
  await continueToStep(page, 'Hồi âm');
  await pickDate(page, 'Hạn hồi âm', weddingDate);
  await continueToStep(page, 'Mừng cưới');
  await page.getByRole('radio', { name: 'Chuyển khoản' }).click();
  await page.getByRole('switch', { name: 'Tài khoản nhà gái' }).click();
  await pressButton(page, 'Ngân hàng: Chọn');
  await getSheet(page).getByRole('radio', { name: 'ACB' }).click();
  await fillField(page, 'Số tài khoản', '0000 123 456');
  await fillField(page, 'Tên chủ tài khoản', 'LE THI THU HA');
  await continueToStep(page, 'Xem trước');
  await expect(
    page.frameLocator('iframe').getByText('Gặp nhau trên chuyến tàu Tết.'),
  ).toBeVisible();
  await continueToStep(page, 'Đăng thiệp');
  await pressButton(page, 'Đăng thiệp');

  const guestPage = await openBrowser();
  await guestPage.goto(await decodeQrCode(await downloadFile(page, 'Ảnh QR')));
  await expect(guestPage.locator('.cover')).toHaveCSS('background-color', 'rgb(28, 47, 82)');
  await expect(guestPage.locator('#cover-photo')).toBeVisible();
  await expect(guestPage.getByRole('link', { name: /Xem ảnh/ })).toHaveCount(2);
  await expect(guestPage.getByRole('main')).toContainText(
    /Lê Thị Thu Hà\s+Út nữ.*hồi âm đến hết ngày.*chuyến tàu Tết.*ACB\s+0000123456/s,
  );
  await pressButton(guestPage, 'Nhạc nền');
  await expect(getButton(guestPage, 'Nhạc nền')).toHaveAttribute('aria-pressed', 'true');
});

test('a step that was left for another is kept, and shows as unpublished', async ({ openApp }) => {
  const { owner, projectId } = await createPublishedWedding();
  const page = await openApp(owner, `/projects/${projectId}/invitation/edit/story`);
  await fillField(page, 'Chuyện của hai bạn', 'Bản nháp mới');
  await pressButton(page, 'Bước trước');
  await expect(page.getByRole('heading', { name: 'Lễ cưới', exact: true })).toBeVisible();

  await page.goto(`/projects/${projectId}/invitation`);
  await pressButton(page, 'Xem lại');

  await expect(page.frameLocator('iframe').getByText('Bản nháp mới')).toBeVisible();
});

test('the couple closes and reopens the invitation', async ({ openApp }) => {
  const { owner, projectId } = await createPublishedWedding();
  const page = await openApp(owner, `/projects/${projectId}/invitation`);

  await pressButton(page, 'Tùy chọn khác');
  await pressButton(getSheet(page), 'Đóng thiệp');
  await pressButton(getSheet(page), 'Đóng thiệp');
  await expect(getText(page, 'Đã đóng')).toBeVisible();

  await pressButton(page, 'Tùy chọn khác');
  await pressButton(getSheet(page), 'Mở lại thiệp');
  await expect(getText(page, 'Đã đăng')).toBeVisible();
});

test('a wish reaches the couple live, and hiding it takes it off the card', async ({
  openApp,
  openBrowser,
}) => {
  const { owner, projectId, url } = await createPublishedWedding();
  const page = await openApp(owner, `/projects/${projectId}/invitation/wishes`);
  await expect(getText(page, 'Chưa có lời chúc')).toBeVisible();
  const guestPage = await openBrowser();
  await guestPage.goto(url);
  await sendWish(guestPage, 'Bác Hùng', 'Trăm năm hạnh phúc');

  await pressButton(page, 'Ẩn: Bác Hùng');

  await expect(getText(page, 'Đã ẩn')).toBeVisible();
  expect(await getPageHtml(url)).not.toContain('Trăm năm hạnh phúc');
});

test('sending by SMS to all guests shows a result for each', async ({ openApp }) => {
  const wedding = await createPublishedWedding();
  const { owner, projectId } = wedding;
  const phone = createRandomPhone();
  await addInvitedGuest(wedding, { phone });
  await addInvitedGuest(wedding, { name: 'Bà Tám' });
  await createServerContext().db.doc(`users/${owner.id}`).update({ confirmedEmail: owner.email });
  const page = await openApp(owner, `/projects/${projectId}/invitation/send`);

  await page.getByRole('checkbox', { name: 'Chọn tất cả (2)' }).click();
  await pressButton(page, 'SMS');
  await pressButton(getSheet(page), 'Gửi');

  await expect(getText(page, 'Đã gửi 1/2 khách')).toBeVisible();
  await expect(getText(page, 'Thiếu liên hệ')).toBeVisible();
  expect(await getInboxMessages(phone)).toHaveLength(1);
});

test.describe('a guest’s personal invitation', () => {
  let guest, page;

  test.beforeEach(async ({ openApp }) => {
    const wedding = await createPublishedWedding();
    guest = await addInvitedGuest(wedding);
    page = await openApp(
      wedding.owner,
      `/projects/${wedding.projectId}/invitation/guests/${guest.guestId}`,
    );
  });

  test('it prints with the guest’s name', async () => {
    expect(readPdfPages(await downloadFile(page, 'Bản in'))).toEqual([
      expect.stringContaining('Nguyễn Thị Hường'),
    ]);
  });

  test('sharing marks it as sent, and revoking replaces the link', async () => {
    page.once('dialog', dialog => dialog.accept());
    await pressButton(page, 'Chia sẻ');
    await expect(page.getByRole('switch', { name: 'Đã gửi thiệp' })).toBeChecked();

    await pressButton(page, 'Thu hồi link');
    await pressButton(getSheet(page), 'Thu hồi link');

    await expect(getText(page, /\/i\/\w{20}$/)).not.toHaveText(guest.url);
    expect((await requestSite(guest.url)).status).toBe(404);
  });
});

test('inside the app, an invitation opens in the app’s language', async ({ openApp }) => {
  const { owner, url } = await createPublishedWedding();
  const page = await openApp(owner, '/settings');
  await pressButton(page, /^Ngôn ngữ/);
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await page.goto(new URL(url).pathname);

  await expect(page.frameLocator('iframe').locator('html')).toHaveAttribute('lang', 'en');
});
