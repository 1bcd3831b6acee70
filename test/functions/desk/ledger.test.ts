import { createAccount } from '../../../dev/sample/accounts';
import {
  addMember,
  createProject,
  readEntities,
  sendMutations,
} from '../../../dev/sample/projects';
import { buildCheckIn } from '../../../src/domain/desk/arrivals';
import { buildCreate, buildDelete, buildUpdate } from '../../../src/domain/edits/mutations';
import { createId } from '../../../src/domain/ids';
import { getRefusalCode } from '../../support/refusals';

const MERGE = buildDelete('guests', 'duplicate', 'survivor');

let owner, relative, projectId, receptionId, duplicate;

const buildGift = () =>
  buildCreate('gifts', {
    guestId: 'duplicate',
    giverName: 'Anh An',
    ceremonyId: receptionId,
    amount: 500_000,
  });

function applyAsRelative(mutation) {
  return relative.call('project.applyEdits', {
    projectId,
    sentAt: Date.now(),
    edits: [{ id: createId(), editedAt: Date.now(), mutations: [mutation] }],
  });
}

async function listGuestIds(collection) {
  return (await readEntities(projectId, collection)).map(record => record.guestId);
}

beforeAll(async () => {
  [owner, relative] = await Promise.all([createAccount(), createAccount()]);
});

beforeEach(async () => {
  ({ projectId, receptionId } = await createProject(owner));
  await addMember(projectId, relative, 'editor');
  await sendMutations(owner, projectId, [
    buildCreate('guests', { name: 'Anh An' }, 'duplicate'),
    buildCreate('guests', { name: 'Lê Văn An' }, 'survivor'),
    buildGift(),
  ]);
  duplicate = (await readEntities(projectId, 'guests')).find(({ id }) => id === 'duplicate');
});

describe('the money grant', () => {
  test.each([
    { role: 'editor', hasMoneyGrant: true, expected: null },
    { role: 'editor', hasMoneyGrant: false, expected: 'forbidden' },
    { role: 'viewer', hasMoneyGrant: true, expected: 'forbidden' },
  ])(
    'a gift from the role $role with grant $hasMoneyGrant has the refusal $expected',
    async ({ role, hasMoneyGrant, expected }) => {
      await addMember(projectId, relative, role, hasMoneyGrant);

      expect(await getRefusalCode(sendMutations(relative, projectId, [buildGift()]))).toBe(
        expected,
      );
    },
  );

  test('is not needed to check a guest in', async () => {
    await sendMutations(relative, projectId, buildCheckIn(duplicate, receptionId, [], 2));

    expect(await listGuestIds('arrivals')).toEqual(['duplicate']);
  });

  test('a refused update does not return the gift', async () => {
    const [gift] = await readEntities(projectId, 'gifts');

    const response = await applyAsRelative(buildUpdate('gifts', gift, { amount: 10_000 }));

    expect(response).toMatchObject({ results: [{ refusal: { code: 'forbidden' } }], records: [] });
  });
});

describe('a merge by an editor without the money grant', () => {
  test('moves the gifts to the surviving guest', async () => {
    await applyAsRelative(MERGE);

    expect(await listGuestIds('gifts')).toEqual(['survivor']);
  });

  test('returns no gift to that editor', async () => {
    const { records } = await applyAsRelative(MERGE);

    expect(records.map(({ collection }) => collection)).toEqual(['guests']);
  });

  test('also applies to a gift that syncs later', async () => {
    await applyAsRelative(MERGE);

    await sendMutations(owner, projectId, [buildGift()]);

    expect(await listGuestIds('gifts')).toEqual(['survivor', 'survivor']);
  });

  test('also applies to a check-in that syncs later', async () => {
    await applyAsRelative(MERGE);

    await sendMutations(owner, projectId, buildCheckIn(duplicate, receptionId, [], 2));

    expect(await listGuestIds('arrivals')).toEqual(['survivor']);
  });
});

test('deleting a guest keeps their gifts, also one that syncs later', async () => {
  await applyAsRelative(buildDelete('guests', 'duplicate'));

  await sendMutations(owner, projectId, [buildGift()]);

  expect(await readEntities(projectId, 'gifts')).toHaveLength(2);
});

test('deleting a ceremony keeps its gifts, also one that syncs later', async () => {
  await sendMutations(owner, projectId, [
    buildCreate('ceremonies', {
      type: 'other',
      title: 'Báo hỷ',
      date: '2027-12-01',
      time: '11:00',
    }),
    buildDelete('ceremonies', receptionId),
  ]);

  await sendMutations(owner, projectId, [buildGift()]);

  expect(await readEntities(projectId, 'gifts')).toHaveLength(2);
});
