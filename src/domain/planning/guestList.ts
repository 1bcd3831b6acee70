import { compact, uniq } from 'es-toolkit';
import { getAddressedName } from '../invitation/invitation';
import { compareKeys, foldText, toSearchWords } from '../names';
import type { Ceremony, Guest } from '../project/collections';
import { getAttendance, type Attendance, type Rsvp } from '../project/guest';
import type { Side } from '../project/project';
import { needsSeats } from '../project/seatingRules';

export const GUEST_STATUSES = [
  'invitationSent',
  'invitationNotSent',
  'fromInvitation',
  'unseated',
] as const;

export type GuestStatus = (typeof GUEST_STATUSES)[number];
/** A null field matches every guest. */
export type GuestFilter = {
  rsvp: Rsvp | null;
  side: Side | null;
  group: string | null;
  status: GuestStatus | null;
};
/** People, not rows. */
export type RsvpTotals = Record<Rsvp, number>;

export const EMPTY_GUEST_FILTER: GuestFilter = {
  rsvp: null,
  side: null,
  group: null,
  status: null,
};

const RSVP_PRIORITY: Record<Rsvp, number> = { yes: 3, maybe: 2, none: 1, no: 0 };

/** The attendance that stands for a guest over several ceremonies: the likeliest, then the largest. */
export function getMainAttendance(
  guest: Pick<Guest, 'attendance'>,
  ceremonies: readonly Ceremony[],
): Attendance | undefined {
  const attendances = compact(ceremonies.map(({ id }) => getAttendance(guest, id)));
  return attendances.sort(
    (a, b) => RSVP_PRIORITY[b.rsvp] - RSVP_PRIORITY[a.rsvp] || b.headcount - a.headcount,
  )[0];
}

/** A party that is invited to several of `ceremonies` counts once. */
export function getRsvpTotals(
  guests: readonly Guest[],
  ceremonies: readonly Ceremony[],
): RsvpTotals {
  const totals: RsvpTotals = { yes: 0, maybe: 0, no: 0, none: 0 };
  for (const { rsvp, headcount } of compact(
    guests.map(guest => getMainAttendance(guest, ceremonies)),
  )) {
    totals[rsvp] += headcount;
  }
  return totals;
}

export function matchesGuestFilter(
  guest: Guest,
  filter: GuestFilter,
  ceremonies: readonly Ceremony[],
): boolean {
  return (
    (filter.side === null || guest.side === filter.side) &&
    (filter.group === null || guest.group === filter.group) &&
    (filter.rsvp === null || getMainAttendance(guest, ceremonies)?.rsvp === filter.rsvp) &&
    (filter.status === null || hasGuestStatus(guest, filter.status, ceremonies))
  );
}

export function hasGuestStatus(
  guest: Guest,
  status: GuestStatus,
  ceremonies: readonly Ceremony[],
): boolean {
  switch (status) {
    case 'invitationSent':
      return guest.invitationSentAt !== null;
    case 'invitationNotSent':
      return guest.invitationSentAt === null && guest.source === 'list';
    case 'fromInvitation':
      return guest.source === 'invitation';
    case 'unseated':
      return compact(ceremonies.map(({ id }) => guest.attendance[id])).some(
        attendance => attendance.wasUnseated && needsSeats(attendance),
      );
  }
}

export function listGroups(guests: readonly Guest[]): string[] {
  return compact(uniq(guests.map(guest => guest.group))).sort((a, b) =>
    compareKeys(foldText(a), foldText(b)),
  );
}

/** The ceremonies that have a guest list: receptions, and any other that someone is invited to. */
export function listGuestCeremonies(ceremonies: Ceremony[], guests: readonly Guest[]): Ceremony[] {
  const guestCeremonies = ceremonies.filter(
    ({ id, type }) => type === 'reception' || guests.some(guest => getAttendance(guest, id)),
  );
  return guestCeremonies.length > 0 ? guestCeremonies : ceremonies;
}

/** The ceremony that a screen opens with: the reception on the wedding day, if there is one. */
export function getMainCeremony(
  ceremonies: readonly Ceremony[],
  weddingDate: string,
): Ceremony | undefined {
  const receptions = ceremonies.filter(({ type }) => type === 'reception');
  return receptions.find(({ date }) => date === weddingDate) ?? receptions[0] ?? ceremonies[0];
}

/** The other guests with the same phone, or the same name when accents and the form of address are ignored. */
export function findNamesakes(guest: Guest, guests: readonly Guest[]): Guest[] {
  const nameKeys = listNameKeys(guest);
  return guests.filter(
    other =>
      other.id !== guest.id &&
      ((other.phone !== null && other.phone === guest.phone) ||
        listNameKeys(other).some(key => nameKeys.includes(key))),
  );
}

function listNameKeys(guest: Guest): string[] {
  return uniq([guest.name, getAddressedName(guest)]).map(name => toSearchWords(name).join(' '));
}
