import { expect, fillField, getButton, getSheet, pressButton, test } from '../fixtures';
import { chooseMenuAction, previewGuestFile } from './guestList';
import { createWedding, getRow } from './wedding';

test('an imported list can be exported and imported again without doubling anyone', async ({
  openApp,
}) => {
  const wedding = await createWedding();
  await wedding.addEntity('ceremonies', {
    type: 'reception',
    title: 'Vu quy',
    date: wedding.weddingDate,
    time: '09:00',
  });
  const page = await openApp(wedding.owner, `${wedding.path}/guests`);

  await previewGuestFile(page, 'test/cases/guest-lists/sheet-per-side.xlsx');
  await page.getByRole('checkbox', { name: 'Vu quy' }).click();
  await pressButton(page, 'Nhập 6 khách');
  await expect(getRow(page, 'Nguyễn Văn Hùng')).toHaveCount(2);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    chooseMenuAction(page, 'Xuất tệp Excel'),
  ]);
  await previewGuestFile(page, await download.path());

  await expect(page.getByRole('tab', { name: 'Trùng 6' })).toBeVisible();
  await expect(getButton(page, 'Nhập 0 khách')).toBeDisabled();
});

test('a new guest is found without accents and takes a phoned reply', async ({ openApp }) => {
  const wedding = await createWedding();
  await wedding.addGuest('Lê Văn An');
  const page = await openApp(wedding.owner, `${wedding.path}/guests`);

  await pressButton(page, 'Thêm khách');
  await fillField(page, 'Họ tên', 'Nguyễn Văn Đức');
  await pressButton(page, 'Lưu');
  await page.getByRole('searchbox').fill('duc');
  await expect(getRow(page, 'Lê Văn An')).toBeHidden();
  await getRow(page, 'Nguyễn Văn Đức').click();
  await pressButton(page, 'Ghi trả lời');
  await page.getByRole('radio', { name: 'Đến' }).click();
  await fillField(page, 'Số người', '3');
  await pressButton(page, 'Lưu');
  await pressButton(page, 'Quay lại');

  await expect(getRow(page, 'Nguyễn Văn Đức')).toContainText('Đến · 3');
});

test('a bulk action changes only the filtered guests', async ({ openApp }) => {
  const wedding = await createWedding();
  await wedding.addGuest('Lê Văn An', { rsvp: 'yes' });
  await wedding.addGuest('Hồ Gia Bảo');
  const page = await openApp(wedding.owner, `${wedding.path}/guests`);

  await page.getByRole('checkbox', { name: 'Chưa trả lời 1' }).click();
  await chooseMenuAction(page, 'Chọn nhiều khách');
  await pressButton(page, 'Chọn tất cả');
  await pressButton(page, 'Thao tác');
  await pressButton(page, 'Đổi nhóm');
  await fillField(page, 'Nhóm', 'Cần gọi');
  await pressButton(page, 'Áp dụng');
  await expect(getRow(page, 'Hồ Gia Bảo')).toContainText('Cần gọi');
  await pressButton(page, 'Bỏ lọc');

  await expect(getRow(page, 'Lê Văn An')).not.toContainText('Cần gọi');
});

test('a suggested namesake is merged after confirmation', async ({ openApp }) => {
  const wedding = await createWedding();
  const guest = await wedding.addGuest('Lê Văn An');
  await wedding.addGuest('le van an', { rsvp: 'yes', headcount: 2 });
  const page = await openApp(wedding.owner, `${wedding.path}/guests/${guest.id}`);

  await pressButton(page, 'Gộp');
  await pressButton(getSheet(page), 'Gộp');

  await expect
    .poll(() => wedding.listEntities('guests'))
    .toMatchObject([
      { id: guest.id, attendance: { [wedding.receptionId]: { rsvp: 'yes', headcount: 2 } } },
    ]);
});
