import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { useSession } from '../../context/SessionContext';
import { groupFieldsSchema } from '../../domain/chat/operations';
import { createId } from '../../domain/ids';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { GroupFields, type GroupValues } from './GroupFields';

export function NewGroupChatScreen({ navigation }: ScreenProps<'NewGroupChat'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const callOperation = useCallOperation();
  const [groupId] = useState(createId);
  const form = useZodForm(groupFieldsSchema, { title: '', inviteeIds: [] });

  async function createGroup(values: GroupValues): Promise<void> {
    navigation.replace('Chat', await callOperation('chat.createGroup', { ...values, groupId }));
  }

  return (
    <FormScreen
      title={t('chat.newGroup')}
      form={form}
      submitLabel={t('chat.createGroup')}
      onSubmit={createGroup}
    >
      <GroupFields form={form} participantIds={[userId]} />
    </FormScreen>
  );
}
