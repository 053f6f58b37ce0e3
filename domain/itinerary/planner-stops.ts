import type { Coordinates } from '@/domain/map/geometry';
import type { PlannerStop, TimeWindow } from '@/domain/planner';
import type { Poi } from '@/store/api/generated';

import { getAvailableWindow, listExpectedWaits, listPerformanceMinutes } from './availability';
import type { PlanningContext } from './planning-context';
import type { ItinerarySettings, ItineraryStop, MealBreak } from './types';
import { getWalkMinutes } from './walks';

const DEFAULT_RIDE_MINUTES = 5;
const DEFAULT_SHOW_MINUTES = 30;
const SHOW_LEAD_MINUTES = 10;
/** Enough for a performance that is about to start, so that a small delay does not cost it. */
const MIN_SHOW_LEAD_MINUTES = 2;
const TABLE_LEAD_MINUTES = 5;
/** A party that is already late is still sent to its table, up to this delay. */
const MAX_TABLE_DELAY_MINUTES = 30;
/** The meal break may start this much before or after the chosen time. */
const MEAL_TOLERANCE_MINUTES = 45;

/** Where and when the stops are planned from, and until when. */
export interface PlanningRange extends TimeWindow {
  origin: Coordinates;
}

type StopTiming = Omit<PlannerStop, 'id'>;

function getMealTiming({ startMinute, durationMinutes }: MealBreak): StopTiming {
  const window = {
    startMinute: startMinute - MEAL_TOLERANCE_MINUTES,
    endMinute: startMinute + MEAL_TOLERANCE_MINUTES + 1,
  };
  return { durationMinutes, openWindows: [window], isLocationIndependent: true };
}

function getTableTiming(booked: TimeWindow, earliestArrival: number): StopTiming {
  const bookedMinute = booked.startMinute;
  const canAttend = earliestArrival <= bookedMinute + MAX_TABLE_DELAY_MINUTES;
  return {
    durationMinutes: booked.endMinute - bookedMinute,
    waitMinutes: [Math.max(0, Math.min(TABLE_LEAD_MINUTES, bookedMinute - earliestArrival))],
    startMinutes: canAttend ? [Math.max(bookedMinute, earliestArrival)] : [],
    isFixed: true,
  };
}

function getShowTiming(show: Poi, earliestArrival: number, context: PlanningContext): StopTiming {
  const startMinutes = listPerformanceMinutes(show, context);
  const possibleLeads = startMinutes
    .map((minute) => minute - earliestArrival)
    .filter((lead) => lead >= MIN_SHOW_LEAD_MINUTES);
  return {
    durationMinutes: show.durationMinutes ?? DEFAULT_SHOW_MINUTES,
    waitMinutes: [Math.min(SHOW_LEAD_MINUTES, ...possibleLeads)],
    startMinutes,
    // The lead time may fall before opening, so only a closure becomes a window.
    openWindows: getAvailableWindow(show, context) ? undefined : [],
  };
}

function getRideTiming(ride: Poi, range: TimeWindow, context: PlanningContext): StopTiming {
  const window = getAvailableWindow(ride, context);
  return {
    durationMinutes: ride.durationMinutes ?? DEFAULT_RIDE_MINUTES,
    waitMinutes: listExpectedWaits(ride, range, context),
    openWindows: window ? [window] : [],
  };
}

export function getStopPoi({ poiId }: ItineraryStop, context: PlanningContext): Poi | null {
  return poiId === null ? null : (context.poisById.get(poiId) ?? null);
}

function getTiming(
  stop: ItineraryStop,
  settings: ItinerarySettings,
  range: PlanningRange,
  context: PlanningContext,
): StopTiming {
  const poi = getStopPoi(stop, context);
  if (!poi) {
    if (!settings.mealBreak) throw new Error(`Stop "${stop.id}" has no POI, and mealBreak is null`);
    return getMealTiming(settings.mealBreak);
  }
  const earliestArrival =
    range.startMinute + getWalkMinutes(context.graph, settings.pace, range.origin, poi);
  const reservation = context.reservations.find(({ id }) => id === stop.id);
  if (reservation) return getTableTiming(reservation, earliestArrival);
  return stop.kind === 'show'
    ? getShowTiming(poi, earliestArrival, context)
    : getRideTiming(poi, range, context);
}

export function toPlannerStops(
  stops: readonly ItineraryStop[],
  settings: ItinerarySettings,
  range: PlanningRange,
  context: PlanningContext,
): PlannerStop[] {
  return stops.map((stop, index) => {
    const previous = stops[index - 1];
    return {
      ...getTiming(stop, settings, range, context),
      id: stop.id,
      isRequired: stop.isRequired,
      repeatOfStopId: stop.isRepeat && previous?.poiId === stop.poiId ? previous.id : undefined,
    };
  });
}
