import { isEqual } from 'es-toolkit';
import { applyMutations } from '../../../src/domain/edits/applyMutations';
import { AppError } from '../../../src/domain/errors';
import {
  buildAcceptanceMutations,
  getBudgetItemId,
} from '../../../src/domain/marketplace/acceptance';
import { assertCanApplyAction } from '../../../src/domain/marketplace/quote';
import { getTranslator } from '../../../src/i18n';
import { PAGES, requireChannel } from '../community/channels/channelAccess';
import { withViewer } from '../community/viewer';
import type { Handler } from '../core/serverArea';
import { changeProject, createServerStamp } from '../project/changeProject';
import { requireEditableQuote } from './quoteAccess';
import { addChatMember } from './quoteChats';
import { notifyCouple, notifyVendor } from './quoteNotifications';
import { writeQuote } from './quoteRecords';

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
