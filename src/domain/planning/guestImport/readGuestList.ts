import { compact, isEqual } from 'es-toolkit';
import { LIMITS } from '../../limits';
import type { Side } from '../../project/project';
import { parseSide, parseTitleSide } from './cells';
import { hasNameColumn, type MappedSheet, type SheetColumn } from './columns';
import { readRow, type ImportedGuest, type RowContent } from './readRow';

export type SkipReason =
  'totalRow' | 'titleRow' | 'noNameColumn' | 'missingName' | 'nameTooLong' | 'noteTooLong';

export type ImportRow = RowContent & {
  id: string;
  /** Empty when the file has only one sheet. */
  sheetName: string;
  /** As the spreadsheet shows it, from 1. */
  rowNumber: number;
  /** All cells, to show a row that has no usable name. */
  text: string;
  /** Null for a row that can be imported. */
  skipReason: SkipReason | null;
};

/** Matched with accents, because "Tống Công" and "Công" are names. */
const TOTAL_PATTERN =
  /^((tổng|cộng)(\s+(cộng|số|khách|mời|người|nhà|trai|gái))*|tong (cong|so)|(grand |sub)?total)[\s:\d]*(người|khách)?$/i;
const TITLE_PATTERN = /^(danh sách|danh sach|guest list)/i;
/** The numbering of a section heading, such as "II." or "A)". */
const SECTION_NUMBER_PATTERN = /^([IVX]+|[A-Z]|\d+)([.)/]\s*|$)/;

/** `defaultSide` applies where no cell, section heading, title or sheet name gives a side. */
export function readGuestList(sheets: MappedSheet[], defaultSide: Side = 'both'): ImportRow[] {
  const rows = sheets.flatMap((sheet, sheetIndex) => readSheet(sheet, sheetIndex, defaultSide));
  return sheets.length > 1 ? rows : rows.map(row => ({ ...row, sheetName: '' }));
}

function readSheet(
  { name, rows, headerIndex, columns }: MappedSheet,
  sheetIndex: number,
  defaultSide: Side,
): ImportRow[] {
  const titleRows = rows.slice(0, Math.max(0, headerIndex));
  let side = parseTitleSide(name) ?? parseTitleSide(titleRows.flat().join(' ')) ?? defaultSide;
  const importRows: ImportRow[] = [];

  for (const [rowIndex, cells] of rows.entries()) {
    const sectionSide = parseSectionSide(cells);
    if (sectionSide) {
      side = sectionSide;
    } else if (
      rowIndex > headerIndex &&
      hasContent(cells, columns) &&
      !isEqual(cells, rows[headerIndex])
    ) {
      const content = readRow(cells, columns, side);
      importRows.push({
        ...content,
        id: `${sheetIndex}/${rowIndex}`,
        sheetName: name,
        rowNumber: rowIndex + 1,
        text: compact(cells).join(' · '),
        skipReason: hasNameColumn(columns) ? getSkipReason(content.guest, cells) : 'noNameColumn',
      });
    }
  }
  return importRows;
}

/** A row number alone is no content, nor is a line of punctuation such as "-----". */
function hasContent(cells: string[], columns: SheetColumn[]): boolean {
  return cells.some(
    (cell, index) =>
      /\p{L}/u.test(cell) || (/\d/.test(cell) && columns[index]?.field !== 'ignored'),
  );
}

/** Reads a row that holds only a heading such as "II. NHÀ GÁI". One word, such as "Chung", may be a name. */
function parseSectionSide(cells: string[]): Side | null {
  const [heading = '', ...otherCells] = compact(
    cells.map(cell => cell.replace(SECTION_NUMBER_PATTERN, '')),
  );
  return otherCells.length === 0 && /^(nhà|nha|bên|khách|họ nhà|cả|hai)\s/i.test(heading)
    ? parseSide(heading)
    : null;
}

function getSkipReason({ name, note, phone }: ImportedGuest, cells: string[]): SkipReason | null {
  const labels = [name, compact(cells)[0] ?? ''];
  if (labels.some(label => TOTAL_PATTERN.test(label))) {
    return 'totalRow';
  }
  if (!phone && labels.some(label => TITLE_PATTERN.test(label))) {
    return 'titleRow';
  }
  if (name === '') {
    return 'missingName';
  }
  if (name.length > LIMITS.nameLength) {
    return 'nameTooLong';
  }
  return note.length > LIMITS.noteLength ? 'noteTooLong' : null;
}
