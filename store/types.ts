import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { AppServices } from '@/services/app-services';

import type { createStore } from './create-store';
import type { createRootReducer } from './root-reducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
