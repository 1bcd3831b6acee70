import type { OperationGroup } from '../operationDefinition';

export type InvitationErrorCode = never;

export const invitationOperations = {} satisfies OperationGroup;
