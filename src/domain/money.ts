import { foldText } from './names';

/** The power of ten of each unit, spelled without accents. */
const UNIT_EXPONENTS = new Map([
  ['k', 3],
  ['ng', 3],
  ['nghin', 3],
  ['ngan', 3],
  ['tr', 6],
  ['trieu', 6],
  ['cu', 6],
  ['m', 6],
  ['ty', 9],
  ['ti', 9],
]);

const CURRENCY_PATTERN = /^(vnd|₫|d)\s*|\s*(vnd|dong|₫|d)\.?$/g;
/** Groups of three digits with one kind of separator, such as 15.000.000. */
const GROUPED_PATTERN = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
/** A number, its unit, and the remaining text. */
const TERM_PATTERN = /^(\d[\d., ]*?) ?([a-z]+) ?(.*)$/;

/** Reads an amount as people type it ("15.000.000", "1tr5", "2 triệu rưỡi"). Returns null if it is unreadable or ambiguous. */
export function parseVnd(typed: string): number | null {
  const text = foldText(typed.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .replace(CURRENCY_PATTERN, '')
    .replace(/\b(\d) ?tram(?= [a-z])/g, '$100');
  // Spreadsheets append two zero decimals to an amount.
  const amount = parseInteger(text.replace(/(\d{3})[.,]00$/, '$1')) ?? parseTerms(text, Infinity);
  return Number.isSafeInteger(amount) ? amount : null;
}

function parseInteger(text: string): number | null {
  return /^\d+$/.test(text) || GROUPED_PATTERN.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

/** Sums terms whose units decrease, such as "2 trieu 500 nghin". */
function parseTerms(text: string, previousExponent: number): number | null {
  const [, numberText = '', unit = '', remainder = ''] = TERM_PATTERN.exec(text) ?? [];
  const exponent = UNIT_EXPONENTS.get(unit);
  if (exponent === undefined || exponent >= previousExponent) {
    return null;
  }
  if (remainder === '') {
    return parseScaledNumber(numberText, exponent);
  }
  const remainderAmount = parseRemainder(remainder, exponent);
  return /^\d+$/.test(numberText) && remainderAmount !== null && remainderAmount < 10 ** exponent
    ? Number(`${numberText}e${exponent}`) + remainderAmount
    : null;
}

/** After a unit, "ruoi" is a half and bare digits are decimals: "1tr05" is 1.05 million. */
function parseRemainder(text: string, exponent: number): number | null {
  const decimals = text === 'ruoi' ? '5' : text;
  return /^\d{1,3}$/.test(decimals)
    ? Number(`0.${decimals}e${exponent}`)
    : parseTerms(text, exponent);
}

function parseScaledNumber(text: string, exponent: number): number | null {
  // "1.500k" is 1,500 thousand, but "1,500 trieu" may be 1.5 million or 1,500 million.
  if (exponent > 3 && /^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return null;
  }
  const mantissa =
    parseInteger(text) ?? (/^\d+[.,]\d+$/.test(text) ? text.replace(',', '.') : null);
  // Exponent notation is exact where a multiplication such as 4.1 * 1e6 is not.
  return mantissa === null ? null : Number(`${mantissa}e${exponent}`);
}
