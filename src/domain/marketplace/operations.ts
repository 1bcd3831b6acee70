import type { OperationGroup } from '../operationDefinition';

export type MarketplaceErrorCode = never;

export const marketplaceOperations = {} satisfies OperationGroup;
