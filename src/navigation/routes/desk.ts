import type { RouteTable } from '../routeTable';

export type DeskParams = {};

export const deskRoutes: RouteTable<DeskParams> = {};
