import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { useSession } from '../../context/SessionContext';
import { createId } from '../../domain/ids';
import { newProjectSchema } from '../../domain/project/operations';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { ProjectFields, type ProjectValues } from './ProjectFields';

export function NewProjectScreen({ navigation, route }: ScreenProps<'NewProject'>): ReactElement {
  const { t } = useTranslation();
  const { projectSync } = useSession();
  const callOperation = useCallOperation();
  const [projectId] = useState(createId);
  const form = useZodForm(newProjectSchema, { title: '', province: null });

  async function createProject(values: ProjectValues): Promise<void> {
    const { records } = await callOperation('project.create', {
      ...values,
      projectId,
      receptionTitle: t('project.firstReception'),
    });
    await projectSync.receiveRecords(projectId, records);
    if (route.params?.returnsToCaller) {
      navigation.goBack();
    } else {
      navigation.replace('ProjectHome', { projectId });
    }
  }

  return (
    <FormScreen
      title={t('project.newTitle')}
      form={form}
      submitLabel={t('project.submit')}
      onSubmit={createProject}
    >
      <ProjectFields form={form} />
    </FormScreen>
  );
}
