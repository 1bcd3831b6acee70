import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pick } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';
import rootManifest from '../../package.json';
import { writeHostingAssets } from './hostingAssets';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;
/** The PDF code reads their TTF files at run time. */
const PDF_FONT_PACKAGES = [
  '@expo-google-fonts/be-vietnam-pro',
  '@expo-google-fonts/great-vibes',
  '@expo-google-fonts/playfair-display',
] as const;

/**
 * Prepares `<outputDirectory>/functions` and `<outputDirectory>/hosting`, and resolves to the
 * esbuild options for the bundle. A deploy uploads only those, so `src/domain` must be bundled in.
 */
export async function prepareBundle(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildOptions> {
  const functionsDirectory = join(outputDirectory, 'functions');
  await mkdir(functionsDirectory, { recursive: true });
  await writeHostingAssets(join(outputDirectory, 'hosting'));

  const manifest = {
    name: 'hai-ho-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(rootManifest.devDependencies, [...EXTERNAL_PACKAGES, ...PDF_FONT_PACKAGES]),
  };
  await writeFile(join(functionsDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  return {
    entryPoints: { index: entryPoint },
    outdir: functionsDirectory,
    bundle: true,
    // Libraries behind a dynamic import get their own chunk and stay out of a cold start.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    // Bundled CommonJS packages call require() for Node's built-in modules.
    banner: {
      js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
    },
  };
}
