import { once } from 'es-toolkit';

type Cleanup = () => unknown;
export type AddCleanup = (cleanup: Cleanup) => void;

const INTERRUPTED_EXIT_CODE = 130;

/** Runs a command, then its cleanups in reverse order, also after an error or a signal, and exits. */
export async function runWithCleanup(
  runCommand: (addCleanup: AddCleanup) => Promise<void>,
): Promise<void> {
  const cleanups: Cleanup[] = [];
  const shutDown = once(async (exitCode: number) => {
    for (const runCleanup of cleanups) {
      await Promise.resolve().then(runCleanup).catch(printError);
    }
    process.exit(exitCode);
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(INTERRUPTED_EXIT_CODE));
  }

  try {
    await runCommand(cleanup => cleanups.unshift(cleanup));
    await shutDown(0);
  } catch (error) {
    printError(error);
    await shutDown(1);
  }
}

function printError(error: unknown): void {
  console.error(error instanceof Error && error.name === 'Error' ? error.message : error);
}
