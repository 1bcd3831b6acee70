import type { OperationGroup } from '../operationDefinition';

export type PlanningErrorCode = never;

export const planningOperations = {} satisfies OperationGroup;
