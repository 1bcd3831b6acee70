import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import { buildCreate } from '../../domain/edits/mutations';
import { createId } from '../../domain/ids';
import { scheduleChecklist } from '../../domain/planning/checklist';
import type { Project } from '../../domain/project/collections';
import { useAppStore } from '../../store/hooks';
import { useEntities, useSaveEach } from '../../store/projectHooks';
import { selectProjectView } from '../../store/projectSelectors';

type Checklist = { missingCount: number; addMissingTasks(): Promise<void> };

/** The suggested tasks that the project does not have. */
export function useChecklist(project: Project, today: string): Checklist {
  const { t } = useTranslation();
  const store = useAppStore();
  const saveEach = useSaveEach(project.id);
  const tasks = useEntities(project.id, 'tasks');
  const taskIds = new Set(tasks.map(task => task.id));
  const titles = new Set(tasks.map(task => task.title));
  const missingItems = scheduleChecklist(project.weddingDate, today).filter(
    ({ id, key }) => !taskIds.has(id) && !titles.has(t(`checklist.${key}`)),
  );

  async function addMissingTasks(): Promise<void> {
    const view = selectProjectView(store.getState(), project.id);
    // The id of a deleted task cannot be used again.
    await saveEach(
      missingItems.map(({ id, key, dueDate }) =>
        buildCreate(
          'tasks',
          { title: t(`checklist.${key}`), dueDate },
          view.getRecord('tasks', id) ? createId() : id,
        ),
      ),
    );
    showToast(t('tasks.checklistAdded', { count: missingItems.length }));
  }

  return { missingCount: missingItems.length, addMissingTasks };
}
