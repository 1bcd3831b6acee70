import type { OperationGroup } from '../operationDefinition';

export type DatingErrorCode = never;

export const datingOperations = {} satisfies OperationGroup;
