import { v1 } from 'firebase-admin/firestore';

const METHODS = ['runQuery', 'runAggregationQuery', 'batchGetDocuments', 'commit', 'batchWrite'];

/**
 * Calls `listener(method, request, result)` for each request of the Admin SDK in this process,
 * by wrapping its low-level client. Returns a function that stops observing.
 */
export function observeFirestoreRequests(listener) {
  const { prototype } = v1.FirestoreClient;
  const originals = Object.fromEntries(METHODS.map(method => [method, prototype[method]]));
  for (const method of METHODS) {
    prototype[method] = function observeRequest(request, ...rest) {
      const result = originals[method].call(this, request, ...rest);
      listener(method, request, result);
      return result;
    };
  }
  return () => Object.assign(prototype, originals);
}

/** Counts the documents that `runTask` reads and writes in this process. An empty query is one read. */
export async function countFirestoreUsage(runTask) {
  const usage = { reads: 0, writes: 0 };
  const stopObserving = observeFirestoreRequests((method, request, stream) => {
    if (request.writes) {
      usage.writes += request.writes.length;
    } else {
      usage.reads += request.documents?.length ?? 1;
    }
    if (method === 'runQuery') {
      let documentCount = 0;
      // `prependListener` does not switch the stream to flowing mode, as `on` would.
      stream.prependListener('data', response => {
        if (response.document && ++documentCount > 1) {
          usage.reads += 1;
        }
      });
    }
  });
  try {
    await runTask();
  } finally {
    stopObserving();
  }
  return usage;
}
