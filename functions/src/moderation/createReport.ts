import { HOUR_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { createId } from '../../../src/domain/ids';
import { reportCaseSchema, type ReportCase } from '../../../src/domain/moderation/report';
import { parseDocument } from '../core/documents';
import { hashText } from '../core/hashing';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { setMediaHeld } from '../media/deletion';
import { getTargetHooks, type ReportRecord } from './records';

export const REPORTS_PER_USER = { name: 'report', maxCount: 20, windowMs: HOUR_MS };
const EXCERPT_LENGTH = 140;

/** A user has at most one open report for each target and reason, so a retry adds nothing. */
export const createReport: Handler<'report.create'> = async (
  context,
  { targetType, targetId, reason, note },
) => {
  const { db, now, user } = context;
  await consumeRateLimit(context, REPORTS_PER_USER, user.id);
  const { authorId, text, media } = await getTargetHooks(targetType).getSnapshot(context, targetId);
  if (authorId === user.id) {
    throw new AppError('forbidden');
  }
  const caseId = hashText(`${targetType}/${targetId}/${authorId}`);
  const caseReference = db.doc(`reportCases/${caseId}`);
  const report: ReportRecord = {
    id: createId(),
    caseId,
    reporterId: user.id,
    authorId,
    state: 'open',
    reason,
    note,
    text,
    media,
    createdAt: now,
  };
  const sameReports = db
    .collection('reports')
    .where('caseId', '==', caseId)
    .where('reporterId', '==', user.id)
    .where('reason', '==', reason)
    .where('state', '==', 'open');

  await db.runTransaction(async transaction => {
    const previous = parseDocument(await transaction.get(caseReference), reportCaseSchema);
    if (!(await transaction.get(sameReports)).empty) {
      return;
    }
    const openCase = previous?.isOpen ? previous : null;
    const reportCase: ReportCase = {
      id: caseId,
      targetType,
      targetId,
      authorId,
      excerpt: [...text].slice(0, EXCERPT_LENGTH).join(''),
      isOpen: true,
      isAboutMinor: reason === 'minor' || openCase?.isAboutMinor === true,
      isHidden: previous?.isHidden ?? false,
      openReportCount: (openCase?.openReportCount ?? 0) + 1,
      openedAt: openCase?.openedAt ?? now,
    };
    transaction.set(caseReference, reportCase);
    transaction.create(db.doc(`reports/${report.id}`), report);
  });
  await setMediaHeld(context, media, true);
};
