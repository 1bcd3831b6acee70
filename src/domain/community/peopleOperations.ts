import { z } from 'zod';
import { userSummarySchema } from '../account/user';
import type { OperationGroup } from '../operationDefinition';
import { emptySchema, idSchema, nameSchema } from '../schemas';
import { personSchema, profileSchema } from './profile';

const userIdSchema = z.object({ userId: idSchema });
const userListSchema = z.array(userSummarySchema);

/** A friendship or a block changes what the user may see in every area. */
const relationChange = { input: userIdSchema, output: z.void(), invalidates: ['*'] };
const requestChange = { ...relationChange, invalidates: ['friend', 'profile'] };

export const peopleOperations = {
  'profile.get': { input: userIdSchema, output: profileSchema },
  'profile.search': { input: z.object({ query: nameSchema }), output: z.array(personSchema) },
  /** The owner writes `bio` and `profileAudience` directly. */
  'profile.update': {
    input: z.object({
      displayName: nameSchema,
      avatarId: idSchema.nullable(),
      coverId: idSchema.nullable(),
    }),
    output: z.void(),
    invalidates: ['*'],
  },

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
