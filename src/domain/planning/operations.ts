import { z } from 'zod';
import { usernameSchema } from '../account/user';
import type { OperationGroup } from '../operationDefinition';
import { changedRecordsSchema, projectIdInputSchema } from '../project/operations';
import { emptySchema, idSchema } from '../schemas';
import { accessSchema, memberInvitationSchema } from './membership';
import { exportSheetSchema, textSheetSchema } from './spreadsheet';

export type PlanningErrorCode =
  | 'alreadyProjectMember'
  | 'inviteeNotFound'
  | 'memberInvitationExpired'
  | 'mergedNoteTooLong'
  | 'partnerExists'
  | 'spreadsheetDamaged'
  | 'spreadsheetEmpty'
  | 'spreadsheetEncoding'
  | 'spreadsheetLegacy'
  | 'spreadsheetQuote'
  | 'spreadsheetTooLarge'
  | 'spreadsheetTooManyColumns'
  | 'spreadsheetTooManyRows';

const FILE_TIMEOUT_MS = 60_000;

/** The id is the token of a link, so it must be as long as `createId` makes it. */
const invitationIdInputSchema = z.object({ invitationId: idSchema.min(20) });
const newInvitationSchema = accessSchema
  .extend(projectIdInputSchema.shape)
  .extend(invitationIdInputSchema.shape);
const memberInputSchema = projectIdInputSchema.extend({ userId: idSchema });
const recordsOutputSchema = z.object({ records: changedRecordsSchema });

export const planningOperations = {
  'project.setCover': {
    input: projectIdInputSchema.extend({ mediaId: idSchema.nullable() }),
    output: recordsOutputSchema,
  },
  'projectMember.update': {
    input: memberInputSchema.extend(accessSchema.shape),
    output: z.void(),
  },
  'projectMember.remove': {
    input: memberInputSchema,
    output: z.void(),
    invalidates: ['memberInvitation'],
  },
  'memberInvitation.send': {
    input: newInvitationSchema.extend({ username: usernameSchema }),
    output: z.void(),
    invalidates: ['memberInvitation'],
  },
  'memberInvitation.createLink': {
    input: newInvitationSchema,
    output: z.void(),
    invalidates: ['memberInvitation'],
  },
  'memberInvitation.revoke': {
    input: projectIdInputSchema.extend(invitationIdInputSchema.shape),
    output: z.void(),
    invalidates: ['memberInvitation'],
  },
  'memberInvitation.listSent': {
    input: projectIdInputSchema,
    output: z.array(memberInvitationSchema),
  },
  'memberInvitation.listReceived': { input: emptySchema, output: z.array(memberInvitationSchema) },
  'memberInvitation.get': {
    input: z.object({ invitationId: idSchema }),
    output: memberInvitationSchema.nullable(),
  },
  'memberInvitation.accept': {
    input: invitationIdInputSchema,
    output: recordsOutputSchema,
    invalidates: ['memberInvitation.listReceived'],
  },
  'memberInvitation.decline': {
    input: invitationIdInputSchema,
    output: z.void(),
    invalidates: ['memberInvitation.listReceived'],
  },
  'spreadsheet.read': {
    input: z.object({ base64: z.string() }),
    output: z.array(textSheetSchema),
    timeoutMs: FILE_TIMEOUT_MS,
  },
  'spreadsheet.write': {
    input: z.object({ sheets: z.array(exportSheetSchema).min(1).max(12) }),
    output: z.object({ base64: z.string() }),
    timeoutMs: FILE_TIMEOUT_MS,
  },
} satisfies OperationGroup;
