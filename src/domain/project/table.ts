import { z } from 'zod';
import { createTextSchema, idSchema, nameSchema } from '../schemas';

export const MAX_TABLE_CAPACITY = 100;
/** New tables are one edit, so this is at most `MAX_MUTATIONS_PER_EDIT`. */
export const MAX_NEW_TABLE_COUNT = 100;

export const tableFieldsSchema = z.object({
  ceremonyId: idSchema,
  label: nameSchema,
  capacity: z.number().int().min(1).max(MAX_TABLE_CAPACITY),
});

export const newTablesSchema = tableFieldsSchema.pick({ capacity: true }).extend({
  tableCount: z.number().int().min(1).max(MAX_NEW_TABLE_COUNT),
  labelPrefix: createTextSchema(40).min(1),
});

export type NewTablesValues = z.infer<typeof newTablesSchema>;
