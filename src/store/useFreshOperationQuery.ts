import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorDetails, type ErrorDetails } from '../domain/errors';
import type { OperationInput, OperationName, OperationOutput } from '../domain/operations';
import type { Loadable } from '../types/Loadable';
import { useAppDispatch, useIsOnline } from './hooks';
import { getRecentResult, setCachedResult } from './operationCache';
import { useCallOperation } from './useCallOperation';

/** Less than it takes to fill in a form, during which others can change the same data anyway. */
export const MAX_RESULT_AGE_MS = 10_000;

/**
 * For a form's initial values. It waits for the server unless the result has just arrived, because
 * saving an old one would undo newer changes. It keeps its result, so a refetch cannot close the form.
 */
export function useFreshOperationQuery<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
): Loadable<OperationOutput<Name>> {
  const callOperation = useCallOperation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [data, setData] = useState(() =>
    dispatch(getRecentResult(operation, input, MAX_RESULT_AGE_MS)),
  );
  const [error, setError] = useState<ErrorDetails>();

  async function fetchResult(): Promise<void> {
    if (data !== undefined) {
      return;
    }
    setError(undefined);
    try {
      const result = await callOperation(operation, input);
      setData(result);
      await dispatch(setCachedResult(operation, input, result));
    } catch (failure) {
      setError(getErrorDetails(failure));
    }
  }
  const startFetching = useEffectEvent(fetchResult);
  useEffect(() => {
    void startFetching();
  }, [isOnline]);

  return { data, error, refetch: fetchResult };
}
