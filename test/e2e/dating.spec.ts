import { createAccount } from '../../dev/sample/accounts';
import { enableDating } from '../../dev/sample/chats';
import { makeFriends } from '../../dev/sample/friends';
import { addDays, toVietnamDate } from '../../src/domain/dates';
import { expect, fillField, getButton, getText, pressButton, test } from './fixtures';

test('acceptance 4: the dating toggle is disabled with an 18+ notice for a 17-year-old', async ({
  openApp,
}) => {
  const page = await openApp(
    await createAccount({ birthDate: addDays(toVietnamDate(Date.now()), -17 * 366) }),
    '/me',
  );

  await pressButton(page, 'Mai mối');

  await expect(page.getByRole('switch', { name: 'Nhận lời mai mối' })).toBeDisabled();
  await expect(getText(page, '18+')).toBeVisible();
});

test('acceptance 5: a match chat appears for both only after the second person accepts', async ({
  openApp,
}) => {
  const [introducer, bao, chau] = await Promise.all(
    ['Lê Thu Hà', 'Hồ Gia Bảo', 'Ngô Bảo Châu'].map(displayName => createAccount({ displayName })),
  );
  for (const person of [bao, chau]) {
    await makeFriends(introducer, person);
    await enableDating(person);
  }
  const introducerPage = await openApp(introducer, '/dating');
  await introducerPage.getByRole('tab', { name: 'Tôi làm mối' }).click();
  await pressButton(introducerPage, 'Giới thiệu hai người');
  await pressButton(introducerPage, /^Hai người bạn/);
  await introducerPage.getByRole('checkbox', { name: 'Hồ Gia Bảo' }).click();
  await introducerPage.getByRole('checkbox', { name: 'Ngô Bảo Châu' }).click();
  await pressButton(introducerPage, 'Xong');
  await pressButton(introducerPage, 'Gửi lời giới thiệu');
  await expect(getText(introducerPage, 'Đang chờ')).toBeVisible();

  const baoPage = await openApp(bao, '/dating');
  await pressButton(baoPage, 'Đồng ý');
  await expect(getText(baoPage, 'Bạn đã đồng ý')).toBeVisible();
  await baoPage.goto('/chats');
  await expect(getText(baoPage, 'Chưa có cuộc trò chuyện')).toBeVisible();

  const chauPage = await openApp(chau, '/dating');
  await pressButton(chauPage, 'Đồng ý');

  await expect(chauPage.getByRole('heading', { name: 'Hồ Gia Bảo' })).toBeVisible();
  await expect(getText(chauPage, 'Đừng bao giờ gửi tiền')).toBeVisible();
  await expect(getButton(baoPage, /Ngô Bảo Châu/)).toBeVisible();
});

test('a user switches dating on and picks an introducer, who then sees the profile', async ({
  openApp,
}) => {
  const [introducer, bao] = await Promise.all([
    createAccount({ displayName: 'Lê Thu Hà' }),
    createAccount(),
  ]);
  await makeFriends(introducer, bao);
  const page = await openApp(bao, '/dating');

  await page.getByRole('switch', { name: 'Nhận lời mai mối' }).click();
  await pressButton(page, 'Chọn');
  await fillField(page, 'Đôi dòng về bạn', 'Quê Quảng Ngãi');
  await pressButton(page, /^Người mai mối/);
  await page.getByRole('checkbox', { name: 'Lê Thu Hà' }).click();
  await pressButton(page, 'Xong');
  await pressButton(page, 'Lưu');

  await expect
    .poll(() => introducer.call('dating.getCard', { userId: bao.id }))
    .toMatchObject({ about: 'Quê Quảng Ngãi' });
});
