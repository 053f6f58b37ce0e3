import type { PlannerProblem, PlannerStop } from './types';

export const WAIT_INTERVAL_MINUTES = 15;

/** Lookup tables of one stop. Every index and value is an offset from `startMinute`. */
export interface Timetable {
  /** The earliest finish for each arrival; as long as the range of feasible arrivals. */
  finishByArrival: number[];
  /** The minute of joining that gives that finish. */
  joinByArrival: number[];
}

function canJoin(stop: PlannerStop, joinMinute: number, boardMinute: number): boolean {
  if (stop.startMinutes && !stop.startMinutes.includes(boardMinute)) return false;
  if (!stop.openWindows) return true;
  return stop.openWindows.some(
    (window) => window.startMinute <= joinMinute && boardMinute < window.endMinute,
  );
}

/**
 * Sweeps the day backwards, so that each arrival knows the best later minute to join.
 * Arriving earlier therefore never finishes later, which the search relies on.
 */
export function buildTimetable(stop: PlannerStop, problem: PlannerProblem): Timetable {
  const { startMinute } = problem;
  const { durationMinutes, waitMinutes = [], startMinutes = [] } = stop;
  const endMinute = stop.isFixed
    ? Math.max(problem.endMinute, ...startMinutes.map((minute) => minute + durationMinutes))
    : problem.endMinute;
  const lastOffset = endMinute - startMinute;
  const lastWait = waitMinutes[waitMinutes.length - 1] ?? 0;
  const isRestricted = stop.startMinutes !== undefined || stop.openWindows !== undefined;

  const finishes: number[] = [];
  const joins: number[] = [];
  let bestFinish = lastOffset;
  let bestJoin = -1;
  for (let join = lastOffset; join >= 0; join--) {
    const board = join + (waitMinutes[Math.floor(join / WAIT_INTERVAL_MINUTES)] ?? lastWait);
    const isImprovement = board + durationMinutes <= bestFinish;
    if (
      isImprovement &&
      (!isRestricted || canJoin(stop, startMinute + join, startMinute + board))
    ) {
      bestFinish = board + durationMinutes;
      bestJoin = join;
    }
    if (bestJoin >= 0) {
      finishes.push(bestFinish);
      joins.push(bestJoin);
    }
  }
  return { finishByArrival: finishes.reverse(), joinByArrival: joins.reverse() };
}
