import type { OperationGroup } from '../operationDefinition';

export type CoupleErrorCode = never;

export const coupleOperations = {} satisfies OperationGroup;
