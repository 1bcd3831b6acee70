import type { RouteTable } from '../routeTable';

export type LifecycleParams = {};

export const lifecycleRoutes: RouteTable<LifecycleParams> = {};
