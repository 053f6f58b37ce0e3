import type { AttractionForecast } from '@/store/api/generated';

export const FORECAST_INTERVAL_MINUTES = 15;

/** Before opening the first value applies, and after closing the last. */
export function getExpectedWait(forecast: AttractionForecast, minute: number): number {
  const index = Math.floor((minute - forecast.startMinute) / FORECAST_INTERVAL_MINUTES);
  return forecast.waitMinutes[Math.max(0, Math.min(index, forecast.waitMinutes.length - 1))] ?? 0;
}
