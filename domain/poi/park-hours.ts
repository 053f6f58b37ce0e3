import { addDaysToDate, getResortDate, getResortTime } from '@/domain/resort-time';
import type { Park } from '@/store/api/generated';

type DailyHours = Park['hours'][number];

export type ParkSchedule =
  | { phase: 'open' | 'before_opening' | 'after_closing'; hours: DailyHours }
  | { phase: 'closed_all_day'; hours: null };

function endsAfterMidnight(hours: DailyHours): boolean {
  return hours.closeTime <= hours.openTime;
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
