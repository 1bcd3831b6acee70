import { zipSync, type Zippable } from 'fflate';
import { AppError } from '../../src/domain/errors';
import type { Device } from '../../src/services/Device';
import { saveBlob } from './saveBlob';

export const createArchive: Device['createArchive'] = () => {
  let files: Zippable = {};

  async function addDownload(path: string, url: string): Promise<void> {
    files[path] = await fetchBytes(url).catch(() => Promise.reject(new AppError('downloadFailed')));
  }

  return {
    addDownload,
    addFile: (path, base64) => addDownload(path, `data:;base64,${base64}`),
    shareZip: async fileName =>
      saveBlob(new Blob([new Uint8Array(zipSync(files, { level: 0 }))]), fileName),
    async deleteFiles() {
      files = {};
    },
  };
};

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
