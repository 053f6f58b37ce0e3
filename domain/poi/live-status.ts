import { MINUTE_MS } from '@/domain/resort-time';
import type { Poi, PoiLive } from '@/store/api/generated';

const STALE_AFTER_MS = 10 * MINUTE_MS;
const MAX_SHORT_WAIT_MINUTES = 20;
const MAX_MEDIUM_WAIT_MINUTES = 45;

export type WaitLevel = 'short' | 'medium' | 'long';

/** What a visitor is shown. Flat, so that a shallow comparison detects a visible change. */
export interface LiveStatus {
  status: PoiLive['status'];
  waitMinutes: number | null;
  nextShowTime: string | null;
  isStale: boolean;
  /** Age of a stale feed reading; null otherwise. */
  ageMinutes: number | null;
}

export function getWaitLevel(waitMinutes: number): WaitLevel {
  if (waitMinutes <= MAX_SHORT_WAIT_MINUTES) return 'short';
  return waitMinutes <= MAX_MEDIUM_WAIT_MINUTES ? 'medium' : 'long';
}

export function getVisibleWaitMinutes(live: PoiLive | undefined): number | null {
  return live?.status === 'open' ? (live.waitMinutes ?? null) : null;
}

export function getLiveStatus(
  poi: Pick<Poi, 'hasFeed'>,
  live: PoiLive,
  now: number,
  isOffline: boolean,
): LiveStatus {
  const ageMs = Math.max(0, now - Date.parse(live.updatedAt));
  // "Closed" follows from the opening hours, when no readings are expected.
  const isFeedReading = poi.hasFeed && live.status !== 'closed';
  const isStale = isOffline || (isFeedReading && ageMs > STALE_AFTER_MS);
  const isSuspended = live.status === 'temp_closed' || live.status === 'weather_closed';

  return {
    status: live.status,
    waitMinutes: getVisibleWaitMinutes(live),
    nextShowTime: isSuspended ? null : (live.nextShowTimes[0] ?? null),
    isStale,
    ageMinutes: isStale && isFeedReading ? Math.floor(ageMs / MINUTE_MS) : null,
  };
}
