import { z } from 'zod';
import { MINUTE_MS } from '../dates';
import { dataExportSchema } from '../media/dataExport';
import type { OperationGroup } from '../operationDefinition';
import { projectIdInputSchema } from '../project/operations';
import { emptySchema } from '../schemas';

export type LifecycleErrorCode = 'recentSignInNeeded';

export const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;
const timeoutMs = 2 * MINUTE_MS;

/** Operations that export or delete data across all areas. */
export const lifecycleOperations = {
  'project.delete': { input: projectIdInputSchema, output: z.void(), timeoutMs },
  'account.exportData': {
    input: emptySchema,
    output: dataExportSchema,
    timeoutMs,
  },
  'account.delete': { input: emptySchema, output: z.void(), timeoutMs },
} satisfies OperationGroup;
