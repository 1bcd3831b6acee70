import { z } from 'zod';
import type { Ceremony, Guest } from '../project/collections';
import { getAttendance } from '../project/guest';
import { idSchema } from '../schemas';

export const MAX_GUESTS_PER_SEND = 50;
export const MAX_GUESTS_PER_PDF = 600;

export const sendChannelSchema = z.enum(['mail', 'sms']);
export const sendResultSchema = z.object({
  guestId: idSchema,
  status: z.enum(['sent', 'noContact', 'dailyLimit', 'failed']),
});

export type SendChannel = z.infer<typeof sendChannelSchema>;
export type SendResult = z.infer<typeof sendResultSchema>;

/** Messages that one account may send through the server in a day. */
export const DAILY_SEND_LIMITS: Record<SendChannel, number> = { mail: 1_000, sms: 600 };

export type RecipientFilter = 'notSent' | 'noReply' | 'all';

export function matchesRecipientFilter(
  guest: Guest,
  ceremonies: Ceremony[],
  filter: RecipientFilter,
): boolean {
  switch (filter) {
    case 'notSent':
      // A guest who came through the general link already has the invitation.
      return guest.invitationSentAt === null && guest.source === 'list';
    case 'noReply':
      return ceremonies.some(({ id }) => getAttendance(guest, id)?.rsvp === 'none');
    case 'all':
      return true;
  }
}
