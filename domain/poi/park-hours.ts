import {
  addDaysToDate,
  formatMinute,
  getResortDate,
  getResortTime,
  getResortTimestamp,
  MINUTES_PER_DAY,
  parseTime,
} from '@/domain/resort-time';
import type { Park, ParkHours, Poi } from '@/store/api/generated';

type OpeningHours = Pick<ParkHours, 'openTime' | 'closeTime'>;

export type ParkSchedule =
  | { phase: 'open' | 'before_opening' | 'after_closing'; hours: ParkHours }
  | { phase: 'closed_all_day'; hours: null };

function endsAfterMidnight(hours: OpeningHours): boolean {
  return hours.closeTime <= hours.openTime;
}

function getCloseMinute(hours: OpeningHours): number {
  return parseTime(hours.closeTime) + (endsAfterMidnight(hours) ? MINUTES_PER_DAY : 0);
}

/** Returns the service day in effect at `now`, which after midnight can be the previous date's. */
export function getParkSchedule(park: Pick<Park, 'hours'>, now: number): ParkSchedule {
  const today = getResortDate(now);
  const yesterday = addDaysToDate(today, -1);
  const time = getResortTime(now);

  const previousHours = park.hours.find(({ date }) => date === yesterday);
  if (previousHours && endsAfterMidnight(previousHours) && time < previousHours.closeTime) {
    return { phase: 'open', hours: previousHours };
  }

  const hours = park.hours.find(({ date }) => date === today);
  if (!hours) return { phase: 'closed_all_day', hours: null };
  if (time < hours.openTime) return { phase: 'before_opening', hours };
  return {
    phase: endsAfterMidnight(hours) || time < hours.closeTime ? 'open' : 'after_closing',
    hours,
  };
}

/** The time at which `poi` opens later today; null once it has passed, or without hours. */
export function getUpcomingOpenTime(
  poi: Pick<Poi, 'openTime' | 'closeTime'>,
  park: Pick<Park, 'hours'> | undefined,
  now: number,
): string | null {
  const hours = getPoiHours(poi, park, now);
  return hours && getResortTime(now) < hours.openTime ? hours.openTime : null;
}

/** True while `poi` is within today's hours and they began after `timestamp`. */
export function hasOpenedSince(
  poi: Pick<Poi, 'openTime' | 'closeTime'>,
  park: Pick<Park, 'hours'> | undefined,
  timestamp: number,
  now: number,
): boolean {
  const hours = getPoiHours(poi, park, now);
  if (!hours) return false;
  const today = getResortDate(now);
  const openedAt = getResortTimestamp(today, parseTime(hours.openTime));
  return (
    timestamp < openedAt &&
    openedAt <= now &&
    now < getResortTimestamp(today, getCloseMinute(hours))
  );
}

/** The hours of `poi` on the current service day; null when its park is closed or it has none. */
export function getPoiHours(
  poi: Pick<Poi, 'openTime' | 'closeTime'>,
  park: Pick<Park, 'hours'> | undefined,
  now: number,
): OpeningHours | null {
  const ownHours =
    poi.openTime && poi.closeTime ? { openTime: poi.openTime, closeTime: poi.closeTime } : null;
  if (!park) return ownHours;

  const parkHours = getParkSchedule(park, now).hours;
  if (!parkHours || !ownHours) return parkHours;

  const openMinute = Math.max(parseTime(parkHours.openTime), parseTime(ownHours.openTime));
  const closeMinute = Math.min(getCloseMinute(parkHours), getCloseMinute(ownHours));
  return openMinute < closeMinute
    ? { openTime: formatMinute(openMinute), closeTime: formatMinute(closeMinute) }
    : null;
}
