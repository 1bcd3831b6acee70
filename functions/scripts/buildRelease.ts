import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { prepareBundle } from './bundle';

const OUTPUT_DIRECTORY = 'build/release';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
const options = await prepareBundle('functions/src/index.ts', OUTPUT_DIRECTORY);
const { metafile } = await build({ ...options, metafile: true });

const forbiddenInputs = Object.keys(metafile.inputs).filter(path => /^(dev|test)\//.test(path));
if (forbiddenInputs.length > 0) {
  throw new Error(`The release bundle contains development files: ${forbiddenInputs.join(', ')}`);
}
console.log(`Built ${OUTPUT_DIRECTORY}`);
