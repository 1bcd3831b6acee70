import { createAccount } from '../../../dev/sample/accounts';
import { uploadPhoto } from '../../../dev/sample/photos';
import { createServerContext } from '../../../dev/serverContext';
import { deleteMediaUnder, setAttachedMedia } from '../../../functions/src/media/attachments';
import { sweepAbandonedMedia } from '../../../functions/src/media/deletion';
import { DAY_MS } from '../../../src/domain/dates';
import { createId } from '../../../src/domain/ids';
import { MEDIA_LIMITS } from '../../../src/domain/media/media';
import { getRefusalCode } from '../../support/refusals';
import { isObjectStored } from '../../support/storedData';

jest.mock('firebase-functions/logger');

const VIDEO = {
  kind: 'video',
  mimeType: 'video/mp4',
  byteSize: MEDIA_LIMITS.maxBytes.video,
  durationSeconds: 180,
  width: 1,
  height: 1,
  hasPreview: false,
};
let uploader;

beforeEach(async () => {
  uploader = await createAccount();
});

function attachPhotos(mediaIds, uploaderId = uploader.id) {
  return setAttachedMedia(createServerContext(), {
    ownerPath: `users/${uploader.id}/cover`,
    uploaderId,
    mediaIds,
    kinds: ['photo'],
  });
}

test.each([
  ['at both limits', {}, null],
  ['over 100 MB', { byteSize: VIDEO.byteSize + 1 }, 'mediaTooLarge'],
  ['over 3 minutes', { durationSeconds: 181 }, 'videoTooLong'],
  ['of an unsafe type', { mimeType: 'text/html' }, 'unsupportedMedia'],
])('a ticket for a video %s', async (_description, fields, expected) => {
  expect(
    await getRefusalCode(
      uploader.call('media.startUpload', { ...VIDEO, id: createId(), ...fields }),
    ),
  ).toBe(expected);
});

test('an upload that never arrived cannot be confirmed', async () => {
  const { id } = await uploader.call('media.startUpload', { ...VIDEO, id: createId() });

  await expect(uploader.call('media.confirmUpload', { mediaId: id })).rejects.toThrow(
    'uploadFailed',
  );
});

test('uploading is unavailable without a media service', async () => {
  await expect(
    uploader.call('media.startUpload', { ...VIDEO, id: createId() }, { services: {} }),
  ).rejects.toThrow('serviceUnavailable');
});

test('a confirmed upload gets no second ticket', async () => {
  await expect(
    uploader.call('media.startUpload', { ...VIDEO, id: await uploadPhoto(uploader) }),
  ).rejects.toThrow('forbidden');
});

test('another user cannot attach an upload', async () => {
  await expect(attachPhotos([await uploadPhoto(uploader)], 'otherUser')).rejects.toThrow(
    'uploadFailed',
  );
});

test('replacing a photo deletes the stored file and its preview', async () => {
  const [oldId, newId] = await Promise.all([uploadPhoto(uploader), uploadPhoto(uploader)]);
  await attachPhotos([oldId]);

  await attachPhotos([newId]);

  expect(await Promise.all([oldId, `${oldId}.preview`, newId].map(isObjectStored))).toEqual([
    false,
    false,
    true,
  ]);
});

test('the sweep deletes an abandoned upload and keeps an attached one', async () => {
  const [abandonedId, attachedId] = await Promise.all([
    uploadPhoto(uploader),
    uploadPhoto(uploader),
  ]);
  await attachPhotos([attachedId]);

  await sweepAbandonedMedia(createServerContext({ now: Date.now() + 8 * DAY_MS }));

  expect(await Promise.all([abandonedId, attachedId].map(isObjectStored))).toEqual([false, true]);
});

test('a deletion that failed while the store was down is finished by the sweep', async () => {
  const mediaId = await uploadPhoto(uploader);
  await attachPhotos([mediaId]);
  await deleteMediaUnder(createServerContext({ services: {} }), `users/${uploader.id}`);
  expect(await isObjectStored(mediaId)).toBe(true);

  await sweepAbandonedMedia(createServerContext());

  expect(await isObjectStored(mediaId)).toBe(false);
});
