import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationAccess, UserPosition } from '@/domain/map/location';

import type { AppThunk } from './types';

/** A position survives a change of screen, but not a long pause in tracking. */
const POSITION_MAX_AGE_MS = 2 * 60_000;

interface LocationState {
  access: LocationAccess | null;
  position: UserPosition | null;
  watcherCount: number;
  /** Device time at which tracking last stopped. */
  stoppedAt: number;
}

const initialState: LocationState = { access: null, position: null, watcherCount: 0, stoppedAt: 0 };

/** Never persisted: the position exists in memory only. */
export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationAccessChanged(state, action: PayloadAction<LocationAccess>) {
      state.access = action.payload;
      if (action.payload !== 'precise') state.position = null;
    },
    trackingStarted(state, action: PayloadAction<number>) {
      const pauseMs = state.watcherCount === 0 ? action.payload - state.stoppedAt : 0;
      if (pauseMs > POSITION_MAX_AGE_MS) state.position = null;
      state.watcherCount += 1;
    },
    trackingStopped(state, action: PayloadAction<number>) {
      state.watcherCount -= 1;
      state.stoppedAt = action.payload;
    },
    positionReceived(state, action: PayloadAction<UserPosition>) {
      state.position = action.payload;
    },
  },
  selectors: {
    selectLocationAccess: (state) => state.access,
    selectUserPosition: (state) => state.position,
  },
});

export const { locationAccessChanged, positionReceived, trackingStarted, trackingStopped } =
  locationSlice.actions;
export const { selectLocationAccess, selectUserPosition } = locationSlice.selectors;

export function refreshLocationAccess(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { location }) => {
    dispatch(locationAccessChanged(await location.getAccess()));
  };
}

export function requestLocationAccess(): AppThunk<Promise<LocationAccess>> {
  return async (dispatch, _getState, { location }) => {
    const access = await location.requestAccess();
    dispatch(locationAccessChanged(access));
    return access;
  };
}

/** Stores each new position; returns the function that stops tracking. */
export function startTracking(): AppThunk<() => void> {
  return (dispatch, _getState, { location }) => {
    dispatch(trackingStarted(Date.now()));
    const pendingStop = location
      .watchPosition((position) => dispatch(positionReceived(position)))
      // The watch is rejected when the access was withdrawn since it was last read.
      .catch(() => void dispatch(refreshLocationAccess()));
    return () => {
      dispatch(trackingStopped(Date.now()));
      void pendingStop.then((stop) => stop?.());
    };
  };
}
