import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { ScheduleResult } from '@/domain/itinerary/build-schedule';
import { listChanges, mergeChanges } from '@/domain/itinerary/changes';
import { getServiceDate } from '@/domain/itinerary/service-day';
import type { HistoryEntry, Itinerary, ItinerarySettings } from '@/domain/itinerary/types';

import { selectNow } from './clock-slice';
import { privateDataCleared } from './persistence';
import type { RootState } from './types';

interface ItineraryState {
  byDate: Record<string, Itinerary>;
}

interface StopAction {
  date: string;
  stopId: string;
}

const initialState: ItineraryState = { byDate: {} };

/** Exists only on the phone and belongs to no account. */
export const itinerarySlice = createSlice({
  name: 'itinerary',
  initialState,
  reducers: {
    itinerarySaved(state, { payload: settings }: PayloadAction<ItinerarySettings>) {
      const existing = state.byDate[settings.date];
      state.byDate[settings.date] = {
        settings,
        status: 'pending',
        schedule: existing?.schedule ?? { stops: [], droppedStops: [] },
        isNextStopAssigned: existing?.isNextStopAssigned ?? false,
        history: existing?.history ?? [],
        changes: [],
      };
    },
    itineraryDeleted(state, { payload: date }: PayloadAction<string>) {
      delete state.byDate[date];
    },
    scheduleBuilt(state, { payload }: PayloadAction<ScheduleResult & { date: string }>) {
      const itinerary = state.byDate[payload.date];
      if (!itinerary) return;
      // What follows from the user's own edit is not reported as a change.
      if (itinerary.status === 'ready') {
        const newChanges = listChanges(itinerary.schedule, payload.schedule, payload.savedMinutes);
        if (newChanges.length > 0) itinerary.changes = mergeChanges(itinerary.changes, newChanges);
      }
      // Most live updates leave the schedule unchanged, and it then neither renders nor is stored.
      itinerary.schedule = copyWithStructuralSharing(
        original(itinerary)?.schedule,
        payload.schedule,
      );
      itinerary.isNextStopAssigned = true;
      itinerary.status = 'ready';
    },
    scheduleFailed(state, { payload: date }: PayloadAction<string>) {
      const itinerary = state.byDate[date];
      if (itinerary?.status === 'pending') itinerary.status = 'failed';
    },
    stopResolved(state, { payload }: PayloadAction<StopAction & Pick<HistoryEntry, 'outcome'>>) {
      const itinerary = state.byDate[payload.date];
      const stop = itinerary?.schedule.stops.find(({ id }) => id === payload.stopId);
      if (!itinerary || !stop) return;
      itinerary.schedule.stops = itinerary.schedule.stops.filter(({ id }) => id !== stop.id);
      itinerary.history.push({ stop, outcome: payload.outcome });
      itinerary.isNextStopAssigned = false;
      itinerary.changes = [];
    },
    /** The latest entry becomes the next stop again; an earlier one goes wherever it fits. */
    stopRestored(state, { payload }: PayloadAction<StopAction>) {
      const itinerary = state.byDate[payload.date];
      const entry = itinerary?.history.find(({ stop }) => stop.id === payload.stopId);
      if (!itinerary || !entry) return;
      if (entry === itinerary.history.at(-1)) {
        itinerary.schedule.stops.unshift(entry.stop);
        itinerary.isNextStopAssigned = true;
      }
      itinerary.history = itinerary.history.filter((other) => other !== entry);
      itinerary.changes = [];
    },
    changesDismissed(state, { payload: date }: PayloadAction<string>) {
      const itinerary = state.byDate[date];
      if (itinerary) itinerary.changes = [];
    },
  },
  extraReducers: (builder) => {
    // Table bookings belong to the account, so no trace of them outlasts it.
    builder.addCase(privateDataCleared, (state) => {
      for (const itinerary of Object.values(state.byDate)) {
        const { schedule } = itinerary;
        schedule.stops = schedule.stops.filter(({ kind }) => kind !== 'table');
        schedule.droppedStops = schedule.droppedStops.filter(({ kind }) => kind !== 'table');
        itinerary.history = itinerary.history.filter(({ stop }) => stop.kind !== 'table');
        itinerary.changes = [];
      }
    });
  },
  selectors: {
    selectItinerariesByDate: (state) => state.byDate,
    selectItinerary: (state, date: string): Itinerary | undefined => state.byDate[date],
  },
});

export const {
  changesDismissed,
  itineraryDeleted,
  itinerarySaved,
  scheduleBuilt,
  scheduleFailed,
  stopResolved,
  stopRestored,
} = itinerarySlice.actions;
export const { selectItinerariesByDate, selectItinerary } = itinerarySlice.selectors;

/** Today, until the small hours of the next date. */
export function selectServiceDate(state: RootState): string {
  return getServiceDate(selectNow(state));
}

/** Today's itinerary and later ones, by date. */
export const selectUpcomingItineraries = createSelector(
  [selectItinerariesByDate, selectServiceDate],
  (byDate, today): Itinerary[] =>
    Object.values(byDate)
      .filter(({ settings }) => settings.date >= today)
      .sort((first, second) => first.settings.date.localeCompare(second.settings.date)),
);
