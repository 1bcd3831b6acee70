import { z } from 'zod';
import { editResultSchema, editSchema, MAX_MUTATIONS_PER_REQUEST } from '../edits/edit';
import type { OperationGroup } from '../operationDefinition';
import { emptySchema, idSchema, nameSchema, timestampSchema } from '../schemas';
import { collectionNameSchema } from './collections';
import { projectFieldsSchema } from './project';

export type ProjectErrorCode =
  | 'itemDeleted'
  | 'tableFull'
  | 'tableTooSmall'
  | 'guestNotAttending'
  | 'seatedManually'
  | 'lastCeremony';

export const MAX_OWNED_PROJECTS = 20;

export const projectIdInputSchema = z.object({ projectId: idSchema });
export const newProjectSchema = projectFieldsSchema.omit({ photoAudience: true });

export const changedRecordsSchema = z.array(
  z.object({ collection: collectionNameSchema, record: z.record(z.string(), z.unknown()) }),
);

export const projectOperations = {
  'project.create': {
    input: newProjectSchema.extend({ projectId: idSchema, receptionTitle: nameSchema }),
    output: z.object({ records: changedRecordsSchema }),
  },
  'project.applyEdits': {
    input: projectIdInputSchema.extend({
      /** The client's clock at sending, from which the server corrects each `editedAt`. */
      sentAt: timestampSchema,
      edits: z
        .array(editSchema)
        .min(1)
        .refine(edits => edits.flatMap(edit => edit.mutations).length <= MAX_MUTATIONS_PER_REQUEST),
    }),
    output: z.object({ results: z.array(editResultSchema), records: changedRecordsSchema }),
    timeoutMs: 30_000,
  },
  'project.getServerTime': { input: emptySchema, output: timestampSchema },
} satisfies OperationGroup;
