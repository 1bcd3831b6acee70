import { countBy, groupBy, maxBy, sumBy, uniq } from 'es-toolkit';
import { compareKeys, foldText } from '../names';
import type { Guest, Table } from '../project/collections';
import type { Attendance } from '../project/guest';
import { needsSeats } from '../project/seatingRules';

const DEFAULT_TABLE_CAPACITY = 10;

/** A guest row at one ceremony. `id` is the guest's. */
export type Party = Attendance & { id: string; guest: Guest };
export type TablePlan = { id: string; table: Table; parties: Party[]; seatedCount: number };
export type SeatingPlan = { tables: TablePlan[]; parties: Party[]; unseatedParties: Party[] };

/** Parties keep the order of `guests`. Those who declined are left out. */
export function getSeatingPlan(
  ceremonyId: string,
  guests: readonly Guest[],
  tables: readonly Table[],
): SeatingPlan {
  const parties = guests.flatMap(guest => {
    const attendance = guest.attendance[ceremonyId];
    return attendance && needsSeats(attendance) ? [{ id: guest.id, guest, ...attendance }] : [];
  });
  const partiesByTableId = groupBy(parties, party => party.tableId ?? '');
  return {
    parties,
    unseatedParties: parties.filter(party => !party.tableId),
    tables: sortTables(tables.filter(table => table.ceremonyId === ceremonyId)).map(table =>
      createTablePlan(table, partiesByTableId[table.id] ?? []),
    ),
  };
}

export function createTablePlan(table: Table, parties: Party[]): TablePlan {
  return { id: table.id, table, parties, seatedCount: countPeople(parties) };
}

export function countPeople(parties: readonly Party[]): number {
  return sumBy(parties, party => party.headcount);
}

export function countUnseatedPeople(guests: readonly Guest[], ceremonyId: string): number {
  return sumBy(guests, ({ attendance: { [ceremonyId]: attendance } }) =>
    attendance && needsSeats(attendance) && !attendance.tableId ? attendance.headcount : 0,
  );
}

export function countFreeSeats({ table, seatedCount }: TablePlan): number {
  return table.capacity - seatedCount;
}

/** The sides sit apart, so each is rounded up to whole tables. */
export function countTablesNeeded(parties: readonly Party[], capacity: number): number {
  const sides = Object.values(groupBy(parties, party => party.guest.side));
  return sumBy(sides, sideParties => Math.ceil(countPeople(sideParties) / capacity));
}

export function getCommonCapacity(tables: readonly TablePlan[]): number {
  const capacities = tables.map(({ table }) => table.capacity);
  const tableCounts = countBy(capacities, capacity => capacity);
  return maxBy(capacities, capacity => tableCounts[capacity] ?? 0) ?? DEFAULT_TABLE_CAPACITY;
}

export function getNextTableNumber(tables: readonly TablePlan[]): number {
  return Math.max(0, ...tables.map(({ table }) => Number(/\d{1,6}$/.exec(table.label) ?? 0))) + 1;
}

/** What the numbered tables are called, such as "Mâm". */
export function getLabelPrefix(tables: readonly TablePlan[]): string | undefined {
  return tables
    .map(({ table }) => /^(.+) \d+$/.exec(table.label)?.[1])
    .find(prefix => prefix !== undefined);
}

/** Orders tables for a party: its own, those with room and its group, others with room, and the rest. */
export function rankTables(tables: readonly TablePlan[], party: Party): TablePlan[] {
  const tablesWithRoom = tables.filter(plan => countFreeSeats(plan) >= party.headcount);
  return uniq([
    ...tables.filter(({ id }) => id === party.tableId),
    ...tablesWithRoom.filter(plan => seatsGroupOf(plan, party)),
    ...tablesWithRoom,
    ...tables,
  ]);
}

export function seatsGroupOf({ parties }: TablePlan, party: Party): boolean {
  const groupKey = getGroupKey(party);
  return parties.some(other => getGroupKey(other) === groupKey);
}

/** Each side has groups of its own, although both may call one "Họ nội". */
export function getGroupKey({ guest }: Party): string {
  return `${guest.side}/${guest.group.toLowerCase()}`;
}

/** Compares the numbers in labels by value, so that "Bàn 2" precedes "Bàn 10". */
function sortTables(tables: Table[]): Table[] {
  return tables
    .map(table => ({
      table,
      sortKey: `${foldText(table.label).replace(/\d+/g, digits => digits.padStart(6, '0'))} ${table.id}`,
    }))
    .sort((a, b) => compareKeys(a.sortKey, b.sortKey))
    .map(({ table }) => table);
}
