import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MediaGrid } from '../../components/media/MediaGrid';
import { useSession } from '../../context/SessionContext';
import { useOperationPages } from '../../store/useOperationQuery';

export function ProfileAlbumTab({
  userId,
  header,
}: {
  userId: string;
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnProfile = useSession().userId === userId;
  return (
    <MediaGrid
      loadable={useOperationPages('album.listProfileItems', { userId })}
      header={
        <>
          {header}
          {isOwnProfile && (
            <Button
              variant="secondary"
              icon={Images}
              label={t('albums.mine')}
              onPress={() => navigation.navigate('MyAlbums')}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          icon={Images}
          title={t('albums.emptyTitle')}
          message={t(isOwnProfile ? 'albums.emptyOwnProfileMessage' : 'albums.emptyMessage')}
        />
      }
    />
  );
}
