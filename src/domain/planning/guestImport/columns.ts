import { compact, maxBy, range } from 'es-toolkit';
import type { Ceremony } from '../../project/collections';
import type { TextSheet } from '../spreadsheet';
import {
  collapseSpaces,
  parseEmail,
  parseHeadcount,
  parsePhone,
  parseSide,
  toKeywords,
} from './cells';

/** `extra` keeps a column's values in the note, under its header. */
export const COLUMN_FIELDS = [
  'name',
  'familyName',
  'salutation',
  'phone',
  'email',
  'side',
  'group',
  'headcount',
  'rsvp',
  'note',
  'extra',
  'ignored',
] as const;
/** The fields that a column can hold for one ceremony. */
export const CEREMONY_FIELDS = ['rsvp', 'headcount'] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];
export type ColumnTarget = { field: ColumnField; ceremonyId?: string };
export type SheetColumn = ColumnTarget & { header: string };
/** `headerIndex` is -1 for a sheet without a header row. */
export type MappedSheet = TextSheet & { headerIndex: number; columns: SheetColumn[] };

const SAMPLE_ROW_COUNT = 50;
const REPEATABLE_FIELDS: ColumnField[] = ['familyName', 'note', 'extra', 'ignored'];

/** Matched in order against the result of `toKeywords`. */
const HEADER_PATTERNS: [ColumnField, RegExp][] = [
  ['ignored', /^(stt|tt|so tt|so thu tu|no|id|index)$/],
  [
    'name',
    /^((ho (va )?)?ten( khach( moi| hang)?| nguoi( duoc moi| nhan)?| day du| goi)?|hoten|hovaten|khach( moi)?|nguoi duoc moi|((full|first|given|guest) ?)?name|guest)$/,
  ],
  ['familyName', /^(ho|(ho (va )?)?(ten |chu )?(dem|lot)|(last|family|middle) ?name|surname)$/],
  ['salutation', /^((cach )?xung ho|danh xung|salutation|title|form of address)$/],
  [
    'phone',
    /^(sdt|dt|dtdd|so dt|(so ?)?(dien ?thoai|di dong)|lien he|lien lac|phone|mobile|tel|telephone)( ?(number|lien he|lien lac|zalo|khach|di dong|\d))?$/,
  ],
  ['email', /^((dia chi )?e ?mail( address)?|mail|thu dien tu)$/],
  ['side', /^((khach )?(ben|nha|phia|cua)( nao| ai| moi| nha)?|nha trai (nha )?gai|side)$/],
  ['group', /^(nhom( khach)?|(moi )?quan he|phan loai|group|relationship)$/],
  [
    'headcount',
    /^(sl|so ?luong|so ?nguoi|so khach|so suat|headcount|party size|people|guests|number of guests|pax)( (khach|nguoi|moi|di|du|tham du|du kien))*$/,
  ],
  ['rsvp', /^(tra loi|phan hoi|xac nhan( tham du)?|tham du|rsvp|reply|attending)$/],
  ['note', /^(ghi ?chu|luu y|notes?|comments?)$/],
];

const CONTENT_PARSERS: [ColumnField, (text: string) => unknown][] = [
  ['phone', parsePhone],
  ['email', parseEmail],
  ['side', parseSide],
  ['headcount', parseHeadcount],
  ['name', text => /\p{L}/u.test(text)],
];

/** A remark in parentheses, such as a unit or a ceremony, is not part of the header's name. */
export function parseHeaderField(header: string): ColumnField | undefined {
  const keywords = toKeywords(header.replace(/\([^]*\)/, ''));
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(keywords))?.[0];
}

/** Beside a sheet with a header, a sheet of plain text holds remarks rather than guests, so it starts unmapped. */
export function mapSheets(sheets: TextSheet[], ceremonies: readonly Ceremony[]): MappedSheet[] {
  const mappedSheets = sheets.map(sheet => mapSheet(sheet, ceremonies));
  const hasAnyHeader = mappedSheets.some(({ headerIndex }) => headerIndex >= 0);
  return mappedSheets.map(sheet => {
    const isPlainText =
      sheet.headerIndex < 0 &&
      !sheet.columns.some(({ field }) => field === 'phone' || field === 'side');
    return hasAnyHeader && isPlainText
      ? { ...sheet, columns: sheet.columns.map(({ header }) => ({ header, field: 'ignored' })) }
      : sheet;
  });
}

export function hasNameColumn(columns: SheetColumn[]): boolean {
  return columns.some(({ field }) => field === 'name');
}

