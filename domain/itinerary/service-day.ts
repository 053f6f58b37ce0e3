import {
  addDaysToDate,
  countDaysBetween,
  getResortDate,
  getResortMinute,
  MINUTES_PER_DAY,
  parseTime,
} from '@/domain/resort-time';

/** A service day runs from 05:00 to 05:00, as on the server. */
const SERVICE_DAY_START_MINUTE = 5 * 60;

export function getServiceDate(timestamp: number): string {
  const date = getResortDate(timestamp);
  return getResortMinute(timestamp) < SERVICE_DAY_START_MINUTE ? addDaysToDate(date, -1) : date;
}

/** Minutes from midnight of `date`: negative before that date, 1440 and above after it. */
export function getMinuteOnDate(date: string, timestamp: number): number {
  const dayCount = countDaysBetween(date, getResortDate(timestamp));
  return dayCount * MINUTES_PER_DAY + getResortMinute(timestamp);
}

/** Moves a wall-clock minute of the small hours to the end of the service day. */
export function toServiceMinute(minute: number): number {
  return minute < SERVICE_DAY_START_MINUTE ? minute + MINUTES_PER_DAY : minute;
}

export function parseServiceTime(time: string): number {
  return toServiceMinute(parseTime(time));
}
