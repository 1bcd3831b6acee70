import type { User } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/errors';
import {
  listAvailableActions,
  logEntrySchema,
  reportCaseSchema,
  type ModerationAction,
  type ReportCase,
} from '../../../src/domain/moderation/report';
import { getUser, toUserSummary } from '../account/users';
import type { OperationContext } from '../core/context';
import { parseDocuments, requireDocument } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { getMediaViews } from '../media/views';
import { getTargetHooks, reportRecordSchema } from './records';

const PAGE_SIZE = 30;

/** Open cases come oldest first, with those about minors on top. Closed cases come newest first. */
export const listCases: Handler<'moderation.listCases'> = async ({ db }, { isOpen, cursor }) => {
  const cases = db.collection('reportCases').where('isOpen', '==', isOpen).limit(PAGE_SIZE);
  const ordered = isOpen
    ? cases.orderBy('isAboutMinor', 'desc').orderBy('openedAt')
    : cases.orderBy('openedAt', 'desc');
  const lastShown = cursor ? await db.doc(`reportCases/${cursor}`).get() : null;

  const items = parseDocuments(
    await (lastShown?.exists ? ordered.startAfter(lastShown) : ordered).get(),
    reportCaseSchema,
  );
  return { items, nextCursor: items[PAGE_SIZE - 1]?.id ?? null };
};

export const getCaseDetails: Handler<'moderation.getCase'> = async (context, { caseId }) => {
  const getLatest = (collection: string): Promise<FirebaseFirestore.QuerySnapshot> =>
    context.db
      .collection(collection)
      .where('caseId', '==', caseId)
      .orderBy('createdAt', 'desc')
      .limit(PAGE_SIZE)
      .get();
  const [{ reportCase, author, availableActions }, reports, log] = await Promise.all([
    loadCase(context, caseId),
    getLatest('reports'),
    getLatest('moderationLog'),
  ]);

  return {
    ...reportCase,
    author: await toUserSummary(context, author),
    isAuthorSuspended: author.status === 'suspended',
    availableActions,
    reports: await Promise.all(
      parseDocuments(reports, reportRecordSchema).map(async report => ({
        ...report,
        media: await getMediaViews(context, report.media),
      })),
    ),
    log: parseDocuments(log, logEntrySchema),
  };
};

/** A moderator has no actions in a case about their own content. */
export async function loadCase(
  context: OperationContext,
  caseId: string,
): Promise<{ reportCase: ReportCase; author: User; availableActions: ModerationAction[] }> {
  const reportCase = requireDocument(
    await context.db.doc(`reportCases/${caseId}`).get(),
    reportCaseSchema,
  );
  const author = await getUser(context, reportCase.authorId);
  if (!author || author.status === 'deleting') {
    throw new AppError('notFound');
  }
  const actions = listAvailableActions({
    ...reportCase,
    canBeHidden: getTargetHooks(reportCase.targetType).setHidden !== undefined,
    isAuthorSuspended: author.status === 'suspended',
  });
  return { reportCase, author, availableActions: author.id === context.user.id ? [] : actions };
}
