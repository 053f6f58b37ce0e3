import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { getErrorCode } from './api/api-error';
import { REFETCH } from './api/base-api';
import { api, type ResortMap } from './api/generated';
import type { AppThunk } from './types';

interface MapState {
  content: ResortMap | null;
  /** The error code of the latest refresh; null while one runs and after a success. */
  errorCode: string | null;
}

const initialState: MapState = { content: null, errorCode: null };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    mapRequested(state) {
      state.errorCode = null;
    },
    mapReceived(state, action: PayloadAction<ResortMap>) {
      // An unchanged map keeps its identity, so it is neither drawn nor stored again.
      state.content = copyWithStructuralSharing(original(state)?.content, action.payload);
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
  return async (dispatch) => {
    dispatch(mapRequested());
    const { data, error } = await dispatch(api.endpoints.getMap.initiate(undefined, REFETCH));
    if (error) dispatch(mapFailed(getErrorCode(error)));
    else if (data) dispatch(mapReceived(data));
  };
}
