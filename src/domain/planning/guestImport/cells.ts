import { toSearchWords } from '../../names';
import { toE164 } from '../../phones';
import { headcountSchema, type Rsvp } from '../../project/guest';
import type { Side } from '../../project/project';
import { guestEmailSchema } from '../guestForm';

// Each parser returns null for text that it cannot read. Patterns match the result of `toKeywords`.

const SIDE_PREFIX = /^((khach|cua|ben|phia|ho|nha|dang|ban) )+/;
const SIDE_PATTERNS: [Side, RegExp][] = [
  ['groom', /^(trai|chu re|re|cr|nt|groom( s)?( side)?)$/],
  ['bride', /^(gai|co dau|dau|cd|ng|bride( s)?( side)?)$/],
  ['both', /^(chung|ca (hai|2)( ben| nha| ho)?|(hai|2) (ben|nha|ho)|both( sides)?)$/],
];
const TITLE_SIDE_PATTERNS: [Side, RegExp][] = [
  ['groom', /\b(nha trai|ho trai|chu re|groom)\b/],
  ['bride', /\b(nha gai|ho gai|co dau|bride)\b/],
];
const RSVP_PATTERNS: [Rsvp, RegExp][] = [
  [
    'yes',
    /^((co |se )?(den|di|du|tham du|tham gia)|co|(da )?xac nhan|nhan loi|x|ok|y|yes|true|attending)$/,
  ],
  [
    'no',
    /^((khong|ko|k)( den| di| du| tham du| tham gia)?|vang( mat)?|tu choi|n|no|false|declined)$/,
  ],
  ['maybe', /^(co the|chua chac|khong chac|maybe)$/],
  ['none', /^(chua( tra loi| xac nhan| phan hoi| ro| biet)?|no reply|none|pending)$/],
];

/** The words of `text` in lower case, without accents or punctuation. */
export function toKeywords(text: string): string {
  return toSearchWords(text).join(' ');
}

/** True for an empty cell and for the dash that people type in one. */
export function isBlank(text: string): boolean {
  return /^[-–—]*$/.test(text);
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function parseSide(text: string): Side | null {
  return matchPatterns(SIDE_PATTERNS, toKeywords(text).replace(SIDE_PREFIX, ''))[0] ?? null;
}

/** The side that a sheet name or a title such as "Khách mời nhà gái" names, if it names exactly one. */
export function parseTitleSide(text: string): Side | null {
  const [side = null, otherSide] = matchPatterns(TITLE_SIDE_PATTERNS, toKeywords(text));
  return parseSide(text) ?? (otherSide ? null : side);
}

export function parseRsvp(text: string): Rsvp | null {
  return matchPatterns(RSVP_PATTERNS, toKeywords(text))[0] ?? null;
}

export function parseHeadcount(text: string): number | null {
  const digits =
    /^'?(\d+)([.,]00?)?(e\+00)?\s*(người|nguoi|ng|khách|khach|suất|people|persons?|pax)?$/i.exec(
      text.normalize('NFKC'),
    )?.[1];
  return headcountSchema.safeParse(Number(digits)).data ?? null;
}

/** A spreadsheet may have written the number as a decimal, or with an exponent that can hide lost digits. */
export function parsePhone(text: string): string | null {
  const [, integer, fraction = '', exponent] = /^(\d)(?:[.,](\d+))?e\+?(\d+)$/i.exec(text) ?? [];
  if (exponent) {
    return fraction.length === Number(exponent) ? toE164(integer + fraction) : null;
  }
  return toE164(text.replace(/^(\d{9,})[.,]00?$/, '$1'));
}

export function parseEmail(text: string): string | null {
  return guestEmailSchema.safeParse(text).data ?? null;
}

function matchPatterns<Value>(patterns: [Value, RegExp][], keywords: string): Value[] {
  return patterns.filter(([, pattern]) => pattern.test(keywords)).map(([value]) => value);
}
