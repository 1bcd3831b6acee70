import { groupBy } from 'es-toolkit';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip, ChipBar } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { ItemList } from '../../components/ItemList';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useSession } from '../../context/SessionContext';
import { isTaskOverdue, sortTasks } from '../../domain/planning/tasks';
import { canEdit } from '../../domain/project/permissions';
import { taskStatusSchema } from '../../domain/project/task';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { SyncBanner } from '../../features/project/SyncBanner';
import { useEntities } from '../../store/projectHooks';
import { useToday } from '../../utils/useToday';
import { TaskRow } from './TaskRow';
import { useChecklist } from './useChecklist';

export const TasksScreen = createProjectScreen(Tasks);

function Tasks({ navigation, route, project, member }: ProjectScreenProps<'Tasks'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const today = useToday();
  const tasks = useEntities(project.id, 'tasks');
  const { missingCount, addMissingTasks } = useChecklist(project, today);
  const [status, setStatus] = useState(route.params.status ?? 'todo');
  const [isMineOnly, setIsMineOnly] = useState(false);
  const [isOverdueOnly, setIsOverdueOnly] = useState(false);
  const [isOfferingChecklist, setIsOfferingChecklist] = useState(false);
  const isEditable = canEdit(member, 'planning');

  const matches = tasks.filter(
    task =>
      (!isMineOnly || task.assigneeId === userId) && (!isOverdueOnly || isTaskOverdue(task, today)),
  );
  const tasksByStatus = groupBy(sortTasks(matches), task => task.status);
  const statusOptions = taskStatusSchema.options.map(value => ({
    value,
    label: `${t(`taskStatus.${value}`)} · ${tasksByStatus[value]?.length ?? 0}`,
  }));

  const header = (
    <>
      <SyncBanner />
      {tasks.length > 0 && (
        <Column gap="xs">
          <Segments options={statusOptions} value={status} onChange={setStatus} />
          <ChipBar>
            <Chip
              role="checkbox"
              icon={User}
              label={t('tasks.mine')}
              isSelected={isMineOnly}
              onPress={() => setIsMineOnly(!isMineOnly)}
            />
            <Chip
              role="checkbox"
              icon={AlarmClock}
              label={t('tasks.overdue')}
              isSelected={isOverdueOnly}
              onPress={() => setIsOverdueOnly(!isOverdueOnly)}
            />
          </ChipBar>
        </Column>
      )}
    </>
  );
  const empty =
    tasks.length > 0 ? (
      <EmptyState
        icon={ListChecks}
        title={t('tasks.noMatchTitle')}
        message={t('tasks.noMatchMessage')}
      />
    ) : (
      <EmptyState
        icon={ListChecks}
        title={t('tasks.emptyTitle')}
        message={t(isEditable ? 'tasks.emptyMessage' : 'project.readOnlyEmpty')}
      >
        {isEditable && (
          <Button variant="secondary" label={t('tasks.addChecklist')} onPress={addMissingTasks} />
        )}
      </EmptyState>
    );
  const checklistButton = (
    <IconButton
      variant="outlined"
      icon={ListPlus}
      label={t('tasks.addChecklist')}
      onPress={() => setIsOfferingChecklist(true)}
    />
  );
  return (
    <Screen
      title={t('tasks.title')}
      actions={isEditable && tasks.length > 0 && missingCount > 0 && checklistButton}
    >
      <ItemList
        items={tasksByStatus[status] ?? []}
        header={header}
        empty={empty}
        renderItem={task => (
          <TaskRow project={project} task={task} today={today} isEditable={isEditable} />
        )}
      />
      {isEditable && (
        <FloatingButton
          label={t('tasks.add')}
          onPress={() => navigation.navigate('EditTask', { projectId: project.id, status })}
        />
      )}
      <ConfirmSheet
        title={t('tasks.addChecklist')}
        message={t('tasks.addChecklistMessage', { count: missingCount })}
        confirmLabel={t('common.add')}
        isDestructive={false}
        isVisible={isOfferingChecklist}
        onClose={() => setIsOfferingChecklist(false)}
        onConfirm={addMissingTasks}
      />
    </Screen>
  );
}
