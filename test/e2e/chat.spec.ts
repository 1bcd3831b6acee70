import { range } from 'es-toolkit';
import { createAccount } from '../../dev/sample/accounts';
import { sendText } from '../../dev/sample/chats';
import { makeFriends } from '../../dev/sample/friends';
import { listStoredDocuments } from '../support/storedData';
import {
  addPhotos,
  expect,
  fillField,
  getButton,
  getSheet,
  getText,
  pressButton,
  test,
} from './fixtures';

let quan, ha, conversationId;

test.beforeEach(async () => {
  [quan, ha] = await Promise.all([createAccount(), createAccount({ displayName: 'Lê Thu Hà' })]);
  await makeFriends(quan, ha);
  ({ conversationId } = await quan.call('chat.openDirect', { userId: ha.id }));
});

async function typeMessage(page, text) {
  await fillField(page, 'Nhập tin nhắn', text);
  await pressButton(page, 'Gửi');
}

async function listStoredTexts() {
  const messages = await listStoredDocuments(`conversations/${conversationId}/messages`);
  return messages.sort((a, b) => a.sequence - b.sequence).map(({ text }) => text);
}

test('a chat across a dropped connection loses and doubles no message', async ({ openApp }) => {
  const [quanPage, haPage] = await Promise.all(
    [quan, ha].map(account => openApp(account, `/chats/${conversationId}`)),
  );
  await typeMessage(quanPage, 'Tin một');
  await expect(getText(haPage, 'Tin một')).toBeVisible();

  await haPage.context().setOffline(true);
  await expect(getText(haPage, 'Đang kết nối lại')).toBeVisible();
  await typeMessage(haPage, 'Tin ba');
  await expect(haPage.getByRole('alert')).toContainText('Bạn đang ngoại tuyến');
  await typeMessage(quanPage, 'Tin hai');
  await haPage.context().setOffline(false);

  await expect(getText(haPage, 'Tin hai')).toHaveCount(1);
  expect(await listStoredTexts()).toEqual(['Tin một', 'Tin hai']);
  await pressButton(haPage, 'Gửi');
  await expect(getText(quanPage, 'Tin ba')).toHaveCount(1);
  expect(await listStoredTexts()).toEqual(['Tin một', 'Tin hai', 'Tin ba']);
});

test('a message that did not reach the server waits for a manual retry', async ({ openApp }) => {
  const page = await openApp(quan, `/chats/${conversationId}`);
  await page.route('**/api', route => route.abort());
  await typeMessage(page, 'Tin một');
  await expect(getText(page, 'Không kết nối được máy chủ')).toBeVisible();

  await page.unroute('**/api');
  await pressButton(page, 'Gửi lại');

  await expect.poll(listStoredTexts).toEqual(['Tin một']);
});

test('a photo is sent in a chat and opens in the viewer', async ({ openApp }) => {
  const page = await openApp(quan, `/chats/${conversationId}`);
  await addPhotos(page, 'Thêm ảnh', 1);
  await pressButton(page, 'Gửi');

  await pressButton(page, 'Xem ảnh 1');

  await expect(getSheet(page).locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test('older messages load on scroll', async ({ openApp }) => {
  for (const index of range(30)) {
    await sendText(ha, conversationId, `Tin số ${index}.`);
  }
  const page = await openApp(quan, `/chats/${conversationId}`);
  await expect(getText(page, 'Tin số 29.')).toBeVisible();
  await expect(getText(page, 'Tin số 0.')).toHaveCount(0);

  await getText(page, 'Tin số 29.').hover();
  await page.mouse.wheel(0, -2_000);

  await expect(getText(page, 'Tin số 0.')).toBeVisible();
});

test('a group is created from the screens and an invitee joins it', async ({ openApp }) => {
  const quanPage = await openApp(quan, '/chats');
  await pressButton(quanPage, 'Tin nhắn mới');
  await pressButton(quanPage, 'Lập nhóm chat');
  await fillField(quanPage, 'Tên nhóm', 'Hai họ lo cưới');
  await pressButton(quanPage, /^Mời bạn bè/);
  await quanPage.getByRole('checkbox', { name: 'Lê Thu Hà' }).click();
  await pressButton(quanPage, 'Xong');
  await pressButton(quanPage, 'Lập nhóm');
  await typeMessage(quanPage, 'Chào cả nhà');

  const haPage = await openApp(ha, '/chats');
  await pressButton(haPage, 'Tham gia');

  await expect(getButton(haPage, /Hai họ lo cưới.*Chào cả nhà/)).toBeVisible();
});

test('a notification raises the badge, opens its chat and is then read', async ({ openApp }) => {
  const page = await openApp(quan);
  await sendText(ha, conversationId, 'Anh ơi');

  await pressButton(page, 'Thông báo, 2 chưa đọc');
  await pressButton(page, /Lê Thu Hà đã gửi tin nhắn/);
  await expect(getText(page, 'Anh ơi')).toBeVisible();
  await pressButton(page, 'Quay lại');
  await pressButton(page, 'Quay lại');

  await expect(getButton(page, 'Thông báo, 1 chưa đọc')).toBeVisible();
});
