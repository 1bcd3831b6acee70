import { HOUR_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { MEDIA_LIMITS, mediaRefSchema, type MediaRef } from '../../../src/domain/media/media';
import {
  assertUploadAllowed,
  PREVIEW_MIME_TYPE,
  type UploadRequest,
  type UploadTickets,
} from '../../../src/domain/media/upload';
import { requireService, type ServerContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { getPreviewObjectId, mediaRecordSchema, type MediaRecord } from './mediaRecord';

const TICKET_LIFETIME_MS = HOUR_MS;

export async function startUpload(
  context: ServerContext,
  uploaderId: string,
  request: UploadRequest,
): Promise<UploadTickets> {
  const storage = requireService(context, 'media');
  assertUploadAllowed(request);

  const reference = context.db.doc(`media/${request.id}`);
  const record = mediaRecordSchema.parse({
    ...request,
    uploaderId,
    status: 'uploading',
    ownerPath: null,
    createdAt: context.now,
  });
  await context.db.runTransaction(async transaction => {
    const existing = parseDocument(await transaction.get(reference), mediaRecordSchema);
    if (existing && (existing.uploaderId !== uploaderId || existing.status !== 'uploading')) {
      throw new AppError('forbidden');
    }
    transaction.set(reference, record);
  });

  const expiresAt = context.now + TICKET_LIFETIME_MS;
  const [original, preview] = await Promise.all([
    storage.createUploadTicket({
      objectId: record.id,
      mimeType: record.mimeType,
      maxBytes: MEDIA_LIMITS.maxBytes[record.kind],
      expiresAt,
    }),
    record.hasPreview
      ? storage.createUploadTicket({
          objectId: getPreviewObjectId(record),
          mimeType: PREVIEW_MIME_TYPE,
          maxBytes: MEDIA_LIMITS.previewBytes,
          expiresAt,
        })
      : null,
  ]);
  return { id: record.id, original, preview };
}

/** Checks what arrived in the store against the limits, and marks the upload ready to attach. */
export async function confirmUpload(
  context: ServerContext,
  uploaderId: string,
  mediaId: string,
): Promise<MediaRef> {
  const storage = requireService(context, 'media');
  const record = await requireOwnUpload(context, uploaderId, mediaId);
  const [original, preview] = await Promise.all([
    storage.getObjectInfo(record.id),
    storage.getObjectInfo(getPreviewObjectId(record)),
  ]);
  if (!original || !preview) {
    throw new AppError('uploadFailed');
  }
  assertUploadAllowed({ ...original, kind: record.kind, durationSeconds: 0 });
  await context.db.doc(`media/${mediaId}`).update({ status: 'ready' });
  return mediaRefSchema.parse(record);
}

export async function requireOwnUpload(
  { db }: ServerContext,
  uploaderId: string,
  mediaId: string,
): Promise<MediaRecord> {
  const record = parseDocument(await db.doc(`media/${mediaId}`).get(), mediaRecordSchema);
  if (record?.uploaderId !== uploaderId || record.status === 'deleting') {
    throw new AppError('notFound');
  }
  return record;
}
