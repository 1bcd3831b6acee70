import { z } from 'zod';
import { userSummarySchema } from '../account/user';
import { LIMITS } from '../limits';
import { mediaViewSchema } from '../media/media';
import { createTextSchema, idSchema, noteSchema, timestampSchema } from '../schemas';

export const reportTargetTypeSchema = z.enum([
  'user',
  'post',
  'comment',
  'group',
  'page',
  'conversation',
  'datingProfile',
]);
export const reportReasonSchema = z.enum([
  'spam',
  'scam',
  'harassment',
  'nudity',
  'minor',
  'other',
]);
export const reportStateSchema = z.enum(['open', 'actioned', 'dismissed']);
export const moderationActionSchema = z.enum([
  'hide',
  'restore',
  'suspend',
  'reinstate',
  'dismiss',
]);
export const actionReasonSchema = createTextSchema(LIMITS.addressLength).min(1);

export const reportTargetSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
});
export const reportFieldsSchema = z.object({ reason: reportReasonSchema, note: noteSchema });

/** All reports about one target. */
export const reportCaseSchema = reportTargetSchema.extend({
  id: idSchema,
  authorId: idSchema,
  /** The start of the reported text. */
  excerpt: z.string(),
  isOpen: z.boolean(),
  isAboutMinor: z.boolean(),
  isHidden: z.boolean(),
  openReportCount: z.number().int(),
  openedAt: timestampSchema,
});

export const logEntrySchema = z.object({
  id: idSchema,
  caseId: idSchema,
  action: moderationActionSchema,
  reason: z.string(),
  moderatorName: z.string(),
  createdAt: timestampSchema,
});

export const caseDetailsSchema = reportCaseSchema.extend({
  author: userSummarySchema,
  isAuthorSuspended: z.boolean(),
  availableActions: z.array(moderationActionSchema),
  reports: z.array(
    reportFieldsSchema.extend({
      id: idSchema,
      text: z.string(),
      media: z.array(mediaViewSchema),
      createdAt: timestampSchema,
    }),
  ),
  log: z.array(logEntrySchema),
});

export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ModerationAction = z.infer<typeof moderationActionSchema>;
export type ReportCase = z.infer<typeof reportCaseSchema>;
export type CaseDetails = z.infer<typeof caseDetailsSchema>;

type CaseState = Pick<ReportCase, 'isOpen' | 'isHidden'> & {
  canBeHidden: boolean;
  isAuthorSuspended: boolean;
};

export function listAvailableActions({
  isOpen,
  isHidden,
  canBeHidden,
  isAuthorSuspended,
}: CaseState): ModerationAction[] {
  const availability: Record<ModerationAction, boolean> = {
    hide: canBeHidden && !isHidden,
    restore: isHidden,
    suspend: !isAuthorSuspended,
    reinstate: isAuthorSuspended,
    dismiss: isOpen,
  };
  return moderationActionSchema.options.filter(action => availability[action]);
}
