import { z } from 'zod';
import { LIMITS } from './limits';

/** Safe as a Firestore document id, a field path segment and a URL path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);
/** A calendar date in Vietnam, as YYYY-MM-DD. */
export const dateSchema = z.iso.date().refine(date => date >= '1900' && date < '2100');
/** A time of day in Vietnam, as HH:mm. */
export const timeSchema = z.iso.time({ precision: -1 });
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number().int();
export const vndSchema = z.number().int().min(0).max(LIMITS.amountVnd);
export const languageSchema = z.enum(['vi', 'en']);
export const emptySchema = z.object({});
/** A file that an operation builds, as `Device.shareFile` takes it. */
export const fileSchema = z.object({
  fileName: z.string(),
  mimeType: z.string(),
  base64: z.string(),
});

export type Language = z.infer<typeof languageSchema>;

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().normalize('NFC').trim().max(maxLength);
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const optionalNameSchema = createTextSchema(LIMITS.nameLength).default('');
export const noteSchema = createTextSchema(LIMITS.noteLength).default('');

/** The output of a paged operation. Its input takes `nextCursor` back as `cursor`. */
export function createPageSchema<Item extends z.ZodType, Cursor extends z.ZodType>(
  item: Item,
  cursor: Cursor,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<Cursor> }> {
  return z.object({ items: z.array(item), nextCursor: cursor.nullable() });
}
