import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useSession } from '../../context/SessionContext';
import { AlbumList } from '../../features/albums/AlbumList';

export function MyAlbumsScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  return (
    <Screen title={t('albums.mine')}>
      <AlbumList ownerType="user" ownerId={userId} />
    </Screen>
  );
}
