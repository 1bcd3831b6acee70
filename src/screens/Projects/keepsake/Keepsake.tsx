import type { ReactElement } from 'react';
import { BelowTheFold } from '../../../components/BelowTheFold';
import { Row } from '../../../components/Layout';
import { getWeddingAlbum } from '../../../domain/media/album';
import { canRead } from '../../../domain/project/permissions';
import { useMember } from '../../../store/projectHooks';
import { useOperationQuery } from '../../../store/useOperationQuery';
import { AlbumsTile } from '../SharingTiles';
import { BanquetTile, DeskTile, GiftsTile } from '../WeddingDayTiles';
import { CeremonyMemories } from './CeremonyMemories';
import { RecentWishes, SharedPhotos } from './GuestMemories';

/** The project home after the wedding date. */
export function Keepsake({ projectId }: { projectId: string }): ReactElement {
  const member = useMember(projectId);
  const albums = useOperationQuery('album.list', { ownerType: 'project', ownerId: projectId }).data
    ?.albums;
  // The list leaves out the wedding album when the couple keeps its photos to itself.
  const arePhotosPrivate = albums?.every(({ id }) => id !== getWeddingAlbum(projectId).id);
  return (
    <>
      <Row gap="md" isWrapping>
        <DeskTile projectId={projectId} />
        {canRead(member, 'money') && <GiftsTile projectId={projectId} />}
        <BanquetTile projectId={projectId} />
        <AlbumsTile projectId={projectId} />
      </Row>
      <CeremonyMemories projectId={projectId} albums={albums ?? []} />
      <BelowTheFold>
        {!arePhotosPrivate && <SharedPhotos projectId={projectId} />}
        <RecentWishes projectId={projectId} />
      </BelowTheFold>
    </>
  );
}
