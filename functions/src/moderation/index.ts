import { pick } from 'es-toolkit';
import type { moderationOperations } from '../../../src/domain/moderation/operations';
import { deleteDocuments, parseDocuments, updateDocuments } from '../core/documents';
import type { ServerArea } from '../core/serverArea';
import { setMediaHeld } from '../media/deletion';
import { applyAction } from './applyAction';
import { getCaseDetails, listCases } from './cases';
import { createReport } from './createReport';
import { reportRecordSchema } from './records';

/** Not listed in `areas.ts`, because it calls the hooks of the areas listed there. */
export const moderationArea: ServerArea<typeof moderationOperations> = {
  handlers: {
    'report.create': createReport,
    'moderation.listCases': listCases,
    'moderation.getCase': getCaseDetails,
    'moderation.applyAction': applyAction,
  },

  async exportUserData({ db }, userId) {
    const reports = parseDocuments(
      await db.collection('reports').where('reporterId', '==', userId).get(),
      reportRecordSchema,
    );
    return {
      reports: reports.map(report => pick(report, ['reason', 'note', 'state', 'createdAt'])),
    };
  },

  /** Reports about the user go with their content. Their own reports and actions stay, without a name. */
  async deleteUserData(context, userId) {
    const { db } = context;
    const reports = parseDocuments(
      await db.collection('reports').where('authorId', '==', userId).get(),
      reportRecordSchema,
    );
    await setMediaHeld(
      context,
      reports.flatMap(report => report.media),
      false,
    );
    for (const collection of ['reportCases', 'moderationLog', 'reports']) {
      await deleteDocuments(db.collection(collection).where('authorId', '==', userId));
    }
    await updateDocuments(db.collection('reports').where('reporterId', '==', userId), {
      reporterId: null,
      note: '',
    });
    await updateDocuments(db.collection('moderationLog').where('moderatorId', '==', userId), {
      moderatorId: null,
      moderatorName: '',
    });
  },
};
