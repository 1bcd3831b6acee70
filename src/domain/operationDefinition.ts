import type { z } from 'zod';

export type OperationDefinition = {
  input: z.ZodType;
  output: z.ZodType;
  /** Operations whose cached results this one outdates. `feed` stands for every `feed.*`. */
  invalidates?: string[];
  /** Replaces the client's default timeout, for operations that build or read files. */
  timeoutMs?: number;
  requiresModerator?: boolean;
};

export type OperationGroup = Record<string, OperationDefinition>;
