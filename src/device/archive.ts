import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
  writeFile,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { noop } from 'es-toolkit';
import Share from 'react-native-share';
import { NO_COMPRESSION, zip } from 'react-native-zip-archive';
import { AppError } from '../domain/errors';
import { createId } from '../domain/ids';
import type { Device } from '../services/Device';

/** Files are downloaded and packed by native code, so they never enter JavaScript memory. */
export const createArchive: Device['createArchive'] = () => {
  const stagingDirectory = `${CachesDirectoryPath}/${createId()}`;

  /** Creates the parent directory of `path`, and resolves to the absolute path. */
  async function prepareFilePath(path: string): Promise<string> {
    const filePath = `${stagingDirectory}/${path}`;
    await mkdir(filePath.slice(0, filePath.lastIndexOf('/'))).catch(throwStorageError);
    return filePath;
  }

  return {
    async addFile(path, base64) {
      await writeFile(await prepareFilePath(path), base64, 'base64').catch(throwStorageError);
    },

    async addDownload(path, url) {
      const filePath = await prepareFilePath(path);
      const { statusCode } = await requestDownload(url, filePath).catch(error =>
        Promise.reject(
          new AppError(String(error).includes('ENOSPC') ? 'storageFailed' : 'downloadFailed'),
        ),
      );
      if (statusCode !== 200) {
        throw new AppError('downloadFailed');
      }
      // On iOS the library reports success also when it could not move the download to `filePath`.
      if (!(await exists(filePath))) {
        throwStorageError();
      }
    },

    async shareZip(fileName) {
      const zipPath = `${CachesDirectoryPath}/${fileName}`;
      // On Android the library would add to an earlier archive of the same name.
      await unlink(zipPath).catch(noop);
      try {
        await zip(stagingDirectory, zipPath, NO_COMPRESSION);
      } catch {
        await unlink(zipPath).catch(noop);
        throwStorageError();
      }
      await Share.open({ url: `file://${zipPath}`, type: 'application/zip', failOnCancel: false });
    },

    deleteFiles: () => unlink(stagingDirectory),
  };
};

function requestDownload(fromUrl: string, toFile: string): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    // On iOS an interrupted download calls `resumable` and leaves its promise pending.
    downloadFile({ fromUrl, toFile, cacheable: false, resumable: reject }).promise.then(
      resolve,
      reject,
    );
  });
}

function throwStorageError(): never {
  throw new AppError('storageFailed');
}
