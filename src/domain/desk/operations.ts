import type { OperationGroup } from '../operationDefinition';

export type DeskErrorCode = never;

export const deskOperations = {} satisfies OperationGroup;
