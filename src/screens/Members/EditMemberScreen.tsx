import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { useSession } from '../../context/SessionContext';
import {
  accessSchema,
  canManageMember,
  listGrantableRoles,
  type Access,
} from '../../domain/planning/membership';
import {
  createProjectScreen,
  type ProjectScreenProps,
} from '../../features/project/createProjectScreen';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import { useCallOperation } from '../../store/useCallOperation';
import { AccessFields } from './AccessFields';

const formSchema = z.object({ access: accessSchema });

export const EditMemberScreen = createProjectScreen(EditMember);

function EditMember({
  navigation,
  route: { params },
  project,
}: ProjectScreenProps<'EditMember'>): ReactElement {
  const { t } = useTranslation();
  const { userId: managerId } = useSession();
  const callOperation = useCallOperation();
  const [original] = useState(project.members[params.userId]);
  const form = useZodForm(formSchema, { access: accessSchema.safeParse(original).data });
  const { field } = useController({ control: form.control, name: 'access' });

  if (!original || !canManageMember(project, managerId, params.userId)) {
    return <UnavailableScreen title={t('projectMembers.title')} />;
  }

  async function saveAccess({ access }: { access: Access }): Promise<void> {
    await callOperation('projectMember.update', { ...params, ...access });
    navigation.goBack();
  }

  async function removeMember(): Promise<void> {
    await callOperation('projectMember.remove', params);
    navigation.goBack();
  }

  const deletion = {
    label: t('projectMembers.remove'),
    confirmation: {
      title: t('projectMembers.removeTitle', { name: original.displayName }),
      message: t('projectMembers.removeMessage'),
      confirmLabel: t('projectMembers.remove'),
    },
    onDelete: removeMember,
  };
  return (
    <FormScreen title={original.displayName} form={form} onSubmit={saveAccess} deletion={deletion}>
      <AccessFields
        roles={listGrantableRoles(project, managerId, params.userId)}
        access={field.value}
        onChange={field.onChange}
      />
    </FormScreen>
  );
}
