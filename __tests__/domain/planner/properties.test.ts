import fc from 'fast-check';

import { solveItinerary, type PlannerProblem, type PlannerSolution } from '@/domain/planner';

import { createProblemArbitrary } from './arbitraries';
import { canJoinAt, countByPriority, getWaitMinutes, solveByBruteForce } from './brute-force';

const smallProblems = createProblemArbitrary(0, 6, 240);
const largeProblems = createProblemArbitrary(20, 40, 720);

function assertProperty(
  problems: fc.Arbitrary<PlannerProblem>,
  numRuns: number,
  assertSolution: (problem: PlannerProblem, solution: PlannerSolution) => unknown,
) {
  const property = fc.asyncProperty(problems, async (problem) => {
    await assertSolution(problem, await solveItinerary(problem));
  });
  return fc.assert(property, { numRuns, seed: 1 });
}

function getVisitedStops(problem: PlannerProblem, { visits }: PlannerSolution) {
  return problem.stops.filter((stop) => visits.some((visit) => visit.stopId === stop.id));
}

function expectFeasibleVisits(problem: PlannerProblem, { visits }: PlannerSolution) {
  let location = 0;
  let minute = problem.startMinute;
  for (const visit of visits) {
    const index = problem.stops.findIndex((stop) => stop.id === visit.stopId);
    const stop = problem.stops[index];
    const walk = stop.isLocationIndependent ? 0 : problem.walkMinutes[location][index + 1];
    const wait = getWaitMinutes(problem, stop, visit.joinMinute);
    expect(visit.joinMinute).toBeGreaterThanOrEqual(minute + walk);
    expect(canJoinAt(problem, stop, visit.joinMinute)).toBe(true);
    expect(visit.finishMinute).toBe(visit.joinMinute + wait + stop.durationMinutes);
    if (!stop.isLocationIndependent) location = index + 1;
    minute = visit.finishMinute;
  }
}

it('matches brute force in the stops that it keeps and in the finish', () =>
  assertProperty(smallProblems, 300, (problem, solution) => {
    expect({
      counts: countByPriority(getVisitedStops(problem, solution)),
      finishMinute: solution.finishMinute,
    }).toEqual(solveByBruteForce(problem));
  }));

it('returns feasible times for small problems', () =>
  assertProperty(smallProblems, 100, expectFeasibleVisits));

it('returns feasible times for problems of up to 40 stops', () =>
  assertProperty(largeProblems, 6, expectFeasibleVisits));

it('visits or drops each stop exactly once', () =>
  assertProperty(smallProblems, 100, (problem, { visits, droppedStopIds }) => {
    const stopIds = [...visits.map((visit) => visit.stopId), ...droppedStopIds];
    expect(stopIds.sort()).toEqual(problem.stops.map((stop) => stop.id).sort());
  }));

it('never loses a fixed stop to other stops in a large problem', () =>
  assertProperty(largeProblems, 6, (problem, solution) => {
    const stops = problem.stops.map((stop) => (stop.isFixed ? stop : { ...stop, openWindows: [] }));
    const [fixedCount] = countByPriority(getVisitedStops(problem, solution));
    expect(fixedCount).toBeGreaterThanOrEqual(solveByBruteForce({ ...problem, stops }).counts[0]);
  }));

it('returns the same solution for the same problem', () =>
  assertProperty(largeProblems, 2, async (problem, solution) => {
    expect(await solveItinerary(problem)).toEqual(solution);
  }));
