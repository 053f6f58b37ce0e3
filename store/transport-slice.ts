import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type TransportOption, type TransportQuery } from './api/generated';

export interface TripOrigin {
  /** null is the phone's position. */
  name: string | null;
  lat: number;
  lng: number;
}

interface TransportState {
  origin: TripOrigin | null;
  partySize: number;
  hasCar: boolean;
  /** The latest options for `origin`, kept for the journey itself, when there may be no signal. */
  options: TransportOption[] | null;
}

const initialState: TransportState = { origin: null, partySize: 2, hasCar: true, options: null };

function isCurrentQuery(state: TransportState, query: TransportQuery): boolean {
  return (
    query.lat === state.origin?.lat &&
    query.lng === state.origin.lng &&
    query.partySize === state.partySize &&
    query.hasCar === state.hasCar
  );
}

/** Two decimals are about 1 km, which is all of the phone's position that the server gets. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

export const transportSlice = createSlice({
  name: 'transport',
  initialState,
  reducers: {
    originChosen(state, { payload: { name, lat, lng } }: PayloadAction<TripOrigin>) {
      const origin = { name, lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
      if (origin.lat !== state.origin?.lat || origin.lng !== state.origin.lng) state.options = null;
      state.origin = origin;
    },
    tripPartySizeChanged(state, action: PayloadAction<number>) {
      state.partySize = action.payload;
    },
    hasCarChanged(state, action: PayloadAction<boolean>) {
      state.hasCar = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.listTransportOptions.matchFulfilled, (state, action) => {
      if (isCurrentQuery(state, action.meta.arg.originalArgs.transportQuery)) {
        state.options = action.payload;
      }
    });
  },
  selectors: { selectTrip: (state) => state },
});

export const { hasCarChanged, originChosen, tripPartySizeChanged } = transportSlice.actions;
export const { selectTrip } = transportSlice.selectors;
