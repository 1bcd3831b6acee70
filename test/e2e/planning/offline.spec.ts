import { appUrl } from '../../../dev/environment';
import { sendMutations } from '../../../dev/sample/projects';
import { buildSeat } from '../../../src/domain/project/seatingRules';
import { expect, fillField, getButton, getSheet, getText, pressButton, test } from '../fixtures';
import { createWedding, getRow, goOffline, goOnline } from './wedding';

async function addTask(page, title) {
  await pressButton(page, 'Thêm việc');
  await fillField(page, 'Tên công việc', title);
  await pressButton(page, 'Lưu');
}

async function editGuest(page, valuesByLabel) {
  await pressButton(page, 'Sửa thông tin khách');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fillField(page, label, value);
  }
  await pressButton(page, 'Lưu');
  await expect(getText(page, 'Chờ đồng bộ')).toBeVisible();
}

test('acceptance 12: a task added offline is pending and syncs on reconnect', async ({
  openApp,
}) => {
  const wedding = await createWedding();
  const page = await openApp(wedding.owner, `${wedding.path}/tasks`);
  await expect(getButton(page, 'Thêm việc')).toBeVisible();

  await goOffline(page);
  await addTask(page, 'Đặt tráp');
  await expect(getRow(page, 'Đặt tráp')).toContainText('Chờ đồng bộ');
  await goOnline(page);

  await expect(getRow(page, 'Đặt tráp')).not.toContainText('Chờ đồng bộ');
  expect(await wedding.listEntities('tasks')).toMatchObject([{ title: 'Đặt tráp' }]);
});

test('a cold start without a server shows the cached project and its pending edit', async ({
  openApp,
}) => {
  const wedding = await createWedding();
  await wedding.addEntity('tasks', { title: 'In thiệp' });
  const page = await openApp(wedding.owner, `${wedding.path}/tasks`);
  await expect(getRow(page, 'In thiệp')).toBeVisible();

  // A phone has the app's code installed, so only that origin stays reachable.
  await page.route(
    url => url.origin !== appUrl,
    route => route.abort(),
  );
  await addTask(page, 'Đặt tráp');
  await expect(getRow(page, 'Đặt tráp')).toBeVisible();
  await page.reload();

  await expect(getRow(page, 'In thiệp')).toBeVisible();
  await expect(getRow(page, 'Đặt tráp')).toContainText('Chờ đồng bộ');
});

test('two members who edit one guest offline keep their separate fields, and the later value of the same field', async ({
  openApp,
}) => {
  const wedding = await createWedding();
  const guest = await wedding.addGuest('Lê Văn An');
  const accounts = [wedding.owner, await wedding.addEditor()];
  const [earlierPage, laterPage] = await Promise.all(
    accounts.map(account => openApp(account, `${wedding.path}/guests/${guest.id}`)),
  );
  for (const page of [earlierPage, laterPage]) {
    await expect(getText(page, 'Lê Văn An')).toBeVisible();
    await goOffline(page);
  }

  await editGuest(earlierPage, { Nhóm: 'Họ nội', 'Ghi chú': 'Ăn chay' });
  await editGuest(laterPage, { Nhóm: 'Hàng xóm' });
  await goOnline(laterPage);
  await expect(getText(laterPage, 'Chờ đồng bộ')).toBeHidden();
  await goOnline(earlierPage);

  await expect(getText(earlierPage, 'Có người sửa “Lê Văn An” sau bạn')).toBeVisible();
  for (const page of [earlierPage, laterPage]) {
    await expect(getText(page, 'Hàng xóm')).toBeVisible();
    await expect(getText(page, 'Ăn chay')).toBeVisible();
  }
});

test('an offline seat that another member filled meanwhile is refused with the reason', async ({
  openApp,
}) => {
  const wedding = await createWedding();
  const table = await wedding.addTable('Bàn 1', 6);
  const guest = await wedding.addGuest('Lê Văn An', { headcount: 2 });
  const otherGuest = await wedding.addGuest('Hồ Gia Bảo', { headcount: 5 });
  const page = await openApp(wedding.owner, `${wedding.path}/seating`);
  await expect(getRow(page, 'Lê Văn An')).toBeVisible();

  await goOffline(page);
  await getRow(page, 'Lê Văn An').click();
  await getRow(getSheet(page), 'Bàn 1').click();
  await expect(getButton(page, 'Bàn 1, 2/6 chỗ')).toBeVisible();
  await sendMutations(await wedding.addEditor(), wedding.projectId, [buildSeat(otherGuest, table)]);
  await goOnline(page);

  await expect(getRow(page, 'Lê Văn An')).toContainText('Không lưu được');
  await pressButton(page, 'Xem');
  await expect(getText(page, 'Bàn 1 chỉ còn 1 chỗ, không đủ cho 2 người.')).toBeVisible();
  expect(await wedding.getTableId(guest)).toBeNull();
});
