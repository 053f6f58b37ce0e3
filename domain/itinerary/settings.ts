import type { TimeWindow } from '@/domain/planner';
import type { Park, Poi } from '@/store/api/generated';

import { addChoices } from './choices';
import { getCombinedWindow, getParkWindow } from './opening-hours';
import type { ItinerarySettings, MealBreak, TableReservation } from './types';

const USUAL_MEAL_MINUTES = [14 * 60, 20 * 60 + 30];
const DEFAULT_MEAL_DURATION_MINUTES = 45;
/** A day with less time left than this is not suggested for a new itinerary. */
const MIN_REMAINING_MINUTES = 60;
/** Time to pass the gates and walk to a restaurant. */
const ARRIVAL_TO_TABLE_MINUTES = 30;

/** What the defaults and the validation of settings depend on. */
export interface SettingsContext {
  parks: readonly Park[];
  today: string;
  nowMinute: number;
  ticketParkIdsByDate: ReadonlyMap<string, readonly string[]>;
  plannedDates: readonly string[];
}

export type SettingsError =
  | 'date_planned'
  | 'no_park'
  | 'departure_before_arrival'
  | 'departure_passed'
  | 'outside_hours'
  | 'meal_outside_visit';

export function listOpenParks(parks: readonly Park[], date: string): Park[] {
  return parks.filter((park) => getParkWindow(park, date) !== null);
}

export function getOpeningWindow(
  { date, parkIds }: Pick<ItinerarySettings, 'date' | 'parkIds'>,
  parks: readonly Park[],
): TimeWindow | null {
  return getCombinedWindow(
    parks.filter((park) => parkIds.includes(park.id)),
    date,
  );
}

/** The parks of that day's tickets, or else `preferredIds`, or else the first that opens. */
function chooseParkIds(
  date: string,
  preferredIds: readonly string[],
  context: SettingsContext,
): string[] {
  const openIds = listOpenParks(context.parks, date).map((park) => park.id);
  const candidates = [
    context.ticketParkIdsByDate.get(date) ?? [],
    preferredIds,
    openIds.slice(0, 1),
  ];
  return (
    candidates
      .map((ids) => openIds.filter((id) => ids.includes(id)))
      .find((ids) => ids.length > 0) ?? []
  );
}

/** Applies a date or parks. A time that the user left at opening or closing follows the new hours. */
export function changeVisit(
  settings: ItinerarySettings,
  change: Partial<Pick<ItinerarySettings, 'date' | 'parkIds'>>,
  context: SettingsContext,
): ItinerarySettings {
  const date = change.date ?? settings.date;
  const parkIds = change.parkIds ?? chooseParkIds(date, settings.parkIds, context);
  const oldHours = getOpeningWindow(settings, context.parks);
  const newHours = getOpeningWindow({ date, parkIds }, context.parks);
  const changed = { ...settings, date, parkIds };
  if (!newHours) return changed;
  if (!oldHours || settings.arrivalMinute === oldHours.startMinute)
    changed.arrivalMinute = newHours.startMinute;
  if (!oldHours || settings.departureMinute === oldHours.endMinute)
    changed.departureMinute = newHours.endMinute;
  return changed;
}

/** The first unplanned date with tickets, or else the first on which one of `parks` opens. */
function suggestDate(parks: readonly Park[], context: SettingsContext): string | undefined {
  const dates = [...new Set(parks.flatMap((park) => park.hours.map((hours) => hours.date)))]
    .filter((date) => date >= context.today && !context.plannedDates.includes(date))
    .filter((date) => {
      const closingMinute = getCombinedWindow(parks, date)?.endMinute ?? 0;
      return date > context.today || closingMinute - context.nowMinute >= MIN_REMAINING_MINUTES;
    })
    .sort();
  return dates.find((date) => context.ticketParkIdsByDate.has(date)) ?? dates[0];
}

/** The settings that the editor starts from, optionally with a first choice or for a date. */
export function createSettings(
  context: SettingsContext,
  poi?: Poi,
  date?: string,
): ItinerarySettings {
  const poiParks = context.parks.filter((park) => park.id === poi?.parkId);
  const poiParkIds = poiParks.map((park) => park.id);
  const visitDate = date ?? suggestDate(poi ? poiParks : context.parks, context) ?? context.today;
  const parkIds = [...new Set([...chooseParkIds(visitDate, poiParkIds, context), ...poiParkIds])];
  const hours = getOpeningWindow({ date: visitDate, parkIds }, context.parks);
  return {
    date: visitDate,
    parkIds,
    arrivalMinute: hours?.startMinute ?? 0,
    departureMinute: hours?.endMinute ?? 0,
    pace: 'normal',
    mealBreak: null,
    choices: addChoices([], poi ? [poi.id] : []),
  };
}

/** The first usual meal time that is still ahead in the visit, or else the next full hour. */
export function createMealBreak(settings: ItinerarySettings, context: SettingsContext): MealBreak {
  const earliest = Math.max(
    settings.arrivalMinute,
    settings.date === context.today ? context.nowMinute : 0,
  );
  const usualMinute = USUAL_MEAL_MINUTES.find(
    (minute) => minute >= earliest && minute < settings.departureMinute,
  );
  return {
    startMinute: usualMinute ?? Math.ceil((earliest + 1) / 60) * 60,
    durationMinutes: DEFAULT_MEAL_DURATION_MINUTES,
  };
}

/** Whether `reservation` is still to come and starts no later than the party's arrival. */
export function isTableBeforeArrival(
  { startMinute }: TableReservation,
  { date, arrivalMinute }: ItinerarySettings,
  context: SettingsContext,
): boolean {
  const hasStarted = date === context.today && startMinute <= context.nowMinute;
  return !hasStarted && startMinute <= arrivalMinute;
}

export function suggestArrivalMinute({ startMinute }: TableReservation): number {
  return startMinute - ARRIVAL_TO_TABLE_MINUTES;
}

export function findSettingsError(
  settings: ItinerarySettings,
  context: SettingsContext,
): SettingsError | null {
  const { date, arrivalMinute, departureMinute, mealBreak } = settings;
  const hours = getOpeningWindow(settings, context.parks);
  if (context.plannedDates.includes(date)) return 'date_planned';
  if (!hours) return 'no_park';
  if (departureMinute <= arrivalMinute) return 'departure_before_arrival';
  if (departureMinute <= hours.startMinute || arrivalMinute >= hours.endMinute)
    return 'outside_hours';
  if (date < context.today || (date === context.today && departureMinute <= context.nowMinute))
    return 'departure_passed';
  if (
    mealBreak &&
    (mealBreak.startMinute < arrivalMinute || mealBreak.startMinute >= departureMinute)
  )
    return 'meal_outside_visit';
  return null;
}
