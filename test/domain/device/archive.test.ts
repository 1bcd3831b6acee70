import { readdir, readFile, writeFile } from 'node:fs/promises';
import { noop } from 'es-toolkit';
import Share from 'react-native-share';
import { zip } from 'react-native-zip-archive';
import { createArchive } from '../../../src/device/archive';
import { shareExport } from '../../../src/features/media/shareExport';
import { CachesDirectoryPath, downloadFile, unlink } from '../../support/nodeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../support/nodeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-zip-archive', () => ({ zip: jest.fn() }));

const DATA_EXPORT = {
  fileName: 'hai-ho.html',
  base64: Buffer.from('page').toString('base64'),
  mediaFiles: [{ path: 'media/a.jpg', url: 'https://media.example/a' }],
};

const runExport = () => shareExport(createArchive(), DATA_EXPORT, noop);

function completeDownload({ toFile }) {
  return { promise: writeFile(toFile, 'photo').then(() => ({ statusCode: 200 })) };
}

function interruptDownload({ resumable }) {
  resumable({ jobId: 1 });
  return { promise: new Promise(noop) };
}

beforeEach(() => {
  jest.resetAllMocks();
  downloadFile.mockImplementation(completeDownload);
});

afterEach(() => unlink(CachesDirectoryPath));

test('the shared ZIP file is made of the document and its media', async () => {
  let contents;
  zip.mockImplementation(async directory => {
    contents = await Promise.all(
      ['hai-ho.html', 'media/a.jpg'].map(path => readFile(`${directory}/${path}`, 'utf8')),
    );
  });

  await runExport();

  expect(contents).toEqual(['page', 'photo']);
  expect(Share.open.mock.calls).toMatchObject([
    [{ url: `file://${CachesDirectoryPath}/hai-ho.zip` }],
  ]);
});

test('one interrupted download does not end the export', async () => {
  downloadFile.mockImplementationOnce(interruptDownload);

  await runExport();

  expect(Share.open).toHaveBeenCalledTimes(1);
});

test.each([
  ['stays interrupted', interruptDownload, 'downloadFailed'],
  ['is refused', () => ({ promise: Promise.resolve({ statusCode: 403 }) }), 'downloadFailed'],
  ['fills the storage', () => ({ promise: Promise.reject(new Error('ENOSPC')) }), 'storageFailed'],
  ['writes no file', () => ({ promise: Promise.resolve({ statusCode: 200 }) }), 'storageFailed'],
])(
  'a download that %s fails the export and leaves no files',
  async (_description, startDownload, expectedCode) => {
    downloadFile.mockImplementation(startDownload);

    await expect(runExport()).rejects.toThrow(expectedCode);

    expect(Share.open).not.toHaveBeenCalled();
    expect(await readdir(CachesDirectoryPath)).toEqual([]);
  },
);
