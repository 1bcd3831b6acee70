import { orderBy, uniqBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { postSchema, type Post } from '../../../../src/domain/community/post';
import { parseDocuments } from '../../core/documents';
import { PAGE_SIZE } from '../paging';

const MIN_BATCH_SIZE = 5;
/** Reading this multiple of an even share spares most queries a second round trip. */
const OVERFETCH_FACTOR = 2;

type Ranking = {
  /** The rank that the result is sorted by, descending. A post of rank 0 is left out. */
  getRank(post: Post): number;
  /** The value that the queries are sorted by, descending. It is never below the post's rank. */
  getRankBound(post: Post): number;
};

type Stream = { query: Query; batchSize: number };
type Batch = { posts: Post[]; remainder: (Stream & { rankBound: number }) | null };

/**
 * Returns the exact top page of the union of `queries`. It reads each query a batch at a time,
 * and stops reading one when nothing that is left in it can outrank the page's last post.
 * `expectedSkipCount` is the number of `skippedIds` that the queries are likely to return.
 */
export async function readTopPosts(
  queries: Query[],
  ranking: Ranking,
  skippedIds: string[],
  expectedSkipCount: number = 0,
): Promise<Post[]> {
  const skippedIdSet = new Set(skippedIds);
  const batchSize = Math.max(
    MIN_BATCH_SIZE,
    Math.ceil((PAGE_SIZE * OVERFETCH_FACTOR + expectedSkipCount) / queries.length),
  );
  let streams: Stream[] = queries.map(query => ({ query, batchSize }));
  let topPosts: Post[] = [];

  while (streams.length > 0) {
    const batches = await Promise.all(streams.map(stream => readBatch(stream, ranking)));
    const newPosts = batches
      .flatMap(batch => batch.posts)
      .filter(post => !skippedIdSet.has(post.id) && ranking.getRank(post) > 0);
    // A post is read twice if its stored score drops between two batches.
    const candidates = uniqBy([...newPosts, ...topPosts], post => post.id);
    topPosts = orderBy(candidates, [ranking.getRank, 'createdAt', 'id'], ['desc']).slice(
      0,
      PAGE_SIZE,
    );

    const lastPost = topPosts[PAGE_SIZE - 1];
    const minRank = lastPost ? ranking.getRank(lastPost) : 0;
    streams = batches.flatMap(({ remainder }) =>
      remainder && remainder.rankBound >= minRank ? [remainder] : [],
    );
  }
  return topPosts;
}

async function readBatch({ query, batchSize }: Stream, { getRankBound }: Ranking): Promise<Batch> {
  const snapshot = await query.limit(batchSize).get();
  const posts = parseDocuments(snapshot, postSchema);
  const lastPost = posts[batchSize - 1];
  return {
    posts,
    remainder: lastPost
      ? {
          query: query.startAfter(snapshot.docs.at(-1)),
          batchSize: batchSize * 2,
          rankBound: getRankBound(lastPost),
        }
      : null,
  };
}
