import { compareKeys, getNameSortKey, toSearchWords } from '../names';

type SearchableGuest = { name: string; salutation: string; phone: string | null };
type GuestKeys = { words: string; digits: string; sortKey: string };

/** Entities are immutable, so an edit recomputes the keys of one guest only. */
const keyCache = new WeakMap<SearchableGuest, GuestKeys>();

const PHONE_QUERY_PATTERN = /^[\s+(]*(\d[\s.()-]*){3,}$/;

export function sortGuests<Item extends SearchableGuest>(guests: readonly Item[]): Item[] {
  return guests
    .map(guest => ({ guest, sortKey: getGuestKeys(guest).sortKey }))
    .sort((a, b) => compareKeys(a.sortKey, b.sortKey))
    .map(({ guest }) => guest);
}

/** Returns a search that matches names as `matchesName` does, or any part of a phone number. It keeps the order of `guests`. */
export function createGuestSearch<Item extends SearchableGuest>(
  guests: readonly Item[],
): (query: string) => readonly Item[] {
  const entries = guests.map(guest => {
    const { words, digits } = getGuestKeys(guest);
    return { guest, words, digits };
  });

  return function searchGuests(query) {
    if (PHONE_QUERY_PATTERN.test(query)) {
      const digits = query.replace(/\D/g, '');
      return entries
        .filter(entry => entry.digits.includes(digits) || entry.words.includes(` ${digits}`))
        .map(({ guest }) => guest);
    }
    let matches = entries;
    for (const prefix of toSearchWords(query).map(word => ` ${word}`)) {
      matches = matches.filter(({ words }) => words.includes(prefix));
    }
    return matches.map(({ guest }) => guest);
  };
}

function getGuestKeys(guest: SearchableGuest): GuestKeys {
  let keys = keyCache.get(guest);
  if (!keys) {
    keys = {
      // Each word follows a space, so that a substring test finds word prefixes.
      words: ['', ...toSearchWords(`${guest.salutation} ${guest.name}`)].join(' '),
      digits: guest.phone ? `${guest.phone} ${guest.phone.replace('+84', '0')}` : '',
      sortKey: getNameSortKey(guest.name),
    };
    keyCache.set(guest, keys);
  }
  return keys;
}
