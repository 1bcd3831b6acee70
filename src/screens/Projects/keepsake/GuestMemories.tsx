import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getWishesSource } from '../../../api/invitationSources';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MediaCollage } from '../../../components/media/MediaCollage';
import { getWeddingAlbum } from '../../../domain/media/album';
import { useOperationPages } from '../../../store/useOperationQuery';
import { useLiveItems } from '../../../sync/useLiveItems';
import { MemorySection } from './MemorySection';

const MAX_SHOWN_WISHES = 5;
/** More than are shown, because hidden and pending wishes are left out. */
const WISH_QUERY_LIMIT = 10;

export function SharedPhotos({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const albumId = getWeddingAlbum(projectId).id;
  const photos = useOperationPages('album.listItems', { albumId });
  return (
    <MemorySection
      title={t('keepsake.sharedPhotos')}
      loadable={photos}
      emptyMessage={t('keepsake.noSharedPhotos')}
      onViewAll={() => navigation.navigate('Album', { albumId })}
    >
      {media => <MediaCollage media={media} />}
    </MemorySection>
  );
}

export function RecentWishes({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wishes = useLiveItems(getWishesSource(projectId, WISH_QUERY_LIMIT));
  const shownWishes = wishes.data
    ?.filter(wish => wish.status === 'visible')
    .slice(0, MAX_SHOWN_WISHES);
  return (
    <MemorySection
      title={t('keepsake.wishes')}
      loadable={{ ...wishes, data: shownWishes }}
      emptyMessage={t('keepsake.noWishes')}
      onViewAll={() => navigation.navigate('InvitationWishes', { projectId })}
    >
      {items =>
        items.map(({ id, text, authorName }) => (
          <Card key={id}>
            <AppText numberOfLines={6}>{text}</AppText>
            <AppText variant="label" color="primary">
              {authorName}
            </AppText>
          </Card>
        ))
      }
    </MemorySection>
  );
}
