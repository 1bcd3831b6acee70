import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import releaseConfig from '../../firebase.json';
import { HOST, PROJECT_ID } from '../addresses';
import { buildDirectory, portOffset, ports } from '../environment';

// The CLI refuses rules and sources outside the directory of its config, so this sits in the root.
const CONFIG_PATH = `firebase.dev-${portOffset}.json`;
export const EMULATOR_LOG_PATH = `${buildDirectory}/emulators.log`;

/** Resolves, once the emulators are ready, to a function that stops them and saves their data. */
export async function startEmulators(exportDirectory?: string): Promise<() => Promise<void>> {
  await writeFile(CONFIG_PATH, JSON.stringify(createConfig(), null, 2));
  const privateDirectory = await mkdtemp(join(tmpdir(), 'haiho-'));
  const persistenceArguments = exportDirectory
    ? ['--import', exportDirectory, '--export-on-exit']
    : [];

  // Detached, so that Ctrl-C reaches the CLI once, through the returned function. A second SIGINT skips the export.
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions,hosting',
      '--project',
      PROJECT_ID,
      '--config',
      CONFIG_PATH,
      ...persistenceArguments,
    ],
    {
      env: await createOfflineEnvironment(privateDirectory),
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const log = createWriteStream(EMULATOR_LOG_PATH);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });
  const exited = once(cli, 'exit').then(() =>
    Promise.all([rm(CONFIG_PATH), rm(privateDirectory, { recursive: true })]),
  );

  await new Promise<void>((resolve, reject) => {
    createInterface(cli.stdout).on(
      'line',
      line => line.includes('All emulators ready') && resolve(),
    );
    exited.then(
      () => reject(new Error(`The emulators exited during startup; see ${EMULATOR_LOG_PATH}`)),
      reject,
    );
  });

  return async () => {
    cli.kill('SIGINT');
    await exited;
  };
}

function createConfig(): object {
  const emulatorNames = [
    'auth',
    'functions',
    'hosting',
    'hub',
    'logging',
    'eventarc',
    'tasks',
  ] as const;
  return {
    firestore: releaseConfig.firestore,
    functions: { source: `${buildDirectory}/functions` },
    hosting: { ...releaseConfig.hosting, public: `${buildDirectory}/hosting` },
    emulators: {
      ...Object.fromEntries(emulatorNames.map(name => [name, { host: HOST, port: ports[name] }])),
      firestore: { host: HOST, port: ports.firestore, websocketPort: ports.firestoreSocket },
      ui: { enabled: false },
      // Each function test file uses a project of its own.
      singleProjectMode: false,
    },
  };
}

/** Keeps the CLI off the network and apart from the user's login and from other running stacks. */
async function createOfflineEnvironment(privateDirectory: string): Promise<NodeJS.ProcessEnv> {
  await mkdir(join(privateDirectory, 'configstore'));
  await writeFile(
    join(privateDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    ...process.env,
    TMPDIR: privateDirectory,
    XDG_CONFIG_HOME: privateDirectory,
    GCLOUD_PROJECT: PROJECT_ID,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
}
