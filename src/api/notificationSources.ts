import { notificationSchema, type AppNotification } from '../domain/notifications/notification';
import type { DataSource } from './Api';

export function getNotificationsSource(userId: string, limit: number): DataSource<AppNotification> {
  return {
    collectionPath: `users/${userId}/notifications`,
    order: ['updatedAt', 'desc'],
    limit,
    parseItem: notificationSchema.parse,
  };
}

export function getUnreadNotificationsSource(
  userId: string,
  limit?: number,
): DataSource<AppNotification> {
  return {
    collectionPath: `users/${userId}/notifications`,
    filters: [['isRead', '==', false]],
    limit,
    parseItem: notificationSchema.parse,
  };
}
