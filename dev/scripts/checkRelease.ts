// Checks the release builds as far as that is possible without the Android SDK and Xcode.
import { cp, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { dependencies } from '../../package.json';
import { PROJECT_ID } from '../addresses';
import { buildPhoneBundle, compileToBytecode, runLocalCommand } from './phoneBundle';

async function checkFunctionsBundle(): Promise<void> {
  await runLocalCommand`npm run build:functions`;
  // A copy outside the checkout can resolve only the two packages that a deployment installs.
  const directory = await mkdtemp(join(tmpdir(), 'haiho-functions-'));
  await cp('build/release/functions', directory, { recursive: true });
  await mkdir(join(directory, 'node_modules'));
  for (const name of ['firebase-admin', 'firebase-functions']) {
    await symlink(resolve('node_modules', name), join(directory, 'node_modules', name));
  }
  const script = `for (const file of fs.readdirSync('.').filter(name => name.endsWith('.js'))) import('./' + file)`;
  await runLocalCommand({
    cwd: directory,
    env: { GCLOUD_PROJECT: PROJECT_ID, METADATA_SERVER_DETECTION: 'none' },
  })`node --eval ${script}`;
  await rm(directory, { recursive: true });
  console.log('The functions bundle loads outside the checkout');
}

async function checkNativeModules(): Promise<void> {
  const config = JSON.parse((await runLocalCommand`react-native config`).stdout);
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  const unlinkedPackages = nativePackages.filter(
    name =>
      !config.dependencies[name]?.platforms.android || !config.dependencies[name]?.platforms.ios,
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Autolinking does not find ${unlinkedPackages.join(', ')}`);
  }
  await runLocalCommand`react-native codegen --platform all --outputPath build/codegen`;
  console.log(`Autolinking and codegen pass for ${nativePackages.length} native packages`);
}

await checkFunctionsBundle();
await checkNativeModules();
const [megabytes] = await Promise.all([
  buildPhoneBundle('android').then(compileToBytecode),
  buildPhoneBundle('ios'),
]);
console.log(`Both release bundles build; the Android bytecode is ${megabytes.toFixed(2)} MB`);
