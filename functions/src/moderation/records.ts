import { z } from 'zod';
import { AppError } from '../../../src/domain/errors';
import { mediaRefSchema } from '../../../src/domain/media/media';
import {
  reportFieldsSchema,
  reportStateSchema,
  type ReportTargetType,
} from '../../../src/domain/moderation/report';
import { idSchema, timestampSchema } from '../../../src/domain/schemas';
import { areaHooks } from '../areas';
import type { ReportTargetHooks } from '../core/serverArea';

/** `reports/{id}`. `text` and `media` are the content as it was when reported. */
export const reportRecordSchema = reportFieldsSchema.extend({
  id: idSchema,
  caseId: idSchema,
  reporterId: idSchema.nullable(),
  authorId: idSchema,
  state: reportStateSchema,
  text: z.string(),
  media: z.array(mediaRefSchema),
  createdAt: timestampSchema,
});

export type ReportRecord = z.infer<typeof reportRecordSchema>;

export function getTargetHooks(targetType: ReportTargetType): ReportTargetHooks {
  const hooks = areaHooks.map(area => area.reportTargets?.[targetType]).find(Boolean);
  if (!hooks) {
    throw new AppError('notFound');
  }
  return hooks;
}
