import { CachesDirectoryPath, readFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import { AppError } from '../domain/errors';
import { createId } from '../domain/ids';
import { foldText } from '../domain/names';
import type { Device } from '../services/Device';

// Android's document providers disagree on the MIME type of a CSV file, so any file can be picked.
const DOCUMENT_TYPES = { spreadsheet: types.allFiles, audio: types.audio };

export const pickDocument: Device['pickDocument'] = async type => {
  try {
    const [document] = await pick({ type: DOCUMENT_TYPES[type] });
    // The copy has an ASCII name, so its URI and its path need no percent decoding.
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: createId() }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new AppError('storageFailed');
    }
    const { size } = await stat(copy.localUri);
    return {
      uri: copy.localUri,
      fileName: document.name ?? '',
      mimeType: document.type ?? '',
      byteSize: size,
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

export const readFileAsBase64: Device['readFileAsBase64'] = uri => readFile(uri, 'base64');

export const shareText: Device['shareText'] = async message =>
  (await Share.open({ message, failOnCancel: false })).success;

export const shareFile: Device['shareFile'] = async ({ fileName, mimeType, base64 }) => {
  // react-native-share's file provider exposes the cache directory and no other internal one.
  const path = `${CachesDirectoryPath}/${foldText(fileName).replace(/[^\w.]+/g, '-')}`;
  await writeFile(path, base64, 'base64').catch(() =>
    Promise.reject(new AppError('storageFailed')),
  );
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
};
