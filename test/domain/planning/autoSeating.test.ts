import { groupBy, range, uniq } from 'es-toolkit';
import { generateGuests } from '../../../dev/sample/guests';
import { buildProposalEdits, proposeSeating } from '../../../src/domain/planning/autoSeating';
import {
  countPeople,
  countTablesNeeded,
  getGroupKey,
  getSeatingPlan,
} from '../../../src/domain/planning/seatingPlan';
import { createTestProject } from './testProject';

function getPlan(project) {
  return getSeatingPlan('main', project.listEntities('guests'), project.listEntities('tables'));
}

function applyAutoSeating(project) {
  const { unseatedParties, tables } = getPlan(project);
  for (const mutations of buildProposalEdits(proposeSeating(unseatedParties, tables))) {
    expect(project.saveEdit(...mutations)).toBeUndefined();
  }
  return getPlan(project);
}

describe.each([6, 8, 10])('600 guests at tables of %i', capacity => {
  let plan, usedTables;

  beforeAll(() => {
    const project = createTestProject();
    range(250).forEach(() => project.addTable(capacity));
    generateGuests(600, capacity).forEach(({ headcount, ...fields }) =>
      project.addGuest(fields, { headcount }),
    );
    plan = applyAutoSeating(project);
    usedTables = plan.tables.filter(table => table.seatedCount > 0);
  });

  test('are all seated', () => {
    expect(plan.unseatedParties).toEqual([]);
  });

  test('sit with their own side', () => {
    expect(
      usedTables.filter(({ parties }) => uniq(parties.map(party => party.guest.side)).length > 1),
    ).toEqual([]);
  });

  test('sit with their group, which takes at most one table more than it needs', () => {
    for (const group of Object.values(groupBy(plan.parties, getGroupKey))) {
      expect(uniq(group.map(party => party.tableId)).length).toBeLessThanOrEqual(
        Math.ceil(countPeople(group) / capacity) + 1,
      );
    }
  });

  test('use at most 5% more tables than the minimum', () => {
    expect(usedTables.length).toBeLessThanOrEqual(1.05 * countTablesNeeded(plan.parties, capacity));
  });
});

test('a guest who was seated by hand stays and is joined by their group', () => {
  const project = createTestProject();
  project.addTable(10);
  const table = project.addTable(10);
  const seatedGuest = project.addGuest({ group: 'Họ nội' }, { tableId: table.id });
  const relative = project.addGuest({ group: 'Họ nội' });

  applyAutoSeating(project);

  expect(project.getEntity('guests', seatedGuest.id)).toBe(seatedGuest);
  expect(project.getAttendance(relative)).toMatchObject({ tableId: table.id, isAutoSeated: true });
});

test('a party that is larger than every table stays unseated and blocks nobody', () => {
  const project = createTestProject();
  project.addTable(6);
  const largeParty = project.addGuest({}, { headcount: 7 });
  project.addGuest({}, { headcount: 2 });

  expect(applyAutoSeating(project).unseatedParties.map(party => party.id)).toEqual([largeParty.id]);
});

test('a guest who declined gets no seat', () => {
  const project = createTestProject();
  project.addTable(6);
  const guest = project.addGuest({}, { rsvp: 'no' });

  applyAutoSeating(project);

  expect(project.getAttendance(guest).tableId).toBeNull();
});
