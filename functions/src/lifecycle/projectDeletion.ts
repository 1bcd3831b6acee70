import { AppError } from '../../../src/domain/errors';
import { areaHooks } from '../areas';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/serverArea';
import { getProject } from '../project/access';
import { deleteDocumentTree } from '../media/documentTree';

export const deleteOwnProject: Handler<'project.delete'> = async (context, { projectId }) => {
  const project = await getProject(context, projectId);
  if (project?.ownerId !== context.user.id) {
    throw new AppError(project?.members[context.user.id] ? 'forbidden' : 'notFound');
  }
  await deleteProject(context, projectId);
};

/** Removes the members first, which ends all access and marks the project for `resumeProjectDeletions`. */
export async function deleteProject(context: ServerContext, projectId: string): Promise<void> {
  const reference = context.db.doc(`projects/${projectId}`);
  await reference.update({ members: {}, memberIds: [] });

  await Promise.all(areaHooks.map(area => area.deleteProjectData?.(context, projectId)));
  await deleteDocumentTree(context, reference.path);
}

export async function resumeProjectDeletions(context: ServerContext): Promise<void> {
  const interrupted = await context.db.collection('projects').where('memberIds', '==', []).get();
  for (const project of interrupted.docs) {
    await deleteProject(context, project.id);
  }
}
