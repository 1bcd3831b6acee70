import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { errorDetailsSchema, type ErrorDetails } from '../domain/errors';
import type { OperationInput, OperationName, OperationOutput } from '../domain/operations';
import type { Loadable, PagedLoadable } from '../types/Loadable';
import { useIsOnline } from './hooks';
import { operationsApi, type Page } from './operationsApi';

export type PagedInput<Name extends OperationName> = Omit<OperationInput<Name>, 'cursor'>;
export type PageItem<Name extends OperationName> =
  OperationOutput<Name> extends Page<infer Item> ? Item : never;

/** Shows the cached result at once and refetches on mount. A null `input` skips the call. */
export function useOperationQuery<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name> | null,
): Loadable<OperationOutput<Name>> {
  const query = operationsApi.useResultQuery(input ? { operation, input } : skipToken);
  const error = useErrorDetails(query.isFetching ? undefined : query.error);
  return {
    data: isAccessLost(query.error)
      ? undefined
      : (query.currentData as OperationOutput<Name> | undefined),
    error,
    refetch: query.refetch,
  };
}

/** For an operation that takes a `cursor` and returns `createPageSchema`'s output. */
export function useOperationPages<Name extends OperationName>(
  operation: Name,
  input: PagedInput<Name> | null,
): PagedLoadable<PageItem<Name>> {
  const query = operationsApi.usePagesInfiniteQuery(input ? { operation, input } : skipToken);
  const error = useErrorDetails(query.isFetching ? undefined : query.error);
  const pages = isAccessLost(query.error) ? undefined : query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items as PageItem<Name>[]), [pages]);

  return {
    data: items,
    error,
    refetch: () => query.refetch({ refetchCachedPages: false }),
    hasNextPage: query.hasNextPage,
    fetchNextPage: () => query.hasNextPage && !query.isFetching && query.fetchNextPage(),
  };
}

function useErrorDetails(error: unknown): ErrorDetails | undefined {
  const isOnline = useIsOnline();
  if (!error) {
    return undefined;
  }
  return isOnline
    ? (errorDetailsSchema.safeParse(error).data ?? { code: 'unknown', params: {} })
    : { code: 'offline', params: {} };
}

/** A cached result outlasts a network fault, but not the server's refusal to show it again. */
function isAccessLost(error: { code?: string } | undefined): boolean {
  return error?.code === 'notFound' || error?.code === 'forbidden';
}
