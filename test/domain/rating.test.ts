import {
  isRatingPromptDue,
  recordUsage,
  usageCountersSchema,
} from '../../src/domain/account/rating';
import { DAY_MS, toTimestamp } from '../../src/domain/dates';

const NOW = toTimestamp('2027-06-01', '12:00');
const AT_THE_LIMITS = {
  activeDayCount: 7,
  launchCount: 10,
  lastActiveDate: '',
  lastPromptedAt: NOW - 90 * DAY_MS,
};

test.each([
  ['all three limits are just met', {}, true],
  ['it has never been shown', { lastPromptedAt: 0 }, true],
  ['there are 6 active days', { activeDayCount: 6 }, false],
  ['there are 9 launches', { launchCount: 9 }, false],
  ['it was shown just under 90 days ago', { lastPromptedAt: NOW - 90 * DAY_MS + 1 }, false],
])('whether the prompt is due when %s', (_description, counters, expected) => {
  expect(isRatingPromptDue({ ...AT_THE_LIMITS, ...counters }, NOW)).toBe(expected);
});

test('two launches on one day are one active day', () => {
  const counters = recordUsage(
    recordUsage(usageCountersSchema.parse({}), 'launch', NOW),
    'launch',
    NOW + 1,
  );

  expect(counters).toMatchObject({ launchCount: 2, activeDayCount: 1 });
});

test('resuming on another day adds an active day but no launch', () => {
  const counters = recordUsage(
    recordUsage(usageCountersSchema.parse({}), 'launch', NOW),
    'resume',
    NOW + DAY_MS,
  );

  expect(counters).toMatchObject({ launchCount: 1, activeDayCount: 2 });
});
