import type { z } from 'zod';
import { AppError } from '../../../src/domain/errors';

/** Throws `invalidInput`, naming the path of the first invalid field. */
export function parseInput<Data>(schema: z.ZodType<Data>, input: unknown): Data {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new AppError('invalidInput', { field: result.error.issues[0]?.path.join('.') ?? '' });
  }
  return result.data;
}
