import { AppError } from '../../../src/domain/errors';
import {
  ALBUM_LIMITS,
  type Album,
  type AlbumAccess,
  type AlbumItemView,
  type AlbumOwner,
  type AlbumView,
} from '../../../src/domain/media/album';
import { COLLECTIONS } from '../../../src/domain/project/collections';
import { isCouple } from '../../../src/domain/project/permissions';
import type { OperationContext } from '../core/context';
import { countDocuments, parseDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import {
  canRemoveItem,
  getOwnerAccess,
  listOwnerAlbums,
  requireAlbum,
  type AccessibleAlbum,
} from './albumAccess';
import { listAlbumItems, queryAlbumItems, type AlbumItem } from './albumItems';
import { getMediaView } from './views';

const PAGE_SIZE = ALBUM_LIMITS.itemsPerUpload;

export const listAlbums: Handler<'album.list'> = async (context, owner) => {
  const { albums, ...access } = await listVisibleAlbums(context, owner);
  return {
    ...access,
    albums: await Promise.all(albums.map(album => toAlbumView(context, { ...album, ...access }))),
  };
};

export const getAlbum: Handler<'album.get'> = async (context, { albumId }) =>
  toAlbumView(context, await requireAlbum(context, albumId));

export const listItems: Handler<'album.listItems'> = async (
  context,
  { albumId, isApproved, cursor },
) => {
  const album = await requireAlbum(context, albumId, isApproved ? undefined : 'canManage');
  const items = await listAlbumItems(context, {
    albumIds: [albumId],
    isApproved,
    cursor,
    limit: PAGE_SIZE,
  });
  return toItemPage(context, items, item => ({
    guestName: album.canAdd ? item.guestName : '',
    canRemove: canRemoveItem(album, item, context.user.id),
  }));
};

export const listProfileItems: Handler<'album.listProfileItems'> = async (
  context,
  { userId, cursor },
) => {
  const profileOwner: AlbumOwner = { ownerType: 'user', ownerId: userId };
  const [access, ownAlbums, publicProjects] = await Promise.all([
    getOwnerAccess(context, profileOwner),
    listOwnerAlbums(context, profileOwner),
    context.db
      .collection('projects')
      .where('memberIds', 'array-contains', userId)
      .where('photoAudience', '==', 'public')
      .get(),
  ]);
  if (!access.canViewAlbum({ audience: 'public' })) {
    throw new AppError('notFound');
  }
  const weddings = parseDocuments(publicProjects, COLLECTIONS.projects.entity).filter(project =>
    isCouple(project.members[userId]),
  );
  const weddingResults = await Promise.all(
    weddings.map(({ id }) => listVisibleAlbums(context, { ownerType: 'project', ownerId: id })),
  );
  const albums = [
    ...ownAlbums.filter(access.canViewAlbum),
    ...weddingResults.flatMap(result => result.albums),
  ];

  const items = await listAlbumItems(context, {
    albumIds: albums.map(({ id }) => id),
    isApproved: true,
    cursor,
    limit: PAGE_SIZE,
  });
  return toItemPage(context, items, () => ({ guestName: '', canRemove: false }));
};

async function listVisibleAlbums(
  context: OperationContext,
  owner: AlbumOwner,
): Promise<AlbumAccess & { albums: Album[] }> {
  const [{ canViewAlbum, ...access }, albums] = await Promise.all([
    getOwnerAccess(context, owner),
    listOwnerAlbums(context, owner),
  ]);
  return { ...access, albums: albums.filter(canViewAlbum) };
}

async function toAlbumView(context: OperationContext, album: AccessibleAlbum): Promise<AlbumView> {
  const countItems = (isApproved: boolean): Promise<number> =>
    countDocuments(queryAlbumItems(context, album.id).where('isApproved', '==', isApproved));
  const [latestItems, itemCount, pendingCount] = await Promise.all([
    listAlbumItems(context, { albumIds: [album.id], isApproved: true, limit: 3 }),
    countItems(true),
    album.canManage ? countItems(false) : 0,
  ]);
  const cover = await getMediaView(
    context,
    latestItems.find(item => item.kind === 'photo') ?? null,
  );
  return { ...album, coverUrl: cover?.previewUrl ?? null, itemCount, pendingCount };
}

async function toItemPage(
  context: OperationContext,
  items: AlbumItem[],
  getViewerFields: (item: AlbumItem) => Pick<AlbumItemView, 'guestName' | 'canRemove'>,
): Promise<{ items: AlbumItemView[]; nextCursor: string | null }> {
  const views = await Promise.all(
    items.map(async item => {
      const view = await getMediaView(context, item);
      return view ? [{ ...view, ...getViewerFields(item) }] : [];
    }),
  );
  return { items: views.flat(), nextCursor: items[PAGE_SIZE - 1]?.sortKey ?? null };
}
