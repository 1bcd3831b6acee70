import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { buildUpdate } from '../../domain/edits/mutations';
import { newProjectSchema } from '../../domain/project/operations';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { useSaveEdit } from '../../store/projectHooks';
import { useCallOperation } from '../../store/useCallOperation';
import { ProjectFields, type ProjectValues } from './ProjectFields';

export const EditProjectScreen = createProjectScreen(EditProject);

function EditProject({
  navigation,
  project,
  member,
}: ProjectScreenProps<'EditProject'>): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const saveEdit = useSaveEdit(project.id);
  const [original] = useState(project);
  const form = useZodForm(newProjectSchema, newProjectSchema.parse(original));

  async function saveProject(values: ProjectValues): Promise<void> {
    await saveEdit(buildUpdate('projects', original, values));
    navigation.goBack();
  }

  async function deleteProject(): Promise<void> {
    await callOperation('project.delete', { projectId: project.id });
    navigation.popTo('Tabs', { screen: 'Wedding' });
  }

  const deletion = {
    label: t('project.delete'),
    confirmation: {
      title: t('project.deleteTitle', { title: project.title }),
      message: t('project.deleteMessage'),
      confirmLabel: t('project.deleteForever'),
    },
    onDelete: deleteProject,
  };
  return (
    <FormScreen
      title={t('project.edit')}
      form={form}
      onSubmit={saveProject}
      deletion={member.role === 'owner' ? deletion : undefined}
    >
      <ProjectFields form={form} />
    </FormScreen>
  );
}
