import { z } from 'zod';
import { idSchema, nameSchema } from '../schemas';

export const MAX_TABLE_CAPACITY = 100;

export const tableFieldsSchema = z.object({
  ceremonyId: idSchema,
  label: nameSchema,
  capacity: z.number().int().min(1).max(MAX_TABLE_CAPACITY),
});
