import type { Mutex } from 'es-toolkit';

export async function runExclusive<Result>(
  mutex: Mutex,
  runTask: () => Promise<Result>,
): Promise<Result> {
  await mutex.acquire();
  try {
    return await runTask();
  } finally {
    mutex.release();
  }
}
