import { createAccount } from '../../../dev/sample/accounts';
import { addMember, createProject, sendMutations } from '../../../dev/sample/projects';
import { createServerContext } from '../../../dev/serverContext';
import { listEntities } from '../../../functions/src/project/access';
import { DAY_MS } from '../../../src/domain/dates';
import { buildCreate, buildDelete, buildUpdate } from '../../../src/domain/edits/mutations';
import { createId } from '../../../src/domain/ids';

let owner, editor, projectId, guest;

beforeEach(async () => {
  [owner, editor] = await Promise.all([createAccount(), createAccount()]);
  ({ projectId } = await createProject(owner));
  await addMember(projectId, editor, 'editor');
  await sendMutations(owner, projectId, [buildCreate('guests', { name: 'Lê Văn An' })]);
  guest = await getGuest();
});

async function getGuest() {
  return (await listEntities(createServerContext(), projectId, 'guests'))[0];
}

function createGuestEdit(original, patch, editedAt = Date.now()) {
  return { id: createId(), editedAt, mutations: [buildUpdate('guests', original, patch)] };
}

async function sendEdit(account, edit, sentAt = Date.now()) {
  const { results } = await account.call('project.applyEdits', {
    projectId,
    sentAt,
    edits: [edit],
  });
  return results[0];
}

test('two members who edit different fields both keep their change', async () => {
  await sendEdit(owner, createGuestEdit(guest, { group: 'Họ nội' }));
  const result = await sendEdit(editor, createGuestEdit(guest, { note: 'Ăn chay' }));

  expect(result.conflicts).toEqual([]);
  expect(await getGuest()).toMatchObject({ group: 'Họ nội', note: 'Ăn chay' });
});

test('the later edit of a field wins although it arrived first', async () => {
  await sendEdit(owner, createGuestEdit(guest, { note: 'later' }));
  const result = await sendEdit(
    editor,
    createGuestEdit(guest, { note: 'earlier' }, Date.now() - DAY_MS),
  );

  expect(result.conflicts).toEqual([{ label: 'Lê Văn An', isOwnValueKept: false }]);
  expect((await getGuest()).note).toBe('later');
});

test('a clock that runs ahead does not win a conflict', async () => {
  const clientNow = Date.now() + 30 * DAY_MS;
  await sendEdit(owner, createGuestEdit(guest, { note: 'later' }));
  await sendEdit(
    editor,
    createGuestEdit(guest, { note: 'earlier' }, clientNow - DAY_MS),
    clientNow,
  );

  expect((await getGuest()).note).toBe('later');
});

test('an edit of the current version applies whatever its time', async () => {
  await sendEdit(owner, createGuestEdit(guest, { note: 'first' }));
  await sendEdit(editor, createGuestEdit(await getGuest(), { note: 'second' }, 0));

  expect((await getGuest()).note).toBe('second');
});

test('a replayed edit changes nothing', async () => {
  const edit = createGuestEdit(guest, { note: 'first' });
  await sendEdit(owner, edit);
  await sendEdit(editor, createGuestEdit(await getGuest(), { note: 'second' }));
  const expected = await getGuest();

  await sendEdit(owner, edit, edit.editedAt);

  expect(await getGuest()).toEqual(expected);
});

test('an edit does not revive a deleted guest', async () => {
  await sendMutations(owner, projectId, [buildDelete('guests', guest.id)]);

  const result = await sendEdit(editor, createGuestEdit(guest, { note: 'late' }));

  expect(result.refusal.code).toBe('itemDeleted');
  expect(await getGuest()).toBeUndefined();
});

test('a refused edit does not block the next one in its request', async () => {
  const edits = [createGuestEdit(guest, { name: '' }), createGuestEdit(guest, { note: 'valid' })];

  const { results } = await owner.call('project.applyEdits', {
    projectId,
    sentAt: Date.now(),
    edits,
  });

  expect(results.map(result => result.refusal?.code)).toEqual(['invalidInput', undefined]);
});

test('a client cannot write a server field', async () => {
  const result = await sendEdit(owner, createGuestEdit(guest, { linkHashes: ['forged'] }));

  expect(result.refusal.code).toBe('forbidden');
});

test('a refused edit does not return a record that the member may not read', async () => {
  await sendMutations(owner, projectId, [
    buildCreate('budgetItems', { category: 'Nhà hàng' }, 'item'),
  ]);
  const edits = [
    { id: createId(), editedAt: Date.now(), mutations: [buildDelete('budgetItems', 'item')] },
  ];

  const { records } = await editor.call('project.applyEdits', {
    projectId,
    sentAt: Date.now(),
    edits,
  });

  expect(records).toEqual([]);
});
