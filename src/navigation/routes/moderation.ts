import type { RouteTable } from '../routeTable';

export type ModerationParams = {};

export const moderationRoutes: RouteTable<ModerationParams> = {};
