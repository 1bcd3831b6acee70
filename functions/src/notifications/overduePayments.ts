import { toVietnamDate } from '../../../src/domain/dates';
import { getBudgetLink, isReminderTime } from '../../../src/domain/notifications/paymentReminders';
import { COLLECTIONS } from '../../../src/domain/project/collections';
import { canRead } from '../../../src/domain/project/permissions';
import type { ServerContext } from '../core/context';
import { requireDocument } from '../core/documents';
import { getProject } from '../project/access';
import { claimReminder } from './claimReminder';
import { sendNotification } from './sendNotification';

/** Reminds the members who may see money of each overdue payment, once per due date. */
export async function sendOverdueReminders(context: ServerContext): Promise<void> {
  if (!isReminderTime(context.now)) {
    return;
  }
  const overdue = await context.db
    .collectionGroup('payments')
    .where('paidDate', '==', null)
    .where('dueDate', '<', toVietnamDate(context.now))
    .get();
  for (const snapshot of overdue.docs) {
    const [, projectId = ''] = snapshot.ref.path.split('/');
    const payment = requireDocument(snapshot, COLLECTIONS.payments.entity);
    if (await claimReminder(context, `projects/${projectId}`, `${payment.id}_${payment.dueDate}`)) {
      const members = (await getProject(context, projectId))?.members ?? {};
      const recipientIds = Object.keys(members).filter(userId => canRead(members[userId], 'money'));
      await sendNotification(context, {
        recipientIds,
        kind: 'paymentDue',
        subject: payment.title,
        link: getBudgetLink(projectId),
      });
    }
  }
}
