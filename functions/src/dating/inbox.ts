import { compact } from 'es-toolkit';
import { AppError } from '../../../src/domain/errors';
import { createId } from '../../../src/domain/ids';
import { getUsers } from '../account/users';
import { buildConversation, getConversationLink, writeConversation } from '../chat/conversations';
import { getRelation, listBlockedIds } from '../community/relations';
import { parseDocument } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { sendNotification } from '../notifications/sendNotification';
import {
  getCandidate,
  getOtherPersonId,
  introductionSchema,
  listUnexpiredIntroductions,
  toDatingCard,
} from './records';

/** An introduction is paused, and left out, while either person has dating switched off. */
export const listReceivedIntroductions: Handler<'introduction.listReceived'> = async context => {
  const userId = context.user.id;
  const [self, unexpired, blockedIds] = await Promise.all([
    getCandidate(context, userId),
    listUnexpiredIntroductions(context, userId),
    listBlockedIds(context, userId),
  ]);
  const introductions = unexpired.filter(
    introduction =>
      self &&
      !introduction.conversationId &&
      introduction.consents[userId] !== 'no' &&
      !blockedIds.includes(getOtherPersonId(introduction, userId)),
  );
  const introducers = await getUsers(
    context,
    introductions.map(({ introducerId }) => introducerId),
  );

  return compact(
    await Promise.all(
      introductions.map(async introduction => {
        const other = await getCandidate(context, getOtherPersonId(introduction, userId));
        return (
          other && {
            id: introduction.id,
            introducerName: introducers.get(introduction.introducerId)?.displayName ?? '',
            note: introduction.note,
            card: await toDatingCard(context, other),
            hasAccepted: introduction.consents[userId] === 'yes',
            endsAt: introduction.endsAt,
          }
        );
      }),
    ),
  );
};

/** Records the caller's consent. The second yes creates the match chat in the same transaction. */
export const answerIntroduction: Handler<'introduction.answer'> = async (
  context,
  { introductionId, consent },
) => {
  const { db, now, user } = context;
  const reference = db.doc(`introductions/${introductionId}`);

  const { conversationId, notifiedIds } = await db.runTransaction(async transaction => {
    const introduction = parseDocument(await transaction.get(reference), introductionSchema);
    if (!introduction?.personIds.includes(user.id)) {
      throw new AppError('notFound');
    }
    // A match and the caller's own no are final.
    if (introduction.conversationId || introduction.consents[user.id] === 'no') {
      return { conversationId: introduction.conversationId, notifiedIds: [] };
    }
    const otherId = getOtherPersonId(introduction, user.id);
    const [self, other, { isBlocked }] = await Promise.all([
      getCandidate(context, user.id, transaction),
      getCandidate(context, otherId, transaction),
      getRelation(context, user.id, otherId, transaction),
    ]);
    if (!self || !other || isBlocked || introduction.endsAt <= now) {
      throw new AppError('notFound');
    }
    const isMatch = consent === 'yes' && introduction.consents[otherId] === 'yes';
    const matchId = isMatch ? createId() : null;
    transaction.set(reference, {
      ...introduction,
      consents: { ...introduction.consents, [user.id]: consent },
      conversationId: matchId,
    });
    if (matchId) {
      writeConversation(
        context,
        transaction,
        buildConversation(context, { id: matchId, kind: 'match', users: [self.user, other.user] }),
      );
    }
    return { conversationId: matchId, notifiedIds: introduction.personIds };
  });

  if (conversationId) {
    await sendNotification(context, {
      recipientIds: notifiedIds,
      kind: 'match',
      link: getConversationLink(conversationId),
    });
  }
  return { conversationId };
};
