import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../src/domain/dates';
import { INTRODUCTION_LIFETIME_MS, type SentIntroduction } from '../../../src/domain/dating/dating';
import { AppError } from '../../../src/domain/errors';
import { getUsers } from '../account/users';
import { getConversation } from '../chat/conversations';
import { getRelation } from '../community/relations';
import type { ServerContext } from '../core/context';
import { parseDocuments } from '../core/documents';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { sendNotification } from '../notifications/sendNotification';
import { listIntroducibleFriends } from './profiles';
import { introductionSchema, type Introduction } from './records';

const INTRODUCTIONS_PER_USER = { name: 'introduction', maxCount: 20, windowMs: DAY_MS };
const MAX_LISTED_INTRODUCTIONS = 100;

/** Every reason for refusing gives the same error, so the introducer learns of no block or answer. */
export const createIntroduction: Handler<'introduction.create'> = async (
  context,
  { introductionId, note, ...input },
) => {
  const { db, now, user } = context;
  await consumeRateLimit(context, INTRODUCTIONS_PER_USER, user.id);
  const personIds = input.personIds.toSorted();
  const [first, second] = await listIntroducibleFriends(context, personIds);
  if (!first || !second || (await getRelation(context, first.user.id, second.user.id)).isBlocked) {
    throw new AppError('introductionRefused');
  }
  const introduction: Introduction = {
    id: introductionId,
    introducerId: user.id,
    personIds,
    note,
    consents: {},
    conversationId: null,
    createdAt: now,
    endsAt: now + INTRODUCTION_LIFETIME_MS,
  };

  const isCreated = await db.runTransaction(async transaction => {
    const earlier = parseDocuments(
      await transaction.get(db.collection('introductions').where('personIds', '==', personIds)),
      introductionSchema,
    );
    if (earlier.some(({ id }) => id === introductionId)) {
      return false;
    }
    if (
      (await Promise.all(earlier.map(other => isOngoing(context, transaction, other)))).includes(
        true,
      )
    ) {
      throw new AppError('introductionRefused');
    }
    transaction.create(db.doc(`introductions/${introductionId}`), introduction);
    return true;
  });
  if (isCreated) {
    await sendNotification(context, {
      recipientIds: personIds,
      kind: 'introduction',
      link: '/dating',
      actorId: user.id,
    });
  }
};

export const listSentIntroductions: Handler<'introduction.listSent'> = async context => {
  const snapshot = await context.db
    .collection('introductions')
    .where('introducerId', '==', context.user.id)
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED_INTRODUCTIONS)
    .get();
  const introductions = parseDocuments(snapshot, introductionSchema);
  const users = await getUsers(
    context,
    introductions.flatMap(({ personIds }) => personIds),
  );

  return introductions.map(introduction => ({
    id: introduction.id,
    personNames: compact(introduction.personIds.map(id => users.get(id)?.displayName)),
    state: getIntroducerState(introduction, context.now),
    createdAt: introduction.createdAt,
  }));
};

function getIntroducerState(
  { conversationId, endsAt }: Introduction,
  now: number,
): SentIntroduction['state'] {
  if (conversationId) {
    return 'matched';
  }
  return endsAt > now ? 'waiting' : 'expired';
}

/** True until the introduction has expired and its match, if any, has been ended. */
async function isOngoing(
  context: ServerContext,
  transaction: Transaction,
  { conversationId, endsAt }: Introduction,
): Promise<boolean> {
  const conversation = conversationId
    ? await getConversation(context, conversationId, transaction)
    : null;
  return endsAt > context.now || conversation?.memberIds.length === 2;
}
