import { createAccount } from '../../../dev/sample/accounts';
import {
  addMember,
  createProject,
  readEntities,
  sendMutations,
} from '../../../dev/sample/projects';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { expect, getText } from '../fixtures';

/** A new project with helpers that write and read it on the server. */
export async function createWedding() {
  const owner = await createAccount();
  const { projectId, receptionId, weddingDate } = await createProject(owner);
  const getEntity = async (collection, id) =>
    (await readEntities(projectId, collection)).find(entity => entity.id === id);

  async function addEntity(collection, fields) {
    const mutation = buildCreate(collection, fields);
    await sendMutations(owner, projectId, [mutation]);
    return getEntity(collection, mutation.id);
  }

  return {
    owner,
    projectId,
    receptionId,
    weddingDate,
    path: `/projects/${projectId}`,
    addEntity,
    listEntities: collection => readEntities(projectId, collection),
    addTable: (label, capacity) =>
      addEntity('tables', { ceremonyId: receptionId, label, capacity }),
    addGuest: (name, attendance = {}) =>
      addEntity('guests', { name, attendance: { [receptionId]: attendance } }),
    getTableId: async guest =>
      (await getEntity('guests', guest.id)).attendance[receptionId].tableId,
    async addEditor() {
      const editor = await createAccount({ displayName: 'Trần Thị Bình' });
      await addMember(projectId, editor, 'editor');
      return editor;
    },
  };
}

/** A row or card whose accessible name starts with `title`. */
export function getRow(scope, title) {
  return scope.getByRole('button', { name: new RegExp(`^${title}`) });
}

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(getText(page, 'Đang ngoại tuyến')).toBeVisible();
}

export function goOnline(page) {
  return page.context().setOffline(false);
}
