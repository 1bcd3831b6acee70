import { z } from 'zod';
import type { OperationGroup } from '../operationDefinition';
import { createPageSchema, idSchema } from '../schemas';
import {
  actionReasonSchema,
  caseDetailsSchema,
  moderationActionSchema,
  reportCaseSchema,
  reportFieldsSchema,
  reportTargetSchema,
} from './report';

export type ModerationErrorCode = 'actionOutdated';

const caseIdInputSchema = z.object({ caseId: idSchema });

export const moderationOperations = {
  'report.create': { input: reportTargetSchema.extend(reportFieldsSchema.shape), output: z.void() },
  'moderation.listCases': {
    input: z.object({ isOpen: z.boolean(), cursor: idSchema.nullable() }),
    output: createPageSchema(reportCaseSchema, idSchema),
    requiresModerator: true,
  },
  'moderation.getCase': {
    input: caseIdInputSchema,
    output: caseDetailsSchema,
    requiresModerator: true,
  },
  'moderation.applyAction': {
    input: caseIdInputSchema.extend({
      actionId: idSchema,
      action: moderationActionSchema,
      reason: actionReasonSchema,
    }),
    output: z.void(),
    invalidates: ['moderation'],
    requiresModerator: true,
  },
} satisfies OperationGroup;
