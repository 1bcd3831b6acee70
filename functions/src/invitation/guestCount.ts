import { z } from 'zod';
import { MINUTE_MS } from '../../../src/domain/dates';
import { LIMITS } from '../../../src/domain/limits';
import { timestampSchema } from '../../../src/domain/schemas';
import type { ServerContext } from '../core/context';
import { countDocuments, parseDocument } from '../core/documents';

const CACHE_LIFETIME_MS = MINUTE_MS;
/** As many guests as the general link may add in an hour. */
const LIMIT_MARGIN = 2_000;

/** `projects/{projectId}/cachedCounts/guests`. */
const cachedCountSchema = z.object({ count: z.number(), countedAt: timestampSchema });

/**
 * A guest count of at most `CACHE_LIFETIME_MS` ago, so that a reply's cost does not grow with the
 * guest list. Resolves to undefined near the project's limit, where only an exact count will do.
 */
export async function getRecentGuestCount(
  { db, now }: ServerContext,
  projectId: string,
): Promise<number | undefined> {
  const reference = db.doc(`projects/${projectId}/cachedCounts/guests`);
  let cached = parseDocument(await reference.get(), cachedCountSchema);
  if (!cached || now - cached.countedAt > CACHE_LIFETIME_MS) {
    const guests = db.collection(`projects/${projectId}/guests`).where('isDeleted', '==', false);
    cached = { count: await countDocuments(guests), countedAt: now };
    await reference.set(cached);
  }
  return cached.count + LIMIT_MARGIN < LIMITS.guestsPerProject ? cached.count : undefined;
}
