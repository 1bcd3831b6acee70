import { z } from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema, nameSchema, timestampSchema } from '../schemas';

export const wishFieldsSchema = z.object({
  authorName: nameSchema,
  text: createTextSchema(LIMITS.messageLength).min(1),
});

/** `projects/{projectId}/wishes/{id}`. Guests see only those that are `visible`. */
export const wishSchema = wishFieldsSchema.extend({
  id: idSchema,
  status: z.enum(['visible', 'pending', 'hidden']),
  createdAt: timestampSchema,
});

export type WishFields = z.infer<typeof wishFieldsSchema>;
export type Wish = z.infer<typeof wishSchema>;
