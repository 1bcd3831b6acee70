import { z } from 'zod';
import type { OperationGroup } from '../operationDefinition';
import { projectIdInputSchema } from '../project/operations';

export type LifecycleErrorCode = never;

/** Operations that export or delete data across all areas. */
export const lifecycleOperations = {
  'project.delete': { input: projectIdInputSchema, output: z.void(), timeoutMs: 120_000 },
} satisfies OperationGroup;
