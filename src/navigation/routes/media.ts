import type { AlbumOwner } from '../../domain/media/album';
import { AddAlbumItemsScreen } from '../../screens/Albums/AddAlbumItemsScreen';
import { EditAlbumScreen, NewAlbumScreen } from '../../screens/Albums/AlbumFormScreen';
import { AlbumScreen } from '../../screens/Albums/AlbumScreen';
import { MyAlbumsScreen } from '../../screens/Albums/MyAlbumsScreen';
import { ProjectAlbumsScreen } from '../../screens/Albums/ProjectAlbumsScreen';
import { ReviewUploadsScreen } from '../../screens/Albums/ReviewUploadsScreen';
import type { RouteTable } from '../routeTable';

export type MediaParams = {
  MyAlbums: undefined;
  ProjectAlbums: { projectId: string };
  NewAlbum: AlbumOwner;
  Album: { albumId: string };
  EditAlbum: { albumId: string };
  AddAlbumItems: { albumId: string };
  ReviewUploads: { albumId: string };
};

export const mediaRoutes: RouteTable<MediaParams> = {
  MyAlbums: { path: 'albums', component: MyAlbumsScreen },
  ProjectAlbums: { path: 'projects/:projectId/albums', component: ProjectAlbumsScreen },
  NewAlbum: { path: 'new-album/:ownerType/:ownerId', component: NewAlbumScreen },
  Album: { path: 'albums/:albumId', component: AlbumScreen },
  EditAlbum: { path: 'albums/:albumId/edit', component: EditAlbumScreen },
  AddAlbumItems: { path: 'albums/:albumId/add', component: AddAlbumItemsScreen },
  ReviewUploads: { path: 'albums/:albumId/review', component: ReviewUploadsScreen },
};
