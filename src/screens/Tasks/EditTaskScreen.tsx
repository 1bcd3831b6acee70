import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../components/form/DateField';
import { FormSelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { listMembers } from '../../domain/planning/membership';
import { taskFieldsSchema, taskStatusSchema } from '../../domain/project/task';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { EntityFormScreen } from '../../features/project/EntityFormScreen';
import { useEntityEditor } from '../../features/project/useEntityEditor';

export const EditTaskScreen = createProjectScreen(EditTask);

function EditTask({ route: { params }, project }: ProjectScreenProps<'EditTask'>): ReactElement {
  const { t } = useTranslation();
  const editor = useEntityEditor(project.id, 'tasks', params.taskId);
  const form = useZodForm(
    taskFieldsSchema,
    editor.original ?? {
      title: '',
      note: '',
      status: params.status ?? 'todo',
      dueDate: null,
      assigneeId: null,
    },
  );
  const { control } = form;
  const statusOptions = taskStatusSchema.options.map(value => ({
    value,
    label: t(`taskStatus.${value}`),
  }));
  const assigneeOptions = [
    { value: null, label: t('tasks.unassigned') },
    ...listMembers(project).map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];

  return (
    <EntityFormScreen
      editor={editor}
      form={form}
      onSubmit={editor.saveFields}
      texts={{ add: t('tasks.add'), edit: t('tasks.edit'), delete: t('tasks.delete') }}
    >
      <FormTextField control={control} name="title" label={t('tasks.titleField')} />
      <FormSelectField
        control={control}
        name="status"
        variant="chips"
        label={t('tasks.status')}
        options={statusOptions}
      />
      <FormDateField control={control} name="dueDate" label={t('tasks.dueDate')} isOptional />
      <FormSelectField
        control={control}
        name="assigneeId"
        label={t('tasks.assignee')}
        options={assigneeOptions}
      />
      <FormTextField control={control} name="note" label={t('fields.note')} multiline />
    </EntityFormScreen>
  );
}
