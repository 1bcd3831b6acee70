import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { useSession } from '../../context/SessionContext';
import { getChatReportId, type Conversation } from '../../domain/chat/conversation';
import { groupFieldsSchema } from '../../domain/chat/operations';
import { SafetyMenu } from '../../features/safety/SafetyMenu';
import { useCallOperation } from '../../store/useCallOperation';
import { createChatScreen } from './createChatScreen';
import { GroupFields, type GroupValues } from './GroupFields';

type DetailsProps = { conversation: Conversation };

export const ChatDetailsScreen = createChatScreen(ChatDetails);

function ChatDetails({ conversation }: DetailsProps): ReactElement {
  const { t } = useTranslation();
  return conversation.kind === 'group' ? (
    <GroupDetails conversation={conversation} />
  ) : (
    <Screen title={t('chat.details')}>
      <ScrollContent>
        <MemberList conversation={conversation} />
      </ScrollContent>
    </Screen>
  );
}

function GroupDetails({ conversation }: DetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const form = useZodForm(groupFieldsSchema, { title: conversation.title, inviteeIds: [] });

  async function saveGroup(values: GroupValues): Promise<void> {
    await callOperation('chat.updateGroup', { ...values, conversationId: conversation.id });
    navigation.goBack();
  }

  return (
    <FormScreen title={t('chat.details')} form={form} onSubmit={saveGroup}>
      <GroupFields
        form={form}
        participantIds={[...conversation.memberIds, ...conversation.invitedIds]}
      />
      <MemberList conversation={conversation} />
    </FormScreen>
  );
}

function MemberList({ conversation }: DetailsProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const invitedCount = conversation.invitedIds.length;
  return (
    <Section title={t('chat.members')}>
      {Object.entries(conversation.members).map(([id, { displayName }]) => (
        <ListRow
          key={id}
          leading={<Avatar name={displayName} />}
          title={displayName}
          actions={
            id !== userId && (
              <SafetyMenu
                title={displayName}
                blockTarget={{ id, displayName }}
                reportTarget={{
                  targetType: 'conversation',
                  targetId: getChatReportId(conversation.id, id),
                }}
              />
            )
          }
        />
      ))}
      {invitedCount > 0 && (
        <ListRow title={t('chat.invitedCount', { count: invitedCount })} titleColor="secondary" />
      )}
    </Section>
  );
}
