import { range } from 'es-toolkit';
import { createAccount } from '../../../dev/sample/accounts';
import { createProject, sendMutations } from '../../../dev/sample/projects';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { readPdfPages } from '../../support/documents';
import { getRefusalCode } from '../../support/refusals';

const UNSEATED_GUEST_COUNT = 50;

let owner, wedding;

beforeAll(async () => {
  owner = await createAccount();
  wedding = await createProject(owner);
  const ceremonyId = wedding.receptionId;
  const buildGuest = (name, tableId = null) =>
    buildCreate('guests', { name, attendance: { [ceremonyId]: { tableId } } });
  await sendMutations(owner, wedding.projectId, [
    ...[1, 2, 10].map(number =>
      buildCreate(
        'tables',
        { ceremonyId, label: `Bàn ${number}`, capacity: 10 },
        `table-${number}`,
      ),
    ),
    buildGuest('🎉 Đặng Thị Hường', 'table-10'),
    buildGuest('Vũ Văn An', 'table-1'),
    ...range(UNSEATED_GUEST_COUNT).map(() => buildGuest('Lê Hải Yến')),
  ]);
});

async function readPages(layout, { account = owner, project = wedding } = {}) {
  const { base64 } = await account.call('desk.createPdf', {
    projectId: project.projectId,
    ceremonyId: project.receptionId,
    layout,
  });
  return readPdfPages(Buffer.from(base64, 'base64'));
}

test('the list gives each guest’s table, ordered by given name', async () => {
  const [text] = await readPages('guestList');

  expect(text.match(/Vũ Văn An|Đặng Thị Hường/g)).toEqual(['Vũ Văn An', 'Đặng Thị Hường']);
  expect(text.match(/Bàn \d+/g)).toEqual(['Bàn 1', 'Bàn 10']);
});

test('a list of several pages leaves out no guest', async () => {
  const pages = await readPages('guestList');

  expect(pages.join('').match(/Lê Hải Yến/g)).toHaveLength(UNSEATED_GUEST_COUNT);
});

test('a table card names the table and its guests', async () => {
  const lastPage = (await readPages('tableCards')).at(-1);

  expect(lastPage).toContain('Bàn 10');
  expect(lastPage).toContain('Đặng Thị Hường');
});

test('a ceremony without tables has no cards to print', async () => {
  const project = await createProject(owner);

  expect(await getRefusalCode(readPages('tableCards', { project }))).toBe('nothingToPrint');
});

test('a non-member cannot print the list', async () => {
  const account = await createAccount();

  expect(await getRefusalCode(readPages('guestList', { account }))).toBe('notFound');
});
