import { HOUR_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import { sortGuests } from '../../../src/domain/planning/guestSearch';
import { getSeatingPlan } from '../../../src/domain/planning/seatingPlan';
import { getTranslator } from '../../../src/i18n';
import { consumeRateLimit } from '../core/rateLimit';
import type { Handler } from '../core/serverArea';
import { listEntities, requireProject } from '../project/access';

const PRINT_LIMIT = { name: 'deskPdf', maxCount: 60, windowMs: HOUR_MS };

export const createDeskPdf: Handler<'desk.createPdf'> = async (
  context,
  { projectId, ceremonyId, layout },
) => {
  const project = await requireProject(context, projectId, { action: 'read', scope: 'planning' });
  await consumeRateLimit(context, PRINT_LIMIT, context.user.id);
  const [ceremonies, guests, tables, { renderDeskPdf }] = await Promise.all([
    listEntities(context, projectId, 'ceremonies'),
    listEntities(context, projectId, 'guests'),
    listEntities(context, projectId, 'tables'),
    import('./renderDeskPdf'),
  ]);
  const ceremony = ceremonies.find(({ id }) => id === ceremonyId);
  if (!ceremony) {
    throw new AppError('notFound');
  }
  const plan = getSeatingPlan(ceremonyId, sortGuests(guests), tables);
  if ((layout === 'guestList' ? plan.parties : plan.tables).length === 0) {
    throw new AppError('nothingToPrint');
  }
  const { language } = context.user.settings;
  return {
    fileName: `${getTranslator(language)(`deskPrintFileName.${layout}`)}-${ceremony.date}.pdf`,
    mimeType: 'application/pdf',
    base64: await renderDeskPdf(layout, { project, ceremony, plan, language }),
  };
};
