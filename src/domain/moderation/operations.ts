import type { OperationGroup } from '../operationDefinition';

export type ModerationErrorCode = never;

export const moderationOperations = {} satisfies OperationGroup;
