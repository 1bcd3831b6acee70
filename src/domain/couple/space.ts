import { z } from 'zod';
import { LIMITS } from '../limits';
import { mediaRefSchema } from '../media/media';
import { createTextSchema, dateSchema, idSchema, nameSchema, timestampSchema } from '../schemas';

export const SPACE_LIMITS = { entries: 2_000, photosPerEntry: 10 } as const;

/** `spaces/{id}`. It starts with two members, and nobody can replace one who leaves. */
export const spaceSchema = z.object({
  id: idSchema,
  memberIds: z.array(idSchema),
  memberNames: z.record(idSchema, z.string()),
  /** The day from which the days together are counted. */
  startDate: dateSchema.nullable(),
});

export const entryKindSchema = z.enum(['memory', 'idea', 'plan']);

export const entryFieldsSchema = z.object({
  title: nameSchema,
  body: createTextSchema(LIMITS.messageLength).default(''),
  date: dateSchema.nullable().default(null),
});

/** `spaces/{id}/entries/{id}`. Only its author can edit or delete it; both can tick a plan. */
export const entrySchema = entryFieldsSchema.extend({
  id: idSchema,
  kind: entryKindSchema,
  authorId: idSchema,
  isDone: z.boolean(),
  media: z.array(mediaRefSchema),
  createdAt: timestampSchema,
});

export type Space = z.infer<typeof spaceSchema>;
export type EntryKind = z.infer<typeof entryKindSchema>;
export type SpaceEntry = z.infer<typeof entrySchema>;
