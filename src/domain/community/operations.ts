import type { OperationGroup } from '../operationDefinition';

export type CommunityErrorCode = never;

export const communityOperations = {} satisfies OperationGroup;
