import { chunk, orderBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '../../../src/domain/errors';
import { ALBUM_LIMITS } from '../../../src/domain/media/album';
import { mediaRefSchema } from '../../../src/domain/media/media';
import { idSchema } from '../../../src/domain/schemas';
import type { ServerContext } from '../core/context';
import {
  countDocuments,
  deleteDocuments,
  getDocumentsById,
  MAX_IN_VALUES,
  parseDocuments,
} from '../core/documents';
import { attachMedia } from './attachments';
import { deleteMediaByIds } from './deletion';

/** `albumItems/{mediaId}`. */
export const albumItemSchema = mediaRefSchema.extend({
  albumId: idSchema,
  uploaderId: z.string(),
  /** Empty unless a guest sent the file from the invitation. */
  guestName: z.string(),
  isApproved: z.boolean(),
  /** Unique, and in order of upload. */
  sortKey: z.string(),
});

export type AlbumItem = z.infer<typeof albumItemSchema>;
type NewItems = Pick<AlbumItem, 'albumId' | 'uploaderId' | 'guestName' | 'isApproved'> & {
  mediaIds: string[];
};

export function queryAlbumItems({ db }: ServerContext, albumId: string): Query {
  return db.collection('albumItems').where('albumId', '==', albumId);
}

/** Newest first. `cursor` is the `sortKey` of the last item already shown. */
export async function listAlbumItems(
  { db }: ServerContext,
  {
    albumIds,
    isApproved,
    limit,
    cursor,
  }: { albumIds: string[]; isApproved: boolean; limit: number; cursor?: string | null },
): Promise<AlbumItem[]> {
  const snapshots = await Promise.all(
    chunk(albumIds, MAX_IN_VALUES).map(ids => {
      const query = db
        .collection('albumItems')
        .where('albumId', 'in', ids)
        .where('isApproved', '==', isApproved)
        .orderBy('sortKey', 'desc')
        .limit(limit);
      return (cursor ? query.startAfter(cursor) : query).get();
    }),
  );
  return orderBy(
    snapshots.flatMap(snapshot => parseDocuments(snapshot, albumItemSchema)),
    ['sortKey'],
    ['desc'],
  ).slice(0, limit);
}

export async function assertAlbumHasRoom(
  context: ServerContext,
  albumId: string,
  addedCount: number,
): Promise<void> {
  if (
    (await countDocuments(queryAlbumItems(context, albumId))) + addedCount >
    ALBUM_LIMITS.itemsPerAlbum
  ) {
    throw new AppError('tooManyMedia', { limit: ALBUM_LIMITS.itemsPerAlbum });
  }
}

/** Items that are already in the album stay as they are, so a retry does not undo an approval. */
export async function addAlbumItems(
  context: ServerContext,
  { mediaIds, ...fields }: NewItems,
): Promise<void> {
  const { db, now } = context;
  const [attached, existingItems] = await Promise.all([
    attachMedia(context, {
      ownerPath: `albums/${fields.albumId}`,
      uploaderId: fields.uploaderId,
      mediaIds,
      kinds: ['photo', 'video'],
    }),
    getDocumentsById(db, 'albumItems', mediaIds, albumItemSchema),
  ]);
  const batch = db.batch();
  attached
    .filter(media => !existingItems.has(media.id))
    .reverse()
    .forEach((media, index) => {
      const item: AlbumItem = { ...media, ...fields, sortKey: `${now + index}_${media.id}` };
      batch.set(db.doc(`albumItems/${media.id}`), item);
    });
  await batch.commit();
}

/** Deletes the matching album items and their stored files. */
export async function deleteAlbumItems(context: ServerContext, items: Query): Promise<void> {
  await deleteMediaByIds(
    context,
    (await items.select().get()).docs.map(({ id }) => id),
  );
  await deleteDocuments(items);
}
