import { compact, orderBy } from 'es-toolkit';
import type { User } from '../../../src/domain/account/user';
import { quoteSchema, type Quote, type QuoteSummary } from '../../../src/domain/marketplace/quote';
import { getUsers } from '../account/users';
import { PAGES, requireChannelAdmin } from '../community/channels/channelAccess';
import { readQueryPage } from '../community/paging';
import { withViewer } from '../community/viewer';
import type { ServerContext } from '../core/context';
import { parseDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { requireProject } from '../project/access';
import { isRequesterBlocked, requireQuote } from './quoteAccess';
import { queryQuotes } from './quoteRecords';

/** For the party `vendor`, the output schema drops the fields that identify the project. */
export const getQuote: Handler<'quote.get'> = withViewer(async (context, { quoteId }) => {
  const { quote, party, isReadOnly } = await context.db.runTransaction(
    transaction => requireQuote(context, transaction, quoteId),
    { readOnly: true },
  );
  const requesters = await getUsers(context, compact([quote.requesterId]));
  return { ...addRequesterName(quote, requesters), party, isReadOnly };
});

export const listProjectQuotes: Handler<'quote.listForProject'> = async (
  context,
  { projectId },
) => {
  await requireProject(context, projectId, { action: 'read', scope: 'money' });
  const quotes = parseDocuments(
    await queryQuotes(context, 'projectId', projectId).get(),
    quoteSchema,
  );
  return toSummaries(context, orderBy(quotes, ['updatedAt'], ['desc']));
};

export const listVendorQuotes: Handler<'quote.listForVendor'> = withViewer(
  async (context, { pageId, state, cursor }) => {
    await requireChannelAdmin(context, PAGES, pageId);
    return readQueryPage({
      query: queryQuotes(context, 'pageId', pageId).where('state', '==', state),
      order: ['updatedAt', 'desc'],
      cursor,
      schema: quoteSchema,
      toItems: quotes =>
        toSummaries(
          context,
          quotes.filter(quote => !isRequesterBlocked(context, quote)),
        ),
    });
  },
);

async function toSummaries(context: ServerContext, quotes: Quote[]): Promise<QuoteSummary[]> {
  const requesters = await getUsers(context, compact(quotes.map(quote => quote.requesterId)));
  return quotes.map(quote => addRequesterName(quote, requesters));
}

function addRequesterName(quote: Quote, requesters: Map<string, User>): Quote & QuoteSummary {
  const requester = quote.requesterId ? requesters.get(quote.requesterId) : undefined;
  return { ...quote, requesterName: requester?.status === 'active' ? requester.displayName : null };
}
