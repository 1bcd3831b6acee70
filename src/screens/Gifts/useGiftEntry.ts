import { useState } from 'react';
import type { Gift, Guest } from '../../domain/project/collections';
import { useGuestSearch } from '../../features/guests/useGuestSearch';
import { useEntities, useEntity } from '../../store/projectHooks';

/** `guest` is undefined for someone who is not on the guest list. */
export type Giver = { name: string; guest?: Guest };

export type GiftEntry = {
  query: string;
  typedName: string;
  matches: readonly Guest[];
  /** Null while searching. */
  giver: Giver | null;
  lastGift: Gift | undefined;
  setQuery(query: string): void;
  listGuestGifts(guest: Guest): Gift[];
  pickGuest(guest: Guest): void;
  pickTypedName(): void;
  /** Does nothing unless exactly one guest matches, so that a gift never goes to a namesake. */
  pickOnlyMatch(): void;
  clearGiver(): void;
  startNextGift(savedGiftId: string): void;
};

export function useGiftEntry(projectId: string): GiftEntry {
  const [query, setQuery] = useState('');
  const [giver, setGiver] = useState<Giver | null>(null);
  const [lastGiftId, setLastGiftId] = useState<string>();
  const gifts = useEntities(projectId, 'gifts');
  const lastGift = useEntity(projectId, 'gifts', lastGiftId);
  const searchResults = useGuestSearch(useEntities(projectId, 'guests'), query);
  const typedName = query.trim();
  const matches = typedName === '' ? [] : searchResults;
  const pickGuest = (guest: Guest): void => setGiver({ name: guest.name, guest });

  return {
    query,
    typedName,
    matches,
    giver,
    lastGift,
    setQuery,
    pickGuest,
    listGuestGifts: guest => gifts.filter(gift => gift.guestId === guest.id),
    pickTypedName: () => setGiver({ name: typedName }),
    clearGiver: () => setGiver(null),

    pickOnlyMatch() {
      const [guest] = matches;
      if (guest && matches.length === 1) {
        pickGuest(guest);
      }
    },

    startNextGift(savedGiftId) {
      setLastGiftId(savedGiftId);
      setGiver(null);
      setQuery('');
    },
  };
}
