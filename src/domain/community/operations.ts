import type { OperationGroup } from '../operationDefinition';
import { peopleOperations } from './peopleOperations';

export type CommunityErrorCode = never;

export const communityOperations = { ...peopleOperations } satisfies OperationGroup;
