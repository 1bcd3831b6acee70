import { AppError } from '../../../src/domain/errors';
import { ALBUM_LIMITS, getWeddingAlbum } from '../../../src/domain/media/album';
import type { MediaView } from '../../../src/domain/media/media';
import type { Project } from '../../../src/domain/project/collections';
import type { ServerContext } from '../core/context';
import { countDocuments } from '../core/documents';
import { addAlbumItems, assertAlbumHasRoom, listAlbumItems, queryAlbumItems } from './albumItems';
import { getMediaViews } from './views';

type GuestMedia = { projectId: string; uploaderId: string; uploaderName: string; mediaId: string };

export async function assertGuestUploadAllowed(
  context: ServerContext,
  projectId: string,
  uploaderId: string,
): Promise<void> {
  const albumId = getWeddingAlbum(projectId).id;
  const [ownCount] = await Promise.all([
    countDocuments(queryAlbumItems(context, albumId).where('uploaderId', '==', uploaderId)),
    assertAlbumHasRoom(context, albumId, 1),
  ]);
  if (ownCount >= ALBUM_LIMITS.itemsPerGuest) {
    throw new AppError('tooManyMedia', { limit: ALBUM_LIMITS.itemsPerGuest });
  }
}

/** Puts a guest's confirmed upload into the wedding album, where it awaits the couple's approval. */
export async function addGuestMedia(
  context: ServerContext,
  { projectId, uploaderId, uploaderName, mediaId }: GuestMedia,
): Promise<void> {
  await assertGuestUploadAllowed(context, projectId, uploaderId);
  await addAlbumItems(context, {
    albumId: getWeddingAlbum(projectId).id,
    uploaderId,
    guestName: uploaderName,
    isApproved: false,
    mediaIds: [mediaId],
  });
}

/** The newest approved items of the wedding album, if `photoAudience` includes guests. */
export async function listGuestVisibleMedia(
  context: ServerContext,
  project: Pick<Project, 'id' | 'photoAudience'>,
  limit: number,
): Promise<MediaView[]> {
  if (project.photoAudience !== 'public' && project.photoAudience !== 'guests') {
    return [];
  }
  return getMediaViews(
    context,
    await listAlbumItems(context, {
      albumIds: [getWeddingAlbum(project.id).id],
      isApproved: true,
      limit,
    }),
  );
}
