import { z } from 'zod';
import type { OperationGroup } from '../operationDefinition';

export type NotificationsErrorCode = never;

const pushTokenSchema = z.object({ token: z.string().min(1).max(4_096) });

export const notificationsOperations = {
  'push.registerToken': { input: pushTokenSchema, output: z.void() },
  'push.deleteToken': { input: pushTokenSchema, output: z.void(), timeoutMs: 5_000 },
} satisfies OperationGroup;
