import { compact } from 'es-toolkit';
import { z } from 'zod';
import { hasDatePassed } from '../dates';
import { sortCeremonies } from '../project/ceremony';
import type { Ceremony, Guest } from '../project/collections';
import { getAttendance } from '../project/guest';
import type { ContentFields, FamilySide } from './content';

/** `none` until the first step of the builder is saved. */
export const invitationStateSchema = z.enum(['none', 'draft', 'published', 'closed']);

/** Unlike the content, these take effect without publishing again. */
export const invitationSettingsSchema = z.object({
  showsTables: z.boolean(),
  allowsGuestUploads: z.boolean(),
  requiresWishApproval: z.boolean(),
});

export type InvitationState = z.infer<typeof invitationStateSchema>;
export type InvitationSettings = z.infer<typeof invitationSettingsSchema>;

export function isRsvpOpen(
  state: InvitationState,
  rsvpDeadline: string | null,
  now: number,
): boolean {
  return state === 'published' && !(rsvpDeadline && hasDatePassed(rsvpDeadline, now));
}

/** A guest's own ceremonies. Without a guest, or for one invited to none, those of the general link. */
export function selectVisibleCeremonies(
  content: Pick<ContentFields, 'ceremonyIds'>,
  ceremonies: Ceremony[],
  guest: Guest | null,
): Ceremony[] {
  const ownCeremonies = ceremonies.filter(({ id }) => guest && getAttendance(guest, id));
  return sortCeremonies(
    ownCeremonies.length > 0
      ? ownCeremonies
      : ceremonies.filter(({ id }) => content.ceremonyIds.includes(id)),
  );
}

/** The ceremony on the cover: the next reception, or else the next ceremony, or else the last. */
export function selectMainCeremony(
  sortedCeremonies: Ceremony[],
  now: number,
): Ceremony | undefined {
  const upcoming = sortedCeremonies.filter(({ date }) => !hasDatePassed(date, now));
  return (
    upcoming.find(({ type }) => type === 'reception') ?? upcoming[0] ?? sortedCeremonies.at(-1)
  );
}

/** "Bác Hùng". The salutation is left out when `name` already starts with it. */
export function getAddressedName({ salutation, name }: Pick<Guest, 'salutation' | 'name'>): string {
  return name.toLowerCase().startsWith(`${salutation.toLowerCase()} `)
    ? name
    : `${salutation} ${name}`.trim();
}

export function getVenueText({ venueName, venueAddress }: Ceremony): string {
  return compact([venueName, venueAddress]).join(', ');
}

/** By custom, a card names the family that invites the guest first. */
export function getFamilyOrder(guest: Pick<Guest, 'side'> | null): [FamilySide, FamilySide] {
  return guest?.side === 'bride' ? ['bride', 'groom'] : ['groom', 'bride'];
}
