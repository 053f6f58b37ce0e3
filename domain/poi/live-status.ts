import { getResortMinute, MINUTE_MS, MINUTES_PER_DAY, parseTime } from '@/domain/resort-time';
import type { Park, Poi, PoiLive } from '@/store/api/generated';

import { getUpcomingOpenTime } from './park-hours';

const STALE_AFTER_MS = 10 * MINUTE_MS;
const MAX_SHORT_WAIT_MINUTES = 20;
const MAX_MEDIUM_WAIT_MINUTES = 45;

export type WaitLevel = 'short' | 'medium' | 'long';

/** What a visitor is shown. Flat, so that a shallow comparison detects a visible change. */
export interface LiveStatus {
  status: PoiLive['status'];
  waitMinutes: number | null;
  nextShowTime: string | null;
  /** Set while a closed POI has yet to open today. */
  openTime: string | null;
  isStale: boolean;
  /** Age of a feed reading older than 10 minutes; null otherwise. */
  ageMinutes: number | null;
}

export function getWaitLevel(waitMinutes: number): WaitLevel {
  if (waitMinutes <= MAX_SHORT_WAIT_MINUTES) return 'short';
  return waitMinutes <= MAX_MEDIUM_WAIT_MINUTES ? 'medium' : 'long';
}

export function getVisibleWaitMinutes(live: PoiLive | undefined): number | null {
  return live?.status === 'open' ? (live.waitMinutes ?? null) : null;
}

/** Offline, this leaves out the performances that have passed since `live` was confirmed. */
export function listUpcomingShowTimes(live: PoiLive, now: number, isOffline: boolean): string[] {
  if (!isOffline) return live.nextShowTimes;
  const confirmedAt = Date.parse(live.updatedAt);
  const confirmedMinute = getResortMinute(confirmedAt);
  const ageMinutes = Math.floor((now - confirmedAt) / MINUTE_MS);
  return live.nextShowTimes.filter(
    (time) => (parseTime(time) - confirmedMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY >= ageMinutes,
  );
}

export function getLiveStatus(
  poi: Pick<Poi, 'hasFeed' | 'openTime' | 'closeTime'>,
  park: Pick<Park, 'hours'> | undefined,
  live: PoiLive,
  now: number,
  isOffline: boolean,
): LiveStatus {
  const ageMs = Math.max(0, now - Date.parse(live.updatedAt));
  // "Closed" follows from the opening hours, when no readings are expected.
  const isFeedReading = poi.hasFeed && live.status !== 'closed';
  const isOldReading = isFeedReading && ageMs > STALE_AFTER_MS;
  const showTime = listUpcomingShowTimes(live, now, isOffline)[0];
  const isSuspended = live.status === 'temp_closed' || live.status === 'weather_closed';

  return {
    status: live.status,
    waitMinutes: getVisibleWaitMinutes(live),
    nextShowTime: isSuspended ? null : (showTime ?? null),
    openTime: live.status === 'closed' ? getUpcomingOpenTime(poi, park, now) : null,
    isStale: isOffline || isOldReading,
    ageMinutes: isOldReading ? Math.floor(ageMs / MINUTE_MS) : null,
  };
}
