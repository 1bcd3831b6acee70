import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Api } from '../api/Api';
import type { OperationInput, OperationName, OperationOutput } from '../domain/operations';
import type { RootState } from './createStore';
import { operationsApi, toTags, type Page } from './operationsApi';

type CacheThunk<Result = void> = ThunkAction<Result, RootState, Api, UnknownAction>;
type Item = { id: string };

/** Lets a screen open with a result that a list already holds. The screen still refetches it. */
export function setCachedResult<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
  value: OperationOutput<Name>,
): CacheThunk<Promise<unknown>> {
  return operationsApi.util.upsertQueryData<'result'>('result', { operation, input }, value);
}

/** The cached result if it is at most `maxAgeMs` old and none of the user's changes can have outdated it. */
export function getRecentResult<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
  maxAgeMs: number,
): CacheThunk<OperationOutput<Name> | undefined> {
  return (dispatch, getState) => {
    const result = operationsApi.endpoints.result.select({ operation, input })(getState());
    // RTK Query holds invalidations back while any query is running.
    const isCacheSettled = dispatch(operationsApi.util.getRunningQueriesThunk()).length === 0;
    const isRecent = result.isSuccess && Date.now() - result.fulfilledTimeStamp <= maxAgeMs;
    return isCacheSettled && isRecent ? (result.data as OperationOutput<Name>) : undefined;
  };
}

/** Assigns `changes` to the item with the same id in every cached result of `operations`. */
export function updateCachedItem(operations: OperationName[], changes: Item): CacheThunk {
  const { selectInvalidatedBy, updateQueryData } = operationsApi.util;

  function updateItem(item: unknown): void {
    if ((item as Item).id === changes.id) {
      Object.assign(item as Item, changes);
    }
  }

  function updatePages({ pages }: { pages: Page<unknown>[] }): void {
    pages.forEach(page => page.items.forEach(updateItem));
  }

  return (dispatch, getState) => {
    for (const { endpointName, originalArgs } of selectInvalidatedBy(
      getState(),
      toTags(operations),
    )) {
      dispatch(
        endpointName === 'pages'
          ? updateQueryData('pages', originalArgs, updatePages)
          : updateQueryData('result', originalArgs, updateItem),
      );
    }
  };
}
