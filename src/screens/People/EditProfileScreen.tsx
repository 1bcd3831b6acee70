import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { LoadableScreen } from '../../components/LoadableScreen';
import { useCurrentUser } from '../../context/SessionContext';
import { audienceSchema } from '../../domain/account/user';
import {
  profileFieldsSchema,
  type Profile,
  type ProfileFields,
} from '../../domain/community/profile';
import { SinglePhotoField, useSinglePhoto } from '../../features/media/SinglePhotoField';
import { useCallOperation } from '../../store/useCallOperation';
import { useFreshOperationQuery } from '../../store/useFreshOperationQuery';
import { useOwnDocuments } from '../../store/useOwnDocuments';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const loadable = useFreshOperationQuery('profile.get', { userId: useCurrentUser().id });
  return (
    <LoadableScreen title={t('profile.edit')} loadable={loadable}>
      {profile => <ProfileForm profile={profile} />}
    </LoadableScreen>
  );
}

function ProfileForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const callOperation = useCallOperation();
  const { updateProfile } = useOwnDocuments();
  const form = useZodForm(profileFieldsSchema, {
    displayName: user.displayName,
    bio: user.bio,
    profileAudience: user.profileAudience,
  });
  const avatar = useSinglePhoto(profile.avatar);
  const cover = useSinglePhoto(profile.details?.cover ?? null);

  async function saveProfile({ displayName, ...ownFields }: ProfileFields): Promise<void> {
    // The audience is saved first, so that a new cover never shows to the previous one.
    await updateProfile(ownFields);
    await callOperation('profile.update', {
      displayName,
      avatarId: avatar.mediaId,
      coverId: cover.mediaId,
    });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('profile.edit')}
      form={form}
      isSubmitDisabled={!avatar.isReady || !cover.isReady}
      hasOtherChanges={avatar.isChanged || cover.isChanged}
      onSubmit={saveProfile}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.displayName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField control={form.control} name="bio" label={t('profile.bio')} multiline />
      <FormSelectField
        control={form.control}
        name="profileAudience"
        variant="chips"
        label={t('profile.audience')}
        hint={t('profile.audienceHint')}
        options={audienceSchema.options.map(value => ({ value, label: t(`audience.${value}`) }))}
      />
      <SinglePhotoField
        label={t('profile.avatar')}
        addLabel={t('profile.addAvatar')}
        photo={avatar}
      />
      <SinglePhotoField label={t('profile.cover')} addLabel={t('profile.addCover')} photo={cover} />
    </FormScreen>
  );
}
