import { AxeBuilder } from '@axe-core/playwright';
import sharp from 'sharp';
import { postForm, publishInvitation, SAMPLE_CONTENT } from '../../dev/sample/invitations';
import { renderPhoto, uploadPhoto } from '../../dev/sample/photos';
import { createServerContext } from '../../dev/serverContext';
import { getProject } from '../../functions/src/project/access';
import { buildCreate, buildUpdate } from '../../src/domain/edits/mutations';
import { THEMES } from '../../src/domain/invitation/themes';
import {
  addInvitedGuest,
  approveGuestUploads,
  createPublishedWedding,
  editWedding,
} from '../support/invitations';
import { chooseFiles, expect, fillField, pressButton, test } from './fixtures';
import { sendReply } from './invitationPage';

for (const [themeId, { colorIds }] of Object.entries(THEMES)) {
  test(`the ${themeId} theme is accessible, and long names fit a 320-wide screen`, async ({
    openBrowser,
  }) => {
    const bride = {
      ...SAMPLE_CONTENT.bride,
      shortName: 'Nguyễn Hoàng Phương Uyên',
      fullName: 'Công Tằng Tôn Nữ Hoàng Phương Uyên',
    };
    const { owner, projectId, url } = await createPublishedWedding({
      ...SAMPLE_CONTENT,
      bride,
      themeId,
      colorId: colorIds[0],
    });
    const photoIds = [await uploadPhoto(owner)];
    await publishInvitation(owner, { projectId, mediaIds: { cover: photoIds, gallery: photoIds } });
    await postForm(`${url}/wishes`, { authorName: 'Bác Hùng', text: 'Trăm năm hạnh phúc' });
    const page = await openBrowser({ viewport: { width: 320, height: 640 } });
    await page.goto(`${url}#inside`);
    await page.getByText('Gửi quà mừng', { exact: true }).click();

    const { violations } = await new AxeBuilder({ page }).analyze();
    const textRightEdges = await page
      .locator('.name')
      .evaluateAll(names =>
        names.map(name => name.getBoundingClientRect().left + name.scrollWidth),
      );

    expect(violations).toEqual([]);
    expect(Math.max(...textRightEdges)).toBeLessThanOrEqual(310);
  });
}

test('the page requests nothing from a third party', async ({ openBrowser }) => {
  const { url } = await createPublishedWedding(SAMPLE_CONTENT);
  const page = await openBrowser();
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto(url);
  await page.getByText('Gửi quà mừng', { exact: true }).click();

  expect([...origins]).toEqual([new URL(url).origin]);
});

test('11:00 in Vietnam still reads 11:00 in Los Angeles, in English too', async ({
  openBrowser,
}) => {
  const { url } = await createPublishedWedding();
  const page = await openBrowser({ timezoneId: 'America/Los_Angeles', locale: 'en-US' });

  await page.goto(url);
  await expect(page.getByRole('article')).toContainText('Khai tiệc 11:00');

  await page.getByRole('link', { name: 'English' }).click();
  await expect(page.getByRole('article')).toContainText('Banquet 11:00');
});

test('markup in every field shows as text', async ({ openBrowser }) => {
  const markup = '"></textarea><u>{{a}}';
  const family = {
    shortName: markup,
    fullName: markup,
    father: markup,
    mother: markup,
    address: markup,
    birthOrder: null,
    phone: '',
  };
  const giftAccounts = [{ ...SAMPLE_CONTENT.giftAccounts[0], holderName: markup }];
  const wedding = await createPublishedWedding({
    groom: family,
    bride: family,
    story: markup,
    giftMode: 'bank',
    giftAccounts,
  });
  const { owner, projectId, weddingDate } = wedding;
  await editWedding(
    wedding,
    buildCreate(
      'ceremonies',
      {
        type: 'other',
        title: markup,
        venueName: markup,
        venueAddress: markup,
        date: weddingDate,
        time: '09:00',
      },
      'ceremony',
    ),
    buildCreate('tables', { ceremonyId: 'ceremony', label: markup, capacity: 6 }, 'table'),
  );
  await publishInvitation(owner, { projectId, fields: { ceremonyIds: ['ceremony'] } });
  await owner.call('invitation.updateSettings', {
    projectId,
    settings: { showsTables: true, allowsGuestUploads: true },
  });
  const guest = await addInvitedGuest(wedding, {
    name: markup,
    salutation: markup,
    attendance: { ceremony: { tableId: 'table' } },
  });
  await postForm(`${wedding.url}/wishes`, { authorName: markup, text: markup });
  const page = await openBrowser();
  await page.goto(wedding.url);
  await fillField(page, 'Lời nhắn (không bắt buộc)', markup);
  await sendReply(page, { name: markup });
  await expect(page.getByRole('textbox', { name: 'Lời nhắn' })).toHaveValue(markup);

  for (const url of [wedding.url, `${wedding.url}?party=1`, guest.url]) {
    await page.goto(url);
    await expect(page).toHaveTitle(`Thiệp cưới ${markup} & ${markup}`);
    await expect(page.getByRole('blockquote')).toContainText(markup);
    await expect(page.locator('u')).toHaveCount(0);
  }
});

