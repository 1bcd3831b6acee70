import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { AppError } from '../../errors';
import { assertSpreadsheetSize, normalizeSheets, type TextSheet } from '../spreadsheet';
import { parseEmail, parseHeadcount, parsePhone, parseSide } from './cells';
import { parseHeaderField } from './columns';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_ROW_COUNT = 30;
/** Surrounds a list that was copied from a chat. */
const CODE_FENCE_PATTERN = /^```\w*$/gm;

/** Reads CSV, tab-separated text or a plain list of names. */
export function parseDelimitedText(text: string): TextSheet[] {
  assertSpreadsheetSize(text.length);
  const lines = text.replace(/\r\n?/g, '\n').replace(CODE_FENCE_PATTERN, '');
  // A tie goes to the tab, which keeps a name such as "Cô Ba, chú Tư" in a plain list whole.
  const delimiter = maxBy(DELIMITERS, candidate => countRecognizedCells(lines, candidate));
  const { data: rows, errors } = Papa.parse<string[]>(lines, { delimiter });
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new AppError('spreadsheetQuote', { rowNumber: (quoteError.row ?? 0) + 1 });
  }
  return normalizeSheets([{ name: '', rows }]);
}

function countRecognizedCells(text: string, delimiter: string): number {
  const { data: rows } = Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT });
  return rows
    .filter(cells => cells.length > 1)
    .flat()
    .filter(cell => isRecognizedCell(cell.trim())).length;
}

function isRecognizedCell(text: string): boolean {
  const isPhone = !/\p{L}/u.test(text) && parsePhone(text) !== null;
  return (
    isPhone ||
    [parseHeaderField, parseSide, parseHeadcount, parseEmail].some(parseCell => parseCell(text))
  );
}
