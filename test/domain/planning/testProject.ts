import { applyEdit } from '../../../src/domain/edits/applyEdit';
import { applyMutations } from '../../../src/domain/edits/applyMutations';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { ProjectDraft } from '../../../src/domain/edits/ProjectDraft';
import { createId } from '../../../src/domain/ids';

const EMPTY_READER = { getRecord: () => undefined, findRecords: () => [], countEntities: () => 0 };
const OWNER = { userId: 'owner', member: { role: 'owner' } };

/** An in-memory project with the receptions `main` and `second`, edited through the real rules. */
export function createTestProject() {
  const draft = new ProjectDraft(EMPTY_READER);
  let time = 0;

  const project = {
    getEntity: (collection, id) => draft.getEntity(collection, id),
    listEntities: name =>
      draft
        .listChangedRecords()
        .filter(({ collection, record }) => collection === name && !record.isDeleted)
        .map(({ record }) => record),

    /** Returns the code of the refusal, or undefined if the edit was applied. */
    saveEdit: (...mutations) =>
      applyEdit(draft, { id: createId(), editedAt: ++time, mutations }, OWNER).refusal?.code,

    addEntity(collection, fields, id = createId()) {
      applyMutations(draft, [buildCreate(collection, fields, id)], {
        editId: createId(),
        editedAt: ++time,
        userId: null,
      });
      return draft.getEntity(collection, id);
    },
    addGuest: (fields = {}, attendance = {}) =>
      project.addEntity('guests', {
        name: 'Lê Văn An',
        attendance: { main: attendance },
        ...fields,
      }),
    addTable: (capacity, ceremonyId = 'main') =>
      project.addEntity('tables', { ceremonyId, capacity, label: `Bàn ${time}` }),
    getAttendance: guest => draft.getEntity('guests', guest.id).attendance.main,
  };
  project.addEntity(
    'ceremonies',
    { type: 'reception', title: 'Thành hôn', date: '2027-11-20', time: '11:00' },
    'main',
  );
  project.addEntity(
    'ceremonies',
    { type: 'reception', title: 'Vu quy', date: '2027-11-13', time: '11:00' },
    'second',
  );
  return project;
}
