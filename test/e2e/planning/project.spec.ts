import { createAccount } from '../../../dev/sample/accounts';
import { addDays } from '../../../src/domain/dates';
import {
  addPhotos,
  expect,
  fillField,
  getSheet,
  getText,
  pickDate,
  pressButton,
  test,
} from '../fixtures';
import { createWedding, getRow } from './wedding';

test('the checklist and the reception move with the wedding date', async ({ openApp }) => {
  const wedding = await createWedding();
  const newDate = addDays(wedding.weddingDate, 30);
  const page = await openApp(wedding.owner, wedding.path);

  await getRow(page, 'Công việc').click();
  await pressButton(page, 'Dùng danh sách gợi ý');
  await pressButton(page, 'Quay lại');
  await expect(getRow(page, 'Công việc')).toContainText('0/53');
  await pressButton(page, 'Thông tin đám cưới');
  await pickDate(page, 'Ngày cưới', newDate);
  await pressButton(page, 'Lưu');

  await expect.poll(() => wedding.listEntities('ceremonies')).toMatchObject([{ date: newDate }]);
  expect(await wedding.listEntities('tasks')).toContainEqual(
    expect.objectContaining({ title: 'Xếp bàn cho khách', dueDate: addDays(newDate, -7) }),
  );
});

test('a chosen cover photo appears on the project home', async ({ openApp }) => {
  const wedding = await createWedding();
  const page = await openApp(wedding.owner, wedding.path);

  await pressButton(page, 'Thông tin đám cưới');
  await addPhotos(page, 'Chọn ảnh bìa', 1);
  await pressButton(page, 'Lưu');

  await expect(getText(page, 'Tiến độ chuẩn bị')).toBeVisible();
  await expect(page.locator('img').filter({ visible: true })).toHaveCount(1);
});

test('amounts typed in shorthand add up to what remains and what is still owed', async ({
  openApp,
}) => {
  const wedding = await createWedding();
  const page = await openApp(wedding.owner, `${wedding.path}/budget`);

  await pressButton(page, 'Thêm hạng mục');
  await pressButton(page, 'Trang phục');
  await fillField(page, 'Dự tính', '15tr');
  await expect(getText(page, '= 15.000.000 ₫')).toBeVisible();
  await fillField(page, 'Thực tế', '2 chỉ');
  await expect(getText(page, 'Chưa hiểu “2 chỉ”')).toBeVisible();
  await fillField(page, 'Thực tế', '16tr5');
  await pressButton(page, 'Lưu');
  await getRow(page, 'Trang phục').filter({ hasText: 'Dự tính' }).click();
  await pressButton(page, 'Thêm đợt trả');
  await fillField(page, 'Nội dung', 'Đặt cọc');
  await fillField(page, 'Số tiền', '1.500k');
  await pressButton(page, 'Lưu');
  await page.getByRole('checkbox', { name: 'Đã trả: Đặt cọc' }).click();

  await expect(getText(page, /^Còn lại13\.500\.000/)).toBeVisible();
  await expect(getText(page, /^Còn phải trả15\.000\.000/)).toBeVisible();
});

test('an invited member’s access follows the acceptance, the money grant and the removal', async ({
  openApp,
}) => {
  const wedding = await createWedding();
  const relative = await createAccount({ displayName: 'Trần Thị Bình' });
  const ownerPage = await openApp(wedding.owner, `${wedding.path}/members`);

  await pressButton(ownerPage, 'Mời thành viên');
  await fillField(ownerPage, 'Tên người dùng', relative.username);
  await pressButton(ownerPage, 'Gửi lời mời');
  await expect(getText(ownerPage, 'Đang chờ trả lời')).toBeVisible();
  const relativePage = await openApp(relative, '/projects');
  await pressButton(relativePage, 'Đồng ý');
  await expect(getRow(relativePage, 'Khách mời')).toBeVisible();
  await expect(getRow(relativePage, 'Ngân sách')).toBeHidden();

  await getRow(ownerPage, 'Trần Thị Bình').click();
  await ownerPage.getByRole('switch').click();
  await pressButton(ownerPage, 'Lưu');
  await expect(getRow(relativePage, 'Ngân sách')).toBeVisible();

  await getRow(ownerPage, 'Trần Thị Bình').click();
  await pressButton(ownerPage, 'Xóa khỏi kế hoạch');
  await pressButton(getSheet(ownerPage), 'Xóa khỏi kế hoạch');
  await expect(getText(relativePage, 'Không tìm thấy')).toBeVisible();
});
