import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Row } from '../../components/Layout';
import { LoadableList } from '../../components/LoadableList';
import { PhotoCard } from '../../components/PhotoCard';
import type { AlbumOwner } from '../../domain/media/album';
import { useOperationQuery } from '../../store/useOperationQuery';

/** A screen's scrolling body: the albums of a project, a user or a couple space. */
export function AlbumList({ header, ...owner }: AlbumOwner & { header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useOperationQuery('album.list', owner);

  return (
    <>
      <LoadableList
        loadable={{ ...result, data: result.data?.albums }}
        header={header}
        hasGaps
        empty={
          // A project always has its wedding album, so its list is empty only when it is withheld.
          owner.ownerType === 'project' ? (
            <EmptyState
              icon={Lock}
              title={t('project.privatePhotosTitle')}
              message={t('project.privatePhotosMessage')}
            />
          ) : (
            <EmptyState
              icon={Images}
              title={t('albums.noAlbumsTitle')}
              message={t('albums.noAlbumsMessage')}
            />
          )
        }
        renderItem={album => (
          <PhotoCard
            imageUrl={album.coverUrl}
            onPress={() => navigation.navigate('Album', { albumId: album.id })}
          >
            <AppText variant="figure" color="white" numberOfLines={2}>
              {album.title || t('albums.weddingAlbum')}
            </AppText>
            <Row isWrapping>
              <AppText variant="small" color="white">
                {t('albums.itemCount', { count: album.itemCount })}
              </AppText>
              {album.pendingCount > 0 && (
                <Badge label={t('albums.pendingCount', { count: album.pendingCount })} />
              )}
            </Row>
          </PhotoCard>
        )}
      />
      {result.data?.canManage && (
        <FloatingButton
          label={t('albums.create')}
          onPress={() => navigation.navigate('NewAlbum', owner)}
        />
      )}
    </>
  );
}
