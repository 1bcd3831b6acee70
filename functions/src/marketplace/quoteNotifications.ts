import type { NotificationKind } from '../../../src/domain/notifications/notification';
import { canRead } from '../../../src/domain/project/permissions';
import { getTranslator } from '../../../src/i18n';
import { getUser } from '../account/users';
import { listBlockedIds } from '../community/relations';
import type { ServerContext } from '../core/context';
import { sendNotification } from '../notifications/sendNotification';
import type { QuoteAccess } from './quoteAccess';
import { getQuoteLink } from './quoteRecords';

/** Names the Page, not the admin who acted. */
export function notifyCouple(
  context: ServerContext,
  { quote, project }: Pick<QuoteAccess, 'quote' | 'project'>,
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
export async function notifyVendor(
  context: ServerContext,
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
