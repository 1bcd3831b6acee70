import type { RouteTable } from '../routeTable';

export type DatingParams = {};

export const datingRoutes: RouteTable<DatingParams> = {};
