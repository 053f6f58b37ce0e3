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

/** Returns the earliest run of short waits still to come; null if no hour is left. */
export function findBestTime(hours: readonly HourlyWait[], isOpenNow: boolean): BestTime | null {
  const remaining = hours.filter(
    ({ phase }) => phase === 'upcoming' || (phase === 'current' && isOpenNow),
  );
  const shortestWait = getShortestWait(remaining);
  const spread = Math.max(...remaining.map((hour) => hour.waitMinutes)) - shortestWait;
  const run = findFirstRun(remaining, shortestWait + spread * BEST_SPREAD_FRACTION);
  const firstHour = run[0];
  const lastHour = run.at(-1);
  if (!firstHour || !lastHour) return null;

  function getKind(): BestTime['kind'] {
    if (spread < MIN_NOTABLE_SPREAD_MINUTES) return 'any';
    if (firstHour?.phase === 'current') return 'now';
    if (firstHour === hours[0]) return 'before';
    return lastHour === hours.at(-1) ? 'after' : 'between';
  }

  return {
    kind: getKind(),
    startMinute: firstHour.startMinute,
    endMinute: lastHour.endMinute,
    shortestWaitMinutes: getShortestWait(run),
    busiestHour: remaining.reduce((a, b) => (b.waitMinutes > a.waitMinutes ? b : a)),
  };
}

function getShortestWait(hours: readonly HourlyWait[]): number {
  return Math.min(...hours.map((hour) => hour.waitMinutes));
}

function findFirstRun(hours: readonly HourlyWait[], maxWaitMinutes: number): HourlyWait[] {
  const run: HourlyWait[] = [];
  for (const hour of hours) {
    if (hour.waitMinutes <= maxWaitMinutes) run.push(hour);
    else if (run.length > 0) break;
  }
  return run;
}

export function isInBestTime(hour: HourlyWait, bestTime: BestTime | null): boolean {
  if (!bestTime || bestTime.kind === 'any') return false;
  return hour.startMinute >= bestTime.startMinute && hour.endMinute <= bestTime.endMinute;
}
