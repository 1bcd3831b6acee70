import { createAccount } from '../../dev/sample/accounts';
import { makeFriends } from '../../dev/sample/friends';
import { renderPhoto, uploadPhoto } from '../../dev/sample/photos';
import { createProject, readEntities } from '../../dev/sample/projects';
import { addEntry, createSpace } from '../../dev/sample/spaces';
import { addDays, toVietnamDate } from '../../src/domain/dates';
import { downloadZip } from './downloadZip';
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

let quan, ha;

test.beforeEach(async () => {
  [quan, ha] = await Promise.all([createAccount(), createAccount({ displayName: 'Lê Thu Hà' })]);
  await makeFriends(quan, ha);
});

/** Runs `openPrompt` and answers the biometric prompt with `result`. */
async function answerPrompt(page, openPrompt, result) {
  const answered = page
    .waitForEvent('dialog')
    .then(dialog => (result === 'cancelled' ? dialog.dismiss() : dialog.accept(result)));
  await Promise.all([answered, openPrompt()]);
}

test('acceptance 11: with the lock on, a prompt comes before any content of the couple space', async ({
  openApp,
}) => {
  await createSpace(quan, ha);
  await addEntry(ha, { title: 'Bí mật của hai đứa' });
  const page = await openApp(quan, '/settings');
  const lockSwitch = page.getByRole('switch', { name: 'Khóa sinh trắc học' });
  await answerPrompt(page, () => lockSwitch.click(), 'passed');
  await expect(lockSwitch).toBeChecked();
  await expect(lockSwitch).toBeEnabled();

  await answerPrompt(page, () => page.goto('/space'), 'cancelled');
  await answerPrompt(page, () => pressButton(page, 'Mở khóa'), 'failed');
  await expect(getText(page, 'Chưa xác minh được')).toBeVisible();
  await expect(page.getByText('Bí mật của hai đứa')).toHaveCount(0);

  await answerPrompt(page, () => pressButton(page, 'Mở khóa'), 'passed');
  await expect(getText(page, 'Bí mật của hai đứa')).toBeVisible();
});

test('two people agree on a space and share its timeline live', async ({ openApp }) => {
  const quanPage = await openApp(quan, '/space');
  await pressButton(quanPage, 'Mời Lê Thu Hà');
  await expect(getText(quanPage, 'Đang chờ Lê Thu Hà')).toBeVisible();
  const haPage = await openApp(ha, '/space');
  await pressButton(haPage, 'Đồng ý');

  await pressButton(haPage, /Chọn ngày bắt đầu yêu/);
  await haPage.locator('input[type=date]').fill(addDays(toVietnamDate(Date.now()), -99));
  await pressButton(haPage, 'Xong');
  await pressButton(haPage, 'Thêm kỷ niệm');
  await fillField(haPage, 'Tiêu đề', 'Đà Lạt');
  await pressButton(haPage, 'Lưu');
  await pressButton(haPage, 'Tùy chọn: Đà Lạt');
  await pressButton(haPage, 'Sửa');
  await addPhotos(haPage, 'Thêm ảnh, video', 1);
  await pressButton(haPage, 'Lưu');

  await expect(getText(quanPage, '100 ngày bên nhau')).toBeVisible();
  for (const page of [quanPage, haPage]) {
    await expect(getButton(page, 'Xem ảnh 1')).toBeVisible();
  }
});

test('an idea becomes a task of the couple’s project', async ({ openApp }) => {
  const { projectId } = await createProject(quan);
  await createSpace(quan, ha);
  await addEntry(ha, { kind: 'idea', title: 'Cổng lá dừa' });
  const page = await openApp(quan, '/space');
  await expect(getButton(page, /^Tiệc cưới/)).toBeVisible();

  await page.getByRole('tab', { name: 'Ý tưởng' }).click();
  await pressButton(page, 'Tùy chọn: Cổng lá dừa');
  await pressButton(page, /^Thêm vào việc cưới/);
  await pressButton(getSheet(page), 'Thêm');

  await expect
    .poll(() => readEntities(projectId, 'tasks'))
    .toMatchObject([{ title: 'Cổng lá dừa' }]);
});

test('a partner exports the space with its photos and then leaves', async ({ openApp }) => {
  await createSpace(quan, ha);
  const mediaId = await uploadPhoto(ha);
  await addEntry(ha, { kind: 'memory', title: 'Đà Lạt', mediaIds: [mediaId] });
  const page = await openApp(quan, '/space/leave');

  const files = await downloadZip(page, 'Tải về bản sao');
  expect((await renderPhoto(0)).equals(files[`media/${mediaId}.jpg`])).toBe(true);
  await pressButton(page, 'Rời không gian');
  await pressButton(getSheet(page), 'Rời không gian');

  await pressButton(page, /^Không gian riêng/);
  await expect(getText(page, 'Một nơi chỉ của hai người')).toBeVisible();
});
