import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckButton } from '../../components/CheckButton';
import type { Project, Task } from '../../domain/project/collections';
import { DueDateText } from '../../features/project/DueDateText';
import { EntityRow } from '../../features/project/EntityRow';
import { SyncMark } from '../../features/project/SyncMark';
import { useUndoableUpdate } from '../../features/project/useUndoableUpdate';
import { joinDetails } from '../../i18n/planning/labels';

type TaskRowProps = { project: Project; task: Task; today: string; isEditable: boolean };

export function TaskRow({ project, task, today, isEditable }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateTask = useUndoableUpdate(project.id, 'tasks');
  const { title, status, dueDate } = task;
  const assigneeName = project.members[task.assigneeId ?? '']?.displayName ?? t('tasks.unassigned');

  function setDone(isDone: boolean): Promise<void> {
    return updateTask(task, {
      patch: { status: isDone ? 'done' : 'todo' },
      undoPatch: { status },
      message: t(isDone ? 'tasks.markDone' : 'tasks.markOpen', { title }),
    });
  }

  const subtitle = (
    <SyncMark entityId={task.id}>
      {dueDate !== null && status !== 'done' && (
        <>
          <DueDateText dueDate={dueDate} today={today} />
          {' · '}
        </>
      )}
      {joinDetails(assigneeName, task.note)}
    </SyncMark>
  );
  return (
    <EntityRow
      title={title}
      subtitle={subtitle}
      note={task.note}
      isEditable={isEditable}
      onEdit={() => navigation.navigate('EditTask', { projectId: project.id, taskId: task.id })}
      actions={
        isEditable && (
          <CheckButton
            label={t('tasks.markDone', { title })}
            isChecked={status === 'done'}
            onChange={setDone}
          />
        )
      }
    />
  );
}
