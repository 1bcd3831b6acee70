import { useState } from 'react';
import { getNearestCeremony } from '../../domain/desk/arrivals';
import type { Ceremony } from '../../domain/project/collections';

type CeremonyChoice = { ceremonyId: string; setCeremonyId(ceremonyId: string): void };

/** Starts on the ceremony that is nearest in time when the screen opens. */
export function useCurrentCeremony(ceremonies: readonly Ceremony[]): CeremonyChoice {
  const [openedAt] = useState(Date.now);
  const nearestCeremony = getNearestCeremony(ceremonies, openedAt);
  const [chosenId, setCeremonyId] = useState(nearestCeremony?.id);
  const ceremony = ceremonies.find(({ id }) => id === chosenId) ?? nearestCeremony;
  return { ceremonyId: ceremony?.id ?? '', setCeremonyId };
}
