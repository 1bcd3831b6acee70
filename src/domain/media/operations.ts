import { z } from 'zod';
import type { OperationGroup } from '../operationDefinition';
import { idSchema } from '../schemas';
import { albumOperations } from './albumOperations';
import { mediaViewSchema } from './media';
import { uploadRequestSchema, uploadTicketsSchema } from './upload';

export type MediaErrorCode =
  | 'unsupportedMedia'
  | 'mediaTooLarge'
  | 'videoTooLong'
  | 'uploadFailed'
  | 'downloadFailed'
  | 'tooManyMedia'
  | 'mediaOfOtherPerson';

const mediaIdInputSchema = z.object({ mediaId: idSchema });

export const mediaOperations = {
  ...albumOperations,
  'media.startUpload': { input: uploadRequestSchema, output: uploadTicketsSchema },
  'media.confirmUpload': { input: mediaIdInputSchema, output: z.void() },
  'media.discardUpload': { input: mediaIdInputSchema, output: z.void() },
  /** For ids in documents that clients read directly. Leaves out what the caller may not see. */
  'media.getViews': {
    input: z.object({ mediaIds: z.array(idSchema).max(50) }),
    output: z.array(mediaViewSchema),
  },
} satisfies OperationGroup;
