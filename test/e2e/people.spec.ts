import { createAccount } from '../../dev/sample/accounts';
import { createComment, createPost } from '../../dev/sample/community';
import {
  addPhotos,
  expect,
  fillField,
  getButton,
  getSheet,
  getText,
  pressButton,
  test,
} from './fixtures';

test('acceptance 10: a block hides the blocker from search and the blocked user’s comments', async ({
  openApp,
}) => {
  const blocker = await createAccount({ displayName: 'Lê Thu Hà' });
  const blockedUser = await createAccount({ displayName: 'Võ Mạnh Hùng' });
  const postId = await createPost(blocker);
  await createComment(blockedUser, postId, { text: 'Bình luận khó nghe' });
  const blockedPage = await openApp(blockedUser, '/search');
  await blockedPage.getByRole('searchbox').fill(blocker.username);
  await expect(getText(blockedPage, 'Lê Thu Hà')).toBeVisible();

  const page = await openApp(blocker, `/posts/${postId}`);
  await expect(getText(page, 'Bình luận khó nghe')).toBeVisible();
  await pressButton(page, 'Tùy chọn: Bình luận của Võ Mạnh Hùng');
  await pressButton(page, 'Chặn Võ Mạnh Hùng');
  await pressButton(getSheet(page), 'Chặn');
  await expect(getText(page, 'Chưa có bình luận')).toBeVisible();

  await blockedPage.getByRole('searchbox').fill(`@${blocker.username}`);
  await expect(getText(blockedPage, 'Không có kết quả')).toBeVisible();
});

test('a new user finds a friend, who accepts and later unfriends', async ({ openApp }) => {
  const sender = await createAccount({ displayName: 'Hồ Gia Bảo' });
  const recipient = await createAccount({ displayName: 'Đặng Thị Hồng' });
  const senderPage = await openApp(sender);
  await pressButton(senderPage, 'Tìm bạn bè');
  await senderPage.getByRole('searchbox').fill(`dang hong ${recipient.username}`);
  await pressButton(senderPage, 'Kết bạn');
  await expect(getButton(senderPage, 'Hủy lời mời')).toBeVisible();

  const page = await openApp(recipient, '/friends');
  await page.getByRole('tab', { name: 'Lời mời · 1' }).click();
  await pressButton(page, 'Đồng ý: Hồ Gia Bảo');
  await page.getByRole('tab', { name: 'Bạn bè' }).click();
  await pressButton(page, 'Tùy chọn: Hồ Gia Bảo');
  await pressButton(getSheet(page), 'Hủy kết bạn');
  await pressButton(getSheet(page), 'Hủy kết bạn');
  await expect(getText(page, 'Chưa có bạn bè')).toBeVisible();
});

test('a user edits their name, bio, audience and avatar', async ({ openApp }) => {
  const [user, stranger] = await Promise.all([createAccount(), createAccount()]);
  const page = await openApp(user, `/people/${user.id}`);
  await pressButton(page, 'Sửa trang cá nhân');
  await fillField(page, 'Họ và tên', 'Nguyễn Quân');
  await fillField(page, 'Đôi dòng về bạn', 'Sắp làm rể Nghệ An');
  await page.getByRole('radio', { name: 'Công khai' }).click();
  await addPhotos(page, 'Chọn ảnh đại diện', 1);
  await pressButton(page, 'Lưu');

  await expect(page.getByRole('heading', { name: 'Nguyễn Quân' })).toBeVisible();
  expect(await stranger.call('profile.get', { userId: user.id })).toMatchObject({
    avatarUrl: expect.any(String),
    details: { bio: 'Sắp làm rể Nghệ An' },
  });
});

test('a profile is reported from its menu', async ({ openApp }) => {
  const [reportedUser, reporter] = await Promise.all([createAccount(), createAccount()]);
  const page = await openApp(reporter, `/people/${reportedUser.id}`);

  await pressButton(page, `Tùy chọn: ${reportedUser.displayName}`);
  await pressButton(page, 'Báo cáo');
  await page.getByRole('radio', { name: 'Lừa đảo' }).click();
  await pressButton(page, 'Gửi báo cáo');

  await expect(getText(page, 'Đã gửi báo cáo')).toBeVisible();
});

test('a post is hidden from its menu, and unhidden from the hidden list', async ({ openApp }) => {
  const [author, reader] = await Promise.all([createAccount(), createAccount()]);
  const postId = await createPost(author, { text: 'Vay tiền cưới lãi thấp' });
  const page = await openApp(reader, `/posts/${postId}`);

  await pressButton(page, /^Tùy chọn: Bài viết/);
  await pressButton(page, 'Ẩn bài viết');
  await expect(getButton(page, 'Hoàn tác')).toBeVisible();

  await page.goto(new URL('/settings/safety', page.url()).href);
  await page.getByRole('tab', { name: 'Đã ẩn' }).click();
  await expect(getText(page, 'Vay tiền cưới lãi thấp')).toBeVisible();
  await pressButton(page, 'Bỏ ẩn');
  await expect(getText(page, 'Bạn chưa ẩn gì')).toBeVisible();
});
