import type { MediaView } from '../../domain/media/media';
import { useOperationQuery } from '../../store/useOperationQuery';

const NO_VIEWS: MediaView[] = [];

/** Fetches URLs for media ids found in a directly read document. Empty until they arrive. */
export function useMediaViews(mediaIds: string[]): MediaView[] {
  return (
    useOperationQuery('media.getViews', mediaIds.length > 0 ? { mediaIds } : null).data ?? NO_VIEWS
  );
}
