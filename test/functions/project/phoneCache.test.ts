import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';
import { createAccount } from '../../../dev/sample/accounts';
import { addMember, createProject, sendMutations } from '../../../dev/sample/projects';
import { MAX_MUTATIONS_PER_EDIT, MAX_MUTATIONS_PER_REQUEST } from '../../../src/domain/edits/edit';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { SimulatedPhone } from './SimulatedPhone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

let owner, editor, projectId, phone;

beforeEach(async () => {
  await AsyncStorage.clear();
  [owner, editor] = await Promise.all([createAccount(), createAccount()]);
  ({ projectId } = await createProject(owner));
  await addMember(projectId, editor, 'editor', true);
  await sendMutations(owner, projectId, [
    buildCreate('budgetItems', { category: 'Nhẫn cưới' }),
    buildCreate('guests', { name: 'Lê Văn An' }),
  ]);
  phone = new SimulatedPhone(editor, projectId, []);
  await phone.restartApp();
  expect(await syncAndReadStorage()).toContain('Nhẫn cưới');
});

afterEach(() => phone.stopApp());

async function syncAndReadStorage() {
  await phone.deliverSnapshots();
  // Writes the cache now instead of after its debounce delay.
  await phone.session.projectSync.receiveRecords(projectId, []);
  return String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('losing the money grant removes only the budget from the phone', async () => {
  await owner.call('projectMember.update', {
    projectId,
    userId: editor.id,
    role: 'editor',
    hasMoneyGrant: false,
  });

  const storedText = await syncAndReadStorage();

  expect(storedText).not.toContain('Nhẫn cưới');
  expect(storedText).toContain('Lê Văn An');
});

test('losing the membership removes the project from the phone but keeps the refused edit', async () => {
  phone.setNetwork('offline');
  await phone.saveEdit(buildCreate('tasks', { title: 'Đặt tráp' }));
  await owner.call('projectMember.remove', { projectId, userId: editor.id });
  phone.setNetwork('online');
  await phone.session.editQueue.sendPendingEdits();

  expect(await syncAndReadStorage()).not.toContain('Lê Văn An');
  expect(phone.listQueuedEdits()).toMatchObject([
    { label: 'Đặt tráp', refusal: { code: 'forbidden' } },
  ]);
});

test('an edit that cannot be stored is rejected and not shown', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(
    phone.session.editQueue.enqueueEdits(projectId, [
      [buildCreate('tasks', { title: 'Đặt tráp' })],
    ]),
  ).rejects.toThrow('storageFailed');

  expect(phone.listEntities('tasks')).toEqual([]);
});

test('changes by other members arrive after a backlog of several requests', async () => {
  const backlog = Array(MAX_MUTATIONS_PER_REQUEST + 1).fill(
    buildCreate('tasks', { title: 'Đặt tráp' }),
  );
  await phone.session.editQueue.enqueueEdits(projectId, chunk(backlog, MAX_MUTATIONS_PER_EDIT));
  await sendMutations(owner, projectId, [buildCreate('guests', { name: 'Hồ Gia Bảo' })]);
  await phone.session.editQueue.sendPendingEdits();

  expect(await syncAndReadStorage()).toContain('Hồ Gia Bảo');
});
