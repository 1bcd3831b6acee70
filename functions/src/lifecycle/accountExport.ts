import { HOUR_MS, toVietnamDate } from '../../../src/domain/dates';
import { mediaRefSchema } from '../../../src/domain/media/media';
import { areaHooks } from '../areas';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { getExportFiles, getExportPath } from '../media/exportFiles';
import { moderationArea } from '../moderation';
import { listAccountMedia } from './accountMedia';
import { exportUserProjects } from './userProjects';

const EXPORTS_PER_USER = { name: 'dataExport', maxCount: 5, windowMs: HOUR_MS };

export const exportAccountData: Handler<'account.exportData'> = async context => {
  const userId = context.user.id;
  await consumeRateLimit(context, EXPORTS_PER_USER, userId);
  const [mediaRecords, projects, ...sections] = await Promise.all([
    listAccountMedia(context, userId),
    exportUserProjects(context, userId),
    ...[...areaHooks, moderationArea].map(area => area.exportUserData?.(context, userId)),
  ]);
  const media = mediaRecords.map(record => ({
    ...mediaRefSchema.parse(record),
    ownerPath: record.ownerPath,
    path: getExportPath(record),
  }));
  const json = JSON.stringify(Object.assign({}, ...sections, { projects, media }), null, 1);
  return {
    fileName: `hai-ho-${toVietnamDate(context.now)}.json`,
    mimeType: 'application/json',
    base64: Buffer.from(json).toString('base64'),
    mediaFiles: await getExportFiles(context, mediaRecords),
  };
};
