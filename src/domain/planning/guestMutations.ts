import { compact, mapValues, pick, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Mutation } from '../edits/edit';
import { buildCreate, buildDelete, buildUpdate } from '../edits/mutations';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { formatPhone } from '../phones';
import type { Guest } from '../project/collections';
import { getAttendance, headcountSchema, rsvpSchema, type Attendance } from '../project/guest';
import { sideSchema } from '../project/project';
import { idSchema, nameSchema, optionalNameSchema } from '../schemas';

export const BULK_ACTIONS = ['reply', 'invite', 'uninvite', 'side', 'group'] as const;

/** Each bulk action reads only the values that it needs. */
export const bulkValuesSchema = z.object({
  ceremonyId: idSchema,
  rsvp: rsvpSchema,
  side: sideSchema,
  group: optionalNameSchema,
});
export const partySplitSchema = z.object({ name: nameSchema, headcount: headcountSchema });

export type BulkAction = (typeof BULK_ACTIONS)[number];
export type BulkValues = z.infer<typeof bulkValuesSchema>;
export type PartySplit = z.infer<typeof partySplitSchema>;

export function buildBulkUpdate(
  guests: readonly Guest[],
  action: BulkAction,
  { ceremonyId, rsvp, side, group }: BulkValues,
): Mutation[] {
  const invitedGuests = guests.filter(guest => getAttendance(guest, ceremonyId));
  switch (action) {
    case 'reply':
      return invitedGuests.map(guest => buildAttendanceUpdate(guest, ceremonyId, { rsvp }));
    case 'invite':
      return guests.map(guest =>
        buildAttendanceUpdate(guest, ceremonyId, {
          isInvited: true,
          headcount: getKnownHeadcount(guest, ceremonyId),
        }),
      );
    case 'uninvite':
      return invitedGuests.map(guest =>
        buildAttendanceUpdate(guest, ceremonyId, { isInvited: false }),
      );
    case 'side':
      return guests.map(guest => buildUpdate('guests', guest, { side }));
    case 'group':
      return guests.map(guest => buildUpdate('guests', guest, { group }));
  }
}

export function buildAttendanceUpdate(
  guest: Guest,
  ceremonyId: string,
  patch: Partial<Attendance>,
): Mutation {
  return buildUpdate('guests', guest, { attendance: { [ceremonyId]: patch } });
}

/** `survivor` keeps its own details and takes what it lacks from `duplicate`. A second phone or email goes in the note. */
export function buildMerge(survivor: Guest, duplicate: Guest): Mutation[] {
  const phone = survivor.phone ?? duplicate.phone;
  const email = survivor.email || duplicate.email;
  const otherPhone = duplicate.phone && duplicate.phone !== phone && formatPhone(duplicate.phone);
  const otherEmail = duplicate.email !== email && duplicate.email;
  const note = uniq(compact([survivor.note, duplicate.note, otherPhone, otherEmail])).join('\n');
  if (note.length > LIMITS.noteLength) {
    throw new AppError('mergedNoteTooLong', { limit: LIMITS.noteLength });
  }
  return [
    buildUpdate('guests', survivor, {
      phone,
      email,
      note,
      salutation: survivor.salutation || duplicate.salutation,
      group: survivor.group || duplicate.group,
      invitationSentAt: survivor.invitationSentAt ?? duplicate.invitationSentAt,
      attendance: mapValues(duplicate.attendance, (attendance, ceremonyId) =>
        getAttendancePatch(getAttendance(survivor, ceremonyId), attendance, duplicate.source),
      ),
    }),
    buildDelete('guests', duplicate.id, survivor.id),
  ];
}

/** Moves `headcount` people of a party to a new row, for one ceremony. */
export function buildSplit(
  guest: Guest,
  ceremonyId: string,
  { name, headcount }: PartySplit,
): Mutation[] {
  const attendance = getAttendance(guest, ceremonyId);
  if (!attendance || headcount >= attendance.headcount) {
    throw new AppError('invalidInput');
  }
  return [
    buildAttendanceUpdate(guest, ceremonyId, { headcount: attendance.headcount - headcount }),
    buildCreate('guests', {
      ...pick(guest, ['side', 'group', 'invitationSentAt']),
      name,
      attendance: { [ceremonyId]: { rsvp: attendance.rsvp, headcount } },
    }),
  ];
}

/** A reply replaces no reply, and the guest's own reply replaces one that the family recorded. */
function getAttendancePatch(
  survivor: Attendance | undefined,
  duplicate: Attendance,
  duplicateSource: Guest['source'],
): Partial<Attendance> {
  if (!duplicate.isInvited) {
    return {};
  }
  if (!survivor) {
    return duplicate;
  }
  const usesDuplicateReply =
    duplicate.rsvp !== 'none' && (survivor.rsvp === 'none' || duplicateSource === 'invitation');
  const reply = pick(usesDuplicateReply ? duplicate : survivor, ['rsvp', 'headcount']);
  const fitsDuplicateSeats = reply.rsvp !== 'no' && reply.headcount <= duplicate.headcount;
  return !survivor.tableId && fitsDuplicateSeats
    ? { ...reply, ...pick(duplicate, ['tableId', 'isAutoSeated']) }
    : reply;
}

/** A party that is new to a ceremony has the size that it has at its other ceremonies. */
function getKnownHeadcount({ attendance }: Guest, ceremonyId: string): number {
  return (
    attendance[ceremonyId]?.headcount ??
    Math.max(1, ...Object.values(attendance).map(({ headcount }) => headcount))
  );
}
