import type { RouteTable } from '../routeTable';

export type ChatParams = {};

export const chatRoutes: RouteTable<ChatParams> = {};
