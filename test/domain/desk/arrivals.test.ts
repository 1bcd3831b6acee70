import { createHash } from 'node:crypto';
import {
  buildCheckIn,
  buildWalkIn,
  countCeremonyArrivals,
  getNearestCeremony,
} from '../../../src/domain/desk/arrivals';
import { toTimestamp } from '../../../src/domain/dates';
import { matchScannedCode } from '../../../src/domain/desk/scanning';
import { buildDelete } from '../../../src/domain/edits/mutations';
import { createId } from '../../../src/domain/ids';
import { buildMerge } from '../../../src/domain/planning/guestMutations';
import { createTestProject } from '../planning/testProject';

let project, guest;

beforeEach(() => {
  project = createTestProject();
  guest = project.addGuest({}, { headcount: 4 });
});

const buildTotal = totalCount =>
  buildCheckIn(guest, 'main', project.listEntities('arrivals'), totalCount);
const countArrivals = (ceremonyId = 'main') =>
  countCeremonyArrivals(project.listEntities('arrivals'), ceremonyId);

describe('a party of 4', () => {
  test.each([
    { scenario: 'arrives in two halves', totals: [2, 4], expected: 4 },
    { scenario: 'brings one more person', totals: [4, 5], expected: 5 },
    { scenario: 'is corrected downwards', totals: [4, 1], expected: 1 },
    { scenario: 'gets a latecomer after a correction', totals: [4, 1, 2], expected: 2 },
    { scenario: 'was checked in by mistake', totals: [4, 0], expected: 0 },
  ])('counts $expected when it $scenario at one desk', ({ totals, expected }) => {
    totals.forEach(total => project.saveEdit(...buildTotal(total)));

    expect(countArrivals()).toBe(expected);
  });

  test.each([
    { syncedTotal: 0, totals: [4, 4], expected: 4 },
    { syncedTotal: 0, totals: [3, 3], expected: 3 },
    { syncedTotal: 0, totals: [2, 2], expected: 4 },
    { syncedTotal: 0, totals: [5, 4], expected: 5 },
    { syncedTotal: 2, totals: [4, 4], expected: 4 },
    { syncedTotal: 2, totals: [3, 3], expected: 4 },
    { syncedTotal: 4, totals: [2, 2], expected: 2 },
    { syncedTotal: 4, totals: [0, 0], expected: 0 },
    { syncedTotal: 2, totals: [0, 4], expected: 4 },
    { syncedTotal: 2, totals: [4, 0], expected: 4 },
  ])(
    'counts $expected when two offline desks change $syncedTotal to $totals',
    ({ syncedTotal, totals, expected }) => {
      project.saveEdit(...buildTotal(syncedTotal));
      const offlineEdits = totals.map(buildTotal);

      offlineEdits.forEach(mutations => project.saveEdit(...mutations));

      expect(countArrivals()).toBe(expected);
    },
  );
});

test('a check-in counts for its own ceremony only', () => {
  project.saveEdit(...buildTotal(4));

  expect(countArrivals('second')).toBe(0);
});

test('a walk-in that is submitted twice counts once', () => {
  const walkIn = { name: 'Chú Tư', side: 'groom', headcount: 2 };
  project.saveEdit(...buildWalkIn('walk-in', 'main', walkIn));
  project.saveEdit(...buildWalkIn('walk-in', 'main', walkIn));

  expect(countArrivals()).toBe(2);
});

test('a party that was checked in under two rows counts once after their merge', () => {
  project.saveEdit(...buildTotal(4));
  project.saveEdit(
    ...buildWalkIn('walk-in', 'main', { name: 'Anh An', side: 'groom', headcount: 4 }),
  );

  project.saveEdit(...buildMerge(guest, project.getEntity('guests', 'walk-in')));

  expect(countArrivals()).toBe(4);
});

test('a check-in counts although its guest was deleted before it synced', () => {
  const offlineEdit = buildTotal(3);
  project.saveEdit(buildDelete('guests', guest.id));

  project.saveEdit(...offlineEdit);

  expect(countArrivals()).toBe(3);
});

test('the morning after a reception, the desk still opens on it', () => {
  const now = toTimestamp('2027-11-14', '08:00');

  expect(getNearestCeremony(project.listEntities('ceremonies'), now).id).toBe('second');
});

describe('a scanned code', () => {
  const token = createId();
  const invitedGuest = { linkHashes: [createHash('sha256').update(token).digest('hex')] };

  test.each([
    {
      code: 'a personal link',
      text: `https://haiho.example/i/${token}`,
      expected: { guest: invitedGuest },
    },
    {
      code: 'another wedding',
      text: `https://haiho.example/i/${createId()}`,
      expected: { failure: 'unknownInvitation' },
    },
    {
      code: 'a bank account',
      text: '00020101021138540010A000000727',
      expected: { failure: 'notInvitation' },
    },
  ])('of $code is recognized as such', ({ text, expected }) => {
    expect(matchScannedCode(text, [invitedGuest])).toEqual(expected);
  });
});
