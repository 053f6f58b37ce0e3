import { getAvailableWindow, listPerformanceMinutes } from './availability';
import { getStopPoi } from './planner-stops';
import type { LiveContext, PlanningContext } from './planning-context';
import { getSetOffMinute } from './stop-times';
import type { Itinerary, ScheduledStop } from './types';
import { getWalkMinutes } from './walks';

/** The party counts as heading to a stop from this long before it has to set off. */
const HEADING_MINUTES = 10;
/** How long after a stop's expected end the party may still be at it. */
const OVERRUN_MINUTES = 15;
/** A party that is farther than this from a ride is not in its queue. */
const MAX_QUEUE_WALK_MINUTES = 2;

/**
 * - `in_progress`: the party is at the stop, or on its way to a fixed time. Its times are kept.
 * - `heading`: the stop stays first, and is timed again.
 * - `free`: the solver may replace it.
 */
export type StopCommitment = 'in_progress' | 'heading' | 'free';

export function hasDayStarted({ settings, history }: Itinerary, nowMinute: number): boolean {
  return nowMinute >= settings.arrivalMinute || history.some(({ outcome }) => outcome === 'done');
}

function isCalledOff(stop: ScheduledStop, nowMinute: number, context: PlanningContext): boolean {
  const poi = getStopPoi(stop, context);
  if (!poi || stop.kind === 'table') return false;
  if (stop.kind === 'show' && nowMinute < stop.startMinute) {
    return !listPerformanceMinutes(poi, context).includes(stop.startMinute);
  }
  return getAvailableWindow(poi, context) === null;
}

function isUnderWay(
  stop: ScheduledStop,
  itinerary: Itinerary,
  live: LiveContext,
  context: PlanningContext,
): boolean {
  const { nowMinute, position } = live;
  if (nowMinute > stop.finishMinute + OVERRUN_MINUTES) return false;
  const poi = getStopPoi(stop, context);
  if (!poi || stop.kind !== 'ride') return nowMinute >= getSetOffMinute(stop);
  if (nowMinute <= stop.joinMinute) return false;
  return (
    !position ||
    getWalkMinutes(context.graph, itinerary.settings.pace, position, poi) <= MAX_QUEUE_WALK_MINUTES
  );
}

/** How firmly the party is committed to `stop`, the first of its schedule. */
export function getCommitment(
  stop: ScheduledStop,
  itinerary: Itinerary,
  context: PlanningContext,
): StopCommitment {
  const { live } = context;
  if (!live || !itinerary.isNextStopAssigned || !hasDayStarted(itinerary, live.nowMinute))
    return 'free';
  if (isCalledOff(stop, live.nowMinute, context)) return 'free';
  if (isUnderWay(stop, itinerary, live, context)) return 'in_progress';
  return live.nowMinute >= getSetOffMinute(stop) - HEADING_MINUTES ? 'heading' : 'free';
}
