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

/** A Vietnamese given name is the last word of the full name. */
export function getGivenName(fullName: string): string {
  return fullName.trim().split(/\s+/).at(-1) ?? '';
}
