import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../components/form/SelectField';
import { useZodForm } from '../../components/form/useZodForm';
import { LoadableScreen } from '../../components/LoadableScreen';
import {
  groupFieldsSchema,
  groupPrivacySchema,
  type GroupFields,
  type GroupView,
} from '../../domain/community/channel';
import { createId } from '../../domain/ids';
import { UnavailableScreen } from '../../features/project/UnavailableScreen';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useFreshOperationQuery } from '../../store/useFreshOperationQuery';
import { ChannelForm } from './ChannelForm';

export function NewGroupScreen(): ReactElement {
  const [groupId] = useState(createId);
  return <GroupForm groupId={groupId} />;
}

export function EditGroupScreen({ route }: ScreenProps<'EditGroup'>): ReactElement {
  const { t } = useTranslation();
  const { groupId } = route.params;
  const loadable = useFreshOperationQuery('group.get', { groupId });
  return (
    <LoadableScreen title={t('group.edit')} loadable={loadable}>
      {group =>
        group.adminRole ? (
          <GroupForm groupId={groupId} group={group} />
        ) : (
          <UnavailableScreen title={t('group.edit')} code="forbidden" />
        )
      }
    </LoadableScreen>
  );
}

function GroupForm({ groupId, group }: { groupId: string; group?: GroupView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const form = useZodForm(
    groupFieldsSchema,
    group ?? { name: '', description: '', privacy: 'public' },
  );
  const privacy = useWatch({ control: form.control, name: 'privacy' });
  const privacyOptions =
    group?.privacy === 'private' ? [group.privacy] : groupPrivacySchema.options;

  async function saveGroup(fields: GroupFields, coverId: string | null): Promise<void> {
    await callOperation('group.save', { ...fields, groupId, coverId });
    navigation.dispatch(group ? StackActions.pop() : StackActions.replace('Group', { groupId }));
  }

  async function deleteGroup(): Promise<void> {
    await callOperation('group.delete', { groupId });
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <ChannelForm kind="group" channel={group} form={form} onSave={saveGroup} onDelete={deleteGroup}>
      <FormSelectField
        control={form.control}
        name="privacy"
        variant="chips"
        label={t('group.privacy')}
        hint={t(`group.${privacy}Help`)}
        options={privacyOptions.map(value => ({ value, label: t(`group.${value}`) }))}
      />
    </ChannelForm>
  );
}
