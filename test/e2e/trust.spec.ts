import { createAccount, SAMPLE_PASSWORD } from '../../dev/sample/accounts';
import { createPost } from '../../dev/sample/community';
import { createServerContext } from '../../dev/serverContext';
import { createId } from '../../src/domain/ids';
import { createClientApi } from '../support/clientApi';
import { downloadZip } from './downloadZip';
import { expect, fillField, getButton, getText, pressButton, test } from './fixtures';

async function createReportablePost() {
  const [author, reporter] = await Promise.all([createAccount(), createAccount()]);
  const text = `Chuyển cọc ngay ${createId()}`;
  return { author, reporter, text, postId: await createPost(author, { text }) };
}

async function decideCase(openApp, text, actionLabel) {
  const page = await openApp(await createAccount({ isModerator: true }), '/me');
  await pressButton(page, 'Kiểm duyệt');
  await getText(page, text).click();
  await page.getByRole('radio', { name: actionLabel }).click();
  await fillField(page, 'Lý do', 'Dấu hiệu lừa đảo');
  await pressButton(page, 'Xác nhận');
  await expect(getText(page, 'Đã ghi nhận quyết định')).toBeVisible();
}

test('a reported post that a moderator hides is gone for others', async ({ openApp }) => {
  const { reporter, text, postId } = await createReportablePost();
  const page = await openApp(reporter, `/posts/${postId}`);
  await pressButton(page, /^Tùy chọn/);
  await pressButton(page, 'Báo cáo');
  await page.getByRole('radio', { name: 'Lừa đảo' }).click();
  await pressButton(page, /^Gửi báo cáo/);
  await expect(page.getByRole('alert')).toBeVisible();

  await decideCase(openApp, text, 'Ẩn nội dung');

  await page.reload();
  await expect(getText(page, 'Không tìm thấy')).toBeVisible();
});

test('a suspended user sees why, and their next writes are refused', async ({ openApp }) => {
  const { author, reporter, text, postId } = await createReportablePost();
  await reporter.call('report.create', { targetType: 'post', targetId: postId, reason: 'scam' });
  const [page, api] = await Promise.all([openApp(author, '/me'), createClientApi(author)]);

  await decideCase(openApp, text, 'Tạm khóa tài khoản');

  await expect(getText(page, /Dấu hiệu lừa đảo\s.*hotro@haiho.example/)).toBeVisible();
  await expect(api.callOperation('account.sendFeedback', { starCount: 1 })).rejects.toThrow(
    'accountSuspended',
  );
  await expect(api.updateDocument(`users/${author.id}`, { bio: 'Xin chào' })).rejects.toThrow(
    'forbidden',
  );
});

test('English leaves no Vietnamese and is kept after a restart', async ({ openApp }) => {
  const page = await openApp(await createAccount({ displayName: 'Alex' }), '/settings');
  await pressButton(page, /^Ngôn ngữ/);
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  for (const [path, loadedText] of [
    ['/settings', 'Sign out'],
    ['/me', 'Matchmaking'],
    ['/projects', 'Start planning'],
    ['/chats', 'No chats yet'],
  ]) {
    await page.goto(path);
    await expect(getText(page, loadedText)).toBeVisible();
    expect(
      (await page.locator('body').innerText()).replaceAll('Hai Họ', '').normalize('NFD'),
    ).not.toMatch(/[\u0300-\u036f]|đ/);
  }
});

test('a user changes their password', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account, '/settings/password');
  await fillField(page, 'Mật khẩu hiện tại', SAMPLE_PASSWORD);
  await fillField(page, 'Mật khẩu mới', 'another-password');

  await pressButton(page, 'Lưu');

  await expect(page.getByRole('alert')).toHaveText('Đã đổi mật khẩu');
  await expect(createClientApi(account)).rejects.toThrow('wrongCredentials');
});

test('a user exports their data', async ({ openApp }) => {
  const { author, text } = await createReportablePost();
  const page = await openApp(author, '/settings');

  const [json] = Object.values(await downloadZip(page, /^Tải dữ liệu/));

  expect(JSON.parse(Buffer.from(json))).toMatchObject({
    account: { email: author.email },
    posts: [{ text }],
  });
});

test('a user deletes their account after signing in again', async ({ openApp }) => {
  const account = await createAccount();
  const page = await openApp(account, '/settings/delete-account');
  await fillField(page, 'Mật khẩu', SAMPLE_PASSWORD);
  await pressButton(page, 'Xác nhận là tôi');

  await pressButton(page, 'Xóa vĩnh viễn tài khoản');

  await expect(getButton(page, 'Dùng số điện thoại')).toBeVisible();
  expect((await createServerContext().auth.getUsers([{ uid: account.id }])).users).toEqual([]);
});
