import type { RouteTable } from '../routeTable';

export type MarketplaceParams = {};

export const marketplaceRoutes: RouteTable<MarketplaceParams> = {};
