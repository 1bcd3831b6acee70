import { keyBy, mapValues, pick, range, sumBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import { createAccount } from '../../../dev/sample/accounts';
import {
  addMember,
  createProject,
  readEntities,
  sendMutations,
} from '../../../dev/sample/projects';
import { DAY_MS } from '../../../src/domain/dates';
import { buildCreate, buildDelete, buildUpdate } from '../../../src/domain/edits/mutations';
import { buildAttendanceUpdate } from '../../../src/domain/planning/guestMutations';
import { buildSeat } from '../../../src/domain/project/seatingRules';
import { SimulatedPhone } from './SimulatedPhone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SEED = Number(process.env.SYNC_TEST_SEED ?? 2027);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUNS ?? 4);
const TIMEOUT_MS = RUN_COUNT * 30_000;
const PHONE_COUNT = 3;
const TEXT_FIELDS = ['note', 'group'];

/** The mutation of each editing step. `value` is the step's random integer. */
const MUTATION_BUILDERS = {
  create: ({ table, value }) =>
    buildCreate('guests', { name: `Khách ${value}`, attendance: { [table.ceremonyId]: {} } }),
  delete: ({ guest }) => buildDelete('guests', guest.id),
  setNote: ({ guest, value }) => buildUpdate('guests', guest, { note: `Ghi chú ${value}` }),
  setGroup: ({ guest, value }) => buildUpdate('guests', guest, { group: `Nhóm ${value}` }),
  setHeadcount: ({ guest, table, value }) =>
    buildAttendanceUpdate(guest, table.ceremonyId, { headcount: 1 + (value % 5) }),
  seat: ({ guest, table }) => buildSeat(guest, table),
};

const EVENTS = {
  goOffline: phone => phone.setNetwork('offline'),
  goOnline: phone => phone.setNetwork('online'),
  loseResponses: phone => phone.setNetwork('losingResponses'),
  repeatRequest: (phone, value) => phone.repeatRequest(value),
  restart: phone => phone.restartApp(),
  deliverSnapshots: phone => phone.deliverSnapshots(),
  setClock(phone, value) {
    phone.clockOffsetMs = ((value % 61) - 30) * DAY_MS;
  },
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  // `setNote` is repeated to make conflicts frequent.
  action: fc.constantFrom(
    ...Object.keys(MUTATION_BUILDERS),
    ...Object.keys(EVENTS),
    'setNote',
    'setNote',
    'setNote',
    'seat',
  ),
  value: fc.nat(9_999),
});

async function createScenario(accounts) {
  const [owner, ...editors] = accounts;
  const { projectId, receptionId } = await createProject(owner);
  for (const editor of editors) {
    await addMember(projectId, editor, 'editor');
  }
  await sendMutations(owner, projectId, [
    buildCreate('tables', { ceremonyId: receptionId, label: 'Bàn 1', capacity: 4 }),
    ...range(3).map(index =>
      buildCreate('guests', {
        name: `Khách ${index}`,
        attendance: { [receptionId]: { headcount: 2 } },
      }),
    ),
  ]);
  const requestLog = [];
  const phones = accounts.map(account => new SimulatedPhone(account, projectId, requestLog));
  for (const phone of phones) {
    await phone.restartApp();
    await phone.deliverSnapshots();
  }
  return { projectId, phones, requestLog, initialGuests: await readEntities(projectId, 'guests') };
}

async function runStep(phone, { action, value }) {
  const guests = [...phone.listEntities('guests')].sort((a, b) => a.name.localeCompare(b.name));
  const [table] = phone.listEntities('tables');
  if (action in EVENTS) {
    await EVENTS[action](phone, value);
  } else if (table && guests.length > 0) {
    await phone.saveEdit(
      MUTATION_BUILDERS[action]({ guest: guests[value % guests.length], table, value }),
    );
  }
  await phone.session.editQueue.sendPendingEdits();
}

async function reconnectPhones(phones) {
  for (const phone of phones) {
    phone.setNetwork('online');
    await phone.session.editQueue.sendPendingEdits();
  }
  for (const phone of phones) {
    await phone.deliverSnapshots();
  }
}

const keyById = entities => keyBy(entities, entity => entity.id);
const getTexts = guests => mapValues(keyById(guests), guest => pick(guest, TEXT_FIELDS));

/** An independent model: each edit takes effect once, in order, unless its author was told otherwise. */
function getExpectedTexts(initialGuests, answeredEdits) {
  const texts = getTexts(initialGuests);
  const keptEdits = answeredEdits.filter(
    ({ result }) => !result.refusal && result.conflicts.every(conflict => conflict.isOwnValueKept),
  );
  for (const { type, id, changes } of keptEdits.flatMap(({ edit }) => edit.mutations)) {
    if (type === 'create') {
      texts[id] = { note: '', group: '' };
    } else if (type === 'delete') {
      delete texts[id];
    } else if (TEXT_FIELDS.includes(changes[0].path)) {
      texts[id][changes[0].path] = changes[0].value;
    }
  }
  return texts;
}

async function assertConverged({ projectId, phones, requestLog, initialGuests }) {
  const guests = await readEntities(projectId, 'guests');
  const [table] = await readEntities(projectId, 'tables');
  const answeredEdits = uniqBy(requestLog, ({ edit }) => edit.id);
  const resultsByEditId = new Map(answeredEdits.map(({ edit, result }) => [edit.id, result]));

  for (const phone of phones) {
    const acceptedIds = [...phone.offsetsByEditId.keys()];
    expect(keyById(phone.listEntities('guests'))).toEqual(keyById(guests));
    expect(acceptedIds.filter(id => !resultsByEditId.has(id))).toEqual([]);
    expect(phone.listQueuedEdits().map(({ edit }) => edit.id)).toEqual(
      acceptedIds.filter(id => resultsByEditId.get(id).refusal),
    );
  }
  expect(getTexts(guests)).toEqual(getExpectedTexts(initialGuests, answeredEdits));
  const seatedParties = guests
    .map(guest => guest.attendance[table.ceremonyId])
    .filter(party => party.tableId);
  expect(sumBy(seatedParties, party => party.headcount)).toBeLessThanOrEqual(table.capacity);
}

test(
  'three phones with faulty networks and clocks converge on the server and lose no accepted edit',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 60, maxLength: 60 }),
      async steps => {
        const scenario = await createScenario(
          await Promise.all(range(PHONE_COUNT).map(() => createAccount())),
        );
        try {
          for (const step of steps) {
            await runStep(scenario.phones[step.phoneIndex], step);
          }
          await reconnectPhones(scenario.phones);
          await assertConverged(scenario);
        } finally {
          await Promise.all(scenario.phones.map(phone => phone.stopApp()));
        }
      },
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);
