import { createPage } from '../../dev/sample/community';
import { createAccounts } from '../support/community';
import { expect, getSheet, getText, pressButton, test } from './fixtures';

test('a Page is blocked from its menu and unblocked from the settings', async ({ openApp }) => {
  const [owner, follower] = await createAccounts(2);
  const pageId = await createPage(owner, { name: 'Hoa Cỏ May' }, [follower]);
  const page = await openApp(follower, `/pages/${pageId}`);

  await page.getByRole('button', { name: /^Tùy chọn.*Hoa Cỏ May/ }).click();
  await pressButton(getSheet(page), 'Chặn Hoa Cỏ May');
  await pressButton(getSheet(page), 'Chặn');
  await expect(getText(page, 'Đã chặn Hoa Cỏ May')).toBeVisible();
  await page.goto('/settings/safety');
  await pressButton(page, 'Bỏ chặn');

  await expect(getText(page, 'Bạn chưa chặn ai')).toBeVisible();
  expect(await follower.call('page.get', { pageId })).toMatchObject({ isFollowed: false });
});
