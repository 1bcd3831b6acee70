import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FormScreen } from '../../components/form/FormScreen';
import { useZodForm } from '../../components/form/useZodForm';
import { ALBUM_LIMITS } from '../../domain/media/album';
import { emptySchema } from '../../domain/schemas';
import { UploadField } from '../../features/media/UploadField';
import { useUploads } from '../../features/media/useUploads';
import { useCallOperation } from '../../store/useCallOperation';
import { createAlbumScreen, type AlbumScreenProps } from './createAlbumScreen';

export const AddAlbumItemsScreen = createAlbumScreen(AddAlbumItems);

function AddAlbumItems({ album }: AlbumScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOperation = useCallOperation();
  const form = useZodForm(emptySchema, {});
  const uploads = useUploads(ALBUM_LIMITS.itemsPerUpload);
  const hasUploads = uploads.items.length > 0;

  async function addItems(): Promise<void> {
    await callOperation('album.addItems', { albumId: album.id, mediaIds: uploads.mediaIds });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={album.title || t('albums.weddingAlbum')}
      form={form}
      submitLabel={t('albums.addToAlbum')}
      isSubmitDisabled={!hasUploads || !uploads.isReady}
      hasOtherChanges={hasUploads}
      onSubmit={addItems}
    >
      <AppText color="secondary">{t('albums.addHint', { limit: uploads.maxCount })}</AppText>
      <UploadField uploads={uploads} allowsVideo />
    </FormScreen>
  );
}
