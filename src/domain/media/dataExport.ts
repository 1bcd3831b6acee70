import { z } from 'zod';
import { fileSchema } from '../schemas';

/** `path` is relative to the root of the archive. */
const mediaFileSchema = z.object({ path: z.string(), url: z.string() });

/** A document and the media that it refers to by path. The app packs both into one ZIP file. */
export const dataExportSchema = fileSchema.extend({ mediaFiles: z.array(mediaFileSchema) });

export type MediaFile = z.infer<typeof mediaFileSchema>;
export type DataExport = z.infer<typeof dataExportSchema>;
