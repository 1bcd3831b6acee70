import type { mediaOperations } from '../../../src/domain/media/operations';
import type { ServerArea } from '../core/serverArea';
import { listOwnerAlbums } from './albumAccess';
import { deleteAlbumItems } from './albumItems';
import { getAlbum, listAlbums, listItems, listProfileItems } from './albumReads';
import {
  addItems,
  approveItems,
  deleteAlbum,
  deleteOwnerAlbums,
  removeItems,
  saveAlbum,
} from './albumWrites';
import { sweepAbandonedMedia } from './deletion';
import { confirmUserUpload, discardUserUpload, startUserUpload } from './uploadHandlers';
import { getVisibleViews } from './visibleViews';

export const mediaArea: ServerArea<typeof mediaOperations> = {
  handlers: {
    'media.startUpload': startUserUpload,
    'media.confirmUpload': confirmUserUpload,
    'media.discardUpload': discardUserUpload,
    'media.getViews': getVisibleViews,
    'album.list': listAlbums,
    'album.get': getAlbum,
    'album.listItems': listItems,
    'album.listProfileItems': listProfileItems,
    'album.save': saveAlbum,
    'album.delete': deleteAlbum,
    'album.addItems': addItems,
    'album.approveItems': approveItems,
    'album.removeItems': removeItems,
  },
  hourlyJobs: [sweepAbandonedMedia],

  async exportUserData(context, userId) {
    return { albums: await listOwnerAlbums(context, { ownerType: 'user', ownerId: userId }) };
  },

  async deleteUserData(context, userId) {
    await deleteOwnerAlbums(context, { ownerType: 'user', ownerId: userId });
    await deleteAlbumItems(
      context,
      context.db.collection('albumItems').where('uploaderId', '==', userId),
    );
  },

  deleteProjectData: (context, projectId) =>
    deleteOwnerAlbums(context, { ownerType: 'project', ownerId: projectId }),
};
