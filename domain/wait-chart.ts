import type { AttractionForecast, Park } from '@/store/api/generated';

import { FORECAST_INTERVAL_MINUTES, getExpectedWait } from './forecast';
import { getParkSchedule } from './poi/park-hours';
import { getResortDate } from './resort-time';

/** Waits that differ by less are not worth planning around. */
const MIN_NOTABLE_SPREAD_MINUTES = 5;
/** An hour is among the best if its wait is in this lowest fraction of the spread. */
const BEST_SPREAD_FRACTION = 0.25;

export interface HourlyWait {
  startMinute: number;
  endMinute: number;
  waitMinutes: number;
  phase: 'past' | 'current' | 'upcoming';
}

export interface BestTime {
  /** `any`: the wait hardly changes. `before` and `after` reach the opening and the closing. */
  kind: 'any' | 'now' | 'before' | 'after' | 'between';
  startMinute: number;
  endMinute: number;
  shortestWaitMinutes: number;
  busiestHour: HourlyWait;
}

/** Returns the park's current service day, or its next one once it has closed. */
export function getChartDate(park: Pick<Park, 'hours'>, now: number): string | undefined {
  const { phase, hours } = getParkSchedule(park, now);
  if (phase === 'open' || phase === 'before_opening') return hours.date;
  const today = getResortDate(now);
  return park.hours.find(({ date }) => date > today)?.date;
}

/** Averages each clock hour. The current one shows the wait of `nowMinute` instead. */
export function listHourlyWaits(forecast: AttractionForecast, nowMinute: number): HourlyWait[] {
  const getIndex = (minute: number) => (minute - forecast.startMinute) / FORECAST_INTERVAL_MINUTES;
  const closeMinute =
    forecast.startMinute + forecast.waitMinutes.length * FORECAST_INTERVAL_MINUTES;
  const hours: HourlyWait[] = [];
  let startMinute = forecast.startMinute;
  while (startMinute < closeMinute) {
    const endMinute = Math.min(closeMinute, (Math.floor(startMinute / 60) + 1) * 60);
    const phase = getPhase(startMinute, endMinute, nowMinute);
    const waits = forecast.waitMinutes.slice(getIndex(startMinute), getIndex(endMinute));
    const meanWait = Math.round(waits.reduce((sum, wait) => sum + wait) / waits.length);
    const waitMinutes = phase === 'current' ? getExpectedWait(forecast, nowMinute) : meanWait;
    hours.push({ startMinute, endMinute, waitMinutes, phase });
    startMinute = endMinute;
  }
  return hours;
}

function getPhase(startMinute: number, endMinute: number, nowMinute: number): HourlyWait['phase'] {
  if (nowMinute >= endMinute) return 'past';
  return nowMinute >= startMinute ? 'current' : 'upcoming';
}

/** Returns the run of short waits around the shortest one still to come; null if no hour is left. */
export function findBestTime(hours: readonly HourlyWait[], isOpenNow: boolean): BestTime | null {
  const remaining = hours.filter(
    ({ phase }) => phase === 'upcoming' || (phase === 'current' && isOpenNow),
  );
  if (remaining.length === 0) return null;

  const quietestHour = remaining.reduce((a, b) => (b.waitMinutes < a.waitMinutes ? b : a));
  const busiestHour = remaining.reduce((a, b) => (b.waitMinutes > a.waitMinutes ? b : a));
  const shortestWaitMinutes = quietestHour.waitMinutes;
  const spread = busiestHour.waitMinutes - shortestWaitMinutes;
  const maxShortWait = shortestWaitMinutes + spread * BEST_SPREAD_FRACTION;

  const longHours = remaining.filter(({ waitMinutes }) => waitMinutes > maxShortWait);
  const previousLong = longHours
    .filter((hour) => hour.startMinute < quietestHour.startMinute)
    .pop();
  const nextLong = longHours.find((hour) => hour.startMinute > quietestHour.startMinute);
  const firstHour = remaining[0] ?? quietestHour;
  const lastHour = remaining.at(-1) ?? quietestHour;

  function getKind(): BestTime['kind'] {
    if (spread < MIN_NOTABLE_SPREAD_MINUTES) return 'any';
    if (!previousLong && firstHour.phase === 'current') return 'now';
    if (!previousLong && firstHour === hours[0]) return 'before';
    return nextLong ? 'between' : 'after';
  }

  return {
    kind: getKind(),
    startMinute: previousLong?.endMinute ?? firstHour.startMinute,
    endMinute: nextLong?.startMinute ?? lastHour.endMinute,
    shortestWaitMinutes,
    busiestHour,
  };
}

export function isInBestTime(hour: HourlyWait, bestTime: BestTime | null): boolean {
  if (!bestTime || bestTime.kind === 'any') return false;
  return hour.startMinute >= bestTime.startMinute && hour.endMinute <= bestTime.endMinute;
}
