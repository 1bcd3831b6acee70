import { noop } from 'es-toolkit';
import type { Services } from '../../context/ServicesContext';
import { AppError } from '../../domain/errors';
import { MEDIA_LIMITS } from '../../domain/media/media';
import type { LocalMedia } from '../../services/Device';

type UploadJob = { mediaId: string; file: LocalMedia; onProgress(fraction: number): void };

/** Compresses a photo, gets tickets, transfers the bytes and has the server confirm them. */
export async function uploadMedia(
  { api, device, mediaStore }: Services,
  { mediaId, file, onProgress }: UploadJob,
): Promise<void> {
  if (!mediaStore) {
    throw new AppError('serviceUnavailable');
  }
  const resizePhoto = (photo: LocalMedia, maxEdgePixels: number): Promise<LocalMedia> =>
    device
      .resizePhoto(photo, maxEdgePixels)
      .catch(() => Promise.reject(new AppError('unsupportedMedia')));

  const isPhoto = file.kind === 'photo';
  const original = isPhoto ? await resizePhoto(file, MEDIA_LIMITS.photoEdgePixels) : file;
  const preview = isPhoto ? await resizePhoto(original, MEDIA_LIMITS.previewEdgePixels) : null;

  const { kind, mimeType, byteSize, width, height, durationSeconds } = original;
  const tickets = await api.callOperation('media.startUpload', {
    id: mediaId,
    kind,
    mimeType,
    byteSize,
    width,
    height,
    durationSeconds,
    hasPreview: isPhoto,
  });
  try {
    await Promise.all([
      mediaStore.upload({ ...original, ticket: tickets.original }, onProgress),
      preview &&
        tickets.preview &&
        mediaStore.upload({ ...preview, ticket: tickets.preview }, noop),
    ]);
  } catch {
    throw new AppError('uploadFailed');
  }
  await api.callOperation('media.confirmUpload', { mediaId });
}
