import { sumBy } from 'es-toolkit';
import type { Mutation } from '../edits/edit';
import { buildOverwrite, buildUpdate } from '../edits/mutations';
import type { ProjectDraft } from '../edits/ProjectDraft';
import { AppError } from '../errors';
import type { Guest, Table } from './collections';
import type { EntityChange } from './entityRules';
import type { Attendance } from './guest';

/** A new seat must fit. A changed reply is always accepted, and unseats a party that no longer fits. */
export function checkGuestSeats(
  { before, after }: EntityChange<'guests'>,
  draft: ProjectDraft,
): Mutation[] {
  if (!after) {
    return [];
  }
  return Object.entries(after.attendance).flatMap(([ceremonyId, attendance]) => {
    if (!attendance.tableId) {
      return [];
    }
    const previous = before?.attendance[ceremonyId];
    if (attendance.tableId !== previous?.tableId) {
      const table = draft.getEntity('tables', attendance.tableId);
      if (table?.ceremonyId !== ceremonyId) {
        throw new AppError('itemDeleted');
      }
      // A proposal that was made offline can include a guest whom another member has since seated.
      if (attendance.isAutoSeated && previous?.tableId && !previous.isAutoSeated) {
        throw new AppError('seatedManually', { name: after.name });
      }
      assertSeatAllowed(draft, table, attendance);
      return [
        buildUpdate('guests', after, { attendance: { [ceremonyId]: { wasUnseated: false } } }),
      ];
    }
    if (!needsSeats(attendance)) {
      return [buildUnseat(after, ceremonyId)];
    }
    // The table is read only for a grown party, so that other edits do not lock it.
    const table =
      attendance.headcount > previous.headcount && draft.getEntity('tables', attendance.tableId);
    const hasOutgrownTable = table && countSeatedPeople(draft, table) > table.capacity;
    return hasOutgrownTable ? [buildUnseat(after, ceremonyId, { wasUnseated: true })] : [];
  });
}

export function checkTableChange(
  { before, after }: EntityChange<'tables'>,
  draft: ProjectDraft,
): Mutation[] {
  if (!after) {
    return before
      ? findSeatedGuests(draft, before).map(guest => buildUnseat(guest, before.ceremonyId))
      : [];
  }
  if (!draft.getEntity('ceremonies', after.ceremonyId)) {
    throw new AppError('itemDeleted');
  }
  if (before && before.ceremonyId !== after.ceremonyId) {
    throw new AppError('invalidInput');
  }
  const seatedCount =
    before && after.capacity < before.capacity ? countSeatedPeople(draft, after) : 0;
  if (seatedCount > after.capacity) {
    throw new AppError('tableTooSmall', { table: after.label, seatedCount });
  }
  return [];
}

export function needsSeats(attendance: Attendance): boolean {
  return attendance.isInvited && attendance.rsvp !== 'no';
}

export function buildSeat(
  guest: Guest,
  table: Table,
  { isAutoSeated }: Pick<Attendance, 'isAutoSeated'> = { isAutoSeated: false },
): Mutation {
  return buildOverwrite('guests', guest, {
    attendance: { [table.ceremonyId]: { tableId: table.id, isAutoSeated } },
  });
}

export function buildUnseat(
  guest: Guest,
  ceremonyId: string,
  { wasUnseated }: Pick<Attendance, 'wasUnseated'> = { wasUnseated: false },
): Mutation {
  return buildOverwrite('guests', guest, {
    attendance: { [ceremonyId]: { tableId: null, isAutoSeated: false, wasUnseated } },
  });
}

function assertSeatAllowed(draft: ProjectDraft, table: Table, attendance: Attendance): void {
  if (!needsSeats(attendance)) {
    throw new AppError('guestNotAttending');
  }
  const seatedCount = countSeatedPeople(draft, table);
  if (seatedCount > table.capacity) {
    const freeSeatCount = Math.max(0, table.capacity - (seatedCount - attendance.headcount));
    throw new AppError('tableFull', {
      table: table.label,
      freeSeatCount,
      headcount: attendance.headcount,
    });
  }
}

function findSeatedGuests(draft: ProjectDraft, table: Table): Guest[] {
  return draft.findEntities('guests', `attendance.${table.ceremonyId}.tableId`, table.id);
}

function countSeatedPeople(draft: ProjectDraft, table: Table): number {
  return sumBy(
    findSeatedGuests(draft, table),
    guest => guest.attendance[table.ceremonyId]?.headcount ?? 0,
  );
}
