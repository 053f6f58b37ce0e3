import type { TimeWindow } from '@/domain/planner';
import { MINUTES_PER_DAY, parseTime } from '@/domain/resort-time';
import type { Park, Poi } from '@/store/api/generated';

function parseHours(openTime: string, closeTime: string): TimeWindow {
  const startMinute = parseTime(openTime);
  const closeMinute = parseTime(closeTime);
  const endsNextDay = closeMinute <= startMinute;
  return { startMinute, endMinute: closeMinute + (endsNextDay ? MINUTES_PER_DAY : 0) };
}

export function getParkWindow(park: Park, date: string): TimeWindow | null {
  const hours = park.hours.find((entry) => entry.date === date);
  return hours ? parseHours(hours.openTime, hours.closeTime) : null;
}

/** From the first opening to the last closing; null if none of `parks` opens on `date`. */
export function getCombinedWindow(parks: readonly Park[], date: string): TimeWindow | null {
  const windows = parks.flatMap((park) => getParkWindow(park, date) ?? []);
  if (windows.length === 0) return null;
  return {
    startMinute: Math.min(...windows.map((window) => window.startMinute)),
    endMinute: Math.max(...windows.map((window) => window.endMinute)),
  };
}

function intersectWindows(first: TimeWindow, second: TimeWindow): TimeWindow | null {
  const startMinute = Math.max(first.startMinute, second.startMinute);
  const endMinute = Math.min(first.endMinute, second.endMinute);
  return startMinute < endMinute ? { startMinute, endMinute } : null;
}

/** The POI's own hours within its park's; null if it does not open on `date`. */
export function getPoiWindow(poi: Poi, parks: readonly Park[], date: string): TimeWindow | null {
  const park = parks.find(({ id }) => id === poi.parkId);
  const parkWindow = park ? getParkWindow(park, date) : null;
  if (!parkWindow || !poi.openTime || !poi.closeTime) return parkWindow;
  const ownWindow = parseHours(poi.openTime, poi.closeTime);
  const nextDateWindow = {
    startMinute: ownWindow.startMinute + MINUTES_PER_DAY,
    endMinute: ownWindow.endMinute + MINUTES_PER_DAY,
  };
  return intersectWindows(parkWindow, ownWindow) ?? intersectWindows(parkWindow, nextDateWindow);
}

export function isInWindow(window: TimeWindow, minute: number): boolean {
  return window.startMinute <= minute && minute < window.endMinute;
}
