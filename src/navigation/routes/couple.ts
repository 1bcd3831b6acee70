import type { RouteTable } from '../routeTable';

export type CoupleParams = {};

export const coupleRoutes: RouteTable<CoupleParams> = {};
