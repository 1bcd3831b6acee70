import type { RouteTable } from '../routeTable';

export type CommunityParams = {};

export const communityRoutes: RouteTable<CommunityParams> = {};
