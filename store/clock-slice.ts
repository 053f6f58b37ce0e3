import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getResortDate } from '@/domain/resort-time';

interface ClockState {
  /** Server time minus the phone's time. */
  offsetMs: number;
  /** The phone's time at the latest tick. */
  deviceTime: number;
}

/** A smaller difference is network latency, and storing it would write on every reply. */
const OFFSET_TOLERANCE_MS = 5_000;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): ClockState => ({ offsetMs: 0, deviceTime: Date.now() }),
  reducers: {
    clockTicked(state, action: PayloadAction<number>) {
      state.deviceTime = action.payload;
    },
    serverTimeReceived(state, action: PayloadAction<{ serverTime: number; deviceTime: number }>) {
      const offsetMs = action.payload.serverTime - action.payload.deviceTime;
      if (Math.abs(offsetMs - state.offsetMs) <= OFFSET_TOLERANCE_MS) return;
      state.offsetMs = offsetMs;
      state.deviceTime = action.payload.deviceTime;
    },
  },
  selectors: {
    selectClockOffsetMs: (state) => state.offsetMs,
    /** The server's time at the latest tick, in milliseconds since the epoch. */
    selectNow: (state) => state.deviceTime + state.offsetMs,
    selectToday: (state) => getResortDate(state.deviceTime + state.offsetMs),
  },
});

export const { clockTicked, serverTimeReceived } = clockSlice.actions;
export const { selectClockOffsetMs, selectNow, selectToday } = clockSlice.selectors;
