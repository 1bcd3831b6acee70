import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import { pressButton } from './fixtures';

/** Presses a button that shares a ZIP file, and resolves to the file's contents by path. */
export async function downloadZip(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return unzipSync(await readFile(await download.path()));
}
