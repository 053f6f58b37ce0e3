import { getExpectedWait } from '@/domain/forecast';
import { WAIT_INTERVAL_MINUTES, type TimeWindow } from '@/domain/planner';
import { MINUTE_MS } from '@/domain/resort-time';
import type { Poi, PoiLive } from '@/store/api/generated';

import { getPoiWindow, isInWindow } from './opening-hours';
import type { PlanningContext } from './planning-context';
import { getMinuteOnDate, getServiceDate, parseServiceTime } from './service-day';

/** A reading's difference from the forecast fades out linearly over this time. */
const LIVE_WAIT_FADE_MINUTES = 90;
/** The server rebuilds its live data every minute, so a reply may predate an opening by this much. */
const MAX_REPLY_AGE_MS = 2 * MINUTE_MS;

/** The live entry of `poi`, unless it was last confirmed on another day. */
function getCurrentLive(poi: Poi, { date, live }: PlanningContext): PoiLive | undefined {
  const entry = live?.byPoiId[poi.id];
  if (!entry) return undefined;
  const confirmedAt = Math.max(Date.parse(entry.updatedAt), live.receivedAt ?? 0);
  return getServiceDate(confirmedAt) === date ? entry : undefined;
}

/** When `poi` can be visited. A closure has no known end, so it lasts until a reading ends it. */
export function getAvailableWindow(poi: Poi, context: PlanningContext): TimeWindow | null {
  const window = getPoiWindow(poi, context.parks, context.date);
  const live = getCurrentLive(poi, context);
  if (!window || !live || live.status === 'open') return window;
  // Everything reads "closed" outside its hours, which says nothing about the hours themselves.
  const repliedAt = (context.live?.receivedAt ?? 0) - MAX_REPLY_AGE_MS;
  const confirmedAt = Math.max(Date.parse(live.updatedAt), repliedAt);
  const isWithinHours = isInWindow(window, getMinuteOnDate(context.date, confirmedAt));
  return live.status === 'closed' && !isWithinHours ? window : null;
}

/** Today's come from the live data, which omits cancelled performances. */
export function listPerformanceMinutes(show: Poi, context: PlanningContext): number[] {
  const window = getAvailableWindow(show, context);
  const times = getCurrentLive(show, context)?.nextShowTimes ?? show.showTimes;
  return window ? times.map(parseServiceTime).filter((minute) => isInWindow(window, minute)) : [];
}

/** The waits of `ride` in the solver's format: the forecast, corrected by the latest reading. */
export function listExpectedWaits(
  ride: Poi,
  range: TimeWindow,
  context: PlanningContext,
): number[] {
  const forecast = context.findForecast(ride.id);
  const getForecast = (minute: number): number =>
    forecast ? getExpectedWait(forecast, minute) : (ride.typicalWaitMinutes ?? 0);
  const live = getCurrentLive(ride, context);
  const readingMinute = live ? getMinuteOnDate(context.date, Date.parse(live.updatedAt)) : 0;
  const residual =
    typeof live?.waitMinutes === 'number' ? live.waitMinutes - getForecast(readingMinute) : 0;

  const waits: number[] = [];
  for (let minute = range.startMinute; minute <= range.endMinute; minute += WAIT_INTERVAL_MINUTES) {
    const liveShare = Math.max(0, 1 - Math.abs(minute - readingMinute) / LIVE_WAIT_FADE_MINUTES);
    waits.push(Math.max(0, Math.round(getForecast(minute) + liveShare * residual)));
  }
  return waits;
}
