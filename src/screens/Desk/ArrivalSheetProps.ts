import type { Desk } from './useDesk';

export type ArrivalSheetProps = {
  desk: Desk;
  onCheckedIn(): void;
  onChooseTable(guestId: string): void;
  onDismiss(): void;
};
