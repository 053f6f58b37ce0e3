import { START_LOCATION, type StopNode } from './model';
import { listLegs, type Route } from './route';
import type { DropReason, PlannerProblem, PlannerSolution, PlannerVisit } from './types';

function buildVisits(route: Route, startMinute: number): PlannerVisit[] {
  return listLegs(route).map(({ node, departure, arrival, join, finish }) => {
    const start = finish - node.stop.durationMinutes;
    return {
      stopId: node.stop.id,
      walkMinutes: arrival - departure,
      arrivalMinute: startMinute + arrival,
      joinMinute: startMinute + join,
      waitMinutes: start - join,
      startMinute: startMinute + start,
      finishMinute: startMinute + finish,
    };
  });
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
