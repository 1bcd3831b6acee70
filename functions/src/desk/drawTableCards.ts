import { PageSizes, type PDFDocument } from '@cantoo/pdf-lib';
import { chunk } from 'es-toolkit';
import { getAddressedName } from '../../../src/domain/invitation/invitation';
import type { TablePlan } from '../../../src/domain/planning/seatingPlan';
import { embedTypeface, toPdfColor } from '../pdf/document';
import { drawCenteredText } from '../pdf/text';
import { PRINT_COLORS } from './printColors';

const CARDS_PER_PAGE = 2;
const [CARD_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const CARD_HEIGHT = PAGE_HEIGHT / CARDS_PER_PAGE;
const FRAME_MARGIN = 28;
const TEXT_MARGIN = 48;
const COLUMN_GAP = 20;
const COLUMN_SIZE = {
  width: (CARD_WIDTH - COLUMN_GAP) / 2 - TEXT_MARGIN,
  height: CARD_HEIGHT - 2 * TEXT_MARGIN,
};

/** Two A5 cards on each A4 page: the table's label at the left and its guests at the right. */
export async function drawTableCards(
  document: PDFDocument,
  projectTitle: string,
  tables: TablePlan[],
): Promise<void> {
  const [script, sans] = await Promise.all([
    embedTypeface(document, 'script'),
    embedTypeface(document, 'sans'),
  ]);

  for (const pageTables of chunk(tables, CARDS_PER_PAGE)) {
    const page = document.addPage(PageSizes.A4);
    pageTables.forEach(({ table, parties }, index) => {
      const cardTop = index * CARD_HEIGHT;
      const column = { ...COLUMN_SIZE, top: cardTop + TEXT_MARGIN };
      const heading = [
        { text: projectTitle, font: script, size: 26, color: PRINT_COLORS.accent },
        { text: table.label, font: sans, size: 58, color: PRINT_COLORS.text },
      ];
      const names = parties.map(({ guest }) => ({
        text: getAddressedName(guest),
        font: sans,
        size: 15,
        color: PRINT_COLORS.text,
        marginTop: 4,
        isSingleLine: true,
      }));

      page.drawRectangle({
        x: FRAME_MARGIN,
        y: PAGE_HEIGHT - cardTop - CARD_HEIGHT + FRAME_MARGIN,
        width: CARD_WIDTH - 2 * FRAME_MARGIN,
        height: CARD_HEIGHT - 2 * FRAME_MARGIN,
        borderWidth: 1,
        borderColor: toPdfColor(PRINT_COLORS.accent),
      });
      drawCenteredText(page, heading, {
        ...column,
        left: names.length > 0 ? TEXT_MARGIN : (CARD_WIDTH - column.width) / 2,
      });
      drawCenteredText(page, names, { ...column, left: (CARD_WIDTH + COLUMN_GAP) / 2 });
    });
  }
}
