import { chunk } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';
import { DAY_MS } from '../../../src/domain/dates';
import type { MediaRef } from '../../../src/domain/media/media';
import { requireService, type ServerContext } from '../core/context';
import { getDocumentsById, parseDocuments } from '../core/documents';
import { getPreviewObjectId, mediaRecordSchema, type MediaRecord } from './mediaRecord';

const CONCURRENT_DELETIONS = 25;
const SWEEP_BATCH_SIZE = 2_000;
/** Long enough for a draft to be finished on another day. */
const UNATTACHED_LIFETIME_MS = 7 * DAY_MS;

/** Does not fail while the store is down: `sweepAbandonedMedia` deletes what is left. */
export async function deleteMedia(context: ServerContext, records: MediaRecord[]): Promise<void> {
  for (const batch of chunk(records, CONCURRENT_DELETIONS)) {
    await Promise.all(batch.map(record => deleteFile(context, record)));
  }
}

export async function deleteMediaByIds(context: ServerContext, mediaIds: string[]): Promise<void> {
  await deleteMedia(context, await getMediaRecords(context, mediaIds));
}

export async function sweepAbandonedMedia(context: ServerContext): Promise<void> {
  const snapshot = await context.db
    .collection('media')
    .where('ownerPath', '==', null)
    .where('createdAt', '<', context.now - UNATTACHED_LIFETIME_MS)
    .limit(SWEEP_BATCH_SIZE)
    .get();
  await deleteMedia(context, parseDocuments(snapshot, mediaRecordSchema));
}

/** A held file outlasts its deletion until it is released, so that moderators can review a report. */
export async function setMediaHeld(
  context: ServerContext,
  media: MediaRef[],
  isHeld: boolean,
): Promise<void> {
  const records = (
    await getMediaRecords(
      context,
      media.map(({ id }) => id),
    )
  ).map(record => ({ ...record, isHeld }));
  await Promise.all(records.map(({ id }) => context.db.doc(`media/${id}`).update({ isHeld })));
  await deleteMedia(
    context,
    records.filter(record => record.status === 'deleting'),
  );
}

export async function getMediaRecords(
  { db }: ServerContext,
  mediaIds: string[],
): Promise<MediaRecord[]> {
  return [...(await getDocumentsById(db, 'media', mediaIds, mediaRecordSchema)).values()];
}

async function deleteFile(context: ServerContext, record: MediaRecord): Promise<void> {
  const reference = context.db.doc(`media/${record.id}`);
  if (!record.isHeld && (await tryDeleteObjects(context, record))) {
    await reference.delete();
  } else {
    // Unattached and old, so every sweep tries again.
    await reference.set({
      ...record,
      status: 'deleting',
      ownerPath: null,
      uploaderId: '',
      createdAt: 0,
    });
  }
}

async function tryDeleteObjects(context: ServerContext, record: MediaRecord): Promise<boolean> {
  try {
    const storage = requireService(context, 'media');
    await Promise.all([
      storage.deleteObject(record.id),
      storage.deleteObject(getPreviewObjectId(record)),
    ]);
    return true;
  } catch (error) {
    warn(`Deleting the objects of media ${record.id} failed`, error);
    return false;
  }
}
