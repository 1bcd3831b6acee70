import type { RouteTable } from '../routeTable';

export type NotificationsParams = {};

export const notificationsRoutes: RouteTable<NotificationsParams> = {};
