import { HOUR_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { ALBUM_LIMITS, getWeddingAlbum } from '../../../src/domain/media/album';
import type { UploadRequest, UploadTickets } from '../../../src/domain/media/upload';
import type { ServerContext } from '../core/context';
import { consumeRateLimit } from '../core/rateLimit';
import { addGuestMedia, assertGuestUploadAllowed } from '../media/guestMedia';
import { confirmUpload, startUpload } from '../media/uploads';
import { notifyCouple, type Visit } from './visit';

// The album's limits count finished uploads; these also bound the ones that are never confirmed.
const TICKETS_PER_DEVICE = {
  name: 'deviceUpload',
  maxCount: 2 * ALBUM_LIMITS.itemsPerGuest,
  windowMs: HOUR_MS,
};
const TICKETS_PER_LINK = {
  name: 'linkUpload',
  maxCount: ALBUM_LIMITS.itemsPerAlbum,
  windowMs: HOUR_MS,
};

export async function startGuestUpload(
  context: ServerContext,
  visit: Visit,
  request: UploadRequest,
): Promise<UploadTickets> {
  assertUploadsEnabled(visit);
  if (request.kind === 'audio') {
    throw new AppError('unsupportedMedia');
  }
  await consumeRateLimit(context, TICKETS_PER_DEVICE, visit.deviceKey);
  await Promise.all([
    consumeRateLimit(context, TICKETS_PER_LINK, visit.token),
    assertGuestUploadAllowed(context, visit.project.id, visit.deviceKey),
  ]);
  return startUpload(context, visit.deviceKey, request);
}

export async function finishGuestUpload(
  context: ServerContext,
  visit: Visit,
  upload: { mediaId: string; uploaderName: string },
): Promise<void> {
  assertUploadsEnabled(visit);
  const projectId = visit.project.id;
  await confirmUpload(context, visit.deviceKey, upload.mediaId);
  await addGuestMedia(context, { ...upload, projectId, uploaderId: visit.deviceKey });
  await notifyCouple(context, visit, {
    kind: 'guestUpload',
    link: `/albums/${getWeddingAlbum(projectId).id}/review`,
    actorName: upload.uploaderName,
  });
}

function assertUploadsEnabled({ settings }: Visit): void {
  if (!settings.allowsGuestUploads) {
    throw new AppError('forbidden');
  }
}
