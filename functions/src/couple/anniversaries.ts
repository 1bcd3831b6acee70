import { chunk } from 'es-toolkit';
import type { z } from 'zod';
import { listAnniversaryDates } from '../../../src/domain/couple/anniversaries';
import { spaceSchema } from '../../../src/domain/couple/space';
import { toVietnamDate } from '../../../src/domain/dates';
import { isReminderTime } from '../../../src/domain/notifications/paymentReminders';
import { COLLECTIONS } from '../../../src/domain/project/collections';
import { getCoupleIds } from '../../../src/domain/project/permissions';
import { formatDate } from '../../../src/i18n/formatting';
import type { ServerContext } from '../core/context';
import { MAX_IN_VALUES, parseDocuments } from '../core/documents';
import { claimReminder } from '../notifications/claimReminder';
import { sendNotification } from '../notifications/sendNotification';

/** Reminds couples of their wedding date and their space's start date, unless one has left the space. */
export async function sendAnniversaryReminders(context: ServerContext): Promise<void> {
  if (!isReminderTime(context.now)) {
    return;
  }
  const projects = await findAnniversaries(
    context,
    'projects',
    'weddingDate',
    COLLECTIONS.projects.entity,
  );
  const spaces = await findAnniversaries(context, 'spaces', 'startDate', spaceSchema);
  const reminders = [
    ...projects.map(({ id, members, title }) => ({
      path: `projects/${id}`,
      recipientIds: getCoupleIds(members),
      subject: title,
      link: `/projects/${id}`,
    })),
    ...spaces.flatMap(({ id, memberIds, startDate }) =>
      startDate && memberIds.length === 2
        ? [
            {
              path: `spaces/${id}`,
              recipientIds: memberIds,
              subject: formatDate(startDate),
              link: '/space',
            },
          ]
        : [],
    ),
  ];

  for (const { path, ...event } of reminders) {
    if (await claimReminder(context, path, `anniversary_${toVietnamDate(context.now)}`)) {
      await sendNotification(context, { ...event, kind: 'anniversary' });
    }
  }
}

async function findAnniversaries<Data>(
  { db, now }: ServerContext,
  collection: string,
  dateField: string,
  schema: z.ZodType<Data>,
): Promise<Data[]> {
  const dateBatches = chunk(listAnniversaryDates(toVietnamDate(now)), MAX_IN_VALUES);
  const snapshots = await Promise.all(
    dateBatches.map(dates => db.collection(collection).where(dateField, 'in', dates).get()),
  );
  return snapshots.flatMap(snapshot => parseDocuments(snapshot, schema));
}
