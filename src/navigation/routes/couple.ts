import type { EntryKind } from '../../domain/couple/space';
import { LeaveSpaceScreen } from '../../screens/Couple/LeaveSpaceScreen';
import { SpaceEntryScreen } from '../../screens/Couple/SpaceEntryScreen';
import { SpaceScreen } from '../../screens/Couple/SpaceScreen';
import type { RouteTable } from '../routeTable';

export type CoupleParams = {
  Space: undefined;
  SpaceEntry: { kind: EntryKind; entryId?: string };
  LeaveSpace: undefined;
};

export const coupleRoutes: RouteTable<CoupleParams> = {
  Space: { path: 'space', component: SpaceScreen },
  SpaceEntry: { path: 'space/entries/:kind/:entryId?', component: SpaceEntryScreen },
  LeaveSpace: { path: 'space/leave', component: LeaveSpaceScreen },
};
