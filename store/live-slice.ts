import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { replaceUnknownStatus } from '@/domain/poi/unknown-values';

import type { PoiLive } from './api/generated';
import { selectClockOffsetMs } from './clock-slice';
import type { RootState } from './types';

interface LiveState {
  byPoiId: Record<string, PoiLive>;
  /** The phone's time at the latest complete refresh; the clock offset may be known only later. */
  receivedAt: number | null;
  /** The error code of the latest refresh; null after a success. */
  errorCode: string | null;
  /** Number of focused screens that show live data. */
  subscriberCount: number;
}

const initialState: LiveState = {
  byPoiId: {},
  receivedAt: null,
  errorCode: null,
  subscriberCount: 0,
};

function indexByPoiId(entries: PoiLive[]): Record<string, PoiLive> {
  return Object.fromEntries(entries.map((entry) => [entry.poiId, replaceUnknownStatus(entry)]));
}

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    liveDataReceived(state, action: PayloadAction<{ entries: PoiLive[]; receivedAt: number }>) {
      const byPoiId = indexByPoiId(action.payload.entries);
      state.byPoiId = copyWithStructuralSharing(original(state)?.byPoiId, byPoiId);
      state.receivedAt = action.payload.receivedAt;
      state.errorCode = null;
    },
    liveDataChanged(state, action: PayloadAction<PoiLive[]>) {
      Object.assign(state.byPoiId, indexByPoiId(action.payload));
    },
    liveDataFailed(state, action: PayloadAction<string>) {
      state.errorCode = action.payload;
    },
    liveSubscriberAdded(state) {
      state.subscriberCount += 1;
    },
    liveSubscriberRemoved(state) {
      state.subscriberCount -= 1;
    },
  },
  selectors: {
    selectLiveByPoiId: (state) => state.byPoiId,
    selectPoiLive: (state, poiId: string) => state.byPoiId[poiId],
    selectLiveErrorCode: (state) => state.errorCode,
  },
});

export const {
  liveDataChanged,
  liveDataFailed,
  liveDataReceived,
  liveSubscriberAdded,
  liveSubscriberRemoved,
} = liveSlice.actions;
export const { selectLiveByPoiId, selectLiveErrorCode, selectPoiLive } = liveSlice.selectors;

/** The server's time at the latest complete refresh. */
export function selectLiveReceivedAt(state: RootState): number | null {
  const { receivedAt } = state.live;
  return receivedAt === null ? null : receivedAt + selectClockOffsetMs(state);
}
