import { z } from 'zod';

/** A position in an ordered query. Without `id`, it lies after every document that has `value`. */
export const cursorSchema = z.object({
  value: z.union([z.number(), z.string().max(500)]),
  id: z
    .string()
    .regex(/^[A-Za-z0-9][\w:-]{0,260}$/)
    .nullable(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const pagedInputSchema = z.object({ cursor: cursorSchema.nullable().default(null) });
