import { clamp } from 'es-toolkit';
import writeExcelFile, { type Cell } from 'write-excel-file/universal';
import type { ExportSheet } from '../../../src/domain/planning/spreadsheet';

/** In characters. */
const COLUMN_WIDTH = { min: 10, max: 50, padding: 2 };

export async function writeSpreadsheet(sheets: ExportSheet[]): Promise<Buffer> {
  const blob = await writeExcelFile(
    sheets.map(({ name, header, rows }) => ({
      sheet: name,
      data: [
        header.map((value): Cell => ({ type: String, value, fontWeight: 'bold' })),
        ...rows.map(values => values.map(toCell)),
      ],
      columns: header.map((title, index) => ({
        width: getColumnWidth([title, ...rows.map(values => values[index])]),
      })),
      stickyRowsCount: 1,
    })),
  ).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

/** The text format "@" keeps a leading zero or "=" as text even after the cell is edited in Excel. */
function toCell(value: string | number | null): Cell {
  if (typeof value === 'number') {
    return { type: Number, value, format: '#,##0' };
  }
  return value ? { type: String, value, format: '@' } : null;
}

function getColumnWidth(values: unknown[]): number {
  const maxLength = Math.max(...values.map(value => String(value ?? '').length));
  return clamp(maxLength + COLUMN_WIDTH.padding, COLUMN_WIDTH.min, COLUMN_WIDTH.max);
}
