import { difference, groupBy, minBy, partition, sumBy, uniq } from 'es-toolkit';
import type { Mutation } from '../edits/edit';
import { sideSchema, type Side } from '../project/project';
import { buildSeat } from '../project/seatingRules';
import {
  countFreeSeats,
  countPeople,
  createTablePlan,
  getGroupKey,
  seatsGroupOf,
  type Party,
  type TablePlan,
} from './seatingPlan';

export type SeatingProposal = {
  /** The tables that gain parties. A proposed party still has a null `tableId`. */
  tables: TablePlan[];
  unseatedParties: Party[];
};

/** The tables that one side may use. All sides share `emptyTables`. */
type TablePool = { sideTables: TablePlan[]; emptyTables: TablePlan[] };

/** Seats `parties` whole, with groups together and sides apart. Those already at `tables` stay. */
export function proposeSeating(
  parties: readonly Party[],
  tables: readonly TablePlan[],
): SeatingProposal {
  const drafts = tables.map(plan => createTablePlan(plan.table, [...plan.parties]));
  const [emptyTables, occupiedTables] = partition(drafts, plan => plan.seatedCount === 0);
  const partiesBySide = groupBy(parties, party => party.guest.side);

  const unseatedParties = sideSchema.options.flatMap(side =>
    seatSide(partiesBySide[side] ?? [], {
      emptyTables,
      sideTables: occupiedTables.filter(plan => getTableSide(plan) === side),
    }),
  );
  return { tables: drafts.filter(plan => listProposedParties(plan).length > 0), unseatedParties };
}

export function listProposedParties({ parties }: TablePlan): Party[] {
  return parties.filter(party => party.tableId === null);
}

/** One edit per table, so that a table that another member has filled does not block the others. */
export function buildProposalEdits({ tables }: SeatingProposal): Mutation[][] {
  return tables.map(plan =>
    listProposedParties(plan).map(({ guest }) =>
      buildSeat(guest, plan.table, { isAutoSeated: true }),
    ),
  );
}

// Each `seat…` function below adds parties to tables and returns the parties that it could not seat.

function seatSide(parties: Party[], pool: TablePool): Party[] {
  const remainders = Object.values(groupBy(parties, getGroupKey))
    .map(group => group.sort((a, b) => b.headcount - a.headcount))
    .map(group => seatAtTables(group, findGroupTables(group, pool)))
    .map(group => seatAtOwnTables(group, pool))
    .filter(remainder => remainder.length > 0)
    .sort((a, b) => countPeople(b) - countPeople(a));

  let waitingCount = sumBy(remainders, countPeople);
  const unseatedParties: Party[] = [];
  for (const remainder of remainders) {
    pool.sideTables = pool.sideTables.filter(plan => countFreeSeats(plan) > 0);
    unseatedParties.push(
      ...seatAtTables(remainder, chooseSharedTables(remainder, waitingCount, pool)),
    );
    waitingCount -= countPeople(remainder);
  }
  return unseatedParties.flatMap(party =>
    seatAtTables([party], chooseSharedTables([party], Infinity, pool)),
  );
}

/** Fills empty tables for as long as the group has enough people for one. */
function seatAtOwnTables(group: Party[], pool: TablePool): Party[] {
  const table = findEmptyTable(group, pool);
  if (!table || countPeople(group) < countFreeSeats(table)) {
    return group;
  }
  return seatAtOwnTables(seatAtTables(group, [reserveTable(table, pool)]), pool);
}

function seatAtTables(parties: Party[], tables: TablePlan[]): Party[] {
  let waitingParties = parties;
  for (const plan of tables) {
    const selected = selectBestFit(waitingParties, countFreeSeats(plan));
    plan.parties.push(...selected);
    plan.seatedCount += countPeople(selected);
    waitingParties = difference(waitingParties, selected);
  }
  return waitingParties;
}

/** Prefers one started table, then two if that saves the side a table, then an empty one. */
function chooseSharedTables(parties: Party[], waitingCount: number, pool: TablePool): TablePlan[] {
  const peopleCount = countPeople(parties);
  const bestFit = minBy(
    pool.sideTables.filter(plan => countFreeSeats(plan) >= peopleCount),
    countFreeSeats,
  );
  if (bestFit) {
    return [bestFit];
  }
  if (sumBy(pool.sideTables, countFreeSeats) >= waitingCount) {
    const pair = [...pool.sideTables]
      .sort((a, b) => countFreeSeats(b) - countFreeSeats(a))
      .slice(0, 2);
    if (sumBy(pair, countFreeSeats) >= peopleCount) {
      return pair;
    }
  }
  const emptyTable = findEmptyTable(parties, pool);
  return emptyTable ? [reserveTable(emptyTable, pool)] : [];
}

/** Subset sum: the parties that fill the most of `seatCount` seats, preferring earlier ones. */
function selectBestFit(parties: Party[], seatCount: number): Party[] {
  const subsetsBySize: Party[][] = [[]];
  for (const party of parties) {
    for (let size = seatCount; size >= party.headcount; size--) {
      const subset = subsetsBySize[size - party.headcount];
      if (subset) {
        subsetsBySize[size] ??= [...subset, party];
      }
    }
    if (subsetsBySize[seatCount]) {
      break;
    }
  }
  return subsetsBySize.at(-1) ?? [];
}

function findGroupTables([member]: Party[], { sideTables }: TablePool): TablePlan[] {
  return sideTables.filter(
    plan => member && countFreeSeats(plan) > 0 && seatsGroupOf(plan, member),
  );
}

function findEmptyTable(parties: Party[], { emptyTables }: TablePool): TablePlan | undefined {
  const smallestParty = minBy(parties, party => party.headcount);
  return (
    smallestParty && emptyTables.find(({ table }) => smallestParty.headcount <= table.capacity)
  );
}

function reserveTable(emptyTable: TablePlan, pool: TablePool): TablePlan {
  pool.emptyTables.splice(pool.emptyTables.indexOf(emptyTable), 1);
  pool.sideTables.push(emptyTable);
  return emptyTable;
}

/** A table at which the family has mixed the sides takes only guests of both. */
function getTableSide({ parties }: TablePlan): Side | undefined {
  const sides = uniq(parties.map(party => party.guest.side));
  return sides.length > 1 ? 'both' : sides[0];
}
