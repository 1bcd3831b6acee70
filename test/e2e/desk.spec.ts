import { readFile } from 'node:fs/promises';
import { createAccount } from '../../dev/sample/accounts';
import { publishInvitation, SAMPLE_CONTENT } from '../../dev/sample/invitations';
import { seedPastWedding } from '../../dev/sample/pastWedding';
import { addMember } from '../../dev/sample/projects';
import { readSpreadsheet } from '../../functions/src/planning/readSpreadsheet';
import { createId } from '../../src/domain/ids';
import { checkInGuest, confirmArrival, recordGift, scanCode } from './deskActions';
import { expect, fillField, getSheet, getText, pressButton, test } from './fixtures';
import { createWedding, getRow, goOffline, goOnline } from './planning/wedding';

async function openGiftEntryFromDesk(page) {
  await pressButton(page, 'Quay lại');
  await getRow(page, 'Sổ mừng').click();
  await pressButton(page, 'Ghi sổ mừng');
}

test('two offline desks check guests in and record gifts, and agree after syncing', async ({
  openApp,
}) => {
  const wedding = await createWedding();
  const relative = await createAccount();
  await addMember(wedding.projectId, relative, 'editor', true);
  await wedding.addGuest('Lê Văn An', { headcount: 3 });
  await wedding.addGuest('Đặng Thị Hồng', { headcount: 4 });
  const desks = await Promise.all(
    [wedding.owner, relative].map(account => openApp(account, wedding.path)),
  );
  const [firstDesk, secondDesk] = desks;
  for (const page of desks) {
    await getRow(page, 'Đón khách').click();
    await goOffline(page);
    await checkInGuest(page, 'Lê Văn An', 3);
    await checkInGuest(page, 'Đặng Thị Hồng', 2);
    await openGiftEntryFromDesk(page);
  }
  await recordGift(firstDesk, 'van an', '500k');
  await recordGift(firstDesk, 'hong', '0,1', 'Vàng');
  await recordGift(secondDesk, 'van an', '1tr2');
  await recordGift(secondDesk, 'hong', '2 phan', 'Vàng');

  await Promise.all(desks.map(goOnline));

  for (const page of desks) {
    await pressButton(page, 'Quay lại');
    await expect(getText(page, '1.700.000 ₫')).toBeVisible();
    await expect(getText(page, '4 khoản mừng · 0,3 chỉ vàng')).toBeVisible();
    await pressButton(page, 'Quay lại');
    await expect(getRow(page, 'Đón khách')).toContainText('7 người');
  }
});

test.describe('scanning offline', () => {
  let page, url;

  test.beforeEach(async ({ openApp }) => {
    const { owner, projectId, ...wedding } = await createWedding();
    const table = await wedding.addTable('Bàn 12', 10);
    const guest = await wedding.addGuest('Lê Văn An', { headcount: 2, tableId: table.id });
    await publishInvitation(owner, { projectId, fields: SAMPLE_CONTENT });
    ({ url } = await owner.call('invitationLink.getPersonal', { projectId, guestId: guest.id }));
    page = await openApp(owner, `${wedding.path}/desk`);
    await pressButton(page, 'Quét mã QR');
    await goOffline(page);
  });

  test('shows the table, and "already here" the second time', async () => {
    await scanCode(page, url);
    await expect(getText(getSheet(page), 'Bàn 12')).toBeVisible();
    await confirmArrival(page, 2);

    await scanCode(page, url);

    await expect(getText(getSheet(page), 'Khách đã đến rồi')).toBeVisible();
  });

  test('says that a code is of another wedding', async () => {
    await scanCode(page, new URL(createId(), url).href);

    await expect(page.getByRole('alert')).toContainText('đám cưới khác');
  });
});

test('a walk-in is counted and given a table', async ({ openApp }) => {
  const wedding = await createWedding();
  await wedding.addTable('Bàn 3', 10);
  const page = await openApp(wedding.owner, `${wedding.path}/desk`);

  await page.getByRole('searchbox').fill('Chú Tư');
  await pressButton(page, 'Thêm khách');
  await fillField(getSheet(page), 'Số người', '2');
  await pressButton(getSheet(page), 'Xác nhận và chọn bàn');
  await getRow(getSheet(page), 'Bàn 3').click();

  await expect(getRow(page, 'Chú Tư')).toContainText(/Bàn 3.*Đã đến · 2/);
});

test('a party that had declined and comes anyway is given a table', async ({ openApp }) => {
  const wedding = await createWedding();
  await wedding.addTable('Bàn 3', 10);
  await wedding.addGuest('Lê Văn An', { rsvp: 'no' });
  const page = await openApp(wedding.owner, `${wedding.path}/desk`);

  await getRow(page, 'Lê Văn An').click();
  await pressButton(getSheet(page), 'Xác nhận và chọn bàn');
  await getRow(getSheet(page), 'Bàn 3').click();

  await expect(getRow(page, 'Lê Văn An')).toContainText(/Bàn 3.*Đã đến · 1/);
});

test('a gift from someone who is not on the list is recorded and corrected', async ({
  openApp,
}) => {
  const wedding = await createWedding();
  const page = await openApp(wedding.owner, `${wedding.path}/gift-entry`);

  await page.getByRole('searchbox').fill('Công đoàn công ty');
  await getRow(page, 'Ghi cho').click();
  await fillField(page, 'Số tiền', '2tr');
  await pressButton(page, 'Lưu và ghi tiếp');
  await pressButton(page, 'Sửa');
  await fillField(page, 'Số tiền', '3tr');
  await pressButton(page, 'Lưu');

  await expect
    .poll(() => wedding.listEntities('gifts'))
    .toMatchObject([{ giverName: 'Công đoàn công ty', guestId: null, amount: 3_000_000 }]);
});

test('the exported ledger has each gift and the totals', async ({ openApp }) => {
  const wedding = await createWedding();
  await wedding.addEntity('gifts', { giverName: '=Bác Hùng', amount: 500_000 });
  await wedding.addEntity('gifts', { giverName: 'Bà nội', kind: 'gold', goldHundredths: 150 });
  const page = await openApp(wedding.owner, `${wedding.path}/gifts`);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Xuất tệp Excel'),
  ]);

  const [entries, totals] = await readSpreadsheet(await readFile(await download.path()));
  expect(entries.rows.map(([name]) => name)).toEqual(['Người mừng', '=Bác Hùng', 'Bà nội']);
  expect(totals.rows[1]).toEqual(['Tất cả', '2', '500000', '0', '500000', '1.5', '0']);
});

test('after the wedding date the home is a keepsake, with the plan one tap away', async ({
  openApp,
}) => {
  const [owner, guest] = await Promise.all([createAccount(), createAccount()]);
  const page = await openApp(owner, `/projects/${await seedPastWedding(owner, guest)}`);

  await expect(getRow(page, 'Tiệc bên sông Hậu')).toBeVisible();
  await expect(getText(page, 'Dì Sáu')).toBeVisible();
  await expect(getRow(page, 'Sổ mừng')).toBeVisible();

  await page.getByRole('tab', { name: 'Kế hoạch' }).click();
  await expect(getRow(page, 'Công việc')).toBeVisible();
});
