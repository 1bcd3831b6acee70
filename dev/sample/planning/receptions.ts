import { range } from 'es-toolkit';
import { DAY_MS } from '../../../src/domain/dates';
import type { Mutation } from '../../../src/domain/edits/edit';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { buildProposalEdits, proposeSeating } from '../../../src/domain/planning/autoSeating';
import { getSeatingPlan } from '../../../src/domain/planning/seatingPlan';
import type { Rsvp } from '../../../src/domain/project/guest';
import type { Side } from '../../../src/domain/project/project';
import type { Account } from '../accounts';
import { createRandom, generateGuests, pickItem } from '../guests';
import { readEntities, sendMutations } from '../projects';

type Reception = {
  ceremonyId: string;
  side: Side;
  tableName: string;
  tableCount: number;
  capacity: number;
};

const REPLIES: Rsvp[] = [
  'yes',
  'yes',
  'yes',
  'yes',
  'yes',
  'yes',
  'yes',
  'yes',
  'yes',
  'maybe',
  'no',
  'none',
  'none',
  'none',
];

/** Invites as many people as there are seats, and seats those who accepted. Ids are `<side>-guest-<n>` and `<side>-table-<n>`. */
export async function seedReception(
  host: Account,
  projectId: string,
  reception: Reception,
): Promise<void> {
  const { ceremonyId, side, tableName, tableCount, capacity } = reception;
  const newTables = range(1, tableCount + 1).map(number =>
    buildCreate(
      'tables',
      { ceremonyId, capacity, label: `${tableName} ${number}` },
      `${side}-table-${number}`,
    ),
  );
  await sendMutations(host, projectId, [...newTables, ...buildGuests(reception)]);

  const { parties, tables } = getSeatingPlan(
    ceremonyId,
    await readEntities(projectId, 'guests'),
    await readEntities(projectId, 'tables'),
  );
  const proposal = proposeSeating(
    parties.filter(party => party.rsvp === 'yes'),
    tables,
  );
  await sendMutations(host, projectId, buildProposalEdits(proposal).flat());
}

function buildGuests({ ceremonyId, side, tableCount, capacity }: Reception): Mutation[] {
  const seatCount = tableCount * capacity;
  const getRandom = createRandom(tableCount);
  const mutations: Mutation[] = [];
  let freeSeatCount = seatCount;

  for (const { headcount: partySize, ...fields } of generateGuests(seatCount, seatCount, [side])) {
    const headcount = Math.min(partySize, freeSeatCount);
    if (headcount === 0) {
      break;
    }
    freeSeatCount -= headcount;
    const rsvp = pickItem(REPLIES, getRandom);
    const invitationSentAt = rsvp !== 'none' || getRandom() < 0.5 ? Date.now() - 6 * DAY_MS : null;
    mutations.push(
      buildCreate(
        'guests',
        { ...fields, invitationSentAt, attendance: { [ceremonyId]: { rsvp, headcount } } },
        `${side}-guest-${mutations.length + 1}`,
      ),
    );
  }
  return mutations;
}
