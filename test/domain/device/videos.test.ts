import { readdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { copyVideoWithoutMetadata, deleteVideoCopy } from '../../../src/device/videos';
import { CachesDirectoryPath, mkdir, unlink, write } from '../../support/nodeFileSystem';
import { LONGITUDE, readVideoWithLocation } from '../../support/videos';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../support/nodeFileSystem'));

const FILE_NAME = 'Rước dâu.mp4';
const originalPath = `${CachesDirectoryPath}/${FILE_NAME}`;
const video = { uri: pathToFileURL(originalPath).href };

beforeEach(async () => {
  await mkdir(CachesDirectoryPath);
  await writeFile(originalPath, readVideoWithLocation('mp4'));
});

afterEach(() => unlink(CachesDirectoryPath));

test('the copy of a video has no location', async () => {
  const copy = await copyVideoWithoutMetadata(video);

  expect((await readFile(fileURLToPath(copy.uri))).includes(LONGITUDE)).toBe(false);
});

test('the original is unchanged after its copy was made and deleted', async () => {
  await deleteVideoCopy(await copyVideoWithoutMetadata(video));

  expect(await readdir(CachesDirectoryPath)).toEqual([FILE_NAME]);
  expect(await readFile(originalPath)).toEqual(readVideoWithLocation('mp4'));
});

test('a failed write is reported and leaves no copy', async () => {
  write.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(copyVideoWithoutMetadata(video)).rejects.toThrow('storageFailed');
  expect(await readdir(CachesDirectoryPath)).toEqual([FILE_NAME]);
});

test('a file that is not a video is refused', async () => {
  await writeFile(originalPath, 'This is not a video');

  await expect(copyVideoWithoutMetadata(video)).rejects.toThrow('unsupportedMedia');
});
