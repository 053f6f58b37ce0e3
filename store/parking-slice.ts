import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinates } from '@/domain/map/geometry';

export interface ParkingSpot extends Coordinates {
  /** The car park that was chosen; null when the spot is the user's own position. */
  carParkId: string | null;
  note: string;
}

const initialState: { spot: ParkingSpot | null } = { spot: null };

export const parkingSlice = createSlice({
  name: 'parking',
  initialState,
  reducers: {
    parkingSpotSaved(state, action: PayloadAction<ParkingSpot>) {
      state.spot = action.payload;
    },
    parkingSpotRemoved(state) {
      state.spot = null;
    },
  },
  selectors: {
    selectParkingSpot: (state) => state.spot,
  },
});

export const { parkingSpotRemoved, parkingSpotSaved } = parkingSlice.actions;
export const { selectParkingSpot } = parkingSlice.selectors;
