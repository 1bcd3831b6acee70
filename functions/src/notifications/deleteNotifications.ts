import type { ServerContext } from '../core/context';
import { deleteDocuments } from '../core/documents';

/** Deletes every user's notifications that open `link` or a path below it. */
export async function deleteNotificationsUnder({ db }: ServerContext, link: string): Promise<void> {
  const notifications = db.collectionGroup('notifications');
  await Promise.all([
    deleteDocuments(notifications.where('link', '==', link)),
    deleteDocuments(
      notifications.where('link', '>=', `${link}/`).where('link', '<', `${link}/\uf8ff`),
    ),
  ]);
}
