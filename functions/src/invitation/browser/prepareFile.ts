import type { UploadRequest } from '../../../../src/domain/media/upload';
import { createElement } from './dom';
import { removeBlobMetadata } from './removeBlobMetadata';

export type PhotoSizes = { photoEdgePixels: number; previewEdgePixels: number };
type Dimensions = Pick<UploadRequest, 'width' | 'height'>;
type PreparedFile = Dimensions &
  Pick<UploadRequest, 'kind' | 'durationSeconds'> & { original: Blob; preview: Blob | null };

const JPEG_QUALITY = 0.8;

/** Rejects when the browser cannot decode `file`. */
export async function prepareFile(file: File, sizes: PhotoSizes): Promise<PreparedFile> {
  const url = URL.createObjectURL(file);
  try {
    return await (file.type.startsWith('video/')
      ? prepareVideo(file, url)
      : preparePhoto(url, sizes));
  } finally {
    URL.revokeObjectURL(url);
  }
}

async function prepareVideo(file: File, url: string): Promise<PreparedFile> {
  const video = createElement('video', { preload: 'metadata', src: url });
  await new Promise((resolve, reject) => {
    video.addEventListener('loadedmetadata', resolve);
    video.addEventListener('error', reject);
  });
  return {
    kind: 'video',
    width: video.videoWidth,
    height: video.videoHeight,
    // A file recorded as a stream has no duration in its header.
    durationSeconds: Number.isFinite(video.duration) ? video.duration : 0,
    original: await removeBlobMetadata(file),
    preview: null,
  };
}

async function preparePhoto(url: string, sizes: PhotoSizes): Promise<PreparedFile> {
  const image = createElement('img', { src: url });
  await image.decode();
  const { blob, width, height } = await resizeImage(image, sizes.photoEdgePixels);
  const preview = await resizeImage(image, sizes.previewEdgePixels);
  return {
    kind: 'photo',
    width,
    height,
    durationSeconds: 0,
    original: blob,
    preview: preview.blob,
  };
}

/** Redrawing turns the photo upright and drops its metadata, the location included. */
async function resizeImage(
  image: HTMLImageElement,
  maxEdgePixels: number,
): Promise<Dimensions & { blob: Blob }> {
  const scale = Math.min(1, maxEdgePixels / Math.max(image.naturalWidth, image.naturalHeight));
  const width = Math.round(image.naturalWidth * scale);
  const height = Math.round(image.naturalHeight * scale);
  const canvas = createElement('canvas', { width, height });
  const context = canvas.getContext('2d');
  if (context) {
    context.imageSmoothingQuality = 'high';
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(image, 0, 0, width, height);
  }
  const blob = await new Promise<Blob | null>(resolve =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  );
  if (!context || !blob) {
    throw new Error(`Encoding a ${width}x${height} canvas failed`);
  }
  return { blob, width, height };
}
