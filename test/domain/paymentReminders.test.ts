import { toTimestamp } from '../../src/domain/dates';
import { listUpcomingReminders } from '../../src/domain/notifications/paymentReminders';

const PAYMENT = { id: 'deposit', title: 'Cọc', dueDate: '2027-03-10', paidDate: null };
const REMINDER_AT = toTimestamp('2027-03-09', '09:00');

test('an unpaid payment is reminded of on the morning before it is due', () => {
  expect(listUpcomingReminders([{ projectId: 'p', payment: PAYMENT }], 0)).toEqual([
    {
      id: 'p/deposit',
      subject: 'Cọc',
      link: '/projects/p/budget?tab=payments',
      showAt: REMINDER_AT,
    },
  ]);
});

test('a paid payment has no reminder', () => {
  expect(
    listUpcomingReminders([{ projectId: 'p', payment: { ...PAYMENT, paidDate: '2027-03-01' } }], 0),
  ).toEqual([]);
});

test('a reminder that has been shown is not scheduled again', () => {
  expect(listUpcomingReminders([{ projectId: 'p', payment: PAYMENT }], REMINDER_AT)).toEqual([]);
});
