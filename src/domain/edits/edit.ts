import { z } from 'zod';
import { errorDetailsSchema } from '../errors';
import { collectionNameSchema } from '../project/collections';
import { idSchema, timestampSchema } from '../schemas';

/** Keeps one stored edit far below Android's limit for an AsyncStorage row. */
export const MAX_MUTATIONS_PER_EDIT = 100;
export const MAX_MUTATIONS_PER_REQUEST = 500;

const fieldChangeSchema = z.object({
  /** A dot-separated path, such as `attendance.<ceremonyId>.rsvp`. */
  path: z
    .string()
    .max(200)
    .regex(/^[A-Za-z]\w*(\.[A-Za-z0-9][\w-]*)*$/),
  value: z.unknown(),
  /** The id of the last edit of this field that the editor saw. */
  baseEditId: idSchema.nullable(),
});

const mutationTargetSchema = z.object({ collection: collectionNameSchema, id: idSchema });

const mutationSchema = z.discriminatedUnion('type', [
  mutationTargetSchema.extend({
    type: z.literal('create'),
    fields: z.record(z.string(), z.unknown()),
  }),
  mutationTargetSchema.extend({
    type: z.literal('update'),
    changes: z.array(fieldChangeSchema).max(200),
  }),
  mutationTargetSchema.extend({ type: z.literal('delete'), mergedInto: idSchema.nullable() }),
]);

/** One user action. Its mutations are applied together or refused together. */
export const editSchema = z.object({
  id: idSchema,
  editedAt: timestampSchema,
  mutations: z.array(mutationSchema).min(1).max(MAX_MUTATIONS_PER_EDIT),
});

export const editResultSchema = z.object({
  editId: idSchema,
  refusal: errorDetailsSchema.nullable(),
  /** Entities in which someone else had changed the same field. */
  conflicts: z.array(z.object({ label: z.string(), isOwnValueKept: z.boolean() })),
});

export type FieldChange = z.infer<typeof fieldChangeSchema>;
export type Mutation = z.infer<typeof mutationSchema>;
export type Edit = z.infer<typeof editSchema>;
export type EditResult = z.infer<typeof editResultSchema>;
export type Conflict = EditResult['conflicts'][number];

/** Who made an edit and when. `userId` is null for a guest without an account. */
export type EditStamp = { editId: string; editedAt: number; userId: string | null };
