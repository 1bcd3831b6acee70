import { chunk } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';
import { DAY_MS } from '../../../src/domain/dates';
import { requireService, type ServerContext } from '../core/context';
import { parseDocuments } from '../core/documents';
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

export async function sweepAbandonedMedia(context: ServerContext): Promise<void> {
  const snapshot = await context.db
    .collection('media')
    .where('ownerPath', '==', null)
    .where('createdAt', '<', context.now - UNATTACHED_LIFETIME_MS)
    .limit(SWEEP_BATCH_SIZE)
    .get();
  await deleteMedia(context, parseDocuments(snapshot, mediaRecordSchema));
}

async function deleteFile(context: ServerContext, record: MediaRecord): Promise<void> {
  const reference = context.db.doc(`media/${record.id}`);
  try {
    const storage = requireService(context, 'media');
    await Promise.all([
      storage.deleteObject(record.id),
      storage.deleteObject(getPreviewObjectId(record)),
    ]);
    await reference.delete();
  } catch (error) {
    warn(`Deleting media ${record.id} failed; the next sweep retries`, error);
    await reference.set({
      ...record,
      status: 'deleting',
      ownerPath: null,
      uploaderId: '',
      createdAt: 0,
    });
  }
}
