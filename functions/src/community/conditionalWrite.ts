import { GrpcStatus } from 'firebase-admin/firestore';
import { z } from 'zod';

const preconditionErrorSchema = z.object({
  code: z.literal([
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.FAILED_PRECONDITION,
  ]),
});

/** Resolves to false when a precondition of `write` was not met, in which case nothing was written. */
export async function tryConditionalWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (preconditionErrorSchema.safeParse(error).success) {
      return false;
    }
    throw error;
  }
}
