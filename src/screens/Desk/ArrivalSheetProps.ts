import type { Desk } from './useDesk';

export type CheckInResult = { name: string; count: number };

export type ArrivalSheetProps = {
  desk: Desk;
  onCheckedIn(result: CheckInResult): void;
  onChooseTable(guestId: string): void;
  onDismiss(): void;
};
