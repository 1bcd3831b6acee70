import { getWeddingAlbum } from '../../../src/domain/media/album';
import type { notificationsOperations } from '../../../src/domain/notifications/operations';
import { deleteDocuments } from '../core/documents';
import type { ServerArea } from '../core/serverArea';
import { deleteNotificationsUnder } from './deleteNotifications';
import { sendOverdueReminders } from './overduePayments';
import { deletePushToken, registerPushToken } from './push';

export const notificationsArea: ServerArea<typeof notificationsOperations> = {
  handlers: { 'push.registerToken': registerPushToken, 'push.deleteToken': deletePushToken },
  hourlyJobs: [sendOverdueReminders],

  async deleteUserData({ db }, userId) {
    await deleteDocuments(db.collection('pushTokens').where('userId', '==', userId));
    await deleteDocuments(db.collectionGroup('notifications').where('actorId', '==', userId));
  },

  async deleteProjectData(context, projectId) {
    await deleteNotificationsUnder(context, `/projects/${projectId}`);
    await deleteNotificationsUnder(context, `/albums/${getWeddingAlbum(projectId).id}`);
  },
};
