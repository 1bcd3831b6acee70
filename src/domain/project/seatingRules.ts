import { sumBy } from 'es-toolkit';
import type { Mutation } from '../edits/edit';
import { buildUpdate } from '../edits/mutations';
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
    const table = draft.getEntity('tables', attendance.tableId);
    if (table?.ceremonyId !== ceremonyId) {
      throw new AppError('itemDeleted');
    }
    const previous = before?.attendance[ceremonyId];
    if (attendance.tableId !== previous?.tableId) {
      assertSeatAllowed(draft, table, attendance);
      return [
        buildUpdate('guests', after, { attendance: { [ceremonyId]: { wasUnseated: false } } }),
      ];
    }
    if (!needsSeats(attendance)) {
      return [buildUnseat(after, ceremonyId, { wasUnseated: false })];
    }
    const hasOutgrownTable =
      attendance.headcount > previous.headcount && countSeatedPeople(draft, table) > table.capacity;
    return hasOutgrownTable ? [buildUnseat(after, ceremonyId, { wasUnseated: true })] : [];
  });
}

export function checkTableChange(
  { before, after }: EntityChange<'tables'>,
  draft: ProjectDraft,
): Mutation[] {
  if (!after) {
    return before
      ? findSeatedGuests(draft, before).map(guest =>
          buildUnseat(guest, before.ceremonyId, { wasUnseated: false }),
        )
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

function buildUnseat(
  guest: Guest,
  ceremonyId: string,
  { wasUnseated }: Pick<Attendance, 'wasUnseated'>,
): Mutation {
  return buildUpdate('guests', guest, {
    attendance: { [ceremonyId]: { tableId: null, isAutoSeated: false, wasUnseated } },
  });
}
