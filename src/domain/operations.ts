import type { z } from 'zod';
import { accountOperations, registrationOperations } from './account/operations';
import { chatOperations } from './chat/operations';
import { communityOperations } from './community/operations';
import { coupleOperations } from './couple/operations';
import { datingOperations } from './dating/operations';
import { deskOperations } from './desk/operations';
import { invitationOperations } from './invitation/operations';
import { lifecycleOperations } from './lifecycle/operations';
import { marketplaceOperations } from './marketplace/operations';
import { mediaOperations } from './media/operations';
import { moderationOperations } from './moderation/operations';
import { notificationsOperations } from './notifications/operations';
import { planningOperations } from './planning/operations';
import { projectOperations } from './project/operations';
import type { OperationDefinition } from './operationDefinition';

/** The contract of the `api` callable, shared by the app and the server. */
const operations = {
  ...registrationOperations,
  ...accountOperations,
  ...chatOperations,
  ...communityOperations,
  ...coupleOperations,
  ...datingOperations,
  ...deskOperations,
  ...invitationOperations,
  ...lifecycleOperations,
  ...marketplaceOperations,
  ...mediaOperations,
  ...moderationOperations,
  ...notificationsOperations,
  ...planningOperations,
  ...projectOperations,
};

type Operations = typeof operations;

export type OperationName = keyof Operations;
export type OperationInput<Name extends OperationName> = z.input<Operations[Name]['input']>;
/** The input after validation, as a handler receives it. */
export type ParsedInput<Name extends OperationName> = z.output<Operations[Name]['input']>;
export type OperationOutput<Name extends OperationName> = z.output<Operations[Name]['output']>;

export const OPERATION_NAMES = Object.keys(operations) as OperationName[];

export function getOperationDefinition(name: OperationName): OperationDefinition {
  return operations[name];
}
