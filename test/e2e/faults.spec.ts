import { standInsUrl } from '../../dev/environment';
import { getWeddingAlbum } from '../../src/domain/media/album';
import { addPhotos, expect, fillField, getButton, getText, pressButton, test } from './fixtures';
import { createWedding, getRow } from './planning/wedding';

const FUNCTIONS_URL_PATTERN = '**/api';
let wedding, page;

test.beforeEach(async ({ openApp }) => {
  wedding = await createWedding();
  await wedding.addEntity('tasks', { title: 'In thiệp' });
  page = await openApp(wedding.owner, `${wedding.path}/tasks`);
  await expect(getRow(page, 'In thiệp')).toBeVisible();
});

async function addTask() {
  await pressButton(page, 'Thêm việc');
  await fillField(page, 'Tên công việc', 'Đặt tráp');
  await pressButton(page, 'Lưu');
}

async function expectTaskStoredOnce() {
  await expect(getRow(page, 'Đặt tráp')).toBeVisible();
  await expect(getRow(page, 'Đặt tráp')).not.toContainText('Chờ đồng bộ');
  expect((await wedding.listEntities('tasks')).map(({ title }) => title).sort()).toEqual([
    'In thiệp',
    'Đặt tráp',
  ]);
}

test('an edit made while the functions are down is sent when they are back', async () => {
  await page.route(FUNCTIONS_URL_PATTERN, route => route.abort('connectionrefused'));
  await addTask();
  await expect(getText(page, '1 thay đổi chưa gửi')).toBeVisible();

  await page.unroute(FUNCTIONS_URL_PATTERN);

  await expectTaskStoredOnce();
});

test('an edit whose response is lost is not applied twice', async () => {
  let hasDroppedResponse = false;
  await page.route(FUNCTIONS_URL_PATTERN, async route => {
    if (hasDroppedResponse || !route.request().postData().includes('project.applyEdits')) {
      return route.continue();
    }
    hasDroppedResponse = true;
    await route.fetch();
    return route.abort('connectionreset');
  });

  await addTask();

  await expectTaskStoredOnce();
  expect(hasDroppedResponse).toBe(true);
});

test('with storage full, a form says so, keeps its input and saves once there is room', async () => {
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // The quota is reached; try a smaller size.
      }
    }
  });
  await addTask();
  await expect(getText(page, 'Hãy giải phóng bộ nhớ')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await pressButton(page, 'Lưu');

  await expectTaskStoredOnce();
});

test('a damaged cache is fetched again, and the queued edit survives', async () => {
  await page.route(FUNCTIONS_URL_PATTERN, route => route.abort());
  await addTask();
  await expect(getRow(page, 'Đặt tráp')).toBeVisible();
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.includes('/chunks/'))
      .forEach(key => localStorage.setItem(key, '[{"id":')),
  );

  await page.reload();
  await page.unroute(FUNCTIONS_URL_PATTERN);

  await expect(getRow(page, 'In thiệp')).toBeVisible();
  await expectTaskStoredOnce();
});

test('an upload that failed while the media server was down succeeds on retry', async () => {
  const mediaUrlPattern = `${standInsUrl}/media/**`;
  await page.goto(`/albums/${getWeddingAlbum(wedding.projectId).id}/add`);
  await page.route(mediaUrlPattern, route => route.abort('connectionrefused'));
  await addPhotos(page, 'Thêm ảnh, video', 1);
  await expect(getText(page, 'Tải lên chưa thành công')).toBeVisible();

  await page.unroute(mediaUrlPattern);
  await pressButton(page, 'Tải lại tệp 1');

  await expect(getButton(page, 'Thêm vào album')).toBeEnabled();
});
