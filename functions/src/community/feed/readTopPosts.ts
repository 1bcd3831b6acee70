import { orderBy, uniqBy } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Post } from '../../../../src/domain/community/post';
import { PAGE_SIZE } from '../paging';

const MIN_BATCH_SIZE = 5;
/** Reading this multiple of an even share spares most queries a second round trip. */
const OVERFETCH_FACTOR = 1.8;

export type PostSource = {
  queries: Query[];
  /** No post that the earlier sources lack has a higher rank. */
  maxRank: number;
  /** The value that the queries are sorted by, descending. It is never below the post's rank. */
  getRankBound(document: QueryDocumentSnapshot): number;
  loadPosts(documents: QueryDocumentSnapshot[]): Promise<Post[]>;
};

type TopPostsRequest = {
  sources: PostSource[];
  /** The rank that the result is sorted by, descending. A post of rank 0 is left out. */
  getRank(post: Post): number;
  skippedIds: string[];
  /** How many of `skippedIds` the queries are likely to return. */
  expectedSkipCount: number;
};

type Stream = { query: Query; batchSize: number; rankBound: number };
type Batch = { posts: Post[]; remainder: Stream | null };

/**
 * Returns the exact top page of the union of `sources`. It reads each query a batch at a time,
 * and stops reading one when nothing that is left in it can outrank the page's last post.
 */
export async function readTopPosts({
  sources,
  getRank,
  skippedIds,
  expectedSkipCount,
}: TopPostsRequest): Promise<Post[]> {
  const skippedIdSet = new Set(skippedIds);
  const expectedReadCount = (PAGE_SIZE + expectedSkipCount) * OVERFETCH_FACTOR;
  let topPosts: Post[] = [];

  function canReachPage({ rankBound }: { rankBound: number }): boolean {
    const lastPost = topPosts[PAGE_SIZE - 1];
    return !lastPost || rankBound >= getRank(lastPost);
  }

  for (const source of sources) {
    const isCandidate = (document: QueryDocumentSnapshot): boolean =>
      !skippedIdSet.has(document.id) && canReachPage({ rankBound: source.getRankBound(document) });
    let streams = createStreams(source, expectedReadCount).filter(canReachPage);
    while (streams.length > 0) {
      const batches = await Promise.all(
        streams.map(stream => readBatch(source, stream, isCandidate)),
      );
      const newPosts = batches.flatMap(batch => batch.posts).filter(post => getRank(post) > 0);
      // A post is read twice if two sources hold it, or if its stored score drops between batches.
      const candidates = uniqBy([...newPosts, ...topPosts], post => post.id);
      topPosts = orderBy(candidates, [getRank, 'createdAt', 'id'], ['desc']).slice(0, PAGE_SIZE);
      streams = batches.flatMap(({ remainder }) => remainder ?? []).filter(canReachPage);
    }
  }
  return topPosts;
}

function createStreams({ queries, maxRank }: PostSource, expectedReadCount: number): Stream[] {
  const batchSize = Math.max(MIN_BATCH_SIZE, Math.ceil(expectedReadCount / queries.length));
  return queries.map(query => ({ query, batchSize, rankBound: maxRank }));
}

async function readBatch(
  { getRankBound, loadPosts }: PostSource,
  { query, batchSize }: Stream,
  isCandidate: (document: QueryDocumentSnapshot) => boolean,
): Promise<Batch> {
  const { docs } = await query.limit(batchSize).get();
  const lastDocument = docs[batchSize - 1];
  return {
    posts: await loadPosts(docs.filter(isCandidate)),
    remainder: lastDocument
      ? {
          query: query.startAfter(lastDocument),
          batchSize: batchSize * 2,
          rankBound: getRankBound(lastDocument),
        }
      : null,
  };
}
