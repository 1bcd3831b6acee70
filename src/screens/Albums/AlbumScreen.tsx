import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { MediaGrid } from '../../components/media/MediaGrid';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { parseWeddingAlbumId } from '../../domain/media/album';
import { useOperationPages } from '../../store/useOperationQuery';
import { GuestCaption, RemoveItemButton } from './AlbumItemParts';
import { createAlbumScreen, type AlbumScreenProps } from './createAlbumScreen';

export const AlbumScreen = createAlbumScreen(AlbumContent);

function AlbumContent({ album }: AlbumScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const albumId = album.id;
  const items = useOperationPages('album.listItems', { albumId });
  const isEditable = album.canManage && !parseWeddingAlbumId(albumId);

  return (
    <Screen
      title={album.title || t('albums.weddingAlbum')}
      actions={
        isEditable && (
          <IconButton
            variant="outlined"
            icon={Pencil}
            label={t('albums.edit')}
            onPress={() => navigation.navigate('EditAlbum', { albumId })}
          />
        )
      }
    >
      <MediaGrid
        loadable={items}
        header={
          album.pendingCount > 0 && (
            <Notice
              icon={Images}
              message={t('albums.pendingCount', { count: album.pendingCount })}
              action={{
                label: t('albums.review'),
                onPress: () => navigation.navigate('ReviewUploads', { albumId }),
              }}
            />
          )
        }
        empty={
          <EmptyState
            icon={Images}
            title={t('albums.emptyTitle')}
            message={t(album.canAdd ? 'albums.emptyOwnMessage' : 'albums.emptyMessage')}
          />
        }
        renderOverlay={item => <GuestCaption item={item} />}
        renderActions={item =>
          item.canRemove && <RemoveItemButton albumId={albumId} mediaId={item.id} />
        }
      />
      {album.canAdd && (
        <FloatingButton
          label={t('media.add')}
          onPress={() => navigation.navigate('AddAlbumItems', { albumId })}
        />
      )}
    </Screen>
  );
}
