import { expect, getButton, getSheet, getText, pressButton, test } from '../fixtures';
import { createWedding, getRow } from './wedding';

test('acceptance 6: a table of 8 that holds 7 refuses a party of 2', async ({ openApp }) => {
  const wedding = await createWedding();
  const table = await wedding.addTable('Bàn 1', 8);
  await wedding.addGuest('Hồ Gia Bảo', { headcount: 7, tableId: table.id });
  await wedding.addGuest('Lê Văn An', { headcount: 2 });
  const page = await openApp(wedding.owner, `${wedding.path}/seating`);

  await getRow(page, 'Lê Văn An').click();
  await getRow(getSheet(page), 'Bàn 1').click();

  await expect(getText(page, 'Bàn 1 chỉ còn 1 chỗ, không đủ cho 2 người.')).toBeVisible();
  await expect(getButton(page, 'Bàn 1, 7/8 chỗ')).toBeVisible();
});

test('a party that is dragged onto a table is seated there', async ({ openApp }) => {
  const wedding = await createWedding();
  await wedding.addTable('Bàn 1', 10);
  const table = await wedding.addTable('Bàn 2', 10);
  const guest = await wedding.addGuest('Lê Văn An', { headcount: 2 });
  const page = await openApp(wedding.owner, `${wedding.path}/seating`);

  await page.getByTestId(`drag-handle-${guest.id}`).hover();
  const { x, y, width, height } = await getRow(page, 'Bàn 2').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await expect(getText(page, 'Thả để xếp 2 người')).toBeVisible();
  await page.mouse.up();

  await expect(getButton(page, 'Bàn 2, 2/10 chỗ')).toBeVisible();
  await expect.poll(() => wedding.getTableId(guest)).toBe(table.id);
});

test('a large party is split and auto-seated at new tables, which can be undone', async ({
  openApp,
}) => {
  const wedding = await createWedding();
  await wedding.addGuest('Lê Văn An', { headcount: 9 });
  const page = await openApp(wedding.owner, `${wedding.path}/seating`);

  await pressButton(page, 'Thêm bàn');
  await page.getByRole('radio', { name: '6 chỗ' }).click();
  await pressButton(page, 'Tạo 2 bàn');
  await pressButton(page, 'Xếp tự động');
  await pressButton(page, 'Tách đoàn');
  await pressButton(getSheet(page), 'Tách đoàn');
  await pressButton(page, 'Xếp 9 người vào 2 bàn');
  await expect(getText(page, '9/9 người đã có chỗ')).toBeVisible();
  await pressButton(page, 'Hoàn tác');

  await expect(getText(page, '0/9 người đã có chỗ')).toBeVisible();
});
