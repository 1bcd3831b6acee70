import { sortBy } from 'es-toolkit';
import { addDays, toTimestamp, toVietnamDate } from '../dates';
import type { Payment } from '../project/collections';

const REMINDER_TIME = '09:00';
const QUIET_HOURS_START = '21:00';
/** Below the limits for scheduled notifications of both Android and iOS. */
const MAX_SCHEDULED_REMINDERS = 40;

type PaymentReminder = { id: string; subject: string; link: string; showAt: number };

export function getBudgetLink(projectId: string): string {
  return `/projects/${projectId}/budget?tab=payments`;
}

/** Scheduled jobs send no reminder at night in Vietnam. */
export function isReminderTime(now: number): boolean {
  const today = toVietnamDate(now);
  return now >= toTimestamp(today, REMINDER_TIME) && now < toTimestamp(today, QUIET_HOURS_START);
}

/** One reminder for each unpaid payment, on the morning before it is due. */
export function listUpcomingReminders(
  payments: { projectId: string; payment: Payment }[],
  now: number,
): PaymentReminder[] {
  const reminders = payments
    .filter(({ payment }) => payment.paidDate === null)
    .map(({ projectId, payment }) => ({
      id: `${projectId}/${payment.id}`,
      subject: payment.title,
      link: getBudgetLink(projectId),
      showAt: toTimestamp(addDays(payment.dueDate, -1), REMINDER_TIME),
    }))
    .filter(({ showAt }) => showAt > now);
  return sortBy(reminders, ['showAt']).slice(0, MAX_SCHEDULED_REMINDERS);
}
