import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import type { User } from '../../../src/domain/account/user';
import { MINUTE_MS } from '../../../src/domain/dates';
import { getTargetKey } from '../../../src/domain/markers';
import {
  notificationSchema,
  type NotificationKind,
} from '../../../src/domain/notifications/notification';
import { getUsers } from '../account/users';
import type { ServerContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { hashText } from '../core/hashing';
import { pushNotification } from './push';

export type NotificationEvent = {
  recipientIds: string[];
  kind: NotificationKind;
  /** The in-app path that a tap opens. Events with the same kind and link share one row. */
  link: string;
  /** The user who caused the event. They are not notified, nor is anyone who muted them. */
  actorId?: string;
  actorName?: string;
  subject?: string;
};

type NotificationKey = Pick<NotificationEvent, 'kind' | 'link'>;

/** Further events of an unread notification push again only after a pause of this length. */
const BURST_GAP_MS = 5 * MINUTE_MS;

/** Call it after the commit, and not on a replay. It never throws: the action has already succeeded. */
export async function sendNotification(
  context: ServerContext,
  event: NotificationEvent,
): Promise<void> {
  try {
    const users = await getUsers(context, event.recipientIds);
    const recipients = [...users.values()].filter(
      user =>
        user.status !== 'deleting' && !user.settings.disabledNotificationKinds.includes(event.kind),
    );
    await Promise.all(recipients.map(recipient => notifyRecipient(context, recipient, event)));
  } catch (error) {
    logError(`Sending a notification of kind ${event.kind} failed`, error);
  }
}

/** For a user who has seen the thing itself without going through the notification. */
export async function markNotificationRead(
  context: ServerContext,
  userId: string,
  key: NotificationKey,
): Promise<void> {
  const snapshot = await getNotificationReference(context, userId, key).get();
  if (snapshot.get('isRead') === false) {
    await snapshot.ref.update({ isRead: true });
  }
}

function getNotificationReference(
  { db }: ServerContext,
  userId: string,
  { kind, link }: NotificationKey,
): DocumentReference {
  return db.doc(`users/${userId}/notifications/${hashText(`${kind}${link}`)}`);
}

async function notifyRecipient(
  context: ServerContext,
  recipient: User,
  event: NotificationEvent,
): Promise<void> {
  const { kind, link, actorId = null, actorName = '', subject = '' } = event;
  // A changed bank account is a security alert, which also reaches the account that made the change.
  if (
    kind !== 'bankDetailsChanged' &&
    actorId &&
    (actorId === recipient.id || (await hasMutedUser(context, recipient.id, actorId)))
  ) {
    return;
  }
  const reference = getNotificationReference(context, recipient.id, event);
  const previous = parseDocument(await reference.get(), notificationSchema);

  // An increment instead of a transaction, which would abort under a burst of RSVPs.
  const eventCount = previous?.isRead ? 1 : FieldValue.increment(1);
  await reference.set(
    { kind, link, actorId, actorName, subject, eventCount, isRead: false, updatedAt: context.now },
    { merge: true },
  );

  if (!previous || previous.isRead || context.now - previous.updatedAt > BURST_GAP_MS) {
    await pushNotification(context, recipient, { kind, link, actorName, subject });
  }
}

async function hasMutedUser(
  { db }: ServerContext,
  userId: string,
  targetId: string,
): Promise<boolean> {
  return (
    await db.doc(`users/${userId}/muted/${getTargetKey({ targetType: 'user', targetId })}`).get()
  ).exists;
}
