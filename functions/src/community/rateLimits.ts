import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/dates';
import type { RateLimit } from '../core/rateLimit';

export const RATE_LIMITS = {
  post: { name: 'post', maxCount: 20, windowMs: HOUR_MS },
  comment: { name: 'comment', maxCount: 30, windowMs: 10 * MINUTE_MS },
  friendRequest: { name: 'friendRequest', maxCount: 40, windowMs: HOUR_MS },
  groupJoin: { name: 'groupJoin', maxCount: 40, windowMs: HOUR_MS },
  channel: { name: 'channel', maxCount: 20, windowMs: DAY_MS },
} satisfies Record<string, RateLimit>;
