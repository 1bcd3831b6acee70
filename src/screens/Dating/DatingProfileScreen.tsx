import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormScreen } from '../../components/form/FormScreen';
import { FormPeopleField } from '../../components/form/PeopleField';
import { FormSelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { LoadableScreen } from '../../components/LoadableScreen';
import { datingAudienceSchema } from '../../domain/account/user';
import {
  DATING_LIMITS,
  datingFieldsSchema,
  type OwnDatingProfile,
} from '../../domain/dating/dating';
import { UploadField } from '../../features/media/UploadField';
import { useUploads } from '../../features/media/useUploads';
import { useCallOperation } from '../../store/useCallOperation';
import { useFreshOperationQuery } from '../../store/useFreshOperationQuery';
import { useOperationQuery } from '../../store/useOperationQuery';

export function DatingProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const result = useFreshOperationQuery('dating.getOwnProfile', {});
  return (
    <LoadableScreen title={t('dating.profile')} loadable={result}>
      {profile => <DatingProfileForm profile={profile} />}
    </LoadableScreen>
  );
}

function DatingProfileForm({ profile }: { profile: OwnDatingProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const friends = useOperationQuery('friend.list', {});
  const uploads = useUploads(DATING_LIMITS.photos, profile.photos);
  const form = useZodForm(datingFieldsSchema, datingFieldsSchema.parse(profile));
  const { control } = form;
  const audience = useWatch({ control, name: 'audience' });

  async function saveProfile(fields: z.output<typeof datingFieldsSchema>): Promise<void> {
    await callOperation('dating.saveProfile', { ...fields, mediaIds: uploads.mediaIds });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('dating.profile')}
      form={form}
      isSubmitDisabled={!uploads.isReady}
      hasOtherChanges={uploads.hasChanges}
      onSubmit={saveProfile}
    >
      <UploadField uploads={uploads} />
      <FormTextField
        control={control}
        name="about"
        label={t('dating.about')}
        placeholder={t('dating.aboutPlaceholder')}
        multiline
      />
      <FormSelectField
        control={control}
        name="audience"
        label={t('dating.audience')}
        hint={t('dating.audienceHint')}
        options={datingAudienceSchema.options.map(value => ({
          value,
          label: t(`audience.${value}`),
        }))}
      />
      {audience === 'introducersOnly' && (
        <FormPeopleField
          control={control}
          name="introducerIds"
          label={t('dating.introducers')}
          hint={t('dating.introducersHint')}
          people={friends}
          maxCount={DATING_LIMITS.introducers}
          emptyMessage={t('chat.noFriendsTitle')}
        />
      )}
    </FormScreen>
  );
}
