import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../../src/domain/dates';
import { AppError } from '../../../src/domain/errors';
import type { ServerContext } from './context';
import { hashText } from './hashing';

export type RateLimit = { name: string; maxCount: number; windowMs: number };

/**
 * Counts one use by `subject` in the current fixed window and throws `rateLimited` past the limit.
 * It increments and then reads instead of using a transaction, which would abort under a burst.
 */
export async function consumeRateLimit(
  { db, now }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const windowEnd = (Math.floor(now / limit.windowMs) + 1) * limit.windowMs;
  const counter = db
    .collection('rateLimits')
    .doc(hashText(`${limit.name}/${subject}/${windowEnd}`));
  await counter.set(
    { count: FieldValue.increment(1), expiresAt: Timestamp.fromMillis(windowEnd) },
    { merge: true },
  );

  if ((await counter.get()).get('count') > limit.maxCount) {
    throw new AppError('rateLimited', { minutes: Math.ceil((windowEnd - now) / MINUTE_MS) });
  }
}
