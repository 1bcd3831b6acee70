import { usageCountersSchema, type UsageCounters } from '../domain/account/rating';
import { readValue, writeValue } from './storage';

export const USAGE_COUNTERS_KEY = 'preferences/usage';

export async function updateUsageCounters(
  getUpdated: (counters: UsageCounters) => UsageCounters,
): Promise<UsageCounters> {
  const counters = getUpdated(
    (await readValue(USAGE_COUNTERS_KEY, usageCountersSchema)) ?? usageCountersSchema.parse({}),
  );
  await writeValue(USAGE_COUNTERS_KEY, counters);
  return counters;
}
