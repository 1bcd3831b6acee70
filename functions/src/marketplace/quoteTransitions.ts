import { isEqual } from 'es-toolkit';
import { applyMutations } from '../../../src/domain/edits/applyMutations';
import { AppError } from '../../../src/domain/errors';
import {
  buildAcceptanceMutations,
  getBudgetItemId,
} from '../../../src/domain/marketplace/acceptance';
import { assertCanApplyAction } from '../../../src/domain/marketplace/quote';
import type { NotificationKind } from '../../../src/domain/notifications/notification';
import { canRead } from '../../../src/domain/project/permissions';
import { getTranslator } from '../../../src/i18n';
import { getUser } from '../account/users';
import { PAGES, requireChannel } from '../community/channels/channelAccess';
import { withViewer } from '../community/viewer';
import { listBlockedIds } from '../community/relations';
import type { OperationContext } from '../core/context';
import type { Handler } from '../core/serverArea';
import { sendNotification } from '../notifications/sendNotification';
import { changeProject, createServerStamp } from '../project/changeProject';
import { requireEditableQuote, type QuoteAccess } from './quoteAccess';
import { addChatMember } from './quoteChats';
import { getQuoteLink, writeQuote } from './quoteRecords';

// Each transaction resolves to null for a retry, which changes nothing and notifies nobody.

export const answerQuote: Handler<'quote.answer'> = withViewer(
  async (context, { quoteId, ...answer }) => {
    const change = await context.db.runTransaction(async transaction => {
      const access = await requireEditableQuote(context, transaction, quoteId);
      const { quote, party } = access;
      assertCanApplyAction('answer', party, quote.state);
      if (isEqual(quote.answer, answer)) {
        return null;
      }
      await addChatMember(context, transaction, quote);
      writeQuote(context, transaction, { ...quote, state: 'answered', answer });
      return access;
    });
    if (change) {
      await notifyCouple(context, change, 'quoteAnswered');
    }
  },
);

export const acceptQuote: Handler<'quote.accept'> = withViewer(async (context, acceptance) => {
  const t = getTranslator(context.user.settings.language);
  const stamp = createServerStamp(context, context.user.id);

  const change = await context.db.runTransaction(async transaction => {
    const access = await requireEditableQuote(context, transaction, acceptance.quoteId);
    const { quote, party } = access;
    const isAmountCurrent = quote.answer?.amount === acceptance.amount;
    if (party === 'couple' && quote.state === 'accepted' && isAmountCurrent) {
      return null;
    }
    assertCanApplyAction('accept', party, quote.state);
    if (!isAmountCurrent) {
      throw new AppError('quoteAmountChanged');
    }

    const { topic } = await requireChannel(context, PAGES, quote.pageId);
    const labels = {
      service: t(`topic.${topic}`),
      deposit: t('quoteAcceptance.depositTitle'),
      balance: t('quoteAcceptance.balanceTitle'),
    };
    await changeProject(context, transaction, quote.projectId, draft =>
      applyMutations(draft, buildAcceptanceMutations(draft, quote, acceptance, labels), stamp),
    );
    writeQuote(context, transaction, {
      ...quote,
      state: 'accepted',
      budgetItemId: getBudgetItemId(acceptance),
    });
    return access;
  });
  if (change) {
    await notifyVendor(context, change, 'quoteAccepted');
  }
});

export const declineQuote: Handler<'quote.decline'> = withViewer(async (context, { quoteId }) => {
  const change = await context.db.runTransaction(async transaction => {
    const access = await requireEditableQuote(context, transaction, quoteId);
    const { quote, party } = access;
    if (quote.state === 'declined') {
      return null;
    }
    assertCanApplyAction('decline', party, quote.state);
    writeQuote(context, transaction, { ...quote, state: 'declined', declinedBy: party });
    return access;
  });
  if (change) {
    const notifyOtherParty = change.party === 'vendor' ? notifyCouple : notifyVendor;
    await notifyOtherParty(context, change, 'quoteDeclined');
  }
});

/** Names the Page, not the admin who acted. */
function notifyCouple(
  context: OperationContext,
  { quote, project }: QuoteAccess,
  kind: NotificationKind,
): Promise<void> {
  return sendNotification(context, {
    recipientIds: project?.memberIds.filter(id => canRead(project.members[id], 'money')) ?? [],
    kind,
    link: getQuoteLink(quote.id),
    actorName: quote.vendorName,
  });
}

/** Names the requester, whom the vendor knows, not the project member who acted. */
async function notifyVendor(
  context: OperationContext,
  { quote, page }: QuoteAccess,
  kind: NotificationKind,
): Promise<void> {
  const requester = quote.requesterId ? await getUser(context, quote.requesterId) : null;
  const blockedIds = requester ? await listBlockedIds(context, requester.id) : [];
  await sendNotification(context, {
    recipientIds: page?.adminIds.filter(id => !blockedIds.includes(id)) ?? [],
    kind,
    link: getQuoteLink(quote.id),
    actorId: requester?.id,
    actorName: requester?.displayName ?? getTranslator('vi')('quote.customer'),
  });
}
