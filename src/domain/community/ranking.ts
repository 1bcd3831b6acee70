import { DAY_MS, HOUR_MS } from '../dates';

export const RANKING_WINDOW_MS = 30 * DAY_MS;
export const LIKE_POINTS = 1;
export const COMMENT_POINTS = 2;

/** A stored score is rewritten once the post's age has grown by this share. */
const RESCORE_AGE_GROWTH = 0.1;

type RankedPost = { likeCount: number; commentCount: number; createdAt: number };

/** (likes + 2 × comments + 1) / (hours + 2)^1.5, and 0 after 30 days. */
export function getScore(post: RankedPost, now: number): number {
  const points = post.likeCount * LIKE_POINTS + post.commentCount * COMMENT_POINTS + 1;
  return decayPoints(points, post.createdAt, now);
}

/** What `points` contribute at `now` to the score of a post created at `createdAt`. */
export function decayPoints(points: number, createdAt: number, now: number): number {
  const ageMs = Math.max(0, now - createdAt);
  return ageMs > RANKING_WINDOW_MS ? 0 : points / (ageMs / HOUR_MS + 2) ** 1.5;
}

/** The score to store at `now`, and when to rewrite it. A score of 0 is final. */
export function getScoreFields(
  post: RankedPost,
  now: number,
): { score: number; rescoreAt: number | null } {
  const score = getScore(post, now);
  const delayMs = Math.ceil((now - post.createdAt + HOUR_MS) * RESCORE_AGE_GROWTH);
  return { score, rescoreAt: score > 0 ? now + delayMs : null };
}
