import { HOUR_MS, toVietnamDate } from '../../../src/domain/dates';
import { areaHooks } from '../areas';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { moderationArea } from '../moderation';
import { exportUserProjects } from './userProjects';

const EXPORTS_PER_USER = { name: 'dataExport', maxCount: 5, windowMs: HOUR_MS };

export const exportAccountData: Handler<'account.exportData'> = async context => {
  const userId = context.user.id;
  await consumeRateLimit(context, EXPORTS_PER_USER, userId);
  const [projects, ...sections] = await Promise.all([
    exportUserProjects(context, userId),
    ...[...areaHooks, moderationArea].map(area => area.exportUserData?.(context, userId)),
  ]);
  const json = JSON.stringify(Object.assign({}, ...sections, { projects }), null, 1);
  return {
    fileName: `hai-ho-${toVietnamDate(context.now)}.json`,
    mimeType: 'application/json',
    base64: Buffer.from(json).toString('base64'),
  };
};
