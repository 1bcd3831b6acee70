import { compact, uniq } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { z } from 'zod';
import { DAY_MS, toVietnamDate } from '../../../src/domain/dates';
import { applyMutations } from '../../../src/domain/edits/applyMutations';
import { buildUpdate } from '../../../src/domain/edits/mutations';
import { AppError } from '../../../src/domain/errors';
import type { ContentFields } from '../../../src/domain/invitation/content';
import {
  DAILY_SEND_LIMITS,
  type SendChannel,
  type SendResult,
} from '../../../src/domain/invitation/sending';
import type { Guest } from '../../../src/domain/project/collections';
import { composeInvitationMessage } from '../../../src/i18n/invitation/composeInvitationMessage';
import { requireService, type OperationContext } from '../core/context';
import { getDocumentsById } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { requireProject } from '../project/access';
import { changeProject, createServerStamp } from '../project/changeProject';
import { requirePublishedInvitation } from './invitationRecord';
import { USE_PERSONAL_LINKS } from './permissions';
import { ensurePersonalLinks, type PersonalLink } from './personalLinks';

type Delivery = PersonalLink & { recipient: string };

export const sendInvitations: Handler<'invitation.send'> = async (
  context,
  { projectId, requestId, channel, guestIds },
) => {
  await requireProject(context, projectId, USE_PERSONAL_LINKS);
  requireService(context, channel);
  if (!context.user.confirmedEmail && !context.caller.phone) {
    throw new AppError('senderNotConfirmed');
  }
  const { published } = await requirePublishedInvitation(context, projectId);
  const receipts = context.db.collection(`projects/${projectId}/sendReceipts`);
  const getReceiptId = (guestId: string): string => `${requestId}_${channel}_${guestId}`;
  const [links, earlierReceipts] = await Promise.all([
    ensurePersonalLinks(context, projectId, guestIds),
    getDocumentsById(context.db, receipts.path, guestIds.map(getReceiptId), z.object({})),
  ]);

  const statuses = new Map<string, SendResult['status']>();
  const deliveries: Delivery[] = [];
  for (const link of links) {
    const recipient = getRecipient(link.guest, channel);
    if (earlierReceipts.has(getReceiptId(link.guest.id))) {
      statuses.set(link.guest.id, 'sent');
    } else if (recipient) {
      deliveries.push({ ...link, recipient });
    } else {
      statuses.set(link.guest.id, 'noContact');
    }
  }

  const allowedCount = await reserveDailyQuota(context, channel, deliveries.length);
  deliveries.slice(allowedCount).forEach(({ guest }) => statuses.set(guest.id, 'dailyLimit'));
  await Promise.all(
    deliveries.slice(0, allowedCount).map(async delivery => {
      if (await deliverMessage(context, channel, published, delivery)) {
        statuses.set(delivery.guest.id, 'sent');
        await receipts
          .doc(getReceiptId(delivery.guest.id))
          .set({ expiresAt: Timestamp.fromMillis(context.now + DAY_MS) });
      }
    }),
  );

  await markGuestsSent(
    context,
    projectId,
    [...statuses.keys()].filter(id => statuses.get(id) === 'sent'),
  );
  return uniq(guestIds).map(guestId => ({ guestId, status: statuses.get(guestId) ?? 'failed' }));
};

function getRecipient(guest: Guest, channel: SendChannel): string | null {
  return channel === 'sms' ? guest.phone : (z.email().safeParse(guest.email).data ?? null);
}

/** Resolves to how many of `requestedCount` messages the caller may still send today. */
function reserveDailyQuota(
  { db, user, now }: OperationContext,
  channel: SendChannel,
  requestedCount: number,
): Promise<number> {
  const reference = db.doc(`sendQuotas/${user.id}_${channel}_${toVietnamDate(now)}`);
  return db.runTransaction(async transaction => {
    const usedCount: number = (await transaction.get(reference)).get('usedCount') ?? 0;
    const allowedCount = Math.min(
      requestedCount,
      Math.max(0, DAILY_SEND_LIMITS[channel] - usedCount),
    );
    transaction.set(reference, {
      userId: user.id,
      usedCount: usedCount + allowedCount,
      expiresAt: Timestamp.fromMillis(now + DAY_MS),
    });
    return allowedCount;
  });
}

/** Resolves to whether the provider accepted the message. */
async function deliverMessage(
  context: OperationContext,
  channel: SendChannel,
  content: ContentFields,
  { guest, url, recipient }: Delivery,
): Promise<boolean> {
  const { subject, text } = composeInvitationMessage(content, url, guest);
  try {
    if (channel === 'sms') {
      await requireService(context, 'sms').sendSms({ to: recipient, text });
    } else {
      await requireService(context, 'mail').sendMail({
        to: recipient,
        subject,
        text,
        replyTo: context.user.confirmedEmail ?? undefined,
      });
    }
    return true;
  } catch (error) {
    warn(`Sending an invitation to guest ${guest.id} by ${channel} failed`, error);
    return false;
  }
}

async function markGuestsSent(
  context: OperationContext,
  projectId: string,
  guestIds: string[],
): Promise<void> {
  const stamp = createServerStamp(context, context.user.id);
  await context.db.runTransaction(transaction =>
    changeProject(context, transaction, projectId, draft => {
      const guests = compact(guestIds.map(id => draft.getEntity('guests', id)));
      applyMutations(
        draft,
        guests.map(guest => buildUpdate('guests', guest, { invitationSentAt: context.now })),
        stamp,
      );
    }),
  );
}
