import { sumBy } from 'es-toolkit';
import { generateGuests } from '../../dev/sample/guests';
import { writeSpreadsheet } from '../../functions/src/planning/writeSpreadsheet';
import { addDays, toVietnamDate } from '../../src/domain/dates';
import { checkInGuest, recordGift } from './deskActions';
import { expect, fillField, getText, pickDate, pressButton, test } from './fixtures';
import { continueToStep } from './invitationBuilder';
import { sendReply, sendWish } from './invitationPage';
import { previewGuestFile } from './planning/guestList';
import { getRow, goOffline, goOnline } from './planning/wedding';
import { signUpWithEmail } from './signUp';

const WEDDING_DATE = addDays(toVietnamDate(Date.now()), 60);
const BRIDE_RECEPTION = {
  title: 'Vu quy',
  side: 'Nhà gái',
  peopleCount: 240,
  tableName: 'Mâm',
  tableCount: 40,
  capacity: 6,
};
const GROOM_RECEPTION = {
  title: 'Tiệc cưới',
  side: 'Nhà trai',
  peopleCount: 360,
  tableName: 'Bàn',
  tableCount: 36,
  capacity: 10,
};
const BUILDER_STEPS = [
  'Ảnh cưới',
  'Lễ cưới',
  'Câu chuyện',
  'Nhạc nền',
  'Hồi âm',
  'Mừng cưới',
  'Xem trước',
  'Đăng thiệp',
];
/** On neither mother's list. */
const GUEST_NAME = 'Lương Thế Vinh';
const WISH = 'Chúc hai cháu trăm năm hạnh phúc.';

test('a 600-guest wedding with two receptions goes from an empty account to the keepsake', async ({
  openBrowser,
}) => {
  test.slow();
  const page = await openBrowser();

  await test.step('the groom signs up and creates the project', async () => {
    await signUpWithEmail(page);
    await page.getByRole('tab', { name: 'Đám cưới' }).click();
    await pressButton(page, 'Tạo kế hoạch cưới');
    await fillField(page, 'Tên đám cưới', 'Minh Quân & Thu Hà');
    await pickDate(page, 'Ngày cưới', WEDDING_DATE);
    await pressButton(page, 'Tạo');
    await expect(getRow(page, 'Nghi lễ')).toContainText('1 lễ');
  });

  await test.step('he adds the bride’s reception, a week earlier', async () => {
    await getRow(page, 'Nghi lễ').click();
    await pressButton(page, 'Thêm buổi lễ');
    await pressButton(page, BRIDE_RECEPTION.title);
    await pickDate(page, 'Ngày', addDays(WEDDING_DATE, -7));
    await fillField(page, 'Địa điểm', 'Tư gia nhà gái');
    await pressButton(page, 'Lưu');
    await expect(getRow(page, '.*Tư gia nhà gái')).toBeVisible();
    await goBack(page);
    await expect(getRow(page, 'Nghi lễ')).toContainText('2 lễ');
  });

  await test.step('the two mothers’ Excel lists add up to 600 people', async () => {
    await getRow(page, 'Khách mời').click();
    await importGuestList(page, BRIDE_RECEPTION);
    await importGuestList(page, GROOM_RECEPTION);
    await goBack(page);
    await expect(getRow(page, 'Khách mời')).toContainText('0/600');
  });

  await test.step('40 trays of 6 and 36 tables of 10 seat everyone', async () => {
    await getRow(page, 'Xếp bàn').click();
    await seatReception(page, BRIDE_RECEPTION);
    await seatReception(page, GROOM_RECEPTION);
    await goBack(page);
    await expect(getRow(page, 'Xếp bàn')).toContainText(/76 bàn.*Ai cũng đã có chỗ/);
  });

  await test.step('the outfits go into the budget', async () => {
    await getRow(page, 'Ngân sách').click();
    await pressButton(page, 'Thêm hạng mục');
    await pressButton(page, 'Trang phục');
    await fillField(page, 'Dự tính', '25tr');
    await pressButton(page, 'Lưu');
    await expect(getRow(page, 'Trang phục').filter({ hasText: 'Dự tính' })).toBeVisible();
    await goBack(page);
    await expect(getRow(page, 'Ngân sách')).toContainText('còn lại trên 25 triệu');
  });

  const invitationUrl = await test.step('he fills in the missing venue and publishes', async () => {
    await getRow(page, 'Thiệp cưới').click();
    await pressButton(page, 'Tạo thiệp');
    for (const title of BUILDER_STEPS) {
      await continueToStep(page, title);
    }
    await expect(getText(page, '“Tiệc cưới” chưa có địa điểm')).toBeVisible();
    await pressButton(page, 'Bổ sung');
    await fillField(page, 'Địa điểm', 'Nhà hàng Sen Vàng');
    await pressButton(page, 'Lưu');
    await pressButton(page, 'Đăng thiệp');
    const url = await getText(page, /\/i\/\w{20}$/).innerText();
    await goBack(page);
    await expect(getRow(page, 'Thiệp cưới')).toContainText('Đã đăng');
    return url;
  });

  await test.step('a guest with no account replies and sends a wish', async () => {
    const guestPage = await openBrowser();
    await guestPage.goto(invitationUrl);
    await expect(guestPage.getByRole('main')).toContainText(/Tư gia nhà gái.*Nhà hàng Sen Vàng/s);
    await sendReply(guestPage, {
      name: GUEST_NAME,
      ceremonyTitle: BRIDE_RECEPTION.title,
      headcount: 2,
    });
    await sendWish(guestPage, GUEST_NAME, WISH);
    await expect(getRow(page, 'Khách mời')).toContainText('2/602');
    await expect(getRow(page, 'Xếp bàn')).toContainText('2 người chưa có chỗ');
  });

  await test.step('the desk checks the guest in with no signal', async () => {
    await goOffline(page);
    await getRow(page, 'Đón khách').click();
    await checkInGuest(page, GUEST_NAME, 2);
    await expect(getText(page, 'Đã đến 2 người')).toBeVisible();
    await goBack(page);
  });

  await test.step('the gift goes into the ledger, and syncs when the signal returns', async () => {
    await getRow(page, 'Sổ mừng').click();
    await pressButton(page, 'Ghi sổ mừng');
    await recordGift(page, 'the vinh', '1tr5');
    await goBack(page);
    await expect(getText(page, '2 thay đổi chưa gửi')).toBeVisible();
    await goOnline(page);
    await expect(getText(page, /Đang ngoại tuyến|thay đổi chưa gửi|Chờ đồng bộ/)).toHaveCount(0);
    await goBack(page);
    await expect(getRow(page, 'Thiệp cưới')).toContainText('1 lời chúc');
  });

  await test.step('the day after the wedding, the home is a keepsake', async () => {
    await page.clock.setSystemTime(`${addDays(WEDDING_DATE, 1)}T09:00:00+07:00`);
    await page.reload();
    await expect(getText(page, WISH)).toBeVisible();
    await expect(getRow(page, BRIDE_RECEPTION.title)).toContainText('Tư gia nhà gái · 2 người');
    await expect(getRow(page, 'Sổ mừng')).toContainText(/1,5 triệu.*1 khoản mừng/);
    await expect(getRow(page, 'Đón khách')).toContainText('2 người');
  });
});

