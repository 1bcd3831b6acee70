import { buildCreate, buildDelete, buildUpdate } from '../../../src/domain/edits/mutations';
import { buildAttendanceUpdate } from '../../../src/domain/planning/guestMutations';
import { buildSeat } from '../../../src/domain/project/seatingRules';
import { createTestProject } from './testProject';

let project;

beforeEach(() => {
  project = createTestProject();
});

describe('a table of 8 that seats 7', () => {
  let table, seatedGuest;

  beforeEach(() => {
    table = project.addTable(8);
    seatedGuest = project.addGuest({}, { headcount: 7, tableId: table.id });
  });

  test('refuses a party of 2', () => {
    expect(project.saveEdit(buildSeat(project.addGuest({}, { headcount: 2 }), table))).toBe(
      'tableFull',
    );
  });

  test('takes a party of 1', () => {
    expect(project.saveEdit(buildSeat(project.addGuest(), table))).toBeUndefined();
  });

  test('refuses a guest who declined', () => {
    expect(project.saveEdit(buildSeat(project.addGuest({}, { rsvp: 'no' }), table))).toBe(
      'guestNotAttending',
    );
  });

  test('cannot shrink to 6', () => {
    expect(project.saveEdit(buildUpdate('tables', table, { capacity: 6 }))).toBe('tableTooSmall');
  });

  test('loses a party that declines', () => {
    project.saveEdit(buildAttendanceUpdate(seatedGuest, 'main', { rsvp: 'no' }));

    expect(project.getAttendance(seatedGuest)).toMatchObject({ tableId: null, wasUnseated: false });
  });

  test('loses and flags a party that grows to 9', () => {
    project.saveEdit(buildAttendanceUpdate(seatedGuest, 'main', { headcount: 9 }));

    expect(project.getAttendance(seatedGuest)).toMatchObject({
      headcount: 9,
      tableId: null,
      wasUnseated: true,
    });
  });

  test('is deleted with its ceremony', () => {
    project.saveEdit(buildDelete('ceremonies', 'main'));

    expect(project.listEntities('tables')).toEqual([]);
    expect(project.getAttendance(seatedGuest).tableId).toBeNull();
  });
});

test('one edit can delete the tables of a guest at two ceremonies', () => {
  const tables = [project.addTable(6), project.addTable(6, 'second')];
  project.addGuest({
    attendance: { main: { tableId: tables[0].id }, second: { tableId: tables[1].id } },
  });

  expect(project.saveEdit(...tables.map(({ id }) => buildDelete('tables', id)))).toBeUndefined();
});

test('a manual seat that wins over a concurrent automatic one counts as manual', () => {
  const guest = project.addGuest();
  const manualTable = project.addTable(6);

  project.saveEdit(buildSeat(guest, project.addTable(6), { isAutoSeated: true }));
  project.saveEdit(buildSeat(guest, manualTable));

  expect(project.getAttendance(guest)).toMatchObject({
    tableId: manualTable.id,
    isAutoSeated: false,
  });
});

test('an automatic seat does not replace a concurrent manual one', () => {
  const guest = project.addGuest();
  project.saveEdit(buildSeat(guest, project.addTable(6)));

  expect(project.saveEdit(buildSeat(guest, project.addTable(6), { isAutoSeated: true }))).toBe(
    'seatedManually',
  );
});

describe('a budget item', () => {
  const payment = { budgetItemId: 'item', title: 'Cọc', amount: 1_000_000, dueDate: '2027-10-01' };

  beforeEach(() => {
    project.addEntity('vendors', { name: 'Sen Vàng' }, 'vendor');
    project.addEntity('budgetItems', { category: 'Tiệc', vendorId: 'vendor' }, 'item');
  });

  test('is deleted with its payments', () => {
    project.addEntity('payments', payment);

    project.saveEdit(buildDelete('budgetItems', 'item'));

    expect(project.listEntities('payments')).toEqual([]);
  });

  test('takes no payment once it is deleted', () => {
    project.saveEdit(buildDelete('budgetItems', 'item'));

    expect(project.saveEdit(buildCreate('payments', payment))).toBe('itemDeleted');
  });

  test('stays when its vendor is deleted', () => {
    project.saveEdit(buildDelete('vendors', 'vendor'));

    expect(project.getEntity('budgetItems', 'item').vendorId).toBeNull();
  });
});
