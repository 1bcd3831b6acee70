import { createAccount } from '../../../dev/sample/accounts';
import { addMember, createProject, sendMutations } from '../../../dev/sample/projects';
import { createServerContext } from '../../../dev/serverContext';
import { sendOverdueReminders } from '../../../functions/src/notifications/overduePayments';
import { toTimestamp } from '../../../src/domain/dates';
import { buildCreate } from '../../../src/domain/edits/mutations';
import { listNotifications } from '../../support/storedData';

const DUE_DATE = '2027-03-10';
const NEXT_DATE = '2027-03-11';
let owner, projectId;

beforeEach(async () => {
  owner = await createAccount();
  ({ projectId } = await createProject(owner));
});

function addPayment(fields = {}) {
  return sendMutations(owner, projectId, [
    buildCreate('budgetItems', { category: 'Nhà hàng' }, 'item'),
    buildCreate('payments', {
      budgetItemId: 'item',
      title: 'Cọc',
      amount: 1_000_000,
      dueDate: DUE_DATE,
      ...fields,
    }),
  ]);
}

function runJob(date, time = '10:00') {
  return sendOverdueReminders(createServerContext({ now: toTimestamp(date, time) }));
}

test('running the job twice reminds once', async () => {
  await addPayment();

  await runJob(NEXT_DATE);
  await runJob(NEXT_DATE, '11:00');

  expect(await listNotifications(owner, 'paymentDue')).toMatchObject([
    { subject: 'Cọc', eventCount: 1 },
  ]);
});

test.each([
  [true, 1],
  [false, 0],
])('an editor whose money grant is %s gets %i reminders', async (hasMoneyGrant, expectedCount) => {
  const editor = await createAccount();
  await addMember(projectId, editor, 'editor', hasMoneyGrant);
  await addPayment();

  await runJob(NEXT_DATE);

  expect(await listNotifications(editor, 'paymentDue')).toHaveLength(expectedCount);
});

test.each([
  ['on the due date', {}, DUE_DATE, '20:00'],
  ['at night', {}, NEXT_DATE, '01:00'],
  ['for a paid payment', { paidDate: DUE_DATE }, NEXT_DATE, '10:00'],
])('no reminder is sent %s', async (_description, fields, date, time) => {
  await addPayment(fields);

  await runJob(date, time);

  expect(await listNotifications(owner, 'paymentDue')).toEqual([]);
});
