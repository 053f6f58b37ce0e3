import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isNetworkConnected: true, isServerReachable: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      // A new connection is assumed to reach the server until a request fails on it.
      if (action.payload && !state.isNetworkConnected) state.isServerReachable = true;
      state.isNetworkConnected = action.payload;
    },
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsNetworkConnected: (state) => state.isNetworkConnected,
    selectIsOffline: (state) => !state.isNetworkConnected || !state.isServerReachable,
  },
});

export const { networkChanged, serverReachabilityChanged } = connectivitySlice.actions;
export const { selectIsNetworkConnected, selectIsOffline } = connectivitySlice.selectors;
