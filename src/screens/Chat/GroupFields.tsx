import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormPeopleField } from '../../components/form/PeopleField';
import { FormTextField } from '../../components/form/TextField';
import type { ZodForm } from '../../components/form/useZodForm';
import { CHAT_LIMITS } from '../../domain/chat/conversation';
import type { groupFieldsSchema } from '../../domain/chat/operations';
import { useOperationQuery } from '../../store/useOperationQuery';

export type GroupValues = z.infer<typeof groupFieldsSchema>;

type GroupFieldsProps = { form: ZodForm<GroupValues, GroupValues>; participantIds: string[] };

export function GroupFields({ form: { control }, participantIds }: GroupFieldsProps): ReactElement {
  const { t } = useTranslation();
  const friends = useOperationQuery('friend.list', {});
  return (
    <>
      <FormTextField control={control} name="title" label={t('chat.groupName')} />
      <FormPeopleField
        control={control}
        name="inviteeIds"
        label={t('chat.inviteFriends')}
        hint={t('chat.inviteHint')}
        people={{
          ...friends,
          data: friends.data?.filter(({ id }) => !participantIds.includes(id)),
        }}
        maxCount={CHAT_LIMITS.groupMembers - participantIds.length}
        emptyMessage={t('chat.noFriendsTitle')}
      />
    </>
  );
}