test('a guest copies an account number', async ({ openBrowser }) => {
  const { url } = await createPublishedWedding(SAMPLE_CONTENT);
  const page = await openBrowser();
  await page.goto(url);

  await page.getByText('Gửi quà mừng', { exact: true }).click();
  await page.getByRole('button', { name: 'Chép số tài khoản' }).first().click();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('0000123456');
});

test('the gallery opens at the tapped photo and steps to the previous one', async ({
  openBrowser,
}) => {
  const { owner, projectId, url } = await createPublishedWedding();
  await publishInvitation(owner, {
    projectId,
    mediaIds: { gallery: [await uploadPhoto(owner, 0), await uploadPhoto(owner, 1)] },
  });
  const page = await openBrowser();
  await page.goto(url);

  await page.getByRole('link', { name: 'Xem ảnh 2' }).click();
  await expect(page.getByRole('img', { name: 'Xem ảnh 2' })).toBeInViewport({ ratio: 1 });

  await pressButton(page, 'Ảnh trước');
  await expect(page.getByRole('img', { name: 'Xem ảnh 1' })).toBeInViewport({ ratio: 1 });
});

test.describe('guest uploads', () => {
  let wedding, page;

  test.beforeEach(async ({ openBrowser }) => {
    wedding = await createPublishedWedding();
    await wedding.owner.call('invitation.updateSettings', {
      projectId: wedding.projectId,
      settings: { allowsGuestUploads: true },
    });
    page = await openBrowser();
    await page.goto(wedding.url);
    await fillField(page, 'Người gửi ảnh', 'Bác Hùng');
  });

  function sendPhotos(buffers) {
    const files = buffers.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    }));
    return chooseFiles(page, () => pressButton(page, 'Gửi ảnh, video'), files);
  }

  test('a file that cannot be read fails alone, with its reason', async () => {
    await sendPhotos([Buffer.from('not a photo'), await renderPhoto(0, 400)]);

    await expect(page.getByRole('listitem')).toHaveText([/Không đọc được tệp này/, /Đã gửi, chờ/]);
  });

  test('an upload that lost its connection can be retried', async () => {
    await page.route('**/media/*', route => route.abort());
    await sendPhotos([await renderPhoto(0, 400)]);
    await expect(page.getByRole('listitem')).toContainText('Không kết nối được');

    await page.unrouteAll();
    await pressButton(page, 'Thử lại');

    await expect(page.getByRole('listitem')).toContainText('Đã gửi, chờ');
  });

  test('once approved, a photo shows upright, at 2048 pixels and without metadata', async () => {
    const project = await getProject(createServerContext(), wedding.projectId);
    await editWedding(wedding, buildUpdate('projects', project, { photoAudience: 'guests' }));
    await sendPhotos([
      await sharp(await renderPhoto(0, 3000))
        .withMetadata({ orientation: 6 })
        .toBuffer(),
    ]);
    await expect(page.getByRole('listitem')).toContainText('Đã gửi, chờ');
    await page.reload();
    await expect(page.getByRole('link', { name: 'Xem ảnh 1' })).toHaveCount(0);

    await approveGuestUploads(wedding);
    await page.reload();

    const photo = await page.request.get(
      await page.getByRole('link', { name: 'Xem ảnh 1' }).getAttribute('href'),
    );
    const { width, height, exif } = await sharp(await photo.body()).metadata();
    expect({ width, height, exif }).toEqual({ width: 1536, height: 2048, exif: undefined });
  });
});
