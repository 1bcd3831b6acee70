import { attempt, attemptAsync } from 'es-toolkit';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { AppError } from '../../../src/domain/errors';
import { LIMITS } from '../../../src/domain/limits';
import { parseDelimitedText } from '../../../src/domain/planning/guestImport/delimitedText';
import {
  assertSpreadsheetSize,
  normalizeSheets,
  type TextSheet,
} from '../../../src/domain/planning/spreadsheet';

/** The first two bytes of each format, in hex. A workbook with a password also has the .xls signature. */
const SIGNATURES = { xlsx: '504b', xls: 'd0cf', unicodeText: 'fffe' };
const MAX_UNZIPPED_BYTES = 40 * 1024 * 1024;

/** Reads .xlsx, UTF-8 CSV or Excel's "Unicode Text". */
export async function readSpreadsheet(file: Buffer): Promise<TextSheet[]> {
  assertSpreadsheetSize(file.length);
  switch (file.toString('hex', 0, 2)) {
    case SIGNATURES.xlsx:
      return readWorkbook(file);
    case SIGNATURES.xls:
      throw new AppError('spreadsheetLegacy');
    case SIGNATURES.unicodeText:
      return readTextFile(file, 'utf-16le');
    default:
      return readTextFile(file, 'utf-8');
  }
}

function readTextFile(file: Buffer, encoding: string): TextSheet[] {
  const [, text] = attempt(() => new TextDecoder(encoding, { fatal: true }).decode(file));
  if (text === null || text.includes('\0')) {
    throw new AppError('spreadsheetEncoding');
  }
  return parseDelimitedText(text);
}

async function readWorkbook(file: Buffer): Promise<TextSheet[]> {
  const [, unzippedBytes] = attempt(() => getUnzippedSize(file));
  if (unzippedBytes === null) {
    throw new AppError('spreadsheetDamaged');
  }
  if (unzippedBytes > MAX_UNZIPPED_BYTES) {
    throw new AppError('spreadsheetTooManyRows', { limit: LIMITS.guestsPerProject });
  }
  const [, sheets] = await attemptAsync(() => readExcelFile(file));
  if (!sheets) {
    throw new AppError('spreadsheetDamaged');
  }
  return normalizeSheets(
    sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(cells => cells.map(formatCell)),
    })),
  );
}

/** Reads the archive's directory and inflates nothing. */
function getUnzippedSize(file: Buffer): number {
  let byteSize = 0;
  unzipSync(file, {
    filter({ originalSize }) {
      byteSize += originalSize;
      return false;
    },
  });
  return byteSize;
}

function formatCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}
