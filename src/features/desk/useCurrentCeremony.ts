import { useState } from 'react';
import { getNearestCeremony } from '../../domain/desk/arrivals';
import type { Ceremony } from '../../domain/project/collections';
import { useGuestCeremonies } from '../guests/useGuestCeremonies';

type CeremonyChoice = {
  ceremonies: Ceremony[];
  ceremonyId: string;
  setCeremonyId(ceremonyId: string): void;
};

/** Starts on the ceremony that is nearest in time when the screen opens. */
export function useCurrentCeremony(projectId: string): CeremonyChoice {
  const ceremonies = useGuestCeremonies(projectId);
  const [openedAt] = useState(Date.now);
  const nearestCeremony = getNearestCeremony(ceremonies, openedAt);
  const [chosenId, setCeremonyId] = useState(nearestCeremony?.id);
  const ceremony = ceremonies.find(({ id }) => id === chosenId) ?? nearestCeremony;
  return { ceremonies, ceremonyId: ceremony?.id ?? '', setCeremonyId };
}
