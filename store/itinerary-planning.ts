import { createSelector } from '@reduxjs/toolkit';

import { buildSchedule } from '@/domain/itinerary/build-schedule';
import type { PlanningContext } from '@/domain/itinerary/planning-context';
import { getMinuteOnDate } from '@/domain/itinerary/service-day';
import type { ItinerarySettings } from '@/domain/itinerary/types';
import { MINUTE_MS } from '@/domain/resort-time';

import { selectCatalogue, selectParks, selectPoisById } from './catalogue-slice';
import { selectClockOffsetMs, selectNow } from './clock-slice';
import { findAttractionForecast, selectForecasts } from './forecast-slice';
import { selectReservations } from './itinerary-selectors';
import {
  itineraryDeleted,
  itinerarySaved,
  scheduleBuilt,
  scheduleFailed,
  selectItinerariesByDate,
  selectItinerary,
  selectServiceDate,
  selectUpcomingItineraries,
} from './itinerary-slice';
import { selectLiveByPoiId, selectLiveReceivedAt } from './live-slice';
import { selectResortPosition, selectWalkwayGraph } from './map-selectors';
import type { AppThunk, RootState } from './types';

/** Today's times are refreshed at least this often, even if nothing else changes. */
const REPLAN_INTERVAL_MS = 5 * MINUTE_MS;

/** Its identity changes whenever the schedule of `date` has to be built again. */
export interface ReplanTrigger {
  date: string;
}

const selectReplanTrigger = createSelector(
  [
    (_state: RootState, date: string) => date,
    (state: RootState, date: string) => selectItinerary(state, date)?.settings,
    (state: RootState, date: string) => selectItinerary(state, date)?.history,
    (state: RootState, date: string) =>
      date === selectServiceDate(state) && selectLiveByPoiId(state),
    (state: RootState, date: string) =>
      date === selectServiceDate(state) && Math.floor(selectNow(state) / REPLAN_INTERVAL_MS),
    selectReservations,
    selectCatalogue,
    selectForecasts,
    selectWalkwayGraph,
  ],
  (date): ReplanTrigger => ({ date }),
);

export function selectReplanTriggers(state: RootState): ReplanTrigger[] {
  if (!selectCatalogue(state)) return [];
  return selectUpcomingItineraries(state).map(({ settings }) =>
    selectReplanTrigger(state, settings.date),
  );
}

function createPlanningContext(state: RootState, date: string, now: number): PlanningContext {
  const forecasts = selectForecasts(state);
  const live = {
    nowMinute: getMinuteOnDate(date, now),
    byPoiId: selectLiveByPoiId(state),
    receivedAt: selectLiveReceivedAt(state),
    position: selectResortPosition(state),
  };
  return {
    date,
    parks: selectParks(state),
    poisById: selectPoisById(state),
    graph: selectWalkwayGraph(state),
    reservations: selectReservations(state, date),
    findForecast: (poiId) => findAttractionForecast(forecasts, poiId, date),
    live: date === selectServiceDate(state) ? live : null,
  };
}

export function replanItinerary(date: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter }) => {
    const itinerary = selectItinerary(getState(), date);
    if (!itinerary) return;
    const now = Date.now() + selectClockOffsetMs(getState());
    try {
      const result = await buildSchedule(itinerary, createPlanningContext(getState(), date, now));
      // If the user acted meanwhile, the result is obsolete and their action triggers another run.
      const current = selectItinerary(getState(), date);
      if (current?.settings === itinerary.settings && current.history === itinerary.history) {
        dispatch(scheduleBuilt({ date, ...result }));
      }
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(scheduleFailed(date));
    }
  };
}

/** Saves `settings`, and deletes the itinerary that it moves from and those of past dates. */
export function saveItinerary(settings: ItinerarySettings, previousDate = settings.date): AppThunk {
  return (dispatch, getState) => {
    const today = selectServiceDate(getState());
    Object.keys(selectItinerariesByDate(getState()))
      .filter((date) => date !== settings.date && (date < today || date === previousDate))
      .forEach((date) => dispatch(itineraryDeleted(date)));
    dispatch(itinerarySaved(settings));
  };
}
