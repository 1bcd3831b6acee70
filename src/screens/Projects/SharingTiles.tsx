import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInvitationSummary } from '../../features/invitation/useInvitationSummary';
import { useOperationQuery } from '../../store/useOperationQuery';
import { ToolTile, type TileProps } from './ToolTile';

export function InvitationTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useInvitationSummary(projectId);
  const isUnpublished = summary?.state === 'none' || summary?.state === 'draft';
  return (
    <ToolTile
      icon={MailOpen}
      title={t('invitation.title')}
      figure={summary && t(`invitationState.${summary.state}`)}
      caption={
        isUnpublished
          ? t('projectHome.startInvitation')
          : summary && t('invitation.wishCount', { count: summary.wishCount })
      }
      onPress={() => navigation.navigate('InvitationHome', { projectId })}
    />
  );
}

export function AlbumsTile({ projectId }: TileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const albums = useOperationQuery('album.list', { ownerType: 'project', ownerId: projectId }).data
    ?.albums;
  const photoCount = sumBy(albums ?? [], album => album.itemCount);
  const pendingCount = sumBy(albums ?? [], album => album.pendingCount);
  return (
    <ToolTile
      icon={Images}
      title={t('albums.title')}
      figure={albums && t('projectHome.photoCount', { count: photoCount })}
      caption={
        pendingCount > 0
          ? t('projectHome.photosPending', { count: pendingCount })
          : albums &&
            t(photoCount > 0 ? 'projectHome.albumCount' : 'projectHome.startAlbums', {
              count: albums.length,
            })
      }
      needsAttention={pendingCount > 0}
      onPress={() => navigation.navigate('ProjectAlbums', { projectId })}
    />
  );
}
