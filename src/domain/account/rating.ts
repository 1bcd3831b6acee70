import { z } from 'zod';
import { DAY_MS, toVietnamDate } from '../dates';
import { noteSchema } from '../schemas';

const MIN_ACTIVE_DAYS = 7;
const MIN_LAUNCHES = 10;
const PROMPT_INTERVAL_MS = 90 * DAY_MS;

export const feedbackSchema = z.object({
  starCount: z.number().int().min(1).max(5),
  comment: noteSchema,
});

export const usageCountersSchema = z.object({
  launchCount: z.number().default(0),
  activeDayCount: z.number().default(0),
  lastActiveDate: z.string().default(''),
  lastPromptedAt: z.number().default(0),
});

export type UsageCounters = z.infer<typeof usageCountersSchema>;

/** `resume` is a return from the background, which can start an active day but is not a launch. */
export function recordUsage(
  counters: UsageCounters,
  event: 'launch' | 'resume',
  now: number,
): UsageCounters {
  const today = toVietnamDate(now);
  return {
    ...counters,
    launchCount: counters.launchCount + Number(event === 'launch'),
    activeDayCount: counters.activeDayCount + Number(today !== counters.lastActiveDate),
    lastActiveDate: today,
  };
}

export function isRatingPromptDue(
  { activeDayCount, launchCount, lastPromptedAt }: UsageCounters,
  now: number,
): boolean {
  return (
    activeDayCount >= MIN_ACTIVE_DAYS &&
    launchCount >= MIN_LAUNCHES &&
    now - lastPromptedAt >= PROMPT_INTERVAL_MS
  );
}
