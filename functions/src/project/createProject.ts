import { applyMutations } from '../../../src/domain/edits/applyMutations';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { AppError } from '../../../src/domain/errors';
import { MAX_OWNED_PROJECTS } from '../../../src/domain/project/operations';
import type { Member } from '../../../src/domain/project/project';
import type { Handler } from '../core/serverArea';
import { getProject } from './access';
import { changeProject, createServerStamp } from './changeProject';

const DEFAULT_RECEPTION_TIME = '11:00';

/** Creates the project with its first reception. A retry with the same id changes nothing. */
export const createProject: Handler<'project.create'> = async (
  context,
  { projectId, receptionTitle, ...fields },
) => {
  const { db, user } = context;
  const ownedProjects = await db
    .collection('projects')
    .where('ownerId', '==', user.id)
    .count()
    .get();
  const owner: Member = {
    role: 'owner',
    hasMoneyGrant: true,
    displayName: user.displayName,
    invitedBy: null,
  };
  const mutations = [
    buildCreate(
      'projects',
      {
        ...fields,
        photoAudience: user.settings.photoAudience,
        ownerId: user.id,
        memberIds: [user.id],
        members: { [user.id]: owner },
      },
      projectId,
    ),
    buildCreate('ceremonies', {
      type: 'reception',
      title: receptionTitle,
      date: fields.weddingDate,
      time: DEFAULT_RECEPTION_TIME,
    }),
  ];
  const stamp = createServerStamp(context, user.id);

  return db.runTransaction(async transaction => {
    const existing = await getProject(context, projectId, transaction);
    if (existing?.ownerId === user.id) {
      return { records: [{ collection: 'projects', record: existing }] };
    }
    if (existing) {
      throw new AppError('forbidden');
    }
    if (ownedProjects.data().count >= MAX_OWNED_PROJECTS) {
      throw new AppError('limitReached', { limit: MAX_OWNED_PROJECTS });
    }
    return changeProject(context, transaction, projectId, draft =>
      applyMutations(draft, mutations, stamp),
    );
  });
};
