import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Api } from '../api/Api';
import { getErrorDetails, type ErrorDetails } from '../domain/errors';
import type { OperationName } from '../domain/operations';

export type OperationRequest = { operation: OperationName; input: object };
export type Page<Item> = { items: Item[]; nextCursor: unknown };

const runOperation: BaseQueryFn<OperationRequest, unknown, ErrorDetails> = async (
  { operation, input },
  { extra },
) => {
  try {
    return { data: await (extra as Api).callOperation(operation, input as never) };
  } catch (error) {
    return { error: getErrorDetails(error) };
  }
};

type Tag = { type: 'operation'; id: string };

export function toTags(names: string[]): Tag[] {
  return names.map(id => ({ type: 'operation', id }));
}

/** A result is tagged with its operation's name, with that name's prefix, and with `*`. */
function getResultTags(_result: unknown, _error: unknown, { operation }: OperationRequest): Tag[] {
  return toTags([operation, ...operation.split('.', 1), '*']);
}

/** Caches the results of read operations. Screens use it through the typed hooks in this directory. */
export const operationsApi = createApi({
  reducerPath: 'operations',
  baseQuery: runOperation,
  tagTypes: ['operation'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: build => ({
    result: build.query<unknown, OperationRequest>({
      query: request => request,
      providesTags: getResultTags,
    }),
    pages: build.infiniteQuery<Page<unknown>, OperationRequest, unknown>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        ...queryArg,
        input: { ...queryArg.input, cursor: pageParam },
      }),
      providesTags: getResultTags,
    }),
  }),
});
