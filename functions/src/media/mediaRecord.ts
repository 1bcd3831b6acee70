import { z } from 'zod';
import { mediaRefSchema, type MediaRef } from '../../../src/domain/media/media';
import { timestampSchema } from '../../../src/domain/schemas';

/** `media/{id}`. */
export const mediaRecordSchema = mediaRefSchema.extend({
  mimeType: z.string(),
  /** A user id, or an opaque key for a guest without an account. */
  uploaderId: z.string(),
  status: z.enum(['uploading', 'ready', 'deleting']),
  /** The path of the document that shows the file. Null until attached, and then it is swept. */
  ownerPath: z.string().nullable(),
  isHeld: z.boolean().default(false),
  createdAt: timestampSchema,
});

export type MediaRecord = z.infer<typeof mediaRecordSchema>;

/** The dot keeps a preview's object id apart from every media id. */
export function getPreviewObjectId(media: MediaRef): string {
  return media.hasPreview ? `${media.id}.preview` : media.id;
}
