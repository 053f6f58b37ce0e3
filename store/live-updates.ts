import { openLiveStream } from '@/services/live-stream';

import { getErrorCode } from './api/api-error';
import { REFETCH } from './api/base-api';
import { api } from './api/generated';
import { refreshCatalogue, refreshChangedCatalogue } from './catalogue-slice';
import { liveDataChanged, liveDataFailed, liveDataReceived, selectLiveByPoiId } from './live-slice';
import type { AppThunk } from './types';

const POLL_INTERVAL_MS = 60_000;

export function refreshLiveData(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entriesAtStart = selectLiveByPoiId(getState());
    const { data, error } = await dispatch(api.endpoints.listPoiLive.initiate(undefined, REFETCH));
    if (error || !data) {
      dispatch(liveDataFailed(getErrorCode(error)));
      return;
    }
    // An entry that the stream changed during the request is newer than a slow reply.
    const currentEntries = selectLiveByPoiId(getState());
    const entries = data.map((entry) => {
      const currentEntry = currentEntries[entry.poiId];
      return currentEntry && currentEntry !== entriesAtStart[entry.poiId] ? currentEntry : entry;
    });
    dispatch(liveDataReceived({ entries, receivedAt: Date.now() }));
  };
}

/** Polls and streams live data until the returned function is called. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, _getState, { apiUrl }) => {
    const pollLiveData = () => void dispatch(refreshLiveData());
    pollLiveData();
    const pollTimer = setInterval(pollLiveData, POLL_INTERVAL_MS);
    const closeStream = openLiveStream(apiUrl, {
      // The first message repeats all live data, but a missed catalogue change is not announced.
      onOpen: () => void dispatch(refreshCatalogue()),
      onMessage: (message) => {
        if (message.type === 'live') dispatch(liveDataChanged(message.changes));
        if (message.type === 'catalogue') void dispatch(refreshChangedCatalogue());
      },
    });
    return () => {
      clearInterval(pollTimer);
      closeStream();
    };
  };
}
