import type { TFunction } from 'i18next';
import { getAddressedName } from '../../domain/invitation/invitation';
import type { Party, SeatingPlan } from '../../domain/planning/seatingPlan';
import type { ExportSheet } from '../../domain/planning/spreadsheet';

/** One row per party in table order, for the venue and the ushers. Unseated parties come last. */
export function buildSeatingSheet(
  { tables, unseatedParties }: SeatingPlan,
  t: TFunction,
): ExportSheet {
  const buildRow = (
    { guest, headcount, rsvp }: Party,
    tableLabel: string | null,
  ): ExportSheet['rows'][number] => [
    tableLabel,
    getAddressedName(guest),
    headcount,
    t(`rsvp.${rsvp}`),
    t(`side.${guest.side}`),
    guest.group,
  ];
  return {
    name: t('seating.title'),
    header: [
      t('seating.table'),
      t('guestField.name'),
      t('guestField.headcount'),
      t('guestField.rsvp'),
      t('guestField.side'),
      t('guestField.group'),
    ],
    rows: [
      ...tables.flatMap(({ table, parties }) => parties.map(party => buildRow(party, table.label))),
      ...unseatedParties.map(party => buildRow(party, null)),
    ],
  };
}
