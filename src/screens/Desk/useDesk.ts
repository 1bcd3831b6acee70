import { keyBy, sumBy } from 'es-toolkit';
import { useMemo } from 'react';
import {
  countArrivedPeople,
  groupArrivalsByGuestId,
  listDeletedGuests,
} from '../../domain/desk/arrivals';
import type { Arrival, Guest, Table } from '../../domain/project/collections';
import { getAttendance, type Attendance, type GuestSummary } from '../../domain/project/guest';
import { useEntities } from '../../store/projectHooks';

export type PartyStatus = {
  attendance: Attendance | undefined;
  table: Table | undefined;
  arrivals: Arrival[];
  arrivedCount: number;
};

export type Desk = {
  projectId: string;
  ceremonyId: string;
  guests: readonly Guest[];
  deletedGuests: GuestSummary[];
  hasTables: boolean;
  arrivedCount: number;
  getPartyStatus(guest: GuestSummary): PartyStatus;
};

/** The guests, tables and arrivals of one ceremony, read from the phone's copy of the project. */
export function useDesk(projectId: string, ceremonyId: string): Desk {
  const guests = useEntities(projectId, 'guests');
  const tables = useEntities(projectId, 'tables');
  const projectArrivals = useEntities(projectId, 'arrivals');
  const guestsById = useMemo(() => keyBy(guests, guest => guest.id), [guests]);
  const tablesById = useMemo(() => keyBy(tables, table => table.id), [tables]);
  const arrivalsByGuestId = useMemo(
    () => groupArrivalsByGuestId(projectArrivals, ceremonyId),
    [projectArrivals, ceremonyId],
  );
  const deletedGuests = useMemo(
    () => listDeletedGuests(Object.values(arrivalsByGuestId).flat(), guestsById),
    [arrivalsByGuestId, guestsById],
  );

  return {
    projectId,
    ceremonyId,
    guests,
    deletedGuests,
    hasTables: tables.some(table => table.ceremonyId === ceremonyId),
    arrivedCount: sumBy(Object.values(arrivalsByGuestId), countArrivedPeople),

    getPartyStatus(guest) {
      const attendance = getAttendance(guest, ceremonyId);
      const arrivals = arrivalsByGuestId[guest.id] ?? [];
      return {
        attendance,
        table: tablesById[attendance?.tableId ?? ''],
        arrivals,
        arrivedCount: countArrivedPeople(arrivals),
      };
    },
  };
}
