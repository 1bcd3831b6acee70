import { noop } from 'es-toolkit';
import type { Services } from '../../context/ServicesContext';
import { AppError } from '../../domain/errors';
import { MEDIA_LIMITS } from '../../domain/media/media';
import { assertUploadAllowed } from '../../domain/media/upload';
import type { LocalMedia } from '../../services/Device';

type UploadJob = { mediaId: string; file: LocalMedia; onProgress(fraction: number): void };

/** Photos and videos lose their metadata, the location included, before they leave the phone. */
export function uploadMedia(services: Services, job: UploadJob): Promise<void> {
  switch (job.file.kind) {
    case 'photo':
      return uploadPhoto(services, job);
    case 'video':
      return uploadVideo(services, job);
    case 'audio':
      return transferFile(services, job);
  }
}

async function uploadPhoto(services: Services, job: UploadJob): Promise<void> {
  const resizePhoto = (photo: LocalMedia, maxEdgePixels: number): Promise<LocalMedia> =>
    services.device
      .resizePhoto(photo, maxEdgePixels)
      .catch(() => Promise.reject(new AppError('unsupportedMedia')));

  const file = await resizePhoto(job.file, MEDIA_LIMITS.photoEdgePixels);
  const preview = await resizePhoto(file, MEDIA_LIMITS.previewEdgePixels);
  await transferFile(services, { ...job, file }, preview);
}

async function uploadVideo(services: Services, job: UploadJob): Promise<void> {
  // A video past the limits is refused before it is copied.
  assertUploadAllowed(job.file);
  const file = await services.device.copyVideoWithoutMetadata(job.file);
  try {
    await transferFile(services, { ...job, file });
  } finally {
    await services.device.deleteVideoCopy(file).catch(noop);
  }
}

/** Gets tickets, transfers the bytes and has the server confirm them. */
async function transferFile(
  { api, mediaStore }: Services,
  { mediaId, file, onProgress }: UploadJob,
  preview?: LocalMedia,
): Promise<void> {
  if (!mediaStore) {
    throw new AppError('serviceUnavailable');
  }
  const { kind, mimeType, byteSize, width, height, durationSeconds } = file;
  const tickets = await api.callOperation('media.startUpload', {
    id: mediaId,
    kind,
    mimeType,
    byteSize,
    width,
    height,
    durationSeconds,
    hasPreview: preview !== undefined,
  });
  try {
    await Promise.all([
      mediaStore.upload({ ...file, ticket: tickets.original }, onProgress),
      preview &&
        tickets.preview &&
        mediaStore.upload({ ...preview, ticket: tickets.preview }, noop),
    ]);
  } catch {
    throw new AppError('uploadFailed');
  }
  await api.callOperation('media.confirmUpload', { mediaId });
}
