import { areaHooks } from './areas';
import type { ServerContext } from './core/context';
import { lifecycleArea } from './lifecycle';

/** Runs every job even when one fails, then reports the failures together. */
export async function runHourlyJobs(context: ServerContext): Promise<void> {
  const jobs = [...areaHooks, lifecycleArea].flatMap(area => area.hourlyJobs ?? []);
  const results = await Promise.allSettled(jobs.map(runJob => runJob(context)));
  const errors = results.flatMap(result => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${jobs.length} hourly jobs failed`);
  }
}
