import type { ItineraryStop, Schedule, ScheduleChange } from './types';

function findStop<Stop extends ItineraryStop>(
  stops: readonly Stop[],
  id: string,
): Stop | undefined {
  return stops.find((stop) => stop.id === id);
}

function listOrderChanges(
  previous: Schedule,
  current: Schedule,
  savedMinutes: number,
): ScheduleChange[] {
  const previousStops = previous.stops.filter(({ id }) => findStop(current.stops, id));
  const currentStops = current.stops.filter(({ id }) => findStop(previous.stops, id));
  const isReordered = currentStops.some((stop, index) => stop.id !== previousStops[index]?.id);
  return isReordered ? [{ type: 'reordered', savedMinutes }] : [];
}

/** The differences that the user must be told about; a shift of times alone is not one. */
export function listChanges(
  previous: Schedule,
  current: Schedule,
  savedMinutes: number,
): ScheduleChange[] {
  const changes: ScheduleChange[] = [];
  for (const stop of previous.stops) {
    const droppedStop = findStop(current.droppedStops, stop.id);
    if (droppedStop) changes.push({ type: 'dropped', stop: droppedStop });
    else if (!findStop(current.stops, stop.id)) changes.push({ type: 'removed', stop });
  }
  for (const stop of current.stops) {
    const previousStop = findStop(previous.stops, stop.id);
    if (!previousStop) {
      changes.push({ type: 'added', stop });
    } else if (stop.kind === 'show' && stop.startMinute !== previousStop.startMinute) {
      changes.push({ type: 'rescheduled', stop });
    }
  }
  changes.push(...listOrderChanges(previous, current, savedMinutes));
  return changes;
}

const TYPE_RANKS: Record<ScheduleChange['type'], number> = {
  dropped: 1,
  removed: 2,
  added: 3,
  rescheduled: 4,
  reordered: 5,
};

export function isClosure(change: ScheduleChange): boolean {
  return (
    change.type === 'dropped' && change.stop.reason === 'closed' && change.stop.kind !== 'meal'
  );
}

/** Closures come first, because they cause the other changes. */
export function sortChangesByImportance(changes: readonly ScheduleChange[]): ScheduleChange[] {
  const getRank = (change: ScheduleChange): number =>
    isClosure(change) ? 0 : TYPE_RANKS[change.type];
  return [...changes].sort((first, second) => getRank(first) - getRank(second));
}

function getSubject(change: ScheduleChange): string {
  return change.type === 'reordered' ? change.type : change.stop.id;
}

/** Appends `newChanges`, each replacing an earlier change to the same stop or to the order. */
export function mergeChanges(
  changes: readonly ScheduleChange[],
  newChanges: readonly ScheduleChange[],
): ScheduleChange[] {
  const newSubjects = new Set(newChanges.map(getSubject));
  return [...changes.filter((change) => !newSubjects.has(getSubject(change))), ...newChanges];
}
