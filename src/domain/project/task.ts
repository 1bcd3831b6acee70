import { z } from 'zod';
import { dateSchema, idSchema, nameSchema, noteSchema } from '../schemas';

export const taskStatusSchema = z.enum(['todo', 'doing', 'done']);

export const taskFieldsSchema = z.object({
  title: nameSchema,
  note: noteSchema,
  status: taskStatusSchema.default('todo'),
  dueDate: dateSchema.nullable().default(null),
  assigneeId: idSchema.nullable().default(null),
});

export type TaskStatus = z.infer<typeof taskStatusSchema>;
