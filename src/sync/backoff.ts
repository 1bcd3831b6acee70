const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** Exponential back-off, with jitter so that many phones do not retry in step. */
export function getRetryDelay(failureCount: number): number {
  const delay = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount);
  return delay * (0.5 + Math.random() / 2);
}
