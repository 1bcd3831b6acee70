import { cp, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { build } from 'esbuild';
import {
  FONT_DIRECTORY,
  FONT_SUBSETS,
  getFontFileName,
  SCRIPT_PATH,
  WEB_FONTS,
} from '../src/invitation/page/assets';
import { renderJoinPage } from '../src/planning/joinPage';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

/** Writes Hosting's static files: the invitation's fonts and script, and the page of a member link. */
export async function writeHostingAssets(hostingDirectory: string): Promise<void> {
  for (const font of Object.values(WEB_FONTS)) {
    for (const subset of Object.keys(FONT_SUBSETS)) {
      const fileName = getFontFileName(font, subset);
      await cp(
        resolvePackageFile(`@fontsource/${font.packageName}/files/${fileName}`),
        join(hostingDirectory, FONT_DIRECTORY, fileName),
      );
    }
  }
  await build({
    entryPoints: ['functions/src/invitation/browser/main.ts'],
    outfile: join(hostingDirectory, SCRIPT_PATH),
    bundle: true,
    minify: true,
    // Guests open the page on old phones.
    target: 'es2018',
  });
  await writeFile(join(hostingDirectory, 'join.html'), renderJoinPage());
}
