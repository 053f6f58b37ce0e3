import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getErrorCode } from './api/api-error';
import { REFETCH } from './api/base-api';
import { conditionalApi, type Versioned } from './api/conditional-api';
import type { ResortMap } from './api/generated';
import type { AppThunk } from './types';

interface MapState {
  content: ResortMap | null;
  etag: string | null;
  /** The error code of the latest refresh; null while one runs and after a success. */
  errorCode: string | null;
}

const initialState: MapState = { content: null, etag: null, errorCode: null };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    mapRequested(state) {
      state.errorCode = null;
    },
    mapReceived(state, { payload }: PayloadAction<Versioned<ResortMap>>) {
      state.content = payload.content;
      state.etag = payload.etag;
    },
    mapFailed(state, action: PayloadAction<string>) {
      state.errorCode = action.payload;
    },
  },
  selectors: {
    selectResortMap: (state) => state.content,
    selectMapErrorCode: (state) => state.errorCode,
  },
});

export const { mapFailed, mapReceived, mapRequested } = mapSlice.actions;
export const { selectMapErrorCode, selectResortMap } = mapSlice.selectors;

export function refreshMap(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { etag } = getState().map;
    dispatch(mapRequested());
    const { data, error } = await dispatch(
      conditionalApi.endpoints.getChangedMap.initiate({ etag }, REFETCH),
    );
    if (error) dispatch(mapFailed(getErrorCode(error)));
    else if (data) dispatch(mapReceived(data));
  };
}
