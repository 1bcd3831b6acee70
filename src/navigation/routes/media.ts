import type { RouteTable } from '../routeTable';

export type MediaParams = {};

export const mediaRoutes: RouteTable<MediaParams> = {};
