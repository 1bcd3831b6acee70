import { DAY_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { MAX_QUOTES_PER_PROJECT, type Quote } from '../../../src/domain/marketplace/quote';
import {
  omitExpiredOffer,
  packageSchema,
  type ServicePackage,
} from '../../../src/domain/marketplace/servicePackage';
import { notifyUsers } from '../community/notifyUsers';
import { withViewer } from '../community/viewer';
import type { OperationContext, ServerContext } from '../core/context';
import { countDocuments, parseDocument } from '../core/documents';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { requireProject } from '../project/access';
import { addChatMember } from './quoteChats';
import { getQuoteLink, queryQuotes, writeQuote } from './quoteRecords';
import { requireVendor } from './vendorAccess';

const REQUESTS_PER_USER = { name: 'quoteRequest', maxCount: 30, windowMs: DAY_MS };

export const requestQuote: Handler<'quote.request'> = withViewer(
  async (context, { quoteId, packageId, ...request }) => {
    const { now, user } = context;
    const page = await requireVendor(context, request.pageId);
    if (page.adminIds.includes(user.id)) {
      throw new AppError('quoteToOwnPage');
    }
    await consumeRateLimit(context, REQUESTS_PER_USER, user.id);

    const isCreated = await createQuote(context, {
      ...request,
      id: quoteId,
      requesterId: user.id,
      vendorName: page.name,
      servicePackage: packageId ? await requirePackage(context, page.id, packageId) : null,
      state: 'requested',
      answer: null,
      declinedBy: null,
      budgetItemId: null,
      updatedAt: now,
    });
    if (isCreated) {
      await notifyUsers(context, {
        recipientIds: page.adminIds,
        kind: 'quoteRequested',
        link: getQuoteLink(quoteId),
        subject: page.name,
      });
    }
  },
);

/** Resolves to false for a retry of a request that is already stored. */
function createQuote(context: OperationContext, quote: Quote): Promise<boolean> {
  return context.db.runTransaction(async transaction => {
    const [stored, quoteCount] = await Promise.all([
      transaction.get(context.db.doc(`quotes/${quote.id}`)),
      countDocuments(queryQuotes(context, 'projectId', quote.projectId)),
    ]);
    await requireProject(context, quote.projectId, { action: 'edit', scope: 'money' }, transaction);
    if (stored.get('requesterId') === context.user.id) {
      return false;
    }
    if (stored.exists) {
      throw new AppError('forbidden');
    }
    if (quoteCount >= MAX_QUOTES_PER_PROJECT) {
      throw new AppError('limitReached', { limit: MAX_QUOTES_PER_PROJECT });
    }
    await addChatMember(context, transaction, quote);
    writeQuote(context, transaction, quote);
    return true;
  });
}

async function requirePackage(
  { db, now }: ServerContext,
  pageId: string,
  packageId: string,
): Promise<ServicePackage> {
  const servicePackage = parseDocument(await db.doc(`packages/${packageId}`).get(), packageSchema);
  if (servicePackage?.pageId !== pageId) {
    throw new AppError('packageUnavailable');
  }
  return omitExpiredOffer(servicePackage, now);
}
