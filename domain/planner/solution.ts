import { START_LOCATION, type StopNode } from './model';
import type { Route } from './route';
import type { DropReason, PlannerProblem, PlannerSolution, PlannerVisit } from './types';

function buildVisits(route: Route, startMinute: number): PlannerVisit[] {
  const visits: PlannerVisit[] = [];
  let location = START_LOCATION;
  let finish = 0;
  for (const node of route.nodes) {
    const walkMinutes = node.walkFrom[location]!;
    const arrival = finish + walkMinutes;
    const join = node.joinByArrival[arrival]!;
    finish = node.finishByArrival[arrival]!;
    const start = finish - node.stop.durationMinutes;
    visits.push({
      stopId: node.stop.id,
      walkMinutes,
      arrivalMinute: startMinute + arrival,
      joinMinute: startMinute + join,
      waitMinutes: start - join,
      startMinute: startMinute + start,
      finishMinute: startMinute + finish,
    });
    if (!node.isLocationIndependent) location = node.location;
  }
  return visits;
}

function getDropReason(node: StopNode, problem: PlannerProblem): DropReason {
  const { openWindows, startMinutes } = node.stop;
  const isOpen =
    openWindows?.some(
      (window) => window.startMinute < problem.endMinute && window.endMinute > problem.startMinute,
    ) ?? true;
  if (!isOpen) return 'closed';
  if (!startMinutes) return 'no_time';
  return node.walkFrom[START_LOCATION]! < node.finishByArrival.length ? 'conflict' : 'unreachable';
}

export function buildSolution(
  problem: PlannerProblem,
  nodes: readonly StopNode[],
  route: Route,
  savedMinutes: number,
): PlannerSolution {
  const dropped = nodes.filter((node) => !route.nodes.includes(node));
  return {
    visits: buildVisits(route, problem.startMinute),
    droppedStopIds: dropped.map((node) => node.stop.id),
    dropReasons: Object.fromEntries(
      dropped.map((node) => [node.stop.id, getDropReason(node, problem)]),
    ),
    finishMinute: problem.startMinute + route.finish,
    savedMinutes,
  };
}
