import type { ReactElement } from 'react';
import { getAttendance, type GuestSummary } from '../../domain/project/guest';
import { SeatPartySheet } from '../../features/guests/SeatPartySheet';
import type { CheckInResult } from './ArrivalSheetProps';
import { CheckInSheet } from './CheckInSheet';
import type { Desk } from './useDesk';
import { WalkInSheet } from './WalkInSheet';

export type DeskSheet =
  | { type: 'walkIn'; name: string }
  | { type: 'checkIn'; guest: GuestSummary }
  | { type: 'seating'; guestId: string };

type DeskSheetsProps = {
  desk: Desk;
  sheet: DeskSheet;
  isEditable: boolean;
  onChange(sheet: DeskSheet | null): void;
  onCheckedIn(result: CheckInResult): void;
};

/** The desk's open sheet. iOS presents one at a time. */
export function DeskSheets({
  desk,
  sheet,
  isEditable,
  onChange,
  onCheckedIn,
}: DeskSheetsProps): ReactElement | null {
  const commonProps = {
    desk,
    onCheckedIn,
    onChooseTable: (guestId: string) => onChange({ type: 'seating', guestId }),
    onDismiss: () => onChange(null),
  };
  if (sheet.type === 'walkIn') {
    return <WalkInSheet {...commonProps} initialName={sheet.name} />;
  }
  if (sheet.type === 'checkIn') {
    return <CheckInSheet {...commonProps} guest={sheet.guest} isEditable={isEditable} />;
  }
  const guest = desk.guests.find(({ id }) => id === sheet.guestId);
  const attendance = guest && getAttendance(guest, desk.ceremonyId);
  return attendance ? (
    <SeatPartySheet
      projectId={desk.projectId}
      ceremonyId={desk.ceremonyId}
      party={{ id: guest.id, guest, ...attendance }}
      onDismiss={commonProps.onDismiss}
    />
  ) : null;
}
