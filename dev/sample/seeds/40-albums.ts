import { range } from 'es-toolkit';
import { addGuestMedia } from '../../../functions/src/media/guestMedia';
import { getWeddingAlbum } from '../../../src/domain/media/album';
import { createServerContext } from '../../serverContext';
import { uploadPhoto } from '../photos';
import type { SampleData } from '../seedSampleData';

const GUEST_NAMES = ['Dương Hải Yến', 'Cô Lan', 'Anh Tuấn'];

export async function seedArea({
  people: { quan, yen },
  projectId,
  screens,
}: SampleData): Promise<void> {
  const weddingAlbumId = getWeddingAlbum(projectId).id;
  await quan.call('album.save', {
    albumId: 'dalat',
    ownerType: 'user',
    ownerId: quan.id,
    title: 'Đà Lạt mùa hoa',
    audience: 'friends',
  });
  await quan.call('album.save', {
    albumId: 'prewedding',
    ownerType: 'project',
    ownerId: projectId,
    title: 'Ảnh cưới ở Hội An',
  });

  await Promise.all(
    [weddingAlbumId, 'dalat', 'prewedding'].map(async (albumId, albumIndex) => {
      const mediaIds = await Promise.all(
        range(7).map(index => uploadPhoto(quan, albumIndex * 7 + index)),
      );
      await quan.call('album.addItems', { albumId, mediaIds });
    }),
  );
  for (const [index, uploaderName] of GUEST_NAMES.entries()) {
    await addGuestMedia(createServerContext(), {
      projectId,
      uploaderId: yen.id,
      uploaderName,
      mediaId: await uploadPhoto(yen, index + 8),
    });
  }

  const paths = {
    MyAlbums: '/albums',
    ProjectAlbums: `/projects/${projectId}/albums`,
    NewAlbum: `/new-album/project/${projectId}`,
    Album: `/albums/${weddingAlbumId}`,
    EditAlbum: '/albums/dalat/edit',
    AddAlbumItems: '/albums/dalat/add',
    ReviewUploads: `/albums/${weddingAlbumId}/review`,
  };
  Object.entries(paths).forEach(([name, path]) => screens.push({ name, path, person: 'quan' }));
}
