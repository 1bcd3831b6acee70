import {
  CachesDirectoryPath,
  copyFile,
  read,
  stat,
  unlink,
  write,
} from '@dr.pogodin/react-native-fs';
import { noop } from 'es-toolkit';
import { AppError } from '../domain/errors';
import { createId } from '../domain/ids';
import { listMetadataPatches } from '../domain/media/videoMetadata';
import type { Device } from '../services/Device';

/** In react-native-fs, this encoding is Latin-1: one character for each byte from 0 to 255. */
const BYTE_ENCODING = 'ascii';

export const copyVideoWithoutMetadata: Device['copyVideoWithoutMetadata'] = async video => {
  // react-native-fs drops the `file://` prefix but does no percent decoding.
  const sourcePath = decodeURIComponent(video.uri);
  const copyPath = `${CachesDirectoryPath}/${createId()}`;
  const patches = await stat(sourcePath)
    .then(({ size }) =>
      listMetadataPatches({
        byteSize: size,
        readBytes: (start, end) => readBytes(sourcePath, start, end),
      }),
    )
    .catch(() => Promise.reject(new AppError('unsupportedMedia')));

  try {
    await copyFile(sourcePath, copyPath);
    for (const { offset, bytes } of patches) {
      const text = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
      await write(copyPath, text, offset, BYTE_ENCODING);
    }
  } catch {
    await unlink(copyPath).catch(noop);
    throw new AppError('storageFailed');
  }
  return { ...video, uri: `file://${copyPath}` };
};

export const deleteVideoCopy: Device['deleteVideoCopy'] = copy => unlink(copy.uri);

async function readBytes(path: string, start: number, end: number): Promise<Uint8Array> {
  const text = await read(path, end - start, start, BYTE_ENCODING);
  return Uint8Array.from(text.split(''), character => character.charCodeAt(0));
}
