export { solveItinerary } from './solve';
export { runTask, type Task } from './task';
export { WAIT_INTERVAL_MINUTES } from './timetable';
export type {
  DropReason,
  PlannerProblem,
  PlannerSolution,
  PlannerStop,
  PlannerVisit,
  TimeWindow,
} from './types';
export { MAX_STOP_COUNT } from './validation';
