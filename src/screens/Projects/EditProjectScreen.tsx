import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { SwitchRow } from '../../components/SwitchRow';
import { useSession } from '../../context/SessionContext';
import { buildUpdate } from '../../domain/edits/mutations';
import { newProjectSchema } from '../../domain/project/operations';
import { canEdit } from '../../domain/project/permissions';
import { useUploads } from '../../features/media/useUploads';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { useSaveEach } from '../../store/projectHooks';
import { useCallOperation } from '../../store/useCallOperation';
import { CoverField } from './CoverField';
import { ProjectFields, type ProjectValues } from './ProjectFields';
import { useReschedule } from './useReschedule';

export const EditProjectScreen = createProjectScreen(EditProject, 'couple', canEdit);

function EditProject({
  navigation,
  project,
  member,
}: ProjectScreenProps<'EditProject'>): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const { projectSync } = useSession();
  const saveEach = useSaveEach(project.id);
  const [original] = useState(project);
  const form = useZodForm(newProjectSchema, newProjectSchema.parse(original));
  const weddingDate = useWatch({ control: form.control, name: 'weddingDate' });
  const rescheduleOffers = useReschedule(project.id, original.weddingDate, weddingDate);
  const uploads = useUploads(1);
  const [storedCoverId, setStoredCoverId] = useState(original.coverMediaId);
  const coverId = uploads.mediaIds[0] ?? storedCoverId;
  const hasCoverChanged = coverId !== original.coverMediaId;

  async function saveProject(values: ProjectValues): Promise<void> {
    // The cover needs a connection, so it goes first: if it fails, the form can be submitted again.
    if (hasCoverChanged) {
      const { records } = await callOperation('project.setCover', {
        projectId: project.id,
        mediaId: coverId,
      });
      await projectSync.receiveRecords(project.id, records);
    }
    await saveEach([
      buildUpdate('projects', original, values),
      ...rescheduleOffers.filter(offer => offer.isAccepted).flatMap(offer => offer.mutations),
    ]);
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
      isSubmitDisabled={!uploads.isReady}
      hasOtherChanges={hasCoverChanged}
      deletion={member.role === 'owner' ? deletion : undefined}
    >
      <ProjectFields form={form}>
        {rescheduleOffers.map(offer => (
          <SwitchRow
            key={offer.id}
            title={offer.title}
            value={offer.isAccepted}
            onChange={offer.toggleAccepted}
          />
        ))}
      </ProjectFields>
      <CoverField
        storedMediaId={storedCoverId}
        uploads={uploads}
        onRemoveStored={() => setStoredCoverId(null)}
      />
    </FormScreen>
  );
}
