import type { Query } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import {
  ALBUM_LIMITS,
  albumFieldsSchema,
  parseWeddingAlbumId,
  type AlbumOwner,
} from '../../../src/domain/media/album';
import type { OperationContext, ServerContext } from '../core/context';
import { parseDocuments, updateDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import {
  canRemoveItem,
  getOwnerAccess,
  listOwnerAlbums,
  requireAlbum,
  type AccessibleAlbum,
} from './albumAccess';
import {
  addAlbumItems,
  albumItemSchema,
  assertAlbumHasRoom,
  deleteAlbumItems,
  queryAlbumItems,
} from './albumItems';

export const saveAlbum: Handler<'album.save'> = async (context, { albumId, ...album }) => {
  const reference = context.db.doc(`albums/${albumId}`);
  const [access, albums, existing] = await Promise.all([
    getOwnerAccess(context, album),
    listOwnerAlbums(context, album),
    reference.get(),
  ]);
  const hasOtherOwner = existing.exists && !albums.some(({ id }) => id === albumId);
  if (!access.canManage || hasOtherOwner || parseWeddingAlbumId(albumId)) {
    throw new AppError('forbidden');
  }
  if (existing.exists) {
    await reference.update(albumFieldsSchema.parse(album));
    return;
  }
  if (albums.length >= ALBUM_LIMITS.albumsPerOwner) {
    throw new AppError('limitReached', { limit: ALBUM_LIMITS.albumsPerOwner });
  }
  await reference.create({ ...album, createdAt: context.now });
};

export const deleteAlbum: Handler<'album.delete'> = async (context, { albumId }) => {
  const album = await requireAlbum(context, albumId, 'canManage');
  if (parseWeddingAlbumId(albumId)) {
    throw new AppError('forbidden');
  }
  await removeMatchingItems(context, album, queryAlbumItems(context, albumId));
  await context.db.doc(`albums/${albumId}`).delete();
};

export const addItems: Handler<'album.addItems'> = async (context, { albumId, mediaIds }) => {
  await requireAlbum(context, albumId, 'canAdd');
  await assertAlbumHasRoom(context, albumId, mediaIds.length);
  await addAlbumItems(context, {
    albumId,
    mediaIds,
    uploaderId: context.user.id,
    guestName: '',
    isApproved: true,
  });
};

export const approveItems: Handler<'album.approveItems'> = async (
  context,
  { albumId, mediaIds },
) => {
  await requireAlbum(context, albumId, 'canManage');
  await updateDocuments(queryAlbumItems(context, albumId).where('id', 'in', mediaIds), {
    isApproved: true,
  });
};

export const removeItems: Handler<'album.removeItems'> = async (context, { albumId, mediaIds }) => {
  await removeMatchingItems(
    context,
    await requireAlbum(context, albumId),
    queryAlbumItems(context, albumId).where('id', 'in', mediaIds),
  );
};

/** Deletes all albums of a project, a user or a couple space, with their files. */
export async function deleteOwnerAlbums(context: ServerContext, owner: AlbumOwner): Promise<void> {
  for (const { id } of await listOwnerAlbums(context, owner)) {
    await deleteAlbumItems(context, queryAlbumItems(context, id));
    await context.db.doc(`albums/${id}`).delete();
  }
}

async function removeMatchingItems(
  context: OperationContext,
  album: AccessibleAlbum,
  query: Query,
): Promise<void> {
  const items = parseDocuments(await query.get(), albumItemSchema);
  if (!items.every(item => canRemoveItem(album, item, context.user.id))) {
    throw new AppError('mediaOfOtherPerson');
  }
  await deleteAlbumItems(context, query);
}
