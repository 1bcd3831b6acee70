import type { ErrorDetails } from '../domain/errors';

/** Data that is loading while both `data` and `error` are undefined. Both are set when it is stale. */
export type Loadable<Data> = {
  data: Data | undefined;
  error: ErrorDetails | undefined;
  refetch(): unknown;
};

export type PagedLoadable<Item> = Loadable<Item[]> & {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
};
