import { mkdir, readFile, stat } from 'node:fs/promises';
import { relative } from 'node:path';
import { execa } from 'execa';

const OUTPUT_DIRECTORY = 'build/phone';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

export const runLocalCommand = execa({ preferLocal: true });

/** Builds the release JavaScript bundle and resolves to its path. Rejects if it holds dev/ or test/. */
export async function buildPhoneBundle(platform: 'android' | 'ios'): Promise<string> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  // The native builds do not minify either, because Hermes compiles the bundle to bytecode.
  await runLocalCommand`react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js
    --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;

  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(`${bundlePath}.map`, 'utf8'),
  );
  const forbiddenSources = sources.filter(source => /^(dev|test)\//.test(relative('.', source)));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}`);
  }
  return bundlePath;
}

/** Compiles with the `hermesFlags` of android/app/build.gradle, and resolves to the size in MB. */
export async function compileToBytecode(bundlePath: string): Promise<number> {
  await execa`${HERMES_COMPILER} -w -O -output-source-map -fstrip-function-names
    -emit-binary -out ${bundlePath}.hbc ${bundlePath}`;
  return (await stat(`${bundlePath}.hbc`)).size / 1e6;
}
