import { range } from 'es-toolkit';
import { createAccount } from '../../dev/sample/accounts';
import { createComment, createPost } from '../../dev/sample/community';
import { makeFriends } from '../../dev/sample/friends';
import { DAY_MS } from '../../src/domain/dates';
import { createId } from '../../src/domain/ids';
import { buildPost, storeDocuments } from '../support/postFixtures';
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

const ADD_MEDIA = 'Thêm ảnh, video';
const OPEN_COMPOSER = 'Chia sẻ chuyện cưới của bạn…';

async function listOwnPosts(account) {
  return (await account.call('post.list', { sourceType: 'user', sourceId: account.id })).items;
}

/** Adds one photo while the media store refuses uploads. */
async function addFailingPhoto(page, position) {
  const failUpload = route =>
    route.request().method() === 'PUT' ? route.abort() : route.fallback();
  await page.route('**', failUpload);
  await addPhotos(page, ADD_MEDIA, 1);
  await expect(getButton(page, `Tải lại tệp ${position}`)).toBeVisible();
  await page.unroute('**', failUpload);
}

test('acceptance 2: the 11th media item is refused with a message', async ({ openApp }) => {
  const author = await createAccount();
  const page = await openApp(author, '/new-post');
  await addPhotos(page, ADD_MEDIA, 10);

  await pressButton(page, ADD_MEDIA);
  await expect(getText(page, 'Chỉ thêm được tối đa 10 ảnh hoặc video.')).toBeVisible();

  await pressButton(page, 'Đăng');
  await expect(getText(page, 'Đã đăng bài viết')).toBeVisible();
  expect((await listOwnPosts(author))[0].media).toHaveLength(10);
});

test('acceptance 3: a failed upload blocks Post until it is retried or removed', async ({
  openApp,
}) => {
  const page = await openApp(await createAccount(), '/new-post');

  await addFailingPhoto(page, 1);
  await fillField(page, 'Nội dung', 'Ảnh cưới');
  await expect(getButton(page, 'Đăng')).toBeDisabled();
  await pressButton(page, 'Tải lại tệp 1');
  await expect(getButton(page, 'Đăng')).toBeEnabled();

  await addFailingPhoto(page, 2);
  await expect(getButton(page, 'Đăng')).toBeDisabled();
  await pressButton(page, 'Bỏ tệp 2');
  await expect(getButton(page, 'Đăng')).toBeEnabled();
});

test('acceptance 9: the Newest sort survives a restart', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await page.getByRole('tab', { name: 'Mới nhất' }).click();

  const feedRequest = page
    .waitForEvent('framenavigated')
    .then(() => page.waitForRequest(request => request.postData()?.includes('feed.list')));
  await page.reload();

  expect((await feedRequest).postDataJSON().data.input.sort).toBe('newest');
  await expect(page.getByRole('tab', { name: 'Mới nhất', selected: true })).toBeVisible();
});

test('the feed stays readable after a restart without the server', async ({ openApp }) => {
  const author = await createAccount();
  await createPost(author, { text: 'Đọc được khi mất mạng', audience: 'onlyMe' });
  const page = await openApp(author);
  await page.getByRole('tab', { name: 'Mới nhất' }).click();
  await expect(getText(page, 'Đọc được khi mất mạng')).toBeVisible();

  await page.route('**/api', route => route.abort());
  await page.reload();

  await expect(getText(page, 'Không kết nối được máy chủ')).toBeVisible();
  await expect(getText(page, 'Đọc được khi mất mạng')).toBeVisible();
});

test('offline, the composer says so and keeps the draft', async ({ openApp }) => {
  const page = await openApp(await createAccount(), '/new-post');
  await page.context().setOffline(true);
  await fillField(page, 'Nội dung', 'Viết trong sảnh không có sóng');
  await expect(getText(page, 'Bản nháp được giữ trên máy')).toBeVisible();
  await expect(getButton(page, 'Đăng')).toBeDisabled();

  await pressButton(page, 'Quay lại');
  await page.context().setOffline(false);
  await pressButton(page, OPEN_COMPOSER);

  await expect(page.getByRole('textbox', { name: 'Nội dung' })).toHaveValue(
    'Viết trong sảnh không có sóng',
  );
});

test('an author publishes, likes, saves, edits and deletes a post', async ({ openApp }) => {
  const author = await createAccount();
  const page = await openApp(author, `/people/${author.id}`);
  await pressButton(page, OPEN_COMPOSER);
  await fillField(page, 'Nội dung', 'Bản đầu');
  await pressButton(page, 'Đăng');

  await pressButton(page, 'Thích, 0 lượt thích');
  await pressButton(page, 'Lưu bài viết');
  await pressButton(page, /^Tùy chọn: Bài viết/);
  await pressButton(page, 'Sửa bài viết');
  await fillField(page, 'Nội dung', 'Bản sau');
  await pressButton(page, 'Lưu');
  await expect(page.getByRole('link', { name: 'Bản sau' })).toBeVisible();
  expect(await listOwnPosts(author)).toMatchObject([
    { audience: 'friends', likeCount: 1, isSaved: true, isEdited: true },
  ]);

  await pressButton(page, /^Tùy chọn: Bài viết/);
  await pressButton(page, 'Xóa bài viết');
  await pressButton(getSheet(page), 'Xóa');
  await expect(getText(page, 'Chưa có bài viết')).toBeVisible();
});

test('scrolling a list of posts loads it to the end', async ({ openApp }) => {
  const author = await createAccount();
  const posts = range(45).map(index =>
    buildPost({
      id: createId(),
      authorId: author.id,
      audience: 'onlyMe',
      text: `Bài số ${index + 1}`,
      createdAt: Date.now() - index * DAY_MS,
    }),
  );
  await storeDocuments('posts', posts);
  const page = await openApp(author, `/people/${author.id}`);
  await page.getByRole('tab', { name: 'Bài viết' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(getText(page, 'Bài số 45')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a reply at depth 2 shows a banner, then a mention, and collapses with its thread', async ({
  openApp,
}) => {
  const author = await createAccount();
  const friend = await createAccount({ displayName: 'Dương Hải Yến' });
  await makeFriends(author, friend);
  const postId = await createPost(author, { audience: 'friends' });
  const rootId = await createComment(author, postId);
  const replyId = await createComment(author, postId, { repliedToId: rootId });
  await createComment(friend, postId, { repliedToId: replyId });
  const page = await openApp(author, `/posts/${postId}`);

  await pressButton(page, 'Trả lời Dương Hải Yến');
  await expect(getText(page, 'Đang trả lời Dương Hải Yến')).toBeVisible();
  await fillField(page, 'Viết bình luận', 'Cảm ơn Yến');
  await pressButton(page, 'Gửi');
  await expect(getText(page, '@Dương Hải Yến Cảm ơn Yến')).toBeInViewport();
  await expect(getText(page, 'Đang trả lời')).toBeHidden();

  await pressButton(page, '3 câu trả lời');
  await expect(getText(page, 'Cảm ơn Yến')).toBeHidden();
});
