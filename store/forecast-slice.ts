import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { REFETCH } from './api/base-api';
import { api, type AttractionForecast, type WaitForecast } from './api/generated';
import type { AppThunk } from './types';

/** Every park of the resort for a week. */
export const MAX_STORED_FORECASTS = 21;

interface ForecastState {
  /** The most recently changed first. */
  forecasts: WaitForecast[];
}

type State = { forecast: ForecastState };

const initialState: ForecastState = { forecasts: [] };

function findForecast(forecasts: WaitForecast[], parkId: string, date: string) {
  return forecasts.find((forecast) => forecast.parkId === parkId && forecast.date === date);
}

export const forecastSlice = createSlice({
  name: 'forecast',
  initialState,
  reducers: {
    forecastReceived(state, { payload }: PayloadAction<WaitForecast>) {
      const stored = original(state)?.forecasts ?? [];
      const previous = findForecast(stored, payload.parkId, payload.date);
      // An unchanged forecast keeps its identity, so it causes no render, replan or write.
      const received = copyWithStructuralSharing(previous, payload);
      if (received === previous) return;
      const others = stored.filter((forecast) => forecast !== previous);
      state.forecasts = [received, ...others].slice(0, MAX_STORED_FORECASTS);
    },
  },
});

const { forecastReceived } = forecastSlice.actions;

/** Resolves to false on failure, which leaves the stored forecast as it is. */
export function refreshForecast(parkId: string, date: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      api.endpoints.getWaitForecast.initiate({ parkId, date }, REFETCH),
    );
    if (error || !data) return false;
    dispatch(forecastReceived(data));
    return true;
  };
}

export function selectForecasts(state: State): WaitForecast[] {
  return state.forecast.forecasts;
}

export function selectForecast(
  state: State,
  parkId: string,
  date: string,
): WaitForecast | undefined {
  return findForecast(selectForecasts(state), parkId, date);
}

export function findAttractionForecast(
  forecasts: readonly WaitForecast[],
  poiId: string,
  date: string,
): AttractionForecast | undefined {
  return forecasts
    .filter((forecast) => forecast.date === date)
    .flatMap((forecast) => forecast.attractions)
    .find((attraction) => attraction.poiId === poiId);
}
