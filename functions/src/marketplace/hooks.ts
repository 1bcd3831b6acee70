import { pick } from 'es-toolkit';
import { OPEN_STATES, quoteSchema, type Quote } from '../../../src/domain/marketplace/quote';
import { packageSchema } from '../../../src/domain/marketplace/servicePackage';
import { deleteConversation } from '../chat/conversations';
import { deleteMarkers } from '../community/markers';
import { getSocialGraph } from '../community/socialGraph';
import type { ServerContext } from '../core/context';
import { deleteDocuments, parseDocuments, updateDocuments } from '../core/documents';
import { getProject } from '../project/access';
import { queryPackages } from './listing';
import { prepareChatRevocation } from './quoteChats';
import { notifyCouple } from './quoteNotifications';
import { queryQuotes, toConversationId, writeQuote } from './quoteRecords';

export async function exportUserData(
  context: ServerContext,
  userId: string,
): Promise<Record<string, unknown>> {
  const quotes = await queryQuotes(context, 'requesterId', userId).get();
  const { managedPageIds } = await getSocialGraph(context, userId);
  const packages = await Promise.all(
    managedPageIds.map(pageId => queryPackages(context, pageId).get()),
  );
  return {
    // Without the answers, since the user may have lost access to the project's money.
    quoteRequests: parseDocuments(quotes, quoteSchema).map(quote =>
      pick(quote, ['vendorName', 'details', 'message']),
    ),
    packages: packages.flatMap(snapshot => parseDocuments(snapshot, packageSchema)),
  };
}

/** A quote stays with a project that outlasts the user, without their id and message. */
export function deleteUserData(context: ServerContext, userId: string): Promise<void> {
  return updateDocuments(queryQuotes(context, 'requesterId', userId), {
    requesterId: null,
    message: '',
  });
}

export async function deleteProjectData(context: ServerContext, projectId: string): Promise<void> {
  const quotes = queryQuotes(context, 'projectId', projectId);
  const { docs } = await quotes.select().get();
  await Promise.all(docs.map(({ id }) => deleteConversation(context, toConversationId(id))));
  await deleteDocuments(quotes);
}

/** Deletes a Page's packages and declines its open quotes. Couples keep their quotes and chats. */
export async function deleteVendorData(context: ServerContext, pageId: string): Promise<void> {
  for (const quote of await closeVendorQuotes(context, pageId)) {
    const project = await getProject(context, quote.projectId);
    await notifyCouple(context, { quote, project }, 'quoteDeclined');
  }

  const packages = queryPackages(context, pageId);
  const { docs } = await packages.select().get();
  await deleteMarkers(
    context,
    'package',
    docs.map(({ id }) => id),
  );
  await deleteDocuments(packages);
}

/** Removes the Page's admins from its chats, and resolves to the quotes that it declined. */
function closeVendorQuotes(context: ServerContext, pageId: string): Promise<Quote[]> {
  return context.db.runTransaction(async transaction => {
    const page = await transaction.get(context.db.doc(`pages/${pageId}`));
    const query = queryQuotes(context, 'pageId', pageId).where('state', 'in', OPEN_STATES);
    const openQuotes = parseDocuments(await transaction.get(query), quoteSchema);
    const revokeChats = await prepareChatRevocation(context, transaction, {
      userIds: page.get('adminIds') ?? [],
      field: 'pageId',
      id: pageId,
    });

    revokeChats();
    for (const quote of openQuotes) {
      writeQuote(context, transaction, { ...quote, state: 'declined', declinedBy: 'vendor' });
    }
    return openQuotes;
  });
}
