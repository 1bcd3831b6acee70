import type { TFunction } from 'i18next';
import { formatPhone } from '../../domain/phones';
import {
  CEREMONY_FIELDS,
  getCeremonyHeader,
  type ColumnTarget,
} from '../../domain/planning/guestImport/columns';
import { sortGuests } from '../../domain/planning/guestSearch';
import type { ExportSheet } from '../../domain/planning/spreadsheet';
import type { Ceremony, Guest } from '../../domain/project/collections';
import { getAttendance } from '../../domain/project/guest';

const GUEST_FIELDS = ['salutation', 'name', 'side', 'group', 'phone', 'email', 'note'] as const;

/** The guest list in a layout that the import reads back unchanged. */
export function buildGuestSheet(
  guests: readonly Guest[],
  ceremonies: readonly Ceremony[],
  t: TFunction,
): ExportSheet {
  const targets: ColumnTarget[] = [
    ...GUEST_FIELDS.map(field => ({ field })),
    ...listCeremonyTargets(ceremonies),
  ];
  const rows = sortGuests(guests).map(guest => {
    const values = {
      ...guest,
      side: t(`side.${guest.side}`),
      phone: guest.phone && formatPhone(guest.phone),
    };
    const replies = ceremonies.flatMap(({ id }) => {
      const attendance = getAttendance(guest, id);
      const reply = attendance && { ...attendance, rsvp: t(`rsvp.${attendance.rsvp}`) };
      return CEREMONY_FIELDS.map(field => reply?.[field] ?? null);
    });
    return [...GUEST_FIELDS.map(field => values[field]), ...replies];
  });
  return {
    name: t('guests.title'),
    header: targets.map(target => getColumnTitle(target, ceremonies, t)),
    rows,
  };
}

export function listCeremonyTargets(ceremonies: readonly Ceremony[]): ColumnTarget[] {
  return ceremonies.flatMap(({ id }) => CEREMONY_FIELDS.map(field => ({ field, ceremonyId: id })));
}

export function getColumnTitle(
  { field, ceremonyId }: ColumnTarget,
  ceremonies: readonly Ceremony[],
  t: TFunction,
): string {
  const ceremony = ceremonies.find(({ id }) => id === ceremonyId);
  const title = t(`guestField.${field}`);
  return ceremony ? `${title} (${getCeremonyHeader(ceremony, ceremonies)})` : title;
}
