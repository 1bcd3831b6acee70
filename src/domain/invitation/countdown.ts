import { DAY_MS, HOUR_MS, MINUTE_MS } from '../dates';

type CountdownPart = { unit: 'days' | 'hours' | 'minutes' | 'seconds'; value: number };

/** A negative `remainingMs` counts as zero. */
export function getCountdown(remainingMs: number): CountdownPart[] {
  const durationMs = Math.max(0, remainingMs);
  return [
    { unit: 'days', value: Math.floor(durationMs / DAY_MS) },
    { unit: 'hours', value: Math.floor((durationMs % DAY_MS) / HOUR_MS) },
    { unit: 'minutes', value: Math.floor((durationMs % HOUR_MS) / MINUTE_MS) },
    { unit: 'seconds', value: Math.floor((durationMs % MINUTE_MS) / 1000) },
  ];
}
