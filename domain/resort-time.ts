/**
 * Dates and times at the resort, whatever the phone's time zone. A timestamp is milliseconds
 * since the epoch, a date is `YYYY-MM-DD`, a time is `HH:MM`, and a minute counts from midnight.
 */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

// Only the hour is read from Intl: Hermes lacks the offset formats that time zone libraries need.
const resortHourFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Madrid',
  hour: '2-digit',
  hour12: false,
});
const offsetMsByEpochHour = new Map<number, number>();

function getOffsetMs(timestamp: number): number {
  const epochHour = Math.floor(timestamp / HOUR_MS);
  let offsetMs = offsetMsByEpochHour.get(epochHour);
  if (offsetMs === undefined) {
    const resortHour = parseInt(resortHourFormat.format(timestamp), 10);
    offsetMs = ((resortHour - (epochHour % 24) + 24) % 24) * HOUR_MS;
    offsetMsByEpochHour.set(epochHour, offsetMs);
  }
  return offsetMs;
}

export function getResortDate(timestamp: number): string {
  return new Date(timestamp + getOffsetMs(timestamp)).toISOString().slice(0, 10);
}

export function getResortMinute(timestamp: number): number {
  return Math.floor(((timestamp + getOffsetMs(timestamp)) % DAY_MS) / MINUTE_MS);
}

export function getResortTime(timestamp: number): string {
  return formatMinute(getResortMinute(timestamp));
}

/** Returns the instant of wall-clock `minute` on `date`; 1440 and above fall on the next day. */
export function getResortTimestamp(date: string, minute: number): number {
  const wallClockMs = Date.parse(date) + minute * MINUTE_MS;
  return wallClockMs - getOffsetMs(wallClockMs - getOffsetMs(wallClockMs));
}

export function parseTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function formatMinute(minute: number): string {
  return new Date(Math.round(minute) * MINUTE_MS).toISOString().slice(11, 16);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
