import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { MediaGrid } from '../../components/media/MediaGrid';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ALBUM_LIMITS } from '../../domain/media/album';
import { useCallOperation } from '../../store/useCallOperation';
import { useOperationPages } from '../../store/useOperationQuery';
import { GuestCaption, RemoveItemButton } from './AlbumItemParts';
import { createAlbumScreen, type AlbumScreenProps } from './createAlbumScreen';

export const ReviewUploadsScreen = createAlbumScreen(ReviewUploads);

function ReviewUploads({ album: { id: albumId } }: AlbumScreenProps): ReactElement {
  const { t } = useTranslation();
  const callOperation = useCallOperation();
  const items = useOperationPages('album.listItems', { albumId, isApproved: false });
  const firstPageIds = items.data?.slice(0, ALBUM_LIMITS.itemsPerUpload).map(({ id }) => id) ?? [];
  const approveItems = (mediaIds: string[]): Promise<void> =>
    callOperation('album.approveItems', { albumId, mediaIds });

  return (
    <Screen
      title={t('albums.reviewTitle')}
      footer={
        firstPageIds.length > 0 && (
          <Button
            icon={Check}
            label={t('albums.approveMany', { count: firstPageIds.length })}
            onPress={() => approveItems(firstPageIds)}
          />
        )
      }
    >
      <MediaGrid
        loadable={items}
        header={firstPageIds.length > 0 && <Notice message={t('albums.reviewHint')} />}
        empty={
          <EmptyState
            icon={Check}
            title={t('albums.reviewedTitle')}
            message={t('albums.reviewedMessage')}
          />
        }
        renderOverlay={item => <GuestCaption item={item} />}
        renderActions={item => (
          <>
            <RemoveItemButton albumId={albumId} mediaId={item.id} />
            <IconButton
              variant="filled"
              icon={Check}
              label={t('albums.approve')}
              onPress={() => approveItems([item.id])}
            />
          </>
        )}
      />
    </Screen>
  );
}
