import { createAccount } from '../../dev/sample/accounts';
import { createServerContext } from '../../dev/serverContext';
import { getProject } from '../../functions/src/project/access';
import { buildUpdate } from '../../src/domain/edits/mutations';
import { approveGuestUploads, createPublishedWedding, editWedding } from '../support/invitations';
import { LONGITUDE, readVideoWithLocation } from '../support/videos';
import { chooseFiles, expect, fillField, pressButton, test } from './fixtures';

const VIDEO_WIDTH = 160;
const FRAME_COUNT = 30;
const FILE_WITH_LOCATION = {
  name: 'ruoc-dau.mp4',
  mimeType: 'video/mp4',
  buffer: readVideoWithLocation('mp4'),
};

/** Records an animated canvas. As in any streamed recording, the file's header has no duration. */
async function recordVideo(page) {
  const bytes = await page.evaluate(
    async ([width, frameCount]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height: width });
      const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
      const chunks = [];
      recorder.addEventListener('dataavailable', event => chunks.push(event.data));
      recorder.start(100);
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        canvas.getContext('2d').fillRect(frameIndex, 0, 1, width);
        await new Promise(requestAnimationFrame);
      }
      recorder.stop();
      await new Promise(resolve => recorder.addEventListener('stop', resolve));
      return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
    },
    [VIDEO_WIDTH, FRAME_COUNT],
  );
  return { name: 'ruoc-dau.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}

async function expectPlaybackToEnd(video) {
  await expect(video).toHaveJSProperty('videoWidth', VIDEO_WIDTH);
  await expect(video).toHaveJSProperty('ended', true);
}

async function expectNoLocation(video) {
  const response = await fetch(await video.evaluate(element => element.currentSrc));
  expect(await response.text()).not.toContain(LONGITUDE);
}

/** Resolves to the player that shows the posted video. */
async function postAndOpenVideo(page, file) {
  await pressButton(page, 'Chia sẻ chuyện cưới của bạn…');
  await pressButton(page, 'Thêm ảnh, video');
  await chooseFiles(page, () => pressButton(page, 'Chọn từ thư viện'), file);
  await pressButton(page, 'Đăng');
  await pressButton(page, 'Xem video 1');
  return page.locator('video');
}

test('a video in a post plays in the viewer', async ({ openApp }) => {
  const page = await openApp(await createAccount());

  await expectPlaybackToEnd(await postAndOpenVideo(page, await recordVideo(page)));
});

test('a video in a post plays without its location', async ({ openApp }) => {
  const video = await postAndOpenVideo(await openApp(await createAccount()), FILE_WITH_LOCATION);

  await expectPlaybackToEnd(video);
  await expectNoLocation(video);
});

test.describe('a guest’s video', () => {
  let wedding, page;

  test.beforeEach(async ({ openBrowser }) => {
    wedding = await createPublishedWedding();
    const { owner, projectId, url } = wedding;
    const project = await getProject(createServerContext(), projectId);
    await editWedding(wedding, buildUpdate('projects', project, { photoAudience: 'guests' }));
    await owner.call('invitation.updateSettings', {
      projectId,
      settings: { allowsGuestUploads: true },
    });
    page = await openBrowser();
    await page.goto(url);
  });

  async function uploadAndOpenVideo(file) {
    await fillField(page, 'Người gửi ảnh', 'Bác Hùng');
    await chooseFiles(page, () => pressButton(page, 'Gửi ảnh, video'), file);
    await expect(page.getByRole('listitem')).toContainText('Đã gửi, chờ');
    await approveGuestUploads(wedding);
    await page.reload();
    await page.getByRole('link', { name: 'Xem video 1' }).click();
    return page.locator('video');
  }

  test('plays on the invitation once it is approved', async () => {
    await expectPlaybackToEnd(await uploadAndOpenVideo(await recordVideo(page)));
  });

  test('plays without its location', async () => {
    const video = await uploadAndOpenVideo(FILE_WITH_LOCATION);

    await expectPlaybackToEnd(video);
    await expectNoLocation(video);
  });
});
