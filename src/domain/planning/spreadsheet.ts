import { dropRightWhile } from 'es-toolkit';
import { z } from 'zod';
import { AppError } from '../errors';
import { LIMITS } from '../limits';

const MAX_FILE_MEGABYTES = 5;

export const MAX_SPREADSHEET_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
/** A full guest list with its title, header and total rows. */
export const MAX_SPREADSHEET_ROWS = LIMITS.guestsPerProject + 100;
export const MAX_SPREADSHEET_COLUMNS = 100;
export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A sheet that was read. Empty rows stay, so that an index gives the row number that the user sees. */
export const textSheetSchema = z.object({ name: z.string(), rows: z.array(z.array(z.string())) });

/** A sheet to write. A string is always stored as text, never as a formula. */
export const exportSheetSchema = z.object({
  name: z.string().regex(/^[^\\/?*:[\]]{1,31}$/),
  header: z.array(z.string().max(500)).max(MAX_SPREADSHEET_COLUMNS),
  rows: z
    .array(
      z.array(z.union([z.string().max(5_000), z.number(), z.null()])).max(MAX_SPREADSHEET_COLUMNS),
    )
    .max(2 * MAX_SPREADSHEET_ROWS),
});

export type TextSheet = z.infer<typeof textSheetSchema>;
export type ExportSheet = z.infer<typeof exportSheetSchema>;

export function assertSpreadsheetSize(byteSize: number): void {
  if (byteSize > MAX_SPREADSHEET_BYTES) {
    throw new AppError('spreadsheetTooLarge', { limit: MAX_FILE_MEGABYTES });
  }
}

/** Normalizes the cells and drops empty sheets. Throws when no row remains or a limit is exceeded. */
export function normalizeSheets(sheets: TextSheet[]): TextSheet[] {
  const normalized = sheets.map(({ name, rows }) => ({ name, rows: rows.map(normalizeRow) }));
  const filledRows = normalized.flatMap(({ rows }) => rows.filter(cells => cells.length > 0));
  if (filledRows.length === 0) {
    throw new AppError('spreadsheetEmpty');
  }
  if (filledRows.length > MAX_SPREADSHEET_ROWS) {
    throw new AppError('spreadsheetTooManyRows', { limit: LIMITS.guestsPerProject });
  }
  if (filledRows.some(cells => cells.length > MAX_SPREADSHEET_COLUMNS)) {
    throw new AppError('spreadsheetTooManyColumns', { limit: MAX_SPREADSHEET_COLUMNS });
  }
  return normalized.filter(({ rows }) => rows.some(cells => cells.length > 0));
}

/** Removes zero-width and direction marks, which come along when text is copied from contacts or chats. */
function normalizeRow(cells: string[]): string[] {
  const normalized = cells.map(cell =>
    cell
      .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
      .replace(/\r\n?/g, '\n')
      .normalize('NFC')
      .trim(),
  );
  return dropRightWhile(normalized, cell => cell === '');
}
