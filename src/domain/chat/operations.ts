import type { OperationGroup } from '../operationDefinition';

export type ChatErrorCode = never;

export const chatOperations = {} satisfies OperationGroup;
