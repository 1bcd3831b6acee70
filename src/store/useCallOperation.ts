import { useCallback } from 'react';
import type { Api } from '../api/Api';
import { useServices } from '../context/ServicesContext';
import { AppError } from '../domain/errors';
import { getOperationDefinition } from '../domain/operations';
import type { AppStore } from './createStore';
import { useAppStore } from './hooks';
import { operationsApi, toTags } from './operationsApi';

export function assertOnline(store: AppStore): void {
  if (!store.getState().session.isOnline) {
    throw new AppError('offline');
  }
}

/** Returns a function that calls an operation, then refetches the results that it `invalidates`. */
export function useCallOperation(): Api['callOperation'] {
  const { api } = useServices();
  const store = useAppStore();

  return useCallback(
    async (operation, input) => {
      assertOnline(store);
      try {
        return await api.callOperation(operation, input);
      } finally {
        // Also after a failure: the response may have been lost, or the screen may be outdated.
        store.dispatch(
          operationsApi.util.invalidateTags(
            toTags(getOperationDefinition(operation).invalidates ?? []),
          ),
        );
      }
    },
    [api, store],
  );
}
