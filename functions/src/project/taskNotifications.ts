import type { Edit } from '../../../src/domain/edits/edit';
import type { ChangedRecord } from '../../../src/domain/edits/ProjectDraft';
import type { Task } from '../../../src/domain/project/collections';
import type { OperationContext } from '../core/context';
import { sendNotification } from '../notifications/sendNotification';

/** The written tasks that were created with an assignee, or whose assignee one of `edits` set. */
export function findAssignedTasks(
  writtenRecords: ChangedRecord[],
  edits: Edit[],
  memberIds: string[],
): Task[] {
  const editIds = new Set(edits.map(edit => edit.id));
  return writtenRecords
    .filter(({ collection, record }) => collection === 'tasks' && !record.isDeleted)
    .map(({ record }) => record as Task)
    .filter(({ assigneeId }) => assigneeId !== null && memberIds.includes(assigneeId))
    .filter(({ id, versions }) =>
      versions.assigneeId
        ? editIds.has(versions.assigneeId.editId)
        : edits.some(({ mutations }) =>
            mutations.some(mutation => mutation.type === 'create' && mutation.id === id),
          ),
    );
}

export async function notifyAssignees(
  context: OperationContext,
  projectId: string,
  tasks: Task[],
): Promise<void> {
  // In sequence, because the events of one assignee update the same notification.
  for (const { assigneeId, title } of tasks) {
    await sendNotification(context, {
      recipientIds: assigneeId ? [assigneeId] : [],
      kind: 'taskAssigned',
      link: `/projects/${projectId}/tasks`,
      actorId: context.user.id,
      actorName: context.user.displayName,
      subject: title,
    });
  }
}
