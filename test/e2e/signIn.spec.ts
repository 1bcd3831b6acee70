import { createAccount, SAMPLE_PASSWORD } from '../../dev/sample/accounts';
import { addDays, toVietnamDate } from '../../src/domain/dates';
import { createRandomPhone, getInboxMessages, getLatestCode, getWrongCode } from '../support/inbox';
import {
  expect,
  fillField,
  getButton,
  getSheet,
  getText,
  pickDate,
  pressButton,
  test,
} from './fixtures';
import { completeRegistration, signUpWithEmail } from './signUp';

async function requestPhoneCode(page, phone) {
  await page.goto('/');
  await pressButton(page, 'Dùng số điện thoại');
  await fillField(page, 'Số điện thoại', phone.replace('+84', '0'));
  await pressButton(page, 'Gửi mã');
}

test('acceptance 1: a new account creates a project from the empty state and sees the countdown', async ({
  openBrowser,
}) => {
  const page = await openBrowser();
  await signUpWithEmail(page);

  await page.getByRole('tab', { name: 'Đám cưới' }).click();
  await pressButton(page, 'Tạo kế hoạch cưới');
  await fillField(page, 'Tên đám cưới', 'Minh Quân & Thu Hà');
  await pickDate(page, 'Ngày cưới', addDays(toVietnamDate(Date.now()), 45));
  await pressButton(page, 'Tạo');

  await expect(getText(page, /^45\s*ngày nữa$/)).toBeVisible();
});

test('a phone user signs up after correcting a wrong code', async ({ openBrowser }) => {
  const page = await openBrowser();
  const phone = createRandomPhone();
  await requestPhoneCode(page, phone);
  await expect(getText(page, 'Nhập mã xác nhận')).toBeVisible();
  const code = await getLatestCode(phone);

  await fillField(page, 'Mã xác nhận', getWrongCode(code));
  await expect(getText(page, 'Mã chưa đúng')).toBeVisible();
  await fillField(page, 'Mã xác nhận', code);
  await completeRegistration(page);

  await expect(getButton(page, 'Tạo kế hoạch cưới')).toBeVisible();
});

test('an unreachable function keeps the user on the phone screen', async ({ openBrowser }) => {
  const page = await openBrowser();
  await page.route('**/requestPhoneCode', route => route.abort());

  await requestPhoneCode(page, '+84912345678');

  await expect(getText(page, 'Không kết nối được máy chủ')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Số điện thoại' })).toHaveValue('0912345678');
});

test('a slow code request offers a retry', async ({ openBrowser }) => {
  const page = await openBrowser();
  let requestCount = 0;
  await page.route('**/requestPhoneCode', route =>
    ++requestCount > 1 ? route.continue() : undefined,
  );
  await requestPhoneCode(page, createRandomPhone());

  await pressButton(page, 'Thử lại');

  await expect(getText(page, 'Nhập mã xác nhận')).toBeVisible();
});

test('a wrong password leads to a reset mail', async ({ openBrowser }) => {
  const account = await createAccount();
  const page = await openBrowser();
  await page.goto('/');
  await pressButton(page, 'Đăng nhập bằng email');
  await fillField(page, 'Email', account.email);
  await fillField(page, 'Mật khẩu', `not-${SAMPLE_PASSWORD}`);
  await pressButton(page, 'Đăng nhập');
  await expect(getText(page, 'Email hoặc mật khẩu chưa đúng')).toBeVisible();

  await pressButton(page, 'Quên mật khẩu?');
  await pressButton(page, 'Gửi đường dẫn');

  await expect
    .poll(() => getInboxMessages(account.email))
    .toMatchObject([{ subject: 'Password reset' }]);
});

test('an email address is confirmed with the mailed code', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account, '/settings/confirm-email');
  await pressButton(page, 'Gửi mã');
  await expect(getText(page, 'Mã 6 số đã được gửi')).toBeVisible();

  await fillField(page, 'Mã xác nhận', await getLatestCode(account.email));

  await expect(page.getByRole('alert')).toHaveText('Đã xác nhận email');
});

test('the user stays signed in across a restart until they sign out', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account, '/settings');
  await page.reload();

  await pressButton(page, 'Đăng xuất');
  await pressButton(getSheet(page), 'Đăng xuất');

  await expect(getButton(page, 'Dùng số điện thoại')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.id);
});
