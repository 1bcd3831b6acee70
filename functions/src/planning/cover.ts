import { applyMutations } from '../../../src/domain/edits/applyMutations';
import { buildUpdate } from '../../../src/domain/edits/mutations';
import type { Handler } from '../core/serverArea';
import { setAttachedMedia } from '../media/attachments';
import { COUPLE_EDIT, requireProject } from '../project/access';
import { changeProject, createServerStamp } from '../project/changeProject';

export const setCover: Handler<'project.setCover'> = async (context, { projectId, mediaId }) => {
  const { db, user } = context;
  await requireProject(context, projectId, COUPLE_EDIT);
  await setAttachedMedia(context, {
    ownerPath: `projects/${projectId}/cover`,
    uploaderId: user.id,
    mediaIds: mediaId ? [mediaId] : [],
    kinds: ['photo'],
  });
  const stamp = createServerStamp(context, user.id);

  return db.runTransaction(async transaction => {
    const project = await requireProject(context, projectId, COUPLE_EDIT, transaction);
    return changeProject(context, transaction, projectId, draft =>
      applyMutations(draft, [buildUpdate('projects', project, { coverMediaId: mediaId })], stamp),
    );
  });
};