/** Finds the header row and the meaning of each column. Without a header, the cells' content decides. */
function mapSheet(sheet: TextSheet, ceremonies: readonly Ceremony[]): MappedSheet {
  const headerIndex = findHeaderIndex(sheet.rows.slice(0, SAMPLE_ROW_COUNT));
  const headers = sheet.rows[headerIndex] ?? [];
  const dataRows = sheet.rows.slice(headerIndex + 1);
  const columnCount = Math.max(headers.length, maxBy(dataRows, cells => cells.length)?.length ?? 0);
  const hasNameHeader = headers.some(header => parseHeaderField(header) === 'name');

  const columns = range(columnCount).map((columnIndex): SheetColumn => {
    const header = collapseSpaces(headers[columnIndex] ?? '');
    const contentField = inferField(
      compact(dataRows.map(cells => cells[columnIndex])).slice(0, SAMPLE_ROW_COUNT),
      columnIndex,
    );
    // Small numbers under an unknown header may be table numbers, and text may be an address.
    const isAmbiguous =
      (contentField === 'headcount' && headerIndex >= 0) ||
      (contentField === 'name' && hasNameHeader);
    const field = parseHeaderField(header) ?? (isAmbiguous ? 'extra' : contentField);
    const isCeremonyField = CEREMONY_FIELDS.some(ceremonyField => ceremonyField === field);
    return {
      header,
      field,
      ceremonyId: isCeremonyField ? findHeaderCeremony(header, ceremonies)?.id : undefined,
    };
  });
  const uniqueColumns = columns.map((column, index) =>
    columns.slice(0, index).some(earlier => isConflicting(earlier, column))
      ? toExtraColumn(column)
      : column,
  );
  return { ...sheet, headerIndex, columns: uniqueColumns };
}

/** A column that already had `target` becomes an `extra` column. */
export function setColumnTarget(
  sheet: MappedSheet,
  columnIndex: number,
  target: ColumnTarget,
): MappedSheet {
  const columns = sheet.columns.map((column, index) => {
    if (index === columnIndex) {
      return { header: column.header, ...target };
    }
    return isConflicting(column, target) ? toExtraColumn(column) : column;
  });
  return { ...sheet, columns };
}

/** Names a ceremony in a header. The date and time tell ceremonies with one title apart. */
export function getCeremonyHeader(ceremony: Ceremony, ceremonies: readonly Ceremony[]): string {
  const hasNamesake = ceremonies.some(
    ({ id, title }) => id !== ceremony.id && toKeywords(title) === toKeywords(ceremony.title),
  );
  return hasNamesake ? `${ceremony.title} ${ceremony.date} ${ceremony.time}` : ceremony.title;
}

/** The first row with two known headers, or else a row above the data with a name or phone header. */
function findHeaderIndex(rows: string[][]): number {
  const firstDataIndex = rows.findIndex(
    cells => cells.length > 1 && cells.some(cell => !/\p{L}/u.test(cell) && parsePhone(cell)),
  );
  const fieldsByRow = rows.map(cells => compact(cells.map(parseHeaderField)));
  const index = fieldsByRow.findIndex(fields => fields.length > 1);
  if (index >= 0) {
    return index;
  }
  return fieldsByRow
    .slice(0, firstDataIndex < 0 ? undefined : firstDataIndex)
    .findIndex(fields => fields.includes('name') || fields.includes('phone'));
}

function inferField(cells: string[], columnIndex: number): ColumnField {
  const matchesMost = (parseCell: (text: string) => unknown): boolean =>
    cells.filter(parseCell).length > cells.length / 2;
  const isRowNumber = columnIndex === 0 && matchesMost(text => /^\d{1,5}\.?$/.test(text));
  if (cells.length === 0 || isRowNumber) {
    return 'ignored';
  }
  return CONTENT_PARSERS.find(([, parseCell]) => matchesMost(parseCell))?.[0] ?? 'extra';
}

function findHeaderCeremony(header: string, ceremonies: readonly Ceremony[]): Ceremony | undefined {
  const remark = /\((.*)\)/.exec(header)?.[1];
  return ceremonies.find(
    ceremony =>
      remark && toKeywords(getCeremonyHeader(ceremony, ceremonies)) === toKeywords(remark),
  );
}

function isConflicting(a: ColumnTarget, b: ColumnTarget): boolean {
  return (
    a.field === b.field && a.ceremonyId === b.ceremonyId && !REPEATABLE_FIELDS.includes(a.field)
  );
}

function toExtraColumn({ header }: SheetColumn): SheetColumn {
  return { header, field: 'extra' };
}
