import { mapValues, omit } from 'es-toolkit';
import { getProjectOutcome } from '../../../src/domain/lifecycle/projectOutcome';
import { SUBCOLLECTION_NAMES, type Project } from '../../../src/domain/project/collections';
import { isCouple } from '../../../src/domain/project/permissions';
import type { Member } from '../../../src/domain/project/project';
import type { ServerContext } from '../core/context';
import { clearGiftDetails } from '../invitation/clearGiftDetails';
import { listOwnerAlbums } from '../media/albumAccess';
import { listEntities } from '../project/access';
import { changeProject } from '../project/changeProject';
import { listUserProjects } from '../project/listUserProjects';
import { deleteProject } from './projectDeletion';

/** A couple gets their whole project; another member gets only their membership. */
export async function exportUserProjects(
  context: ServerContext,
  userId: string,
): Promise<object[]> {
  return Promise.all(
    (await listUserProjects(context, userId)).map(async project => {
      const member = project.members[userId];
      const collections = await Promise.all(
        (isCouple(member) ? SUBCOLLECTION_NAMES : []).map(async name => {
          const entities = await listEntities(context, project.id, name);
          return [
            name,
            entities.map(entity => omit(entity, ['versions', 'revision', 'isDeleted'])),
          ];
        }),
      );
      return {
        id: project.id,
        title: project.title,
        weddingDate: project.weddingDate,
        role: member?.role,
        ...Object.fromEntries(collections),
        ...(isCouple(member) && {
          albums: await listOwnerAlbums(context, { ownerType: 'project', ownerId: project.id }),
        }),
      };
    }),
  );
}

export async function removeUserFromProjects(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const { db } = context;
  for (const project of await listUserProjects(context, userId)) {
    if (getProjectOutcome(project, userId).type === 'deleted') {
      await deleteProject(context, project.id);
    } else {
      // Before the membership ends, so that a resumed deletion still finds the project.
      if (isCouple(project.members[userId])) {
        await clearGiftDetails(context, project);
      }
      await db.runTransaction(transaction =>
        changeProject(context, transaction, project.id, draft => {
          const current = draft.getEntity('projects', project.id);
          return current && draft.putRecord('projects', removeUser(current, userId));
        }),
      );
    }
  }
}

function removeUser(project: Project, userId: string): Project {
  const outcome = getProjectOutcome(project, userId);
  const ownerId = outcome.type === 'transferred' ? outcome.newOwnerId : project.ownerId;
  const withoutUser = (id: string | null): string | null => (id === userId ? null : id);
  const otherMembers: Project['members'] = omit(project.members, [userId]);
  const members = mapValues(otherMembers, (member, id): Member => ({
    ...member,
    role: id === ownerId ? 'owner' : member.role,
    invitedBy: withoutUser(member.invitedBy),
  }));
  return {
    ...project,
    ownerId,
    members,
    memberIds: Object.keys(members),
    createdBy: withoutUser(project.createdBy),
    revision: project.revision + 1,
  };
}
