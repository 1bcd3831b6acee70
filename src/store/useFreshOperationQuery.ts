import { useEffect, useEffectEvent, useState } from 'react';
import { getErrorDetails, type ErrorDetails } from '../domain/errors';
import type { OperationInput, OperationName, OperationOutput } from '../domain/operations';
import type { Loadable } from '../types/Loadable';
import { useIsOnline } from './hooks';
import { useCallOperation } from './useCallOperation';

/**
 * For a form's initial values. It bypasses the cache, because saving a cached result would undo
 * newer changes, and then keeps its result, so that a refetch cannot close the form.
 */
export function useFreshOperationQuery<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
): Loadable<OperationOutput<Name>> {
  const callOperation = useCallOperation();
  const isOnline = useIsOnline();
  const [data, setData] = useState<OperationOutput<Name>>();
  const [error, setError] = useState<ErrorDetails>();

  async function fetchResult(): Promise<void> {
    if (data !== undefined) {
      return;
    }
    setError(undefined);
    await callOperation(operation, input).then(setData, failure =>
      setError(getErrorDetails(failure)),
    );
  }
  const startFetching = useEffectEvent(fetchResult);
  useEffect(() => {
    void startFetching();
  }, [isOnline]);

  return { data, error, refetch: fetchResult };
}
