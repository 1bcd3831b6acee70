import { z } from 'zod';
import { idSchema, timestampSchema } from './schemas';

/** The subcollections of `users/{id}` in which a user marks things for themself. */
export const MARKER_LISTS = ['saved', 'muted', 'hidden'] as const;
export type MarkerList = (typeof MARKER_LISTS)[number];

export const targetSchema = z.object({
  targetType: z.enum(['user', 'post', 'comment', 'group', 'page', 'package', 'conversation']),
  targetId: idSchema,
});
export type Target = z.infer<typeof targetSchema>;
/** `label` names the target in the user's own lists. */
export type LabeledTarget = Target & { label: string };

export const markerSchema = targetSchema.extend({ label: z.string(), createdAt: timestampSchema });
export type Marker = z.infer<typeof markerSchema>;

export function getTargetKey({ targetType, targetId }: Target): string {
  return `${targetType}_${targetId}`;
}
