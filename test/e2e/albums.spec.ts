import sharp from 'sharp';
import { createAccount } from '../../dev/sample/accounts';
import { renderPhoto } from '../../dev/sample/photos';
import { createId } from '../../src/domain/ids';
import {
  addPhotos,
  chooseFiles,
  expect,
  fillField,
  getButton,
  getSheet,
  getText,
  pressButton,
  test,
} from './fixtures';

async function openUploadScreen(openApp) {
  const owner = await createAccount();
  const albumId = createId();
  await owner.call('album.save', {
    albumId,
    ownerType: 'user',
    ownerId: owner.id,
    title: 'Đà Lạt',
  });
  return { owner, albumId, page: await openApp(owner, `/albums/${albumId}/add`) };
}

test('photos are added to a new album, swiped through and removed', async ({ openApp }) => {
  const page = await openApp(await createAccount(), '/albums');
  await pressButton(page, 'Tạo album');
  await fillField(page, 'Tên album', 'Đà Lạt');
  await pressButton(page, 'Lưu');
  await pressButton(page, 'Thêm ảnh');
  await addPhotos(page, 'Thêm ảnh, video', 2);
  await pressButton(page, 'Thêm vào album');

  await pressButton(page, 'Xem ảnh 1');
  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: '2/2' })).toBeVisible();
  await pressButton(page, 'Xóa khỏi album');
  await pressButton(getSheet(page), 'Xóa');

  await expect(getButton(page, /^Xem ảnh/)).toHaveCount(1);
});

test('a large rotated photo is stored upright at 2048 pixels without its location', async ({
  openApp,
}) => {
  const { owner, albumId, page } = await openUploadScreen(openApp);
  const buffer = await sharp(await renderPhoto(0, 3000))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 46/1 0/1' } })
    .toBuffer();

  await pressButton(page, 'Thêm ảnh, video');
  await chooseFiles(page, () => pressButton(page, 'Chọn từ thư viện'), {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await pressButton(page, 'Thêm vào album');
  await expect(getButton(page, 'Thêm vào album')).toBeHidden();

  const { items } = await owner.call('album.listItems', { albumId, cursor: null });
  const { width, height, exif } = await sharp(
    await (await fetch(items[0].url)).arrayBuffer(),
  ).metadata();
  expect({ width, height, exif }).toEqual({ width: 1536, height: 2048, exif: undefined });
});

test('an unreadable file fails alone, with its reason', async ({ openApp }) => {
  const { page } = await openUploadScreen(openApp);
  const files = [await renderPhoto(0, 400), Buffer.from('not a photo')].map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));

  await pressButton(page, 'Thêm ảnh, video');
  await chooseFiles(page, () => pressButton(page, 'Chọn từ thư viện'), files);
  await expect(getText(page, 'Không đọc được tệp này')).toBeVisible();
  await pressButton(page, 'Bỏ tệp 2');

  await expect(getButton(page, 'Thêm vào album')).toBeEnabled();
});

test('a denied permission links to the system settings', async ({ openApp }) => {
  const { page } = await openUploadScreen(openApp);
  await page.evaluate(() => localStorage.setItem('browser/isCameraDenied', 'true'));

  await pressButton(page, 'Thêm ảnh, video');
  await pressButton(page, 'Chụp ảnh');

  await expect(getButton(page, 'Mở Cài đặt')).toBeVisible();
});
