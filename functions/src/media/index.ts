import type { mediaOperations } from '../../../src/domain/media/operations';
import type { ServerArea } from '../core/serverArea';
import { sweepAbandonedMedia } from './deletion';
import { confirmUserUpload, discardUserUpload, startUserUpload } from './uploadHandlers';
import { getVisibleViews } from './visibleViews';

export const mediaArea: ServerArea<typeof mediaOperations> = {
  handlers: {
    'media.startUpload': startUserUpload,
    'media.confirmUpload': confirmUserUpload,
    'media.discardUpload': discardUserUpload,
    'media.getViews': getVisibleViews,
  },
  hourlyJobs: [sweepAbandonedMedia],
};
