import type { FunctionComponent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadableScreen } from '../../components/LoadableScreen';
import type { AlbumView } from '../../domain/media/album';
import { LockGate } from '../../features/lock/LockGate';
import { useOperationQuery } from '../../store/useOperationQuery';

export type AlbumScreenProps = { album: AlbumView };
type AlbumRouteProps = { route: { params: { albumId: string } } };

/** Wraps a screen whose route has an `albumId`. A couple space's album is behind the lock. */
export function createAlbumScreen(
  Content: FunctionComponent<AlbumScreenProps>,
): FunctionComponent<AlbumRouteProps> {
  return function AlbumRoute({ route }: AlbumRouteProps): ReactElement {
    const { t } = useTranslation();
    const result = useOperationQuery('album.get', route.params);
    return (
      <LoadableScreen title={t('albums.title')} loadable={result}>
        {album => (
          <LockGate title={t('albums.title')} isProtected={album.ownerType === 'couple'}>
            <Content album={album} />
          </LockGate>
        )}
      </LoadableScreen>
    );
  };
}
