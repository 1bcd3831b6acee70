import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { PhotoCard } from '../../../components/PhotoCard';
import { Section } from '../../../components/Section';
import { countCeremonyArrivals } from '../../../domain/desk/arrivals';
import type { AlbumView } from '../../../domain/media/album';
import type { Ceremony } from '../../../domain/project/collections';
import { formatDate } from '../../../i18n/formatting';
import { joinDetails } from '../../../i18n/planning/labels';
import { useCeremonies, useEntities } from '../../../store/projectHooks';

type CeremonyMemoriesProps = { projectId: string; albums: AlbumView[] };

/** Each ceremony with its attendance and its albums. */
export function CeremonyMemories({ projectId, albums }: CeremonyMemoriesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ceremonies = useCeremonies(projectId);
  const arrivals = useEntities(projectId, 'arrivals');

  function describeCeremony({ id, date, venueName }: Ceremony): string {
    const count = countCeremonyArrivals(arrivals, id);
    return joinDetails(formatDate(date), venueName, count > 0 && t('common.people', { count }));
  }

  function renderAlbum(album: AlbumView): ReactElement {
    return (
      <PhotoCard
        key={album.id}
        imageUrl={album.coverUrl}
        onPress={() => navigation.navigate('Album', { albumId: album.id })}
      >
        <AppText variant="strong" color="white">
          {joinDetails(album.title, t('albums.itemCount', { count: album.itemCount }))}
        </AppText>
      </PhotoCard>
    );
  }

  const createAlbumButton = albums.some(album => album.canManage) && (
    <Button
      variant="text"
      isCompact
      label={t('albums.create')}
      onPress={() => navigation.navigate('NewAlbum', { ownerType: 'project', ownerId: projectId })}
    />
  );
  return (
    <Section title={t('keepsake.ceremonies')} action={createAlbumButton} gap="md">
      {ceremonies.map(ceremony => (
        <Column key={ceremony.id}>
          <ListRow
            title={ceremony.title}
            subtitle={describeCeremony(ceremony)}
            leading={<Avatar icon={CalendarHeart} />}
            onPress={() => navigation.navigate('Ceremonies', { projectId })}
          />
          {albums.filter(album => album.ceremonyId === ceremony.id).map(renderAlbum)}
        </Column>
      ))}
    </Section>
  );
}
