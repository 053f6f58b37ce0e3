import type { Coordinates } from '@/domain/map/geometry';
import { MAX_STOP_COUNT, runTask, solveItinerary, type PlannerSolution } from '@/domain/planner';

import { getCommitment, hasDayStarted, type StopCommitment } from './current-stop';
import { getParkWindow } from './opening-hours';
import { listPendingStops } from './pending-stops';
import { getStopPoi, toPlannerStops, type PlanningRange } from './planner-stops';
import type { PlanningContext } from './planning-context';
import type { Itinerary, ItineraryStop, Schedule } from './types';
import { buildWalkMinutes } from './walks';

/** A smaller gain is within the forecast's error and not worth a change of plan. */
const REORDER_THRESHOLD_MINUTES = 10;

export interface ScheduleResult {
  schedule: Schedule;
  /** How much earlier the schedule ends than its previous order would now. */
  savedMinutes: number;
}

/** The entrance of the park that opens first, of those with a chosen ride or show. */
function getEntrance({ settings }: Itinerary, context: PlanningContext): Coordinates {
  const choiceParkIds = settings.choices.flatMap(
    ({ poiId }) => context.poisById.get(poiId)?.parkId ?? [],
  );
  const parkIds = choiceParkIds.length > 0 ? choiceParkIds : settings.parkIds;
  const [first] = context.parks
    .filter((park) => parkIds.includes(park.id))
    .map((park) => ({
      park,
      opening: getParkWindow(park, context.date)?.startMinute ?? Number.MAX_SAFE_INTEGER,
    }))
    .sort((one, other) => one.opening - other.opening);
  const park = first?.park ?? context.parks[0];
  if (!park) throw new Error('context.parks is empty');
  return { lat: park.entranceLat, lng: park.entranceLng };
}

/** The measured position, or else the last completed stop, or else the entrance. */
function getPartyLocation(itinerary: Itinerary, context: PlanningContext): Coordinates {
  const visitedPois = itinerary.history.flatMap(({ stop, outcome }) =>
    outcome === 'done' ? (getStopPoi(stop, context) ?? []) : [],
  );
  return context.live?.position ?? visitedPois.at(-1) ?? getEntrance(itinerary, context);
}

function getPlanningRange(
  itinerary: Itinerary,
  commitment: StopCommitment,
  context: PlanningContext,
): PlanningRange {
  const { arrivalMinute, departureMinute } = itinerary.settings;
  const { live } = context;
  if (!live || !hasDayStarted(itinerary, live.nowMinute)) {
    return {
      origin: getEntrance(itinerary, context),
      startMinute: arrivalMinute,
      endMinute: departureMinute,
    };
  }

  const [firstStop] = itinerary.schedule.stops;
  let origin = getPartyLocation(itinerary, context);
  let startMinute = live.nowMinute;
  if (firstStop && commitment === 'in_progress') {
    origin = getStopPoi(firstStop, context) ?? origin;
    startMinute = Math.max(startMinute, firstStop.finishMinute);
  } else if (firstStop && commitment === 'heading' && !live.position) {
    // `origin` is where the walk began, so the minutes walked since then are not counted again.
    const remainingWalkMinutes = Math.max(0, firstStop.arrivalMinute - live.nowMinute);
    startMinute -= Math.max(0, firstStop.walkMinutes - remainingWalkMinutes);
  }
  return { origin, startMinute, endMinute: Math.max(startMinute, departureMinute) };
}

function toSchedule(stops: readonly ItineraryStop[], solution: PlannerSolution): Schedule {
  return {
    stops: solution.visits.flatMap(({ stopId, ...times }) =>
      stops.filter((stop) => stop.id === stopId).map((stop) => ({ ...stop, ...times })),
    ),
    droppedStops: stops.flatMap((stop) => {
      const reason = solution.dropReasons[stop.id];
      return reason ? [{ ...stop, reason }] : [];
    }),
  };
}

async function scheduleStops(
  itinerary: Itinerary,
  pendingStops: readonly ItineraryStop[],
  commitment: StopCommitment,
  context: PlanningContext,
): Promise<ScheduleResult> {
  const { settings, schedule: previous } = itinerary;
  const [firstStop] = previous.stops;
  const activeStop = commitment === 'in_progress' ? firstStop : undefined;
  const stops = pendingStops.filter((stop) => stop.id !== activeStop?.id);
  const range = getPlanningRange(itinerary, commitment, context);
  const points = [range.origin, ...stops.map((stop) => getStopPoi(stop, context))];

  const solution = await solveItinerary({
    startMinute: range.startMinute,
    endMinute: range.endMinute,
    walkMinutes: await runTask(buildWalkMinutes(context.graph, settings.pace, points)),
    stops: toPlannerStops(stops, settings, range, context),
    firstStopId: commitment === 'heading' ? firstStop?.id : undefined,
    previousOrder: previous.stops.length > 0 ? previous.stops.map((stop) => stop.id) : undefined,
    reorderThresholdMinutes: REORDER_THRESHOLD_MINUTES,
  });
  const schedule = toSchedule(stops, solution);
  if (activeStop) schedule.stops.unshift(activeStop);
  return { schedule, savedMinutes: solution.savedMinutes };
}

function countTablesOnTime({ schedule }: ScheduleResult, context: PlanningContext): number {
  return context.reservations.filter(({ id, startMinute }) =>
    schedule.stops.some((stop) => stop.id === id && stop.startMinute <= startMinute),
  ).length;
}

/** Plans what is left of `itinerary` from the party's place and time, changing as little as it can. */
export async function buildSchedule(
  itinerary: Itinerary,
  context: PlanningContext,
): Promise<ScheduleResult> {
  const stops = listPendingStops(itinerary.settings, itinerary.history, context).slice(
    0,
    MAX_STOP_COUNT,
  );
  const [firstStop] = itinerary.schedule.stops;
  const isFirstPending = firstStop && stops.some((stop) => stop.id === firstStop.id);
  const commitment = isFirstPending ? getCommitment(firstStop, itinerary, context) : 'free';
  const result = await scheduleStops(itinerary, stops, commitment, context);

  // Even a stop in progress gives way if finishing it would make the party late for a table.
  const onTimeCount = countTablesOnTime(result, context);
  const tableCount = stops.filter((stop) => stop.kind === 'table').length;
  if (commitment !== 'in_progress' || onTimeCount === tableCount) return result;
  const released = await scheduleStops(itinerary, stops, 'free', context);
  return countTablesOnTime(released, context) > onTimeCount ? released : result;
}
