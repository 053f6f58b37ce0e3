import { configureStore } from '@reduxjs/toolkit';

import type { AppServices } from '@/services/app-services';

import { baseApi } from './api/base-api';
import { createRootReducer } from './root-reducer';

export function createStore(services: AppServices) {
  return configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole catalogue and map on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}
