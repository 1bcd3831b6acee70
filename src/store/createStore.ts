import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Api } from '../api/Api';
import { comparisonSlice } from './comparisonSlice';
import { editQueueSlice } from './editQueueSlice';
import { operationsApi } from './operationsApi';
import { projectsSlice } from './projectsSlice';
import { sessionSlice } from './sessionSlice';

const reducer = combineSlices(
  sessionSlice,
  projectsSlice,
  editQueueSlice,
  comparisonSlice,
  operationsApi,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Api, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** A store lasts for one signed-in account, so no state can pass to the next one. */
export function createStore(api: Api): AppStore {
  return configureStore({
    reducer,
    // The two development checks walk the whole state, which holds up to 10,000 guests, on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: api },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(operationsApi.middleware),
  });
}
