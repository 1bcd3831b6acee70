import { mapValues } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { applyMutations } from '../../../src/domain/edits/applyMutations';
import { buildUpdate } from '../../../src/domain/edits/mutations';
import type { ChangedRecord } from '../../../src/domain/edits/ProjectDraft';
import { AppError } from '../../../src/domain/errors';
import { assertCanGrant, canManageMember } from '../../../src/domain/planning/membership';
import type { Project } from '../../../src/domain/project/collections';
import { canEdit } from '../../../src/domain/project/permissions';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/serverArea';
import { prepareChatRevocation } from '../marketplace/quoteChats';
import { COUPLE_EDIT, requireProject } from '../project/access';
import { changeProject, createServerStamp } from '../project/changeProject';

export const updateMember: Handler<'projectMember.update'> = (
  context,
  { projectId, userId, ...access },
) =>
  context.db.runTransaction(async transaction => {
    const project = await requireProject(context, projectId, COUPLE_EDIT, transaction);
    const member = project.members[userId];
    if (!member) {
      throw new AppError('notFound');
    }
    if (!canManageMember(project, context.user.id, userId)) {
      throw new AppError('forbidden');
    }
    assertCanGrant(project, context.user.id, access.role, userId);
    await setMembers(context, transaction, project, {
      ...project.members,
      [userId]: { ...member, ...access },
    });
  });

/** A member leaves by removing themself. */
export const removeMember: Handler<'projectMember.remove'> = (context, { projectId, userId }) =>
  context.db.runTransaction(async transaction => {
    const project = await requireProject(
      context,
      projectId,
      { action: 'read', scope: 'planning' },
      transaction,
    );
    const isLeaving = userId === context.user.id && userId !== project.ownerId;
    if (!isLeaving && !canManageMember(project, context.user.id, userId)) {
      throw new AppError('forbidden');
    }
    const { [userId]: _removedMember, ...otherMembers } = project.members;
    const members = mapValues(otherMembers, member =>
      member.invitedBy === userId ? { ...member, invitedBy: null } : member,
    );
    await setMembers(context, transaction, project, members);
  });

/**
 * Replaces the members of `project`, and unassigns the tasks of those who are no longer among them.
 * Whoever may no longer edit its money is removed from the chats of its quotes.
 */
export async function setMembers(
  context: ServerContext,
  transaction: Transaction,
  project: Project,
  members: Project['members'],
): Promise<ChangedRecord[]> {
  const revokeQuoteChats = await prepareChatRevocation(context, transaction, {
    userIds: project.memberIds.filter(
      userId => canEdit(project.members[userId], 'money') && !canEdit(members[userId], 'money'),
    ),
    field: 'projectId',
    id: project.id,
  });
  const stamp = createServerStamp(context, null);
  const { records } = await changeProject(context, transaction, project.id, draft => {
    draft.putRecord('projects', {
      ...project,
      members,
      memberIds: Object.keys(members),
      revision: project.revision + 1,
    });
    const orphanedTasks = project.memberIds
      .filter(userId => !members[userId])
      .flatMap(userId => draft.findEntities('tasks', 'assigneeId', userId));
    applyMutations(
      draft,
      orphanedTasks.map(task => buildUpdate('tasks', task, { assigneeId: null })),
      stamp,
    );
  });
  revokeQuoteChats();
  return records;
}
