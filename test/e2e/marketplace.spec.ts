import { createAccount } from '../../dev/sample/accounts';
import { createPage } from '../../dev/sample/community';
import { createPackage } from '../../dev/sample/marketplace';
import { createId } from '../../src/domain/ids';
import { createParties, createQuote } from '../support/marketplace';
import {
  addPhotos,
  expect,
  fillField,
  getButton,
  getSheet,
  getText,
  pickDate,
  pressButton,
  test,
} from './fixtures';

async function addPackage(page, name, price, inclusions) {
  await pressButton(page, 'Thêm gói');
  await fillField(page, 'Tên gói', name);
  await fillField(page, 'Giá từ', price);
  await fillField(page, 'Gói gồm có', inclusions);
  await pressButton(page, 'Lưu');
  await expect(getButton(page, `So sánh: ${name}`)).toBeVisible();
}

test('a package that a vendor lists becomes a line in the budget of a couple', async ({
  openApp,
}) => {
  const [vendor, couple] = await Promise.all([
    createAccount(),
    createAccount({ displayName: 'Lê Thu Hà' }),
  ]);
  const uniqueWord = createId();
  const pageId = await createPage(vendor, { name: `Mộc ${uniqueWord}` });
  const vendorPage = await openApp(vendor, `/pages/${pageId}`);

  await test.step('the Page becomes a vendor and lists packages', async () => {
    await pressButton(vendorPage, 'Sửa Trang');
    await vendorPage.getByRole('switch').click();
    await pressButton(vendorPage, 'Lưu');
    await addPackage(vendorPage, 'Gói Bạc', '9tr', '- Hai thợ chụp');
    await addPackage(vendorPage, 'Gói Vàng', '18tr', 'hai thợ chụp\nFlycam');
    await pressButton(vendorPage, 'Hộp thư báo giá');
  });

  const couplePage = await openApp(couple, '/discover');
  await test.step('the couple finds, saves and compares them', async () => {
    await couplePage.getByRole('tab', { name: 'Dịch vụ' }).click();
    await couplePage.getByRole('searchbox').fill(`moc ${uniqueWord}`);
    await pressButton(couplePage, new RegExp(`^Mộc ${uniqueWord}`));
    await pressButton(couplePage, 'Lưu Gói Vàng');
    await expect(getButton(couplePage, 'Bỏ lưu Gói Vàng')).toBeVisible();
    await pressButton(couplePage, 'So sánh: Gói Bạc');
    await pressButton(couplePage, 'So sánh: Gói Vàng');
    await pressButton(couplePage, 'Xem so sánh (2)');
    await expect(couplePage.getByRole('img', { name: 'Gói Bạc: Không' })).toHaveCount(1);
  });

  await test.step('the couple creates a project and asks for a quote', async () => {
    await pressButton(couplePage, 'Hỏi giá: Gói Vàng');
    await pressButton(couplePage, 'Tạo đám cưới');
    await couplePage.getByRole('textbox').fill('Quân & Hà');
    await pickDate(couplePage, 'Ngày cưới', '2090-11-20');
    await pressButton(couplePage, /^Tạo/);
    await fillField(couplePage, 'Lời nhắn', 'Còn lịch không ạ?');
    await fillField(couplePage, 'Số bàn', '36');
    await pressButton(couplePage, 'Gửi yêu cầu');
  });

  await test.step('the vendor answers from the inbox', async () => {
    await pressButton(vendorPage, /^Lê Thu Hà.*20\/11\/2090 · 36 bàn/);
    await pressButton(vendorPage, 'Gửi báo giá');
    await fillField(vendorPage, 'Tổng giá', '20tr');
    await pressButton(vendorPage, 'Gửi báo giá');
  });

  await test.step('the couple accepts, and the budget shows it', async () => {
    await pressButton(couplePage, 'Chốt báo giá');
    await pressButton(couplePage, /^Chốt giá 20\.000\.000/);
    await pressButton(couplePage, 'Xem trong ngân sách');
    await expect(getButton(couplePage, /Đặt cọc.*6\.000\.000/)).toBeVisible();
    await expect(getButton(couplePage, /Trả nốt.*14\.000\.000/)).toBeVisible();
    await expect(getText(vendorPage, 'Đã chốt')).toBeVisible();
  });
});

