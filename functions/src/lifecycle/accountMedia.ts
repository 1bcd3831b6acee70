import { uniqBy } from 'es-toolkit';
import { isCouple } from '../../../src/domain/project/permissions';
import type { ServerContext } from '../core/context';
import { parseDocuments } from '../core/documents';
import { listOwnerAlbums } from '../media/albumAccess';
import { listMediaUnder } from '../media/attachments';
import { mediaRecordSchema, type MediaRecord } from '../media/mediaRecord';
import { listUserProjects } from '../project/listUserProjects';

/** The user's uploads, and all media of their own weddings, which deleting the account can delete too. */
export async function listAccountMedia(
  context: ServerContext,
  userId: string,
): Promise<MediaRecord[]> {
  const [uploads, projects] = await Promise.all([
    context.db
      .collection('media')
      .where('uploaderId', '==', userId)
      .where('status', '==', 'ready')
      .get(),
    listUserProjects(context, userId),
  ]);
  const projectMedia = await Promise.all(
    projects
      .filter(project => isCouple(project.members[userId]))
      .map(project => listProjectMedia(context, project.id)),
  );
  return uniqBy(
    [...parseDocuments(uploads, mediaRecordSchema), ...projectMedia.flat()],
    ({ id }) => id,
  );
}

async function listProjectMedia(context: ServerContext, projectId: string): Promise<MediaRecord[]> {
  const albums = await listOwnerAlbums(context, { ownerType: 'project', ownerId: projectId });
  const ownerPaths = [`projects/${projectId}`, ...albums.map(({ id }) => `albums/${id}`)];
  return (await Promise.all(ownerPaths.map(path => listMediaUnder(context, path)))).flat();
}
