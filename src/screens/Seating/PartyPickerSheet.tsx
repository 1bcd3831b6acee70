import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Party, TablePlan } from '../../domain/planning/seatingPlan';
import type { Guest } from '../../domain/project/collections';
import { GuestPickerSheet } from '../../features/guests/GuestPickerSheet';
import { joinDetails } from '../../i18n/planning/labels';

type PartyPickerSheetProps = {
  title: string;
  parties: Party[];
  tables: TablePlan[];
  onPick(guest: Guest): unknown;
  onDismiss(): void;
};

/** A `GuestPickerSheet` that shows each party's size and table. */
export function PartyPickerSheet({
  parties,
  tables,
  ...sheetProps
}: PartyPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const guests = useMemo(() => parties.map(party => party.guest), [parties]);

  function getDetail(guest: Guest): string {
    const party = parties.find(({ id }) => id === guest.id);
    return joinDetails(
      party && t('common.people', { count: party.headcount }),
      tables.find(({ id }) => id === party?.tableId)?.table.label,
    );
  }

  return <GuestPickerSheet {...sheetProps} guests={guests} getDetail={getDetail} />;
}
