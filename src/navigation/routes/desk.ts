import { DeskScreen } from '../../screens/Desk/DeskScreen';
import { EditGiftScreen } from '../../screens/Gifts/EditGiftScreen';
import { GiftLedgerScreen } from '../../screens/Gifts/GiftLedgerScreen';
import { RecordGiftsScreen } from '../../screens/Gifts/RecordGiftsScreen';
import type { RouteTable } from '../routeTable';

export type DeskParams = {
  Desk: { projectId: string };
  GiftLedger: { projectId: string; tab?: 'entries' | 'summary' };
  RecordGifts: { projectId: string };
  EditGift: { projectId: string; giftId: string };
};

export const deskRoutes: RouteTable<DeskParams> = {
  Desk: { path: 'projects/:projectId/desk', component: DeskScreen },
  GiftLedger: { path: 'projects/:projectId/gifts', component: GiftLedgerScreen },
  RecordGifts: { path: 'projects/:projectId/gift-entry', component: RecordGiftsScreen },
  EditGift: { path: 'projects/:projectId/gifts/:giftId', component: EditGiftScreen },
};
