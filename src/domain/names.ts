/** Lower-cases `text` and strips its accents. U+00F0 (eth) is a common mistyping of đ. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đð]/g, 'd');
}

export function toSearchWords(text: string): string[] {
  return foldText(text)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => word !== '');
}

/** True when each word of `query` is a prefix of a word of `name`, in any order, accents ignored. */
export function matchesName(name: string, query: string): boolean {
  const nameWords = toSearchWords(name);
  return toSearchWords(query).every(prefix => nameWords.some(word => word.startsWith(prefix)));
}

/** Every prefix of every word, for a Firestore `array-contains` search. */
export function toSearchPrefixes(text: string): string[] {
  const prefixes = toSearchWords(text).flatMap(word =>
    [...word].map((_letter, index, letters) => letters.slice(0, index + 1).join('')),
  );
  return [...new Set(prefixes)];
}

/** A Vietnamese given name is the last word of the full name. A trailing "(remark)" or emoji is not part of it. */
export function getGivenName(fullName: string): string {
  const name = fullName.replace(/\([^)]*\)\s*$/, '').trim() || fullName.trim();
  const words = name.split(/\s+/).filter(word => /[\p{L}\p{N}]/u.test(word));
  return words.at(-1) ?? name;
}

const ALPHABET = ' 0123456789aăâbcdđeêfghijklmnoôơpqrstuưvwxyz';
/** The combining marks of the tones huyền, hỏi, ngã, sắc and nặng, in dictionary order. */
const TONE_MARKS = '\u0300\u0309\u0303\u0301\u0323';
const TONE_MARK_PATTERN = new RegExp(`[${TONE_MARKS}]`, 'g');
/** Sorts before every character of a collation key. */
const KEY_SEPARATOR = '\u0001';
const FIRST_KEY_CODE = 2;

/** A string whose code unit order is the order of `compareNames`. Hermes has no reliable `Intl.Collator`. */
export function getNameSortKey(fullName: string): string {
  return [getGivenName(fullName), fullName].map(getCollationKey).join(KEY_SEPARATOR);
}

/** Orders by given name and then by full name, as a Vietnamese dictionary does. */
export function compareNames(a: string, b: string): number {
  return compareKeys(getNameSortKey(a), getNameSortKey(b));
}

export function compareKeys(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** Letters decide first, and tones only between texts with equal letters. */
function getCollationKey(text: string): string {
  const words = text.toLowerCase().replace(/ð/g, 'đ').normalize('NFD').trim().split(/\s+/);
  const letters = [...words.join(' ').replace(TONE_MARK_PATTERN, '').normalize('NFC')];
  return letters.map(getLetterKey).join('') + KEY_SEPARATOR + words.map(getToneRank).join('');
}

function getLetterKey(letter: string): string {
  const index = ALPHABET.indexOf(letter);
  return index >= 0 ? String.fromCharCode(FIRST_KEY_CODE + index) : letter;
}

function getToneRank(decomposedWord: string): number {
  return [...TONE_MARKS].findIndex(mark => decomposedWord.includes(mark)) + 1;
}
