import { foldText } from '../names';
import { MAX_GOLD_HUNDREDTHS } from '../project/gift';

const HUNDREDTHS_PER_CHI = 100;

/** Hundredths of a chỉ in each unit, spelled without accents. */
const UNIT_WEIGHTS = new Map([
  ['luong', 1_000],
  ['cay', 1_000],
  ['chi', HUNDREDTHS_PER_CHI],
  ['phan', 10],
  ['ly', 1],
  ['li', 1],
]);

/** A quantity, its unit, and the remaining text. */
const TERM_PATTERN = /^([\d.,/ ]+?) ?([a-z]+) ?(.*)$/;
const DECIMAL_PATTERN = /^(\d+)(?:[.,](\d{1,2}))?$/;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d)\/(\d+)$/;

/**
 * Reads a weight of gold as people type it ("0,5", "1/2", "2 chỉ rưỡi", "5 phân", "1 cây") into
 * hundredths of a chỉ. Returns null if it is unreadable, zero, inexact or above the limit.
 */
export function parseGold(typed: string): number | null {
  const text = foldText(typed)
    .replace(/\bnua\b|½/g, ' 1/2')
    .replace(/\bvang\b/, '')
    .replace(/\s+/g, ' ')
    .trim();
  const weight = /[a-z]/.test(text) ? parseTerms(text) : parseQuantity(text, HUNDREDTHS_PER_CHI);
  return Number.isInteger(weight) && weight > 0 && weight <= MAX_GOLD_HUNDREDTHS ? weight : null;
}

export function toChi(goldHundredths: number): number {
  return goldHundredths / HUNDREDTHS_PER_CHI;
}

/** Sums terms whose units decrease, such as "2 chi 5 phan". Returns NaN for other text. */
function parseTerms(text: string): number {
  const [, quantity = '', unit = '', remainder = ''] = TERM_PATTERN.exec(text) ?? [];
  const unitWeight = UNIT_WEIGHTS.get(unit);
  if (unitWeight === undefined) {
    return NaN;
  }
  const remainderWeight = remainder === '' ? 0 : parseRemainder(remainder, unitWeight);
  return remainderWeight < unitWeight ? parseQuantity(quantity, unitWeight) + remainderWeight : NaN;
}

/** After a unit, "ruoi" is a half and a bare digit is tenths: "1 chi 2" is 1.2 chỉ. */
function parseRemainder(text: string, unitWeight: number): number {
  const tenths = text === 'ruoi' ? '5' : text;
  return /^\d$/.test(tenths) ? (Number(tenths) * unitWeight) / 10 : parseTerms(text);
}

/** Multiplies before it divides, so that a whole result is exact. Returns NaN for other text. */
function parseQuantity(text: string, unitWeight: number): number {
  const [, integer, decimals = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (integer) {
    return (Number(integer + decimals) * unitWeight) / 10 ** decimals.length;
  }
  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  return Number(whole) * unitWeight + (Number(numerator) * unitWeight) / Number(denominator);
}
