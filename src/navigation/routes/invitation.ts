import type { RouteTable } from '../routeTable';

export type InvitationParams = {};

export const invitationRoutes: RouteTable<InvitationParams> = {};
