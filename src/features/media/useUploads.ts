import { noop } from 'es-toolkit';
import { useState } from 'react';
import { showErrorToast } from '../../components/toasts';
import { useServices } from '../../context/ServicesContext';
import { AppError, getErrorDetails, type ErrorDetails } from '../../domain/errors';
import { createId } from '../../domain/ids';
import type { MediaKind, MediaView } from '../../domain/media/media';
import type { LocalMedia } from '../../services/Device';
import { uploadMedia } from './uploadMedia';

export type Upload = {
  id: string;
  kind: MediaKind;
  previewUrl: string;
  status: 'uploading' | 'ready' | 'failed';
  progress: number;
  /** Absent for media that was already stored when the form opened. */
  file?: LocalMedia;
  error?: ErrorDetails;
};

export type Uploads = {
  items: Upload[];
  maxCount: number;
  /** The ids to send with the form, in order. */
  mediaIds: string[];
  /** False while any item is uploading or has failed. */
  isReady: boolean;
  /** True once an item has been added or removed. */
  hasChanges: boolean;
  /** Throws when no further file can be added. */
  assertCanAdd(): void;
  addFiles(files: LocalMedia[]): void;
  retryUpload(upload: Upload): void;
  removeUpload(upload: Upload): void;
  /** Forgets all items after they have been attached to something. */
  clearUploads(): void;
};

/** A form's media: parallel uploads, each with its own progress, retry and removal. */
export function useUploads(
  maxCount: number,
  initialMedia: Pick<MediaView, 'id' | 'kind' | 'previewUrl'>[] = [],
): Uploads {
  const services = useServices();
  const [items, setItems] = useState<Upload[]>(() =>
    initialMedia.map(media => ({ ...media, status: 'ready', progress: 1 })),
  );
  const createLimitError = (): AppError => new AppError('tooManyMedia', { limit: maxCount });

  function updateItem(id: string, changes: Partial<Upload>): void {
    setItems(current => current.map(item => (item.id === id ? { ...item, ...changes } : item)));
  }

  // Each attempt has a new id, because the store refuses to overwrite a partly uploaded item.
  function startUpload(file: LocalMedia): Upload {
    const id = createId();
    uploadMedia(services, {
      mediaId: id,
      file,
      onProgress: progress => updateItem(id, { progress }),
    }).then(
      () => updateItem(id, { status: 'ready' }),
      error => updateItem(id, { status: 'failed', error: getErrorDetails(error) }),
    );
    return {
      id,
      kind: file.kind,
      previewUrl: file.uri,
      status: 'uploading',
      progress: 0,
      file,
      error: undefined,
    };
  }

  // Failures are ignored, because the server sweeps uploads that were never attached.
  function discardUpload({ id, status, file }: Upload): void {
    if (status === 'uploading') {
      services.mediaStore?.remove(id).catch(noop);
    }
    if (file) {
      services.api.callOperation('media.discardUpload', { mediaId: id }).catch(noop);
    }
  }

  return {
    items,
    maxCount,
    mediaIds: items.filter(item => item.status === 'ready').map(item => item.id),
    isReady: items.every(item => item.status === 'ready'),
    hasChanges: items.length !== initialMedia.length || items.some(item => item.file),

    assertCanAdd() {
      if (!services.mediaStore) {
        throw new AppError('serviceUnavailable');
      }
      if (items.length >= maxCount) {
        throw createLimitError();
      }
    },

    addFiles(files) {
      const freeCount = maxCount - items.length;
      if (files.length > freeCount) {
        showErrorToast(createLimitError());
      }
      const newItems = files.slice(0, freeCount).map(startUpload);
      setItems(current => [...current, ...newItems]);
    },

    retryUpload(upload) {
      if (upload.file) {
        discardUpload(upload);
        updateItem(upload.id, startUpload(upload.file));
      }
    },

    removeUpload(upload) {
      discardUpload(upload);
      setItems(current => current.filter(item => item.id !== upload.id));
    },

    clearUploads: () => setItems([]),
  };
}
