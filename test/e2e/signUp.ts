import { SAMPLE_PASSWORD } from '../../dev/sample/accounts';
import { createId } from '../../src/domain/ids';
import { fillField, pickDate, pressButton } from './fixtures';

export async function signUpWithEmail(page, username = createId().toLowerCase()) {
  await page.goto('/');
  await pressButton(page, 'Tạo tài khoản bằng email');
  await fillField(page, 'Email', `${username}@haiho.example`);
  await fillField(page, 'Mật khẩu', SAMPLE_PASSWORD);
  await pressButton(page, 'Tiếp tục');
  await completeRegistration(page, username);
}

export async function completeRegistration(page, username = createId().toLowerCase()) {
  await fillField(page, 'Họ và tên', 'Nguyễn Minh Quân');
  await fillField(page, 'Tên người dùng', username);
  await pickDate(page, 'Ngày sinh', '1996-04-12');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Bắt đầu');
}
