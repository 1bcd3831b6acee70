// The part of react-native-fs that the adapters use, on a temporary directory.
import { existsSync, mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const NODE_ENCODINGS = { ascii: 'latin1', base64: 'base64' };
const toPath = uri => uri.replace(/^file:\/\//, '');

export const CachesDirectoryPath = mkdtempSync(join(tmpdir(), 'haiho-caches-'));

export const exists = async uri => existsSync(toPath(uri));
export const stat = uri => fs.stat(toPath(uri));
export const mkdir = uri => fs.mkdir(toPath(uri), { recursive: true });
export const unlink = uri => fs.rm(toPath(uri), { recursive: true });
export const copyFile = (sourceUri, targetUri) => fs.copyFile(toPath(sourceUri), toPath(targetUri));
export const writeFile = (uri, text, encoding) =>
  fs.writeFile(toPath(uri), text, NODE_ENCODINGS[encoding]);
export const downloadFile = jest.fn();

export async function read(uri, length, position, encoding) {
  return (await fs.readFile(toPath(uri))).toString(
    NODE_ENCODINGS[encoding],
    position,
    position + length,
  );
}

export const write = jest.fn(async (uri, text, position, encoding) => {
  const file = await fs.open(toPath(uri), 'r+');
  await file.write(text, position, NODE_ENCODINGS[encoding]);
  await file.close();
});
