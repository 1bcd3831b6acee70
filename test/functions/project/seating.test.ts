import { range } from 'es-toolkit';
import { createAccount } from '../../../dev/sample/accounts';
import { createProject, readEntities, sendMutations } from '../../../dev/sample/projects';
import { buildCreate, buildUpdate } from '../../../src/domain/edits/mutations';
import { buildSeat } from '../../../src/domain/project/seatingRules';

async function createReception(guestCount) {
  const owner = await createAccount();
  const { projectId, receptionId } = await createProject(owner);
  await sendMutations(owner, projectId, [
    buildCreate('tables', { ceremonyId: receptionId, label: 'Bàn 1', capacity: 10 }),
    ...range(guestCount).map(index =>
      buildCreate('guests', { name: `Khách ${index}`, attendance: { [receptionId]: {} } }),
    ),
  ]);
  const [table] = await readEntities(projectId, 'tables');
  return { owner, projectId, receptionId, table, guests: await readEntities(projectId, 'guests') };
}

test('20 callers racing for 10 seats seat exactly 10', async () => {
  const { owner, projectId, receptionId, table, guests } = await createReception(20);

  const outcomes = await Promise.allSettled(
    guests.map(guest => sendMutations(owner, projectId, [buildSeat(guest, table)])),
  );

  const refusals = outcomes
    .filter(({ status }) => status === 'rejected')
    .map(({ reason }) => reason.message);
  const seatedGuests = (await readEntities(projectId, 'guests')).filter(
    guest => guest.attendance[receptionId].tableId,
  );
  expect(refusals).toEqual(Array(10).fill('tableFull'));
  expect(seatedGuests).toHaveLength(10);
});

test('the server refuses to shrink a table below those seated', async () => {
  const { owner, projectId, table, guests } = await createReception(7);
  await sendMutations(
    owner,
    projectId,
    guests.map(guest => buildSeat(guest, table)),
  );

  await expect(
    sendMutations(owner, projectId, [buildUpdate('tables', table, { capacity: 6 })]),
  ).rejects.toThrow('tableTooSmall');
});
