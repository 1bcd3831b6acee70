import { findKey } from 'es-toolkit';
import { z } from 'zod';
import { idSchema, timestampSchema } from '../schemas';

/** Every kind, by the area that sends it. */
export const NOTIFICATION_SECTIONS = {
  wedding: [
    'rsvp',
    'wish',
    'guestUpload',
    'partyUnseated',
    'bankDetailsChanged',
    'taskAssigned',
    'projectInvitation',
    'paymentDue',
  ],
  couple: ['spaceInvitation', 'anniversary'],
  community: [
    'friendRequest',
    'friendAccepted',
    'comment',
    'reply',
    'mention',
    'like',
    'groupRequest',
    'groupApproved',
    'pageAdminAdded',
  ],
  chat: ['message', 'chatInvitation'],
  dating: ['introduction', 'match', 'matchMessage'],
  marketplace: ['quoteRequested', 'quoteAnswered', 'quoteAccepted', 'quoteDeclined'],
  moderation: [
    'reportActioned',
    'reportDismissed',
    'contentHidden',
    'contentRestored',
    'accountReinstated',
  ],
} as const;

export const notificationKindSchema = z.enum(Object.values(NOTIFICATION_SECTIONS).flat());

/** `users/{userId}/notifications/{id}`. One document stands for all events of a kind and link. */
export const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  /** The in-app path that a tap opens. */
  link: z.string(),
  actorId: idSchema.nullable(),
  /** Who caused the latest event. */
  actorName: z.string(),
  /** What the latest event is about, such as a task title or a group name. */
  subject: z.string(),
  /** The number of events since the notification was last read. */
  eventCount: z.number().int(),
  isRead: z.boolean(),
  updatedAt: timestampSchema,
});

export type NotificationKind = z.infer<typeof notificationKindSchema>;
export type AppNotification = z.infer<typeof notificationSchema>;

export type NotificationSection = keyof typeof NOTIFICATION_SECTIONS;

export function getKindSection(kind: NotificationKind): NotificationSection {
  return findKey(NOTIFICATION_SECTIONS, (kinds: readonly string[]) => kinds.includes(kind))!;
}

/** These kinds show outside the lock, so they carry no name, and their push text is generic. */
export function isDatingKind(kind: NotificationKind): boolean {
  return getKindSection(kind) === 'dating';
}
