import { COLLECTIONS, type Project } from '../../../src/domain/project/collections';
import type { ServerContext } from '../core/context';
import { parseDocuments } from '../core/documents';

export async function listUserProjects({ db }: ServerContext, userId: string): Promise<Project[]> {
  return parseDocuments(
    await db.collection('projects').where('memberIds', 'array-contains', userId).get(),
    COLLECTIONS.projects.entity,
  );
}
