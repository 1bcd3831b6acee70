import { compact, uniq } from 'es-toolkit';
import { AppError } from '../../../src/domain/errors';
import type { ModerationAction } from '../../../src/domain/moderation/report';
import type { NotificationKind } from '../../../src/domain/notifications/notification';
import { parseDocuments } from '../core/documents';
import type { Handler } from '../core/serverArea';
import { setMediaHeld } from '../media/deletion';
import { sendNotification } from '../notifications/sendNotification';
import { loadCase } from './cases';
import { getTargetHooks, reportRecordSchema } from './records';

type ActionEffects = {
  isHidden?: boolean;
  authorStatus?: 'active' | 'suspended';
  /** Closes the case and gives its open reports this state. */
  reportState?: 'actioned' | 'dismissed';
  authorNotification?: NotificationKind;
};

// A suspended author gets no notification: the reason replaces their whole app.
const ACTION_EFFECTS: Record<ModerationAction, ActionEffects> = {
  hide: { isHidden: true, reportState: 'actioned', authorNotification: 'contentHidden' },
  restore: { isHidden: false, authorNotification: 'contentRestored' },
  suspend: { authorStatus: 'suspended', reportState: 'actioned' },
  reinstate: { authorStatus: 'active', authorNotification: 'accountReinstated' },
  dismiss: { reportState: 'dismissed' },
};

const RULES_LINK = '/legal/rules';

export const applyAction: Handler<'moderation.applyAction'> = async (
  context,
  { caseId, actionId, action, reason },
) => {
  const { db, now, user } = context;
  const logReference = db.doc(`moderationLog/${actionId}`);
  if ((await logReference.get()).exists) {
    return;
  }
  const { reportCase, author, availableActions } = await loadCase(context, caseId);
  if (!availableActions.includes(action)) {
    throw new AppError('actionOutdated');
  }
  const {
    isHidden = reportCase.isHidden,
    authorStatus,
    reportState,
    authorNotification,
  } = ACTION_EFFECTS[action];
  if (isHidden !== reportCase.isHidden) {
    await getTargetHooks(reportCase.targetType).setHidden?.(context, reportCase.targetId, isHidden);
  }

  const closedReports = await db.runTransaction(async transaction => {
    const openReports = db
      .collection('reports')
      .where('caseId', '==', caseId)
      .where('state', '==', 'open');
    const reports = reportState
      ? parseDocuments(await transaction.get(openReports), reportRecordSchema)
      : [];
    reports.forEach(report =>
      transaction.update(db.doc(`reports/${report.id}`), { state: reportState }),
    );
    transaction.update(
      db.doc(`reportCases/${caseId}`),
      reportState ? { isHidden, isOpen: false } : { isHidden },
    );
    if (authorStatus) {
      transaction.update(db.doc(`users/${author.id}`), {
        status: authorStatus,
        suspensionReason: authorStatus === 'suspended' ? reason : '',
      });
    }
    transaction.create(logReference, {
      caseId,
      action,
      reason,
      authorId: author.id,
      moderatorId: user.id,
      moderatorName: user.displayName,
      createdAt: now,
    });
    return reports;
  });

  await Promise.all([
    setMediaHeld(
      context,
      closedReports.flatMap(report => report.media),
      false,
    ),
    sendNotification(context, {
      recipientIds: uniq(compact(closedReports.map(report => report.reporterId))),
      kind: reportState === 'dismissed' ? 'reportDismissed' : 'reportActioned',
      link: RULES_LINK,
    }),
    authorNotification &&
      sendNotification(context, {
        recipientIds: [author.id],
        kind: authorNotification,
        subject: reason,
        link: RULES_LINK,
      }),
  ]);
};
