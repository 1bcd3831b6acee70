import { compact } from 'es-toolkit';
import { HOUR_MS } from '../../../src/domain/dates';
import { mediaRefSchema, type MediaRef, type MediaView } from '../../../src/domain/media/media';
import type { ServerContext } from '../core/context';
import { getPreviewObjectId } from './mediaRecord';

/**
 * Issues URLs without reading Firestore; the caller has already checked visibility.
 * A URL stays the same within a clock hour, so it can be cached, and expires one hour after that.
 */
export async function getMediaView(
  { services, now }: ServerContext,
  media: MediaRef | null,
): Promise<MediaView | null> {
  if (!media || !services.media) {
    return null;
  }
  const expiresAt = (Math.floor(now / HOUR_MS) + 2) * HOUR_MS;
  const [url, previewUrl] = await Promise.all([
    services.media.createDownloadUrl(media.id, expiresAt),
    services.media.createDownloadUrl(getPreviewObjectId(media), expiresAt),
  ]);
  return { ...mediaRefSchema.parse(media), url, previewUrl };
}

export async function getMediaViews(
  context: ServerContext,
  media: MediaRef[],
): Promise<MediaView[]> {
  return compact(await Promise.all(media.map(item => getMediaView(context, item))));
}
