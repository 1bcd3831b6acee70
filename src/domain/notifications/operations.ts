import { z } from 'zod';
import type { OperationGroup } from '../operationDefinition';

export type NotificationsErrorCode = never;

export const pushTokenSchema = z.object({ token: z.string().min(1).max(4_096) });

export const notificationsOperations = {
  'push.registerToken': { input: pushTokenSchema, output: z.void() },
  /** The one operation that needs no sign-in. */
  'push.deleteToken': { input: pushTokenSchema, output: z.void() },
} satisfies OperationGroup;
