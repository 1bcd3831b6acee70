import { mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { formatPhone, phoneSchema } from '../phones';
import type { Ceremony, EntityInput, Guest } from '../project/collections';
import { guestFieldsSchema, headcountSchema, rsvpSchema } from '../project/guest';

export const guestEmailSchema = z.email('invalidEmail').max(254);

const replySchema = z.object({
  isInvited: z.boolean(),
  rsvp: rsvpSchema,
  headcount: headcountSchema,
});

export const guestFormSchema = guestFieldsSchema.omit({ invitationSentAt: true }).extend({
  phone: z
    .string()
    .trim()
    .transform(text => text || null)
    .pipe(phoneSchema.nullable()),
  email: z
    .string()
    .trim()
    .refine(text => text === '' || guestEmailSchema.safeParse(text).success, 'invalidEmail'),
  attendance: z.record(z.string(), replySchema),
});

export type ReplyValues = z.infer<typeof replySchema>;

export const NOT_INVITED: ReplyValues = { isInvited: false, rsvp: 'none', headcount: 1 };

export function getGuestFormValues(guest: Guest): z.input<typeof guestFormSchema> {
  return { ...guest, phone: guest.phone ? formatPhone(guest.phone) : '' };
}

export function getNewGuestFormValues(
  invitedCeremony: Ceremony | undefined,
): z.input<typeof guestFormSchema> {
  const attendance = invitedCeremony
    ? { [invitedCeremony.id]: { ...NOT_INVITED, isInvited: true } }
    : {};
  return {
    name: '',
    salutation: '',
    side: invitedCeremony?.hostSide ?? 'both',
    group: '',
    phone: '',
    email: '',
    note: '',
    attendance,
  };
}

/** Omits the reply fields that the form left alone, so that they cannot overwrite a reply that arrived meanwhile. */
export function toGuestFields(
  values: z.output<typeof guestFormSchema>,
  original: Guest | undefined,
): EntityInput<'guests'> {
  const replies = Object.entries(values.attendance).filter(
    ([ceremonyId, reply]) => reply.isInvited || original?.attendance[ceremonyId],
  );
  const attendance = mapValues(Object.fromEntries(replies), (reply, ceremonyId) => {
    const initialReply = original?.attendance[ceremonyId] ?? NOT_INVITED;
    return pickBy(reply, (value, field) => value !== initialReply[field]);
  });
  return { ...values, attendance };
}
