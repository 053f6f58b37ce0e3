import type { PlannerProblem, PlannerStop } from '@/domain/planner';

/** Counts of fixed, required, optional and repeat stops, in order of priority. */
export function countByPriority(stops: readonly PlannerStop[]) {
  const getPriority = (stop: PlannerStop) => {
    if (stop.isFixed) return 0;
    if (stop.isRequired) return 1;
    return stop.repeatOfStopId ? 3 : 2;
  };
  return [0, 1, 2, 3].map((level) => stops.filter((stop) => getPriority(stop) === level).length);
}

export function getWaitMinutes(problem: PlannerProblem, stop: PlannerStop, joinMinute: number) {
  const waits = stop.waitMinutes ?? [0];
  return waits[Math.min(Math.floor((joinMinute - problem.startMinute) / 15), waits.length - 1)];
}

export function canJoinAt(problem: PlannerProblem, stop: PlannerStop, joinMinute: number) {
  const start = joinMinute + getWaitMinutes(problem, stop, joinMinute);
  const windows = stop.openWindows ?? [{ startMinute: 0, endMinute: Infinity }];
  return (
    (stop.isFixed || start + stop.durationMinutes <= problem.endMinute) &&
    (stop.startMinutes?.includes(start) ?? true) &&
    windows.some((window) => joinMinute >= window.startMinute && start < window.endMinute)
  );
}

function findEarliestFinish(problem: PlannerProblem, stop: PlannerStop, arrival: number) {
  const lastJoin = Math.max(problem.endMinute, ...(stop.startMinutes ?? []));
  let finish = Infinity;
  for (let join = arrival; join <= lastJoin && join < finish; join++) {
    if (!canJoinAt(problem, stop, join)) continue;
    finish = Math.min(finish, join + getWaitMinutes(problem, stop, join) + stop.durationMinutes);
  }
  return finish;
}

/** Tries every order of every subset. Shares no code with the solver. */
export function solveByBruteForce(problem: PlannerProblem) {
  let best = { counts: [0, 0, 0, 0], finishMinute: problem.startMinute };

  function extendRoute(visited: PlannerStop[], location: number, finishMinute: number) {
    const counts = countByPriority(visited);
    const difference = counts.map((count, level) => count - best.counts[level]).find(Boolean);
    if (difference ? difference > 0 : finishMinute < best.finishMinute) {
      best = { counts, finishMinute };
    }
    problem.stops.forEach((stop, index) => {
      const isBlocked =
        stop.repeatOfStopId && !visited.some(({ id }) => id === stop.repeatOfStopId);
      if (visited.includes(stop) || isBlocked) return;
      const walk = stop.isLocationIndependent ? 0 : problem.walkMinutes[location][index + 1];
      const finish = findEarliestFinish(problem, stop, finishMinute + walk);
      if (finish === Infinity) return;
      extendRoute([...visited, stop], stop.isLocationIndependent ? location : index + 1, finish);
    });
  }

  extendRoute([], 0, problem.startMinute);
  return best;
}
