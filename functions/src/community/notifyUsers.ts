import { difference } from 'es-toolkit';
import { sendNotification, type NotificationEvent } from '../notifications/sendNotification';
import type { ViewerContext } from './viewer';

/** Sends a notification in the caller's name. It does not cross a block. */
export function notifyUsers(
  context: ViewerContext,
  event: Omit<NotificationEvent, 'actorId' | 'actorName'>,
): Promise<void> {
  const { user, viewer } = context;
  return sendNotification(context, {
    ...event,
    recipientIds: difference(event.recipientIds, [...viewer.blockedIds, ...viewer.blockerIds]),
    actorId: user.id,
    actorName: user.displayName,
  });
}
