import type { ScheduledStop } from './types';

/** A shorter gap is only slack, and is not presented as free time. */
const MIN_FREE_MINUTES = 10;

/** The time that the user is given: when to join a ride's queue, or when anything else starts. */
export function getStopMinute(stop: ScheduledStop): number {
  return stop.kind === 'ride' ? stop.joinMinute : stop.startMinute;
}

/** The latest time to start walking to `stop`. */
export function getSetOffMinute(stop: ScheduledStop): number {
  return stop.joinMinute - stop.walkMinutes;
}

export function getFreeMinutes(stop: ScheduledStop): number {
  const minutes = stop.joinMinute - stop.arrivalMinute;
  return minutes >= MIN_FREE_MINUTES ? minutes : 0;
}
