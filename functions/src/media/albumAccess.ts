import { canView } from '../../../src/domain/community/visibility';
import { AppError } from '../../../src/domain/errors';
import {
  albumSchema,
  getWeddingAlbum,
  parseWeddingAlbumId,
  type Album,
  type AlbumAccess,
  type AlbumOwner,
} from '../../../src/domain/media/album';
import { canEdit, getCoupleIds, isCouple } from '../../../src/domain/project/permissions';
import { getUser } from '../account/users';
import { getGraphPair, getRelation, toRelation } from '../community/relations';
import type { OperationContext, ServerContext } from '../core/context';
import { parseDocuments, requireDocument } from '../core/documents';
import { getProject } from '../project/access';
import type { AlbumItem } from './albumItems';

export type AccessibleAlbum = Album & AlbumAccess;
type OwnerAccess = AlbumAccess & { canViewAlbum(album: Pick<Album, 'audience'>): boolean };

const createAccess = (
  isVisible: boolean,
  canAdd: boolean = false,
  canManage: boolean = false,
): OwnerAccess => ({ canAdd, canManage, canViewAlbum: () => isVisible });

export function getOwnerAccess(
  context: OperationContext,
  { ownerType, ownerId }: AlbumOwner,
): Promise<OwnerAccess> {
  const getAccess = { user: getUserAccess, project: getProjectAccess, couple: getSpaceAccess }[
    ownerType
  ];
  return getAccess(context, ownerId);
}

/** Throws `notFound` unless the caller may see the album, and `forbidden` if they lack `permission`. */
export async function requireAlbum(
  context: OperationContext,
  albumId: string,
  permission?: keyof AlbumAccess,
): Promise<AccessibleAlbum> {
  const album =
    parseWeddingAlbumId(albumId) ??
    requireDocument(await context.db.doc(`albums/${albumId}`).get(), albumSchema);
  const { canViewAlbum, ...access } = await getOwnerAccess(context, album);
  if (!canViewAlbum(album)) {
    throw new AppError('notFound');
  }
  if (permission && !access[permission]) {
    throw new AppError('forbidden');
  }
  return { ...album, ...access };
}

/** All albums of an owner, oldest first, without an access check. */
export async function listOwnerAlbums(
  { db }: ServerContext,
  { ownerType, ownerId }: AlbumOwner,
): Promise<Album[]> {
  const snapshot = await db
    .collection('albums')
    .where('ownerType', '==', ownerType)
    .where('ownerId', '==', ownerId)
    .get();
  const albums = parseDocuments(snapshot, albumSchema).sort((a, b) => a.createdAt - b.createdAt);
  return ownerType === 'project' ? [getWeddingAlbum(ownerId), ...albums] : albums;
}

/** In a couple space, neither partner can remove what the other added. */
export function canRemoveItem(album: AccessibleAlbum, item: AlbumItem, userId: string): boolean {
  return item.uploaderId === userId || (album.canManage && album.ownerType !== 'couple');
}

async function getUserAccess(context: OperationContext, userId: string): Promise<OwnerAccess> {
  const [author, [viewerGraph, graph]] = await Promise.all([
    getUser(context, userId),
    getGraphPair(context, context.user.id, userId),
  ]);
  const viewer = { id: context.user.id, ...toRelation(viewerGraph, graph) };
  const isOwn = userId === viewer.id;
  const isProfileVisible = canView(viewer, {
    author,
    audience: author?.profileAudience ?? 'onlyMe',
    isHidden: graph.isProfileHidden && !isOwn,
  });
  return {
    canAdd: isOwn,
    canManage: isOwn,
    canViewAlbum: ({ audience }) => isProfileVisible && canView(viewer, { author, audience }),
  };
}

async function getProjectAccess(
  context: OperationContext,
  projectId: string,
): Promise<OwnerAccess> {
  const project = await getProject(context, projectId);
  const member = project?.members[context.user.id];
  if (member && (isCouple(member) || project.photoAudience !== 'couple')) {
    return createAccess(true, canEdit(member, 'planning'), isCouple(member));
  }
  if (project?.photoAudience !== 'public') {
    return createAccess(false);
  }
  // The photos show both partners, so a block by either hides them.
  const visibilities = await Promise.all(
    getCoupleIds(project.members).map(async userId => {
      const [author, relation] = await Promise.all([
        getUser(context, userId),
        getRelation(context, context.user.id, userId),
      ]);
      return canView({ id: context.user.id, ...relation }, { author, audience: 'public' });
    }),
  );
  return createAccess(visibilities.length > 0 && visibilities.every(Boolean));
}

async function getSpaceAccess(
  { db, user }: OperationContext,
  spaceId: string,
): Promise<OwnerAccess> {
  const memberIds: string[] = (await db.doc(`spaces/${spaceId}`).get()).get('memberIds') ?? [];
  const isMember = memberIds.includes(user.id);
  return createAccess(isMember, isMember, isMember);
}
