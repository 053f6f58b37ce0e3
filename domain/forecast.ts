import type { AttractionForecast } from '@/store/api/generated';

export const FORECAST_INTERVAL_MINUTES = 15;

/** Before opening the first value applies, and after closing the last. */
export function getExpectedWait(forecast: AttractionForecast, minute: number): number {
  const index = Math.floor((minute - forecast.startMinute) / FORECAST_INTERVAL_MINUTES);
  return forecast.waitMinutes[Math.max(0, Math.min(index, forecast.waitMinutes.length - 1))] ?? 0;
}

/** Forecasts are not precise to the minute, and the park's signs count in fives. */
const WAIT_STEP_MINUTES = 5;

export function roundExpectedWait(waitMinutes: number): number {
  return Math.round(waitMinutes / WAIT_STEP_MINUTES) * WAIT_STEP_MINUTES;
}
