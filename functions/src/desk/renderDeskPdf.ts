import type { PrintLayout } from '../../../src/domain/desk/operations';
import type { SeatingPlan } from '../../../src/domain/planning/seatingPlan';
import type { Ceremony, Project } from '../../../src/domain/project/collections';
import type { Language } from '../../../src/domain/schemas';
import { getTranslator } from '../../../src/i18n';
import { formatDate } from '../../../src/i18n/formatting';
import { joinDetails } from '../../../src/i18n/planning/labels';
import { createPdfDocument } from '../pdf/document';
import { drawGuestList } from './drawGuestList';
import { drawTableCards } from './drawTableCards';

type PrintData = { project: Project; ceremony: Ceremony; plan: SeatingPlan; language: Language };

/** Resolves to the PDF in base64. */
export async function renderDeskPdf(
  layout: PrintLayout,
  { project, ceremony, plan, language }: PrintData,
): Promise<string> {
  const title = joinDetails(project.title, ceremony.title, formatDate(ceremony.date, language));
  const document = await createPdfDocument(title);
  if (layout === 'guestList') {
    await drawGuestList(document, title, plan, getTranslator(language));
  } else {
    await drawTableCards(document, project.title, plan.tables);
  }
  return Buffer.from(await document.save()).toString('base64');
}
