import { isEqual } from 'es-toolkit';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { HOUR_MS } from '../../../src/domain/dates';
import { applyMutations } from '../../../src/domain/edits/applyMutations';
import { AppError } from '../../../src/domain/errors';
import { createId } from '../../../src/domain/ids';
import {
  MAX_PARTIES_PER_DEVICE,
  MAX_REPLY_HISTORY,
  replyFieldsSchema,
  replySchema,
  replyVersionSchema,
  type ReplyFields,
} from '../../../src/domain/invitation/reply';
import { buildReplyMutation, hasLostSeats } from '../../../src/domain/invitation/replyMutations';
import { idSchema } from '../../../src/domain/schemas';
import type { ServerContext } from '../core/context';
import { parseDocument } from '../core/documents';
import { consumeRateLimit } from '../core/rateLimit';
import { changeProject, createServerStamp } from '../project/changeProject';
import { getRecentGuestCount } from './guestCount';
import { resolveGuest } from './guests';
import { notifyCouple, type Visit } from './visit';

/** By link and not by address, so that a hall of guests behind one Wi-Fi address gets through. */
const REPLIES_PER_LINK = { name: 'rsvp', maxCount: 2_000, windowMs: HOUR_MS };

/** `projects/{projectId}/replyDevices/{deviceKey}`: what one device sent through the general link. */
const deviceSchema = z.object({
  parties: z.array(replyFieldsSchema.extend({ guestId: idSchema })),
});

type ReplyOutcome = { isChanged: boolean; wasUnseated: boolean };

/** The replies that the visitor may change. The index in this list is the party index. */
export async function listOwnReplies(context: ServerContext, visit: Visit): Promise<ReplyFields[]> {
  if (!visit.guest) {
    return (
      parseDocument(await getDeviceReference(context, visit).get(), deviceSchema)?.parties ?? []
    );
  }
  const reply = parseDocument(
    await getReplyReference(context, visit, visit.guest.id).get(),
    replyFieldsSchema,
  );
  return reply ? [reply] : [];
}

/** On the general link, a `partyIndex` that the device has used updates that reply; any other adds one. */
export async function submitReply(
  context: ServerContext,
  visit: Visit,
  partyIndex: number,
  fields: ReplyFields,
): Promise<void> {
  if (!visit.isRsvpOpen) {
    throw new AppError('rsvpClosed');
  }
  await consumeRateLimit(context, REPLIES_PER_LINK, visit.token);
  const { isChanged, wasUnseated } = await context.db.runTransaction(transaction =>
    visit.guest
      ? saveReply(context, transaction, visit, visit.guest.id, fields)
      : saveDeviceReply(context, transaction, visit, partyIndex, fields),
  );
  await Promise.all([
    isChanged &&
      notifyCouple(context, visit, {
        kind: 'rsvp',
        link: `/projects/${visit.project.id}/invitation/replies`,
        actorName: fields.name,
      }),
    wasUnseated &&
      notifyCouple(context, visit, {
        kind: 'partyUnseated',
        link: `/projects/${visit.project.id}/seating`,
        actorName: fields.name,
      }),
  ]);
}

async function saveDeviceReply(
  context: ServerContext,
  transaction: Transaction,
  visit: Visit,
  partyIndex: number,
  fields: ReplyFields,
): Promise<ReplyOutcome> {
  const reference = getDeviceReference(context, visit);
  const parties = parseDocument(await transaction.get(reference), deviceSchema)?.parties ?? [];
  const index = Math.min(partyIndex, parties.length);
  if (index >= MAX_PARTIES_PER_DEVICE) {
    throw new AppError('limitReached', { limit: MAX_PARTIES_PER_DEVICE });
  }
  const { guestId, ...outcome } = await saveReply(
    context,
    transaction,
    visit,
    parties[index]?.guestId,
    fields,
  );
  parties[index] = { ...fields, guestId };
  transaction.set(reference, { parties });
  return outcome;
}

/** Updates the guest and their reply. Without a live guest behind `knownGuestId`, it adds one. */
async function saveReply(
  context: ServerContext,
  transaction: Transaction,
  visit: Visit,
  knownGuestId: string | undefined,
  fields: ReplyFields,
): Promise<ReplyOutcome & { guestId: string }> {
  const projectId = visit.project.id;
  const guest = knownGuestId
    ? await resolveGuest(context, projectId, knownGuestId, transaction)
    : null;
  const guestId = guest?.id ?? createId();
  const reference = getReplyReference(context, visit, guestId);
  const previous = guest && parseDocument(await transaction.get(reference), replySchema);

  const knownCounts = guest ? {} : { guests: await getRecentGuestCount(context, projectId) };
  const stamp = createServerStamp(context, null);
  const { result: wasUnseated } = await changeProject(
    context,
    transaction,
    projectId,
    draft => {
      applyMutations(
        draft,
        [buildReplyMutation({ guestId, guest, previous, reply: fields })],
        stamp,
      );
      const updated = draft.getEntity('guests', guestId);
      return Boolean(guest && updated && hasLostSeats(guest, updated));
    },
    knownCounts,
  );

  const isChanged = !previous || !isEqual(replyFieldsSchema.parse(previous), fields);
  if (isChanged) {
    const history = previous ? [replyVersionSchema.parse(previous), ...previous.history] : [];
    transaction.set(reference, {
      ...fields,
      repliedAt: context.now,
      history: history.slice(0, MAX_REPLY_HISTORY),
    });
  }
  return { guestId, isChanged, wasUnseated };
}

function getDeviceReference(
  { db }: ServerContext,
  { project, deviceKey }: Visit,
): DocumentReference {
  return db.doc(`projects/${project.id}/replyDevices/${deviceKey}`);
}

function getReplyReference(
  { db }: ServerContext,
  { project }: Visit,
  guestId: string,
): DocumentReference {
  return db.doc(`projects/${project.id}/replies/${guestId}`);
}
