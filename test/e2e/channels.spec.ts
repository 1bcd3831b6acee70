import { createAccount } from '../../dev/sample/accounts';
import { createGroup, createPage, createPost } from '../../dev/sample/community';
import { makeFriends } from '../../dev/sample/friends';
import { createId } from '../../src/domain/ids';
import { expect, fillField, getButton, getSheet, getText, pressButton, test } from './fixtures';

async function pickTopic(page, topic) {
  await pressButton(page, /^Chủ đề/);
  await getSheet(page).getByRole('radio', { name: topic }).click();
}

test('an owner creates a private group, approves a request and removes the member', async ({
  openApp,
}) => {
  const owner = await createAccount();
  const member = await createAccount({ displayName: 'Ngô Bảo Châu' });
  const page = await openApp(owner, '/discover');
  await pressButton(page, 'Tạo nhóm');
  await fillField(page, 'Tên nhóm', 'Hội phù dâu');
  await pickTopic(page, 'Kinh nghiệm cưới');
  await page.getByRole('radio', { name: 'Nhóm riêng tư' }).click();
  await pressButton(page, 'Tạo nhóm');
  await pressButton(page, 'Thành viên');

  const [{ id: groupId }] = await owner.call('group.listMine', {});
  await member.call('group.join', { groupId });
  await page.getByRole('tab', { name: 'Chờ duyệt' }).click();
  await pressButton(page, 'Đồng ý: Ngô Bảo Châu');
  await page.getByRole('tab', { name: 'Thành viên' }).click();
  await pressButton(page, 'Tùy chọn: Ngô Bảo Châu');
  await pressButton(getSheet(page), 'Mời ra khỏi nhóm');
  await pressButton(getSheet(page), 'Mời ra khỏi nhóm');

  await expect(getText(page, `@${member.username}`)).toBeHidden();
  expect(await member.call('group.listMine', {})).toEqual([]);
});

test('leaving a private group closes its posts', async ({ openApp }) => {
  const [owner, member] = await Promise.all([createAccount(), createAccount()]);
  const groupId = await createGroup(owner, { privacy: 'private' }, [member]);
  await createPost(owner, { groupId, text: 'Chuyện trong nhóm' });
  const page = await openApp(member, `/groups/${groupId}`);
  await expect(getText(page, 'Chuyện trong nhóm')).toBeVisible();

  await pressButton(page, 'Tùy chọn: Hội cô dâu');
  await pressButton(getSheet(page), 'Rời nhóm');
  await pressButton(getSheet(page), 'Rời nhóm');

  await expect(getButton(page, 'Xin vào nhóm')).toBeVisible();
  await expect(getText(page, 'Chuyện trong nhóm')).toBeHidden();
});

test('an owner creates a Page, adds an admin and posts as the Page', async ({ openApp }) => {
  const [owner, friend] = await Promise.all([createAccount(), createAccount()]);
  await makeFriends(owner, friend);
  const page = await openApp(owner, '/new-page');
  await fillField(page, 'Tên Trang', 'Tiệm hoa Mây');
  await pickTopic(page, 'Hoa và trang trí');
  await pressButton(page, 'Tạo Trang');

  await pressButton(page, 'Tùy chọn: Tiệm hoa Mây');
  await pressButton(page, 'Quản trị viên');
  await pressButton(page, 'Thêm quản trị viên');
  await pressButton(getSheet(page), 'Thêm');
  await expect(getText(page, `Quản trị viên · @${friend.username}`)).toBeVisible();

  await pressButton(page, 'Quay lại');
  await pressButton(page, 'Đăng bài với tên Trang…');
  await fillField(page, 'Nội dung', 'Hoa mới về');
  await pressButton(page, 'Đăng');
  await expect(page.getByRole('link', { name: /^Tiệm hoa Mây .* · Trang$/ })).toBeVisible();
});

test('a user finds a Page in Discover and follows it', async ({ openApp }) => {
  const uniqueWord = createId();
  await createPage(await createAccount(), { name: `Áo dài ${uniqueWord}` });
  const page = await openApp(await createAccount(), '/discover');

  await page.getByRole('tab', { name: 'Trang', exact: true }).click();
  await page.getByRole('searchbox').fill(`ao dai ${uniqueWord}`);
  await pressButton(page, new RegExp(uniqueWord));
  await pressButton(page, 'Theo dõi');

  await expect(getText(page, '1 người theo dõi')).toBeVisible();
});
