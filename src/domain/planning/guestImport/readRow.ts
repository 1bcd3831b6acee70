import { compact, uniq } from 'es-toolkit';
import { LIMITS } from '../../limits';
import type { Guest } from '../../project/collections';
import type { Attendance } from '../../project/guest';
import type { Side } from '../../project/project';
import {
  collapseSpaces,
  isBlank,
  parseEmail,
  parseHeadcount,
  parsePhone,
  parseRsvp,
  parseSide,
} from './cells';
import type { ColumnField, SheetColumn } from './columns';

type Reply = Pick<Attendance, 'rsvp' | 'headcount'>;
type Cell = SheetColumn & { text: string };

export type ImportedGuest = Pick<
  Guest,
  'name' | 'salutation' | 'side' | 'group' | 'phone' | 'email' | 'note'
> &
  Reply & {
    /** From the columns of single ceremonies. Null where they are empty: the guest is not invited. */
    repliesByCeremonyId: Record<string, Reply | null>;
  };
export type UnreadableValue = { field: ColumnField; text: string };
export type RowContent = { guest: ImportedGuest; unreadableValues: UnreadableValue[] };

/** The number or bullet of a list item. */
const LIST_MARKER_PATTERN = /^(\d{1,4}[.)/]\s*(?=\p{L})|[-•*+]\s+)/u;
const TRAILING_PHONE_PATTERN = /^(.*?\p{L})[\s,:;(–-]+(\+?\d[\d .-]{7,15})\)?$/u;

/** A value that cannot be read gets its default, and its text is appended to the note. */
export function readRow(texts: string[], columns: SheetColumn[], defaultSide: Side): RowContent {
  const cells = columns
    .map((column, index): Cell => ({ ...column, text: texts[index] ?? '' }))
    .filter(({ field, text }) => (field === 'note' ? text !== '' : !isBlank(text)));
  const unreadableCells: Cell[] = [];
  const findCells = (field: ColumnField, ceremonyId?: string): Cell[] =>
    cells.filter(cell => cell.field === field && cell.ceremonyId === ceremonyId);

  function readField<Value>(
    field: ColumnField,
    parseCell: (text: string) => Value | null,
    ceremonyId?: string,
  ): Value | null {
    const [cell] = findCells(field, ceremonyId);
    const value = cell ? parseCell(cell.text) : null;
    if (cell && value === null) {
      unreadableCells.push(cell);
    }
    return value;
  }

  function readReply(defaults: Reply, ceremonyId?: string): Reply {
    return {
      rsvp: readField('rsvp', parseRsvp, ceremonyId) ?? defaults.rsvp,
      headcount: readField('headcount', parseHeadcount, ceremonyId) ?? defaults.headcount,
    };
  }

  const fullName = collapseSpaces(
    [...findCells('familyName'), ...findCells('name')].map(({ text }) => text).join(' '),
  );
  const isPlainList =
    findCells('phone').length === 0 && columns.every(({ header }) => header === '');
  const reply = readReply({ rsvp: 'none', headcount: 1 });
  const ceremonyReplies = uniq(compact(columns.map(column => column.ceremonyId))).map(
    ceremonyId => [
      ceremonyId,
      cells.some(cell => cell.ceremonyId === ceremonyId) ? readReply(reply, ceremonyId) : null,
    ],
  );
  const fields = {
    ...(isPlainList
      ? parseListItem(fullName)
      : { name: fullName, phone: readField('phone', parsePhone) }),
    side: readField('side', parseSide) ?? defaultSide,
    ...reply,
    salutation: readField('salutation', parseShortText) ?? '',
    group: readField('group', parseShortText) ?? '',
    email: readField('email', parseEmail) ?? '',
    repliesByCeremonyId: Object.fromEntries(ceremonyReplies),
  };

  // A phone cell can hold a remark beside its number, such as whose phone it is.
  const annotatedPhoneCells = findCells('phone').filter(({ text }) => /\p{L}/u.test(text));
  const labelledLines = uniq([
    ...findCells('extra'),
    ...annotatedPhoneCells,
    ...unreadableCells,
  ]).map(({ header, text }) => (header ? `${header}: ${text}` : text));
  const note = [...findCells('note').map(({ text }) => text), ...labelledLines].join('\n');
  return {
    guest: { ...fields, note },
    unreadableValues: unreadableCells.map(({ field, text }) => ({ field, text })),
  };
}

/** Reads a line such as "3. Lê Văn An - 0912 000 001". */
function parseListItem(text: string): Pick<Guest, 'name' | 'phone'> {
  const line = text.replace(LIST_MARKER_PATTERN, '');
  const [, name = '', phoneText] = TRAILING_PHONE_PATTERN.exec(line) ?? [];
  const phone = phoneText ? parsePhone(phoneText) : null;
  return { name: phone ? name : line, phone };
}

function parseShortText(text: string): string | null {
  return text.length <= LIMITS.nameLength ? collapseSpaces(text) : null;
}
