/** All times are whole minutes from midnight of the service day, and may exceed 1440. */
export interface TimeWindow {
  startMinute: number;
  endMinute: number;
}

export interface PlannerStop {
  id: string;
  durationMinutes: number;
  /** One value per 15 minutes from the problem's `startMinute`; the last value continues. */
  waitMinutes?: readonly number[];
  /** Joining and boarding must fall in one window. Omitted: always open. Empty: closed. */
  openWindows?: readonly TimeWindow[];
  /** Alternative start times. The wait is then the time to be there before the start. */
  startMinutes?: readonly number[];
  /** A booking: outranks every other stop and may end after the problem's `endMinute`. */
  isFixed?: boolean;
  isRequired?: boolean;
  /** An earlier entry of `stops` that must be visited first. Repeats are dropped first. */
  repeatOfStopId?: string;
  /** Takes place wherever the party is; its row and column of `walkMinutes` are ignored. */
  isLocationIndependent?: boolean;
}

export interface PlannerProblem {
  startMinute: number;
  endMinute: number;
  /** Index 0 is the start point and index `i + 1` is `stops[i]`. */
  walkMinutes: readonly (readonly number[])[];
  stops: readonly PlannerStop[];
  /** Stays first, unless it cannot be visited or would cost a fixed stop. */
  firstStopId?: string;
  /**
   * Is kept, unless another order adds stops or saves `reorderThresholdMinutes`. One of its stops
   * that still fits gives way only to a stop of higher priority.
   */
  previousOrder?: readonly string[];
  reorderThresholdMinutes?: number;
}

export interface PlannerVisit {
  stopId: string;
  walkMinutes: number;
  arrivalMinute: number;
  /** Later than `arrivalMinute` when the stop opens later or its queue is about to shrink. */
  joinMinute: number;
  waitMinutes: number;
  startMinute: number;
  finishMinute: number;
}

/**
 * - `closed`: no open window in the problem's time range.
 * - `unreachable`: every start time is too early or too late.
 * - `conflict`: its start times collide with other stops.
 * - `no_time`: the day is full.
 */
export type DropReason = 'closed' | 'unreachable' | 'conflict' | 'no_time';

export interface PlannerSolution {
  visits: PlannerVisit[];
  droppedStopIds: string[];
  dropReasons: Record<string, DropReason>;
  finishMinute: number;
  /** How much earlier this order ends than `previousOrder`, with the same stops and waits. */
  savedMinutes: number;
}
