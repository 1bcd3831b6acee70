import Compressor from 'compressorjs';
import { removeBlobMetadata } from '../../functions/src/invitation/browser/removeBlobMetadata';
import { AppError } from '../../src/domain/errors';
import type { Device, LocalFile, LocalMedia } from '../../src/services/Device';
import { saveBlob } from './saveBlob';

const ACCEPTED_DOCUMENTS = { spreadsheet: '.xlsx,.csv,.txt', audio: 'audio/*' };

export const pickMedia: Device['pickMedia'] = async ({ allowsVideo }) =>
  Promise.all(
    (await chooseFiles(allowsVideo ? 'image/*,video/*' : 'image/*', true)).map(toLocalMedia),
  );

export const pickDocument: Device['pickDocument'] = async type => {
  const [file] = await chooseFiles(ACCEPTED_DOCUMENTS[type], false);
  return file ? toLocalFile(file, file.name) : null;
};

export const resizePhoto: Device['resizePhoto'] = async (photo, maxEdgePixels) => {
  const source = await fetchBlob(photo.uri);
  const options = {
    maxWidth: maxEdgePixels,
    maxHeight: maxEdgePixels,
    mimeType: 'image/jpeg',
    quality: 0.75,
    strict: false,
    checkOrientation: false,
  };
  const resized = await new Promise<Blob>(
    (success, error) => new Compressor(source, { ...options, success, error }),
  );
  const { width, height } = await createImageBitmap(resized);
  return { ...photo, ...toLocalFile(resized, photo.fileName), width, height };
};

export const copyVideoWithoutMetadata: Device['copyVideoWithoutMetadata'] = async video => {
  const copy = await removeBlobMetadata(await fetchBlob(video.uri)).catch(() =>
    Promise.reject(new AppError('unsupportedMedia')),
  );
  return { ...video, ...toLocalFile(copy, video.fileName) };
};

export const deleteVideoCopy: Device['deleteVideoCopy'] = async copy =>
  URL.revokeObjectURL(copy.uri);

export const readFileAsBase64: Device['readFileAsBase64'] = async uri => {
  const reader = new FileReader();
  reader.readAsDataURL(await fetchBlob(uri));
  await new Promise(resolve => reader.addEventListener('loadend', resolve));
  return String(reader.result).split(',')[1] ?? '';
};

export const shareFile: Device['shareFile'] = async ({ fileName, mimeType, base64 }) => {
  saveBlob(await fetchBlob(`data:${mimeType};base64,${base64}`), fileName);
};

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function toLocalFile(blob: Blob, fileName: string): LocalFile {
  return { uri: URL.createObjectURL(blob), fileName, mimeType: blob.type, byteSize: blob.size };
}

async function toLocalMedia(file: File): Promise<LocalMedia> {
  const localFile = toLocalFile(file, file.name);
  if (!file.type.startsWith('video/')) {
    return { ...localFile, kind: 'photo', width: 0, height: 0, durationSeconds: 0 };
  }
  const video = Object.assign(document.createElement('video'), {
    preload: 'metadata',
    src: localFile.uri,
  });
  await new Promise(resolve =>
    Object.assign(video, { onloadedmetadata: resolve, onerror: resolve }),
  );
  return {
    ...localFile,
    kind: 'video',
    width: video.videoWidth,
    height: video.videoHeight,
    // A file recorded as a stream has no duration in its header.
    durationSeconds: Number.isFinite(video.duration) ? video.duration : 0,
  };
}
