import { getServiceDate } from '@/domain/itinerary/service-day';
import {
  addDaysToDate,
  countDaysBetween,
  getResortDate,
  getResortTime,
} from '@/domain/resort-time';
import type { Park, Poi, TableSlot } from '@/store/api/generated';

const MAX_DAYS_AHEAD = 30;

export interface BookingDay {
  date: string;
  /** False when the restaurant's park is closed. */
  isOpen: boolean;
}

export interface MealSlots {
  meal: TableSlot['meal'];
  slots: TableSlot[];
}

/** After midnight, a restaurant that is still open is serving the previous date's dinner. */
function getFirstDate({ openTime, closeTime }: Poi, now: number): string {
  const closesAfterMidnight = openTime !== null && closeTime !== null && closeTime <= openTime;
  return closesAfterMidnight && getResortTime(now) < closeTime
    ? getServiceDate(now)
    : getResortDate(now);
}

/** Lists the service dates up to `MAX_DAYS_AHEAD`. `park` is undefined outside the parks. */
export function listBookingDays(
  restaurant: Poi,
  park: Park | undefined,
  now: number,
): BookingDay[] {
  const firstDate = getFirstDate(restaurant, now);
  const lastDate = addDaysToDate(getResortDate(now), MAX_DAYS_AHEAD);
  return Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, index) => {
    const date = addDaysToDate(firstDate, index);
    return { date, isOpen: park?.dateOpen.includes(date) ?? true };
  });
}

/** Returns the first open date from `earliestDate` on. */
export function findOpenDate(days: BookingDay[], earliestDate = ''): string | undefined {
  return days.find(({ date, isOpen }) => isOpen && date >= earliestDate)?.date;
}

/** The meals come in the order of their first slot. */
export function groupSlotsByMeal(slots: TableSlot[]): MealSlots[] {
  const meals = new Set(slots.map((slot) => slot.meal));
  return [...meals].map((meal) => ({ meal, slots: slots.filter((slot) => slot.meal === meal) }));
}

export function getSlotTime({ slotStart }: Pick<TableSlot, 'slotStart'>): string {
  return getResortTime(Date.parse(slotStart));
}

/** The calendar date, which after midnight is the day after the service date. */
export function getSlotDate({ slotStart }: Pick<TableSlot, 'slotStart'>): string {
  return getResortDate(Date.parse(slotStart));
}

export function isAfterMidnight(slot: TableSlot): boolean {
  return getSlotDate(slot) !== getServiceDate(Date.parse(slot.slotStart));
}
