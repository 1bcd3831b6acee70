import { PageSizes, type PDFDocument, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import { chunk } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { getAddressedName } from '../../../src/domain/invitation/invitation';
import type { SeatingPlan } from '../../../src/domain/planning/seatingPlan';
import { describeGuestOrigin, joinDetails } from '../../../src/i18n/planning/labels';
import { embedTypeface, toPdfColor } from '../pdf/document';
import { drawCenteredText } from '../pdf/text';
import { PRINT_COLORS } from './printColors';

const TITLE_BOX = { left: 40, top: 32, width: 515, height: 28 };
const FIRST_ROW_TOP = 68;
const ROW_HEIGHT = 20;
const GUESTS_PER_PAGE = 36;
/** Name, side and group, headcount, table, and an empty column to fill in by hand. */
const COLUMNS = [
  { left: 40, width: 185 },
  { left: 233, width: 140 },
  { left: 381, width: 48 },
  { left: 437, width: 70 },
  { left: 515, width: 40 },
];

/** A4 pages with one row for each party, in the order of `plan.parties`. */
export async function drawGuestList(
  document: PDFDocument,
  title: string,
  plan: SeatingPlan,
  t: TFunction,
): Promise<void> {
  const font = await embedTypeface(document, 'sans');
  const tableLabels = new Map(plan.tables.map(({ id, table }) => [id, table.label]));
  const header = [
    t('guestField.name'),
    t('guestField.group'),
    t('guestField.headcount'),
    t('desk.table'),
    t('desk.arrived'),
  ];
  const rows = plan.parties.map(({ guest, headcount, tableId }) => [
    getAddressedName(guest),
    describeGuestOrigin(guest, t),
    String(headcount),
    tableLabels.get(tableId ?? '') ?? '–',
  ]);
  const pages = chunk(rows, GUESTS_PER_PAGE);

  pages.forEach((pageRows, pageIndex) => {
    const page = document.addPage(PageSizes.A4);
    const text = joinDetails(title, `${pageIndex + 1}/${pages.length}`);
    drawCenteredText(
      page,
      [{ text, font, size: 14, color: PRINT_COLORS.text, isSingleLine: true }],
      TITLE_BOX,
    );
    [header, ...pageRows].forEach((cells, rowIndex) => drawRow(page, font, cells, rowIndex));
  });
}

function drawRow(page: PDFPage, font: PDFFont, cells: string[], rowIndex: number): void {
  const top = FIRST_ROW_TOP + rowIndex * ROW_HEIGHT;
  const style = {
    font,
    size: 10,
    color: rowIndex === 0 ? PRINT_COLORS.accent : PRINT_COLORS.text,
    isSingleLine: true,
    isLeftAligned: true,
  };
  COLUMNS.forEach((column, index) =>
    drawCenteredText(page, [{ ...style, text: cells[index] ?? '' }], {
      ...column,
      top,
      height: ROW_HEIGHT,
    }),
  );

  const y = page.getHeight() - top - ROW_HEIGHT;
  page.drawLine({
    start: { x: TITLE_BOX.left, y },
    end: { x: TITLE_BOX.left + TITLE_BOX.width, y },
    thickness: 0.25,
    color: toPdfColor(PRINT_COLORS.separator),
  });
}
