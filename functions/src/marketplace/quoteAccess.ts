import type { Transaction } from 'firebase-admin/firestore';
import { pageSchema, type Page } from '../../../src/domain/community/channel';
import { AppError } from '../../../src/domain/errors';
import { quoteSchema, type Quote, type QuoteParty } from '../../../src/domain/marketplace/quote';
import type { Project } from '../../../src/domain/project/collections';
import { canEdit, canRead } from '../../../src/domain/project/permissions';
import type { ViewerContext } from '../community/viewer';
import { parseDocument, requireDocument } from '../core/documents';
import { getProject } from '../project/access';

export type QuoteAccess = {
  quote: Quote;
  /** The party that the caller belongs to. */
  party: QuoteParty;
  isReadOnly: boolean;
  project: Project | null;
  page: Page | null;
};

/** Throws `notFound` unless the caller may read the project's money or is an admin of the Page. */
export async function requireQuote(
  context: ViewerContext,
  transaction: Transaction,
  quoteId: string,
): Promise<QuoteAccess> {
  const { db, user } = context;
  const quote = requireDocument(await transaction.get(db.doc(`quotes/${quoteId}`)), quoteSchema);
  const [project, pageSnapshot] = await Promise.all([
    getProject(context, quote.projectId, transaction),
    transaction.get(db.doc(`pages/${quote.pageId}`)),
  ]);
  const page = parseDocument(pageSnapshot, pageSchema);
  const member = project?.members[user.id];

  if (canRead(member, 'money')) {
    return { quote, project, page, party: 'couple', isReadOnly: !canEdit(member, 'money') };
  }
  if (page?.adminIds.includes(user.id) && !page.isHidden && !isRequesterBlocked(context, quote)) {
    return { quote, project, page, party: 'vendor', isReadOnly: false };
  }
  throw new AppError('notFound');
}

export async function requireEditableQuote(
  context: ViewerContext,
  transaction: Transaction,
  quoteId: string,
): Promise<QuoteAccess> {
  const access = await requireQuote(context, transaction, quoteId);
  if (access.isReadOnly) {
    throw new AppError('forbidden');
  }
  return access;
}

export function isRequesterBlocked({ viewer }: ViewerContext, { requesterId }: Quote): boolean {
  return [...viewer.blockedIds, ...viewer.blockerIds].some(userId => userId === requesterId);
}
