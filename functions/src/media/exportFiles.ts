import { HOUR_MS } from '../../../src/domain/dates';
import type { MediaFile } from '../../../src/domain/media/dataExport';
import { requireService, type ServerContext } from '../core/context';
import type { MediaRecord } from './mediaRecord';

/** Long enough to download a large album over a slow connection. */
const URL_LIFETIME_MS = 12 * HOUR_MS;

/** For the types whose subtype is not their usual file extension. */
const FILE_EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
  'video/3gpp': '3gp',
  'audio/mpeg': 'mp3',
  'audio/mp4': 'm4a',
  'audio/x-m4a': 'm4a',
  'audio/x-wav': 'wav',
};

export function getExportPath({ id, mimeType }: MediaRecord): string {
  return `media/${id}.${FILE_EXTENSIONS[mimeType] ?? mimeType.split('/')[1]}`;
}

export function getExportFiles(
  context: ServerContext,
  records: MediaRecord[],
): Promise<MediaFile[]> {
  const expiresAt = context.now + URL_LIFETIME_MS;
  return Promise.all(
    records.map(async record => ({
      path: getExportPath(record),
      url: await requireService(context, 'media').createDownloadUrl(record.id, expiresAt),
    })),
  );
}
