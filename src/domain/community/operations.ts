import type { OperationGroup } from '../operationDefinition';
import { channelOperations } from './channelOperations';
import { peopleOperations } from './peopleOperations';
import { postOperations } from './postOperations';

export type CommunityErrorCode = 'lastChannelAdmin' | 'groupStaysPrivate' | 'groupMembersOnly';

export const communityOperations = {
  ...peopleOperations,
  ...postOperations,
  ...channelOperations,
} satisfies OperationGroup;
