import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { FormPeopleField } from '../../components/form/PeopleField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { introductionFieldsSchema } from '../../domain/dating/operations';
import { createId } from '../../domain/ids';
import { FindFriendsButton } from '../../features/people/FindFriendsButton';
import type { ScreenProps } from '../../navigation/types';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationQuery } from '../../store/useOperationQuery';

export function NewIntroductionScreen({
  navigation,
}: ScreenProps<'NewIntroduction'>): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const candidates = useOperationQuery('introduction.listCandidates', {});
  const [introductionId] = useState(createId);
  const form = useZodForm(introductionFieldsSchema, { personIds: [], note: '' });
  const { isDirty } = form.formState;

  async function sendIntroduction(
    values: z.output<typeof introductionFieldsSchema>,
  ): Promise<void> {
    await callOperation('introduction.create', { ...values, introductionId });
    navigation.goBack();
  }

  if (candidates.data && candidates.data.length < 2 && !isDirty) {
    return (
      <Screen title={t('dating.introduce')}>
        <ScrollContent>
          <EmptyState
            icon={HeartHandshake}
            title={t('dating.noCandidatesTitle')}
            message={t('dating.noCandidatesMessage')}
          >
            <FindFriendsButton />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <FormScreen
      title={t('dating.introduce')}
      form={form}
      submitLabel={t('dating.sendIntroduction')}
      onSubmit={sendIntroduction}
    >
      <FormPeopleField
        control={form.control}
        name="personIds"
        label={t('dating.people')}
        hint={t('dating.peopleHint')}
        people={candidates}
        maxCount={2}
        emptyMessage={t('dating.peopleHint')}
      />
      <FormTextField control={form.control} name="note" label={t('dating.note')} multiline />
    </FormScreen>
  );
}
