import { z } from 'zod';
import { idSchema } from '../schemas';

const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
  photoEdgePixels: 2048,
  previewEdgePixels: 640,
  previewBytes: MEGABYTE,
  videoSeconds: 180,
  maxBytes: { photo: 10 * MEGABYTE, video: 100 * MEGABYTE, audio: 15 * MEGABYTE },
} as const;

export const mediaKindSchema = z.enum(['photo', 'video', 'audio']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

/** What a document stores of a confirmed upload. Dimensions are 0 when unknown. */
export const mediaRefSchema = z.object({
  id: idSchema,
  kind: mediaKindSchema,
  width: z.number().int().min(0),
  height: z.number().int().min(0),
  hasPreview: z.boolean(),
});
export type MediaRef = z.infer<typeof mediaRefSchema>;

/** A `MediaRef` with short-lived URLs. Without a preview, `previewUrl` equals `url`. */
export const mediaViewSchema = mediaRefSchema.extend({ url: z.string(), previewUrl: z.string() });
export type MediaView = z.infer<typeof mediaViewSchema>;
