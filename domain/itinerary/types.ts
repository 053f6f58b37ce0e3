import type { DropReason, PlannerVisit, TimeWindow } from '@/domain/planner';

export type WalkingPace = 'relaxed' | 'normal' | 'brisk';

export interface PoiChoice {
  poiId: string;
  visitCount: number;
  isRequired: boolean;
}

export interface MealBreak {
  startMinute: number;
  durationMinutes: number;
}

/** What the user asked for. Minutes count from midnight of `date` and may exceed 1440. */
export interface ItinerarySettings {
  date: string;
  parkIds: string[];
  arrivalMinute: number;
  departureMinute: number;
  pace: WalkingPace;
  mealBreak: MealBreak | null;
  choices: PoiChoice[];
}

export type StopKind = 'ride' | 'show' | 'table' | 'meal';

export interface ItineraryStop {
  /** The booking id for a table. */
  id: string;
  kind: StopKind;
  /** Null for the meal break, which takes place wherever the party is. */
  poiId: string | null;
  isRequired: boolean;
  isRepeat: boolean;
}

export type ScheduledStop = ItineraryStop & Omit<PlannerVisit, 'stopId'>;
export type DroppedStop = ItineraryStop & { reason: DropReason };

/** The stops that are still ahead. */
export interface Schedule {
  stops: ScheduledStop[];
  droppedStops: DroppedStop[];
}

export interface HistoryEntry {
  stop: ScheduledStop;
  outcome: 'done' | 'skipped';
}

export type ScheduleChange =
  | { type: 'dropped'; stop: DroppedStop }
  | { type: 'added' | 'removed' | 'rescheduled'; stop: ScheduledStop }
  | { type: 'reordered'; savedMinutes: number };

export interface Itinerary {
  settings: ItinerarySettings;
  /** `pending` from an edit of `settings` until `schedule` reflects it. */
  status: 'pending' | 'ready' | 'failed';
  schedule: Schedule;
  /** False from Done or Skip until the next schedule has chosen where the party goes. */
  isNextStopAssigned: boolean;
  history: HistoryEntry[];
  /** What automatic replanning has changed since the user last acted. */
  changes: ScheduleChange[];
}

export interface TableReservation extends TimeWindow {
  id: string;
  restaurantId: string;
  partySize: number;
}
