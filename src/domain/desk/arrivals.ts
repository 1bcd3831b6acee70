import { groupBy, minBy, sumBy, uniqBy } from 'es-toolkit';
import type { z } from 'zod';
import { toTimestamp } from '../dates';
import type { Mutation } from '../edits/edit';
import { buildCreate, buildDelete } from '../edits/mutations';
import type { Arrival, Ceremony, Guest } from '../project/collections';
import {
  getAttendance,
  guestFieldsSchema,
  headcountSchema,
  type GuestSummary,
} from '../project/guest';

export const walkInSchema = guestFieldsSchema
  .pick({ name: true, side: true })
  .extend({ headcount: headcountSchema });

export type WalkIn = z.infer<typeof walkInSchema>;

/**
 * Combines the check-ins of one party, in any order. Check-ins that together fit the expected
 * headcount are parts of the party and add up. Otherwise some people were counted at two desks,
 * and the highest total that one desk saw is used.
 */
export function countArrivedPeople(partyArrivals: readonly Arrival[]): number {
  const highestTotal = Math.max(0, ...partyArrivals.map(arrival => arrival.totalCount));
  const expectedCount = Math.max(0, ...partyArrivals.map(arrival => arrival.expectedCount));
  const addedCount = sumBy(partyArrivals, arrival => arrival.addedCount);
  return addedCount <= expectedCount ? Math.max(addedCount, highestTotal) : highestTotal;
}

export function groupArrivalsByGuestId(
  arrivals: readonly Arrival[],
  ceremonyId: string,
): Record<string, Arrival[]> {
  return groupBy(
    arrivals.filter(arrival => arrival.ceremonyId === ceremonyId),
    arrival => arrival.guestId,
  );
}

export function countCeremonyArrivals(arrivals: readonly Arrival[], ceremonyId: string): number {
  return sumBy(Object.values(groupArrivalsByGuestId(arrivals, ceremonyId)), countArrivedPeople);
}

/** Sets a party's total. A lower total replaces `knownArrivals` only, so it erases no check-in that this desk has not seen. */
export function buildCheckIn(
  guest: GuestSummary,
  ceremonyId: string,
  knownArrivals: readonly Arrival[],
  totalCount: number,
): Mutation[] {
  const addedCount = totalCount - countArrivedPeople(knownArrivals);
  if (addedCount === 0) {
    return [];
  }
  const deletions =
    addedCount < 0 ? knownArrivals.map(({ id }) => buildDelete('arrivals', id)) : [];
  if (totalCount === 0) {
    return deletions;
  }
  const creation = buildCreate('arrivals', {
    ceremonyId,
    guestId: guest.id,
    guestName: guest.name,
    expectedCount: getAttendance(guest, ceremonyId)?.headcount ?? 0,
    addedCount: Math.max(0, addedCount),
    totalCount,
  });
  return [creation, ...deletions];
}

/** A walk-in joins the guest list, so that they can be seated and found in the gift ledger. */
export function buildWalkIn(
  guestId: string,
  ceremonyId: string,
  { headcount, ...details }: WalkIn,
): Mutation[] {
  const fields = guestFieldsSchema.parse({
    ...details,
    attendance: { [ceremonyId]: { rsvp: 'yes', headcount } },
  });
  return [
    buildCreate('guests', fields, guestId),
    ...buildCheckIn({ ...fields, id: guestId }, ceremonyId, [], headcount),
  ];
}

/** The parties that arrived and are no longer on the guest list. They still count, and can be corrected. */
export function listDeletedGuests(
  arrivals: readonly Arrival[],
  guestsById: Record<string, Guest>,
): GuestSummary[] {
  return uniqBy(
    arrivals.filter(({ guestId }) => !guestsById[guestId]),
    arrival => arrival.guestId,
  ).map(({ guestId, guestName }) => ({
    ...guestFieldsSchema.parse({ name: guestName }),
    id: guestId,
  }));
}

export function getNearestCeremony(
  ceremonies: readonly Ceremony[],
  now: number,
): Ceremony | undefined {
  return minBy(ceremonies, ({ date, time }) => Math.abs(toTimestamp(date, time) - now));
}