test('a fourth package is refused for comparison with a message', async ({ openApp }) => {
  const { couple, vendor, pageId } = await createParties();
  const names = ['Bạc', 'Vàng', 'Kim cương'];
  for (const name of names) {
    await createPackage(vendor, pageId, { name });
  }
  const page = await openApp(couple, `/pages/${pageId}`);

  for (const name of [...names, 'Phóng sự cưới']) {
    await pressButton(page, `So sánh: ${name}`);
  }

  await expect(getText(page, 'Chỉ so sánh được 3 gói')).toBeVisible();
  await expect(getButton(page, 'Xem so sánh (3)')).toBeVisible();
});

test('an amount that changes while the accept form is open is not accepted', async ({
  openApp,
}) => {
  const parties = await createParties();
  const quoteId = await createQuote(parties, 'answered');
  const page = await openApp(parties.couple, `/projects/${parties.projectId}/budget?tab=vendors`);
  await pressButton(page, /^Mộc Studio.*Đã báo giá/);
  await pressButton(page, 'Chốt báo giá');
  await expect(getButton(page, /^Chốt giá 15/)).toBeVisible();

  await parties.vendor.call('quote.answer', { quoteId, amount: 25_000_000 });
  await pressButton(page, /^Chốt giá 15/);

  await expect(getText(page, 'Nhà cung cấp vừa đổi giá')).toBeVisible();
});

test('a vendor opens the chat of a request and reads the message of the couple', async ({
  openApp,
}) => {
  const parties = await createParties();
  const quoteId = await createQuote(parties);
  const { conversationId } = await parties.couple.call('quote.joinChat', { quoteId });
  await parties.couple.call('chat.sendMessage', {
    conversationId,
    messageId: createId(),
    text: 'Mình gửi thêm ảnh mẫu nhé',
    mediaIds: [],
  });
  const page = await openApp(parties.vendor, `/quotes/${quoteId}`);

  await pressButton(page, 'Nhắn tin');

  await expect(getText(page, 'Mình gửi thêm ảnh mẫu nhé')).toBeVisible();
});

test('a vendor sets its portfolio and service area', async ({ openApp }) => {
  const { vendor, pageId } = await createParties();
  const page = await openApp(vendor, `/pages/${pageId}`);

  await pressButton(page, /^Khu vực phục vụ/);
  await addPhotos(page, 'Thêm ảnh', 2);
  await page.getByRole('checkbox', { name: 'Nghệ An' }).click();
  await pressButton(page, 'Lưu');

  await expect(getButton(page, 'Khu vực phục vụ Nghệ An')).toBeVisible();
  expect((await vendor.call('vendor.get', { pageId })).portfolio).toHaveLength(2);
});

test('a vendor adds an offer to a package, and later deletes the package', async ({ openApp }) => {
  const { vendor, pageId } = await createParties();
  const page = await openApp(vendor, `/pages/${pageId}`);
  await pressButton(page, /^Phóng sự cưới/);

  await pressButton(page, 'Sửa gói');
  await fillField(page, 'Ưu đãi', 'Tặng ảnh cổng');
  await pickDate(page, 'Ngày hết ưu đãi', '2090-05-01');
  await pressButton(page, 'Lưu');
  await expect(getText(page, 'Ưu đãi đến 01/05/2090')).toBeVisible();

  await pressButton(page, 'Sửa gói');
  await pressButton(page, 'Xóa gói');
  await pressButton(getSheet(page), 'Xóa');
  await expect(getText(page, 'Hãy thêm gói đầu tiên')).toBeVisible();
});
