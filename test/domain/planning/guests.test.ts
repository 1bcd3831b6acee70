import { buildUpdate } from '../../../src/domain/edits/mutations';
import {
  getGuestFormValues,
  guestFormSchema,
  NOT_INVITED,
  toGuestFields,
} from '../../../src/domain/planning/guestForm';
import { findNamesakes, getRsvpTotals } from '../../../src/domain/planning/guestList';
import {
  buildAttendanceUpdate,
  buildBulkUpdate,
  buildMerge,
  buildSplit,
} from '../../../src/domain/planning/guestMutations';
import { createTestProject } from './testProject';

let project;

beforeEach(() => {
  project = createTestProject();
});

function mergeGuests(survivor, duplicate) {
  expect(project.saveEdit(...buildMerge(survivor, duplicate))).toBeUndefined();
  return project.getEntity('guests', survivor.id);
}

test('a merge carries the link hashes to the survivor', () => {
  const merged = mergeGuests(
    project.addGuest({ linkHashes: ['a'] }),
    project.addGuest({ linkHashes: ['b'] }),
  );

  expect(merged.linkHashes).toEqual(['a', 'b']);
});

test('a merge prefers the reply that the guest sent themself', () => {
  const merged = mergeGuests(
    project.addGuest({}, { rsvp: 'maybe' }),
    project.addGuest({ source: 'invitation' }, { rsvp: 'yes', headcount: 3 }),
  );

  expect(merged.attendance.main).toMatchObject({ rsvp: 'yes', headcount: 3 });
});

test('a merge keeps a second phone number in the note', () => {
  const merged = mergeGuests(
    project.addGuest({ phone: '+84912000001' }),
    project.addGuest({ phone: '+84912000002', note: 'Ăn chay' }),
  );

  expect(merged).toMatchObject({ phone: '+84912000001', note: 'Ăn chay\n0912 000 002' });
});

test('a merge hands over seats at a full table', () => {
  const table = project.addTable(2);

  const merged = mergeGuests(
    project.addGuest(),
    project.addGuest({}, { rsvp: 'yes', headcount: 2, tableId: table.id }),
  );

  expect(merged.attendance.main).toMatchObject({ headcount: 2, tableId: table.id });
});

test('a split keeps the total headcount and the group', () => {
  const guest = project.addGuest({ group: 'Họ nội' }, { rsvp: 'yes', headcount: 12 });

  project.saveEdit(...buildSplit(guest, 'main', { name: 'Các cháu', headcount: 5 }));

  expect(project.listEntities('guests')).toMatchObject([
    { group: 'Họ nội', attendance: { main: { rsvp: 'yes', headcount: 7 } } },
    { group: 'Họ nội', attendance: { main: { rsvp: 'yes', headcount: 5 } } },
  ]);
});

test('a bulk invitation to another ceremony keeps the party size', () => {
  const guest = project.addGuest({}, { rsvp: 'yes', headcount: 4 });

  project.saveEdit(...buildBulkUpdate([guest], 'invite', { ceremonyId: 'second' }));

  expect(project.getEntity('guests', guest.id).attendance.second).toMatchObject({
    rsvp: 'none',
    headcount: 4,
  });
});

test('a bulk reply invites nobody', () => {
  expect(
    buildBulkUpdate([project.addGuest()], 'reply', { ceremonyId: 'second', rsvp: 'yes' }),
  ).toEqual([]);
});

test('an invitation saved in the form keeps a reply that arrived while it was open', () => {
  const original = project.addGuest();
  const values = guestFormSchema.parse({
    ...getGuestFormValues(original),
    attendance: { second: { ...NOT_INVITED, isInvited: true } },
  });
  project.saveEdit(buildAttendanceUpdate(original, 'second', { rsvp: 'yes', headcount: 3 }));

  project.saveEdit(buildUpdate('guests', original, toGuestFields(values, original)));

  expect(project.getEntity('guests', original.id).attendance.second).toMatchObject({
    rsvp: 'yes',
    headcount: 3,
  });
});

test('totals count a party that is invited to two ceremonies once', () => {
  const guest = project.addGuest({
    attendance: { main: { rsvp: 'no', headcount: 2 }, second: { rsvp: 'yes', headcount: 3 } },
  });

  expect(getRsvpTotals([guest], project.listEntities('ceremonies'))).toEqual({
    yes: 3,
    maybe: 0,
    no: 0,
    none: 0,
  });
});

test('a name typed without accents and with the form of address finds its namesake', () => {
  const listed = project.addGuest({ salutation: 'Bác', name: 'Hùng' });
  const replied = project.addGuest({ name: 'bac hung', source: 'invitation' });

  expect(findNamesakes(replied, [listed, replied, project.addGuest()])).toEqual([listed]);
});
