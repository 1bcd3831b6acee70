import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormScreen } from '../../components/form/FormScreen';
import { FormSelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { audienceSchema } from '../../domain/account/user';
import { createId } from '../../domain/ids';
import { albumFieldsSchema, type Album, type AlbumOwner } from '../../domain/media/album';
import type { ScreenProps } from '../../navigation/types';
import { useCeremonies } from '../../store/projectHooks';
import { useCallOperation } from '../../store/useCallOperation';
import { createAlbumScreen } from './createAlbumScreen';

export const EditAlbumScreen = createAlbumScreen(({ album }) => (
  <AlbumForm owner={album} album={album} />
));

export function NewAlbumScreen({ route }: ScreenProps<'NewAlbum'>): ReactElement {
  return <AlbumForm owner={route.params} />;
}

function AlbumForm({
  owner: { ownerType, ownerId },
  album,
}: {
  owner: AlbumOwner;
  album?: Album;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const ceremonies = useCeremonies(ownerId);
  const [albumId] = useState(album?.id ?? createId);
  const form = useZodForm(
    albumFieldsSchema,
    album ?? { title: '', audience: 'friends', ceremonyId: null },
  );
  const { control } = form;

  async function saveAlbum(fields: z.output<typeof albumFieldsSchema>): Promise<void> {
    await callOperation('album.save', { ...fields, albumId, ownerType, ownerId });
    navigation.dispatch(album ? StackActions.pop() : StackActions.replace('Album', { albumId }));
  }

  async function deleteAlbum(): Promise<void> {
    await callOperation('album.delete', { albumId });
    // Leaves this form and the deleted album's screen below it.
    navigation.dispatch(StackActions.pop(2));
  }

  const confirmation = {
    title: t('albums.deleteTitle'),
    message: t('albums.deleteMessage'),
    confirmLabel: t('common.delete'),
  };
  return (
    <FormScreen
      title={t(album ? 'albums.edit' : 'albums.create')}
      form={form}
      onSubmit={saveAlbum}
      deletion={album && { label: t('albums.delete'), confirmation, onDelete: deleteAlbum }}
    >
      <FormTextField control={control} name="title" label={t('albums.titleField')} />
      {ownerType === 'user' && (
        <FormSelectField
          control={control}
          name="audience"
          variant="chips"
          label={t('albums.audience')}
          options={audienceSchema.options.map(value => ({ value, label: t(`audience.${value}`) }))}
        />
      )}
      {ownerType === 'project' && (
        <FormSelectField
          control={control}
          name="ceremonyId"
          label={t('albums.ceremony')}
          options={[
            { value: null, label: t('albums.noCeremony') },
            ...ceremonies.map(({ id, title }) => ({ value: id, label: title })),
          ]}
        />
      )}
    </FormScreen>
  );
}