function goBack(page) {
  return pressButton(page, 'Quay lại');
}

/** Parties whose headcounts add up to `peopleCount`. */
function generateParties(peopleCount) {
  const parties = [];
  for (const party of generateGuests(peopleCount, peopleCount)) {
    if (sumBy([...parties, party], ({ headcount }) => headcount) <= peopleCount) {
      parties.push(party);
    }
  }
  return parties;
}

/** Starts and ends on the guest list. */
async function importGuestList(page, { title, side, peopleCount }) {
  const rows = generateParties(peopleCount).map(({ name, phone, group, headcount }) => [
    name,
    phone ?? '',
    group,
    headcount,
  ]);
  const buffer = await writeSpreadsheet([
    { name: 'Sheet1', header: ['Họ và tên', 'SĐT', 'Nhóm', 'Số người'], rows },
  ]);

  await previewGuestFile(page, {
    name: 'khach.xlsx',
    mimeType: 'application/octet-stream',
    buffer,
  });
  await page.getByRole('checkbox', { name: title }).click();
  await page.getByRole('radio', { name: side }).click();
  await pressButton(page, `Nhập ${rows.length} khách`);
  await expect(getText(page, `Đã nhập ${rows.length} khách`)).toBeVisible();
}

/** Starts and ends on the seating plan. */
async function seatReception(page, { title, peopleCount, tableName, tableCount, capacity }) {
  await page.getByRole('tab', { name: title }).click();
  await pressButton(page, 'Thêm bàn');
  await page.getByRole('radio', { name: `${capacity} chỗ` }).click();
  await pressButton(page, tableName);
  await pressButton(page, `Tạo ${tableCount} bàn`);
  await pressButton(page, 'Xếp tự động');
  await pressButton(page, `Xếp ${peopleCount} người vào ${tableCount} bàn`);
  await expect(getText(page, `${peopleCount}/${peopleCount} người đã có chỗ`)).toBeVisible();
}
