import { z } from 'zod';
import { AppError } from '../errors';
import { idSchema } from '../schemas';
import { MEDIA_LIMITS, mediaRefSchema, type MediaKind } from './media';

/** SVG and HTML are excluded, because a browser would run their scripts. */
export const MIME_TYPES: Record<MediaKind, string[]> = {
  photo: ['image/jpeg', 'image/png', 'image/webp'],
  video: ['video/mp4', 'video/quicktime', 'video/webm', 'video/3gpp'],
  audio: [
    'audio/mpeg',
    'audio/mp3',
    'audio/mp4',
    'audio/x-m4a',
    'audio/aac',
    'audio/wav',
    'audio/x-wav',
  ],
};

export const PREVIEW_MIME_TYPE = 'image/jpeg';

export const uploadRequestSchema = mediaRefSchema.extend({
  mimeType: z.string().max(100),
  byteSize: z.number().int().min(0),
  durationSeconds: z.number().min(0).default(0),
});

/** Permission for one HTTP PUT of a file's bytes to `url` with `headers`. */
export const uploadTicketSchema = z.object({
  objectId: z.string(),
  url: z.string(),
  headers: z.record(z.string(), z.string()),
});

export const uploadTicketsSchema = z.object({
  id: idSchema,
  original: uploadTicketSchema,
  preview: uploadTicketSchema.nullable(),
});

export type UploadRequest = z.infer<typeof uploadRequestSchema>;
export type UploadTicket = z.infer<typeof uploadTicketSchema>;
export type UploadTickets = z.infer<typeof uploadTicketsSchema>;

export function assertUploadAllowed(
  file: Pick<UploadRequest, 'kind' | 'mimeType' | 'byteSize' | 'durationSeconds'>,
): void {
  const maxBytes = MEDIA_LIMITS.maxBytes[file.kind];
  if (!MIME_TYPES[file.kind].includes(file.mimeType) || file.byteSize === 0) {
    throw new AppError('unsupportedMedia');
  }
  if (file.byteSize > maxBytes) {
    throw new AppError('mediaTooLarge', { megabytes: maxBytes / 1024 / 1024 });
  }
  if (file.kind === 'video' && file.durationSeconds > MEDIA_LIMITS.videoSeconds) {
    throw new AppError('videoTooLong', { minutes: MEDIA_LIMITS.videoSeconds / 60 });
  }
}
