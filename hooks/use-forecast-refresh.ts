import { useCallback, useEffect, useState } from 'react';

import { MINUTE_MS } from '@/domain/resort-time';
import { selectParks } from '@/store/catalogue-slice';
import { selectToday } from '@/store/clock-slice';
import { selectIsOffline } from '@/store/connectivity-slice';
import { refreshForecast } from '@/store/forecast-slice';

import { useIsForeground } from './use-is-foreground';
import { useAppDispatch, useAppSelector } from './use-store';

export const FORECAST_REFRESH_MS = 5 * MINUTE_MS;

interface ForecastRefresh {
  hasFailed: boolean;
  refresh: () => Promise<void>;
}

/**
 * Fetches the forecasts of `parkIds` for `date` on mount, on foreground and when connectivity
 * changes. Today's follow the day's readings, so they are also fetched periodically.
 */
export function useForecastRefresh(parkIds: readonly string[], date: string): ForecastRefresh {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const isOffline = useAppSelector(selectIsOffline);
  const hasDayStarted = useAppSelector((state) => date <= selectToday(state));
  const [hasFailed, setHasFailed] = useState(false);
  // A string, so that callers need not memoise `parkIds`.
  const joinedParkIds = parkIds.join(',');

  const refresh = useCallback(() => {
    const ids = joinedParkIds.split(',').filter(Boolean);
    const requests = ids.map((id) => dispatch(refreshForecast(id, date)));
    return Promise.all(requests).then((results) => setHasFailed(results.includes(false)));
  }, [date, dispatch, joinedParkIds]);

  useEffect(() => {
    if (!isForeground || isOffline) return;
    void refresh();
    if (!hasDayStarted) return;
    const timer = setInterval(() => void refresh(), FORECAST_REFRESH_MS);
    return () => clearInterval(timer);
  }, [hasDayStarted, isForeground, isOffline, refresh]);

  return { hasFailed, refresh };
}

/** Keeps every park's forecast for today stored, so that a plan can be made offline. */
export function useForecastPrefetch(): void {
  const parkIds = useAppSelector(selectParks).map(({ id }) => id);
  useForecastRefresh(parkIds, useAppSelector(selectToday));
}
