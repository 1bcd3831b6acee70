import { AppError } from '../../../src/domain/errors';
import { mediaRefSchema, type MediaKind, type MediaRef } from '../../../src/domain/media/media';
import type { ServerContext } from '../core/context';
import { parseDocument, parseDocuments } from '../core/documents';
import { deleteMedia } from './deletion';
import { mediaRecordSchema, type MediaRecord } from './mediaRecord';

type Attachment = {
  /** The path of the document that shows the files, optionally with a suffix such as `/avatar`. */
  ownerPath: string;
  uploaderId: string;
  mediaIds: string[];
  kinds: MediaKind[];
};

/**
 * Makes `mediaIds` the complete set of files of `ownerPath`, and resolves to the references to
 * store there. New ids must be confirmed uploads of `uploaderId`. Files left out are deleted.
 */
export async function setAttachedMedia(
  context: ServerContext,
  attachment: Attachment,
): Promise<MediaRef[]> {
  const attached = await attachMedia(context, attachment);
  await deleteAttachedMedia(context, attachment.ownerPath, attachment.mediaIds);
  return attached;
}

/** Like `setAttachedMedia`, but keeps the other files of `ownerPath`. */
export async function attachMedia(
  { db }: ServerContext,
  attachment: Attachment,
): Promise<MediaRef[]> {
  const references = [...new Set(attachment.mediaIds)].map(id => db.doc(`media/${id}`));
  if (references.length === 0) {
    return [];
  }
  return db.runTransaction(async transaction =>
    (await transaction.getAll(...references)).map(snapshot => {
      const record = parseDocument(snapshot, mediaRecordSchema);
      if (!record || !canAttach(record, attachment)) {
        throw new AppError('uploadFailed');
      }
      transaction.update(snapshot.ref, { ownerPath: attachment.ownerPath });
      return mediaRefSchema.parse(record);
    }),
  );
}

export async function deleteAttachedMedia(
  context: ServerContext,
  ownerPath: string,
  keptIds: string[] = [],
): Promise<void> {
  const snapshot = await context.db.collection('media').where('ownerPath', '==', ownerPath).get();
  await deleteMedia(
    context,
    parseDocuments(snapshot, mediaRecordSchema).filter(({ id }) => !keptIds.includes(id)),
  );
}

/** The files of `path` and of every path below it. */
export async function listMediaUnder({ db }: ServerContext, path: string): Promise<MediaRecord[]> {
  const media = db.collection('media');
  const snapshots = await Promise.all([
    media.where('ownerPath', '==', path).get(),
    media.where('ownerPath', '>=', `${path}/`).where('ownerPath', '<', `${path}/\uf8ff`).get(),
  ]);
  return snapshots.flatMap(snapshot => parseDocuments(snapshot, mediaRecordSchema));
}

export async function deleteMediaUnder(context: ServerContext, path: string): Promise<void> {
  await deleteMedia(context, await listMediaUnder(context, path));
}

function canAttach(record: MediaRecord, { ownerPath, uploaderId, kinds }: Attachment): boolean {
  const isOwnNewUpload = record.ownerPath === null && record.uploaderId === uploaderId;
  return (
    record.status === 'ready' &&
    kinds.includes(record.kind) &&
    (isOwnNewUpload || record.ownerPath === ownerPath)
  );
}
