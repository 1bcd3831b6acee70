import { createAccount } from '../../../dev/sample/accounts';
import { addMember, createProject, sendMutations } from '../../../dev/sample/projects';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { createId } from '../../../src/domain/ids';

const VIEWER_ACCESS = { role: 'viewer', hasMoneyGrant: false };

let owner, viewer, projectId, receptionId;

const createEntity = (account, collection, fields) =>
  sendMutations(account, projectId, [buildCreate(collection, fields)]);

const ACTIONS = {
  addTask: account => createEntity(account, 'tasks', { title: 'In thiệp' }),
  addGuest: account => createEntity(account, 'guests', { name: 'Lê Văn An' }),
  addTable: account =>
    createEntity(account, 'tables', { ceremonyId: receptionId, label: 'Bàn 1', capacity: 10 }),
  addBudgetItem: account => createEntity(account, 'budgetItems', { category: 'Tiệc' }),
  addCeremony: account =>
    createEntity(account, 'ceremonies', {
      type: 'other',
      title: 'Báo hỷ',
      date: '2027-12-01',
      time: '11:00',
    }),
  setCover: account => account.call('project.setCover', { projectId, mediaId: null }),
  createLink: account =>
    account.call('memberInvitation.createLink', {
      projectId,
      invitationId: createId(),
      ...VIEWER_ACCESS,
    }),
  listInvitations: account => account.call('memberInvitation.listSent', { projectId }),
  revokeInvitation: account =>
    account.call('memberInvitation.revoke', { projectId, invitationId: createId() }),
  updateMember: account =>
    account.call('projectMember.update', { projectId, userId: viewer.id, ...VIEWER_ACCESS }),
};
const PLANNING_ACTIONS = ['addTask', 'addGuest', 'addTable'];

beforeAll(async () => {
  [owner, viewer] = await Promise.all([createAccount(), createAccount()]);
  ({ projectId, receptionId } = await createProject(owner));
  await addMember(projectId, viewer, 'viewer');
});

async function listAllowedActions(account) {
  const allowedActions = [];
  for (const [name, runAction] of Object.entries(ACTIONS)) {
    await runAction(account).then(
      () => allowedActions.push(name),
      error => expect(['forbidden', 'notFound']).toContain(error.message),
    );
  }
  return allowedActions;
}

test('the owner may do everything', async () => {
  expect(await listAllowedActions(owner)).toEqual(Object.keys(ACTIONS));
});

test.each([
  { role: 'partner', hasMoneyGrant: false, expected: Object.keys(ACTIONS) },
  { role: 'editor', hasMoneyGrant: true, expected: [...PLANNING_ACTIONS, 'addBudgetItem'] },
  { role: 'editor', hasMoneyGrant: false, expected: PLANNING_ACTIONS },
  { role: 'viewer', hasMoneyGrant: true, expected: [] },
])(
  'the role $role with money grant $hasMoneyGrant allows only its actions',
  async ({ role, hasMoneyGrant, expected }) => {
    const account = await createAccount();
    await addMember(projectId, account, role, hasMoneyGrant);

    expect(await listAllowedActions(account)).toEqual(expected);
  },
);

test('a removed member may do nothing', async () => {
  const account = await createAccount();
  await addMember(projectId, account, 'editor', true);
  await owner.call('projectMember.remove', { projectId, userId: account.id });

  expect(await listAllowedActions(account)).toEqual([]);
});

test('a stranger may do nothing', async () => {
  expect(await listAllowedActions(await createAccount())).toEqual([]);
});
