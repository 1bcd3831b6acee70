import { HOUR_MS } from '../../../src/domain/dates';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { deleteMedia } from './deletion';
import { confirmUpload, requireOwnUpload, startUpload } from './uploads';

const UPLOADS_PER_USER = { name: 'upload', maxCount: 1_000, windowMs: HOUR_MS };

export const startUserUpload: Handler<'media.startUpload'> = async (context, request) => {
  await consumeRateLimit(context, UPLOADS_PER_USER, context.user.id);
  return startUpload(context, context.user.id, request);
};

export const confirmUserUpload: Handler<'media.confirmUpload'> = async (context, { mediaId }) => {
  await confirmUpload(context, context.user.id, mediaId);
};

export const discardUserUpload: Handler<'media.discardUpload'> = async (context, { mediaId }) => {
  const record = await requireOwnUpload(context, context.user.id, mediaId);
  if (record.ownerPath === null) {
    await deleteMedia(context, [record]);
  }
};
