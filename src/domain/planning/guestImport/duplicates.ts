import { groupBy } from 'es-toolkit';
import { getNameSortKey } from '../../names';
import type { Guest } from '../../project/collections';
import { toKeywords } from './cells';
import type { ImportRow } from './readGuestList';

type GuestIdentity = Pick<Guest, 'name' | 'side' | 'phone'>;

/** `isExact` means the same name, side and phone. Otherwise only the name or the phone is shared. */
export type Duplicate = { guest: Guest; isExact: boolean };

/**
 * Maps row ids to the existing guests that they repeat. Each guest is the exact duplicate of one
 * row at most, so namesakes within a file stay apart.
 */
export function findDuplicates(
  rows: ImportRow[],
  guests: readonly Guest[],
): Map<string, Duplicate> {
  const unmatchedGuests = groupBy(guests, getIdentityKey);
  const guestsByName = new Map(guests.map(guest => [toKeywords(guest.name), guest]));
  const guestsByPhone = new Map(
    guests.filter(guest => guest.phone).map(guest => [guest.phone, guest]),
  );
  const duplicates = new Map<string, Duplicate>();

  for (const row of rows.filter(({ skipReason }) => !skipReason)) {
    const exactMatch = unmatchedGuests[getIdentityKey(row.guest)]?.pop();
    const guest =
      exactMatch ??
      guestsByPhone.get(row.guest.phone) ??
      guestsByName.get(toKeywords(row.guest.name));
    if (guest) {
      duplicates.set(row.id, { guest, isExact: guest === exactMatch });
    }
  }
  return duplicates;
}

/** The sort key ignores case and the position of a tone mark, but tells Hùng from Hưng. */
function getIdentityKey({ name, side, phone }: GuestIdentity): string {
  return `${side}/${phone}/${getNameSortKey(name)}`;
}
