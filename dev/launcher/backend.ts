import { mkdir, rm } from 'node:fs/promises';
import { context as createBuildContext } from 'esbuild';
import { prepareBundle } from '../../functions/scripts/bundle';
import { buildDirectory } from '../environment';
import { startStandIns } from '../standIns/startStandIns';
import { startEmulators } from './emulators';
import { checkPrerequisites } from './prerequisites';
import type { AddCleanup } from './runWithCleanup';

/** Starts the emulators and stand-ins. With `dataDirectory`, their data outlasts the process. */
export async function startBackend(
  addCleanup: AddCleanup,
  dataDirectory?: string,
): Promise<{ watchFunctions(): Promise<void> }> {
  await checkPrerequisites();
  await rm(buildDirectory, { recursive: true, force: true });

  const bundler = await createBuildContext(
    await prepareBundle('dev/functions/index.ts', buildDirectory),
  );
  addCleanup(() => bundler.dispose());
  await bundler.rebuild();

  addCleanup(await startStandIns(`${dataDirectory ?? buildDirectory}/media`));

  const exportDirectory = dataDirectory && `${dataDirectory}/firebase`;
  if (exportDirectory) {
    await mkdir(exportDirectory, { recursive: true });
  }
  // Registered before they are ready, so that Ctrl-C during startup also stops the emulators.
  const starting = startEmulators(exportDirectory);
  addCleanup(async () => (await starting)());
  await starting;

  return { watchFunctions: () => bundler.watch() };
}
