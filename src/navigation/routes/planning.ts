import type { RouteTable } from '../routeTable';

export type PlanningParams = {};

export const planningRoutes: RouteTable<PlanningParams> = {};
