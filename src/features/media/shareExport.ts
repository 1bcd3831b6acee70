import { chunk, noop } from 'es-toolkit';
import type { DataExport, MediaFile } from '../../domain/media/dataExport';
import type { Archive } from '../../services/Device';

const CONCURRENT_DOWNLOADS = 4;

/** Shares the document and its media as one ZIP file. Nothing is shared unless every file arrived. */
export async function shareExport(
  archive: Archive,
  { fileName, base64, mediaFiles }: DataExport,
  onProgress: (downloadedCount: number) => void,
): Promise<void> {
  try {
    await archive.addFile(fileName, base64);
    let downloadedCount = 0;
    for (const batch of chunk(mediaFiles, CONCURRENT_DOWNLOADS)) {
      onProgress(downloadedCount);
      await Promise.all(batch.map(file => downloadWithRetry(archive, file)));
      downloadedCount += batch.length;
    }
    await archive.shareZip(fileName.replace(/\.\w+$/, '.zip'));
  } finally {
    await archive.deleteFiles().catch(noop);
  }
}

function downloadWithRetry(archive: Archive, { path, url }: MediaFile): Promise<void> {
  return archive.addDownload(path, url).catch(() => archive.addDownload(path, url));
}
