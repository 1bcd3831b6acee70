import { compact, mapValues, pick, uniq } from 'es-toolkit';
import type { Mutation } from '../edits/edit';
import { buildCreate, buildDelete, buildUpdate } from '../edits/mutations';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { formatPhone } from '../phones';
import type { Guest } from '../project/collections';
import { getAttendance, type Attendance } from '../project/guest';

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
  { name, headcount }: { name: string; headcount: number },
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
