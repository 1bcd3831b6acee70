import { z } from 'zod';
import { userSummarySchema } from '../account/user';
import type { OperationGroup } from '../operationDefinition';
import { emptySchema, idSchema } from '../schemas';

const userIdSchema = z.object({ userId: idSchema });
const userListSchema = z.array(userSummarySchema);

/** A friendship or a block changes what the user may see in every area. */
const relationChange = { input: userIdSchema, output: z.void(), invalidates: ['*'] };
const requestChange = { ...relationChange, invalidates: ['friend', 'profile'] };

export const peopleOperations = {
  'friend.list': { input: emptySchema, output: userListSchema },
  'friend.listRequests': {
    input: emptySchema,
    output: z.object({ received: userListSchema, sent: userListSchema }),
  },
  /** Accepts the other user's request, if there is one. */
  'friend.request': relationChange,
  'friend.accept': relationChange,
  'friend.decline': requestChange,
  'friend.cancel': requestChange,
  'friend.remove': relationChange,

  'block.list': { input: emptySchema, output: userListSchema },
  'block.add': relationChange,
  'block.remove': relationChange,
} satisfies OperationGroup;
