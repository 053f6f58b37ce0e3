import fc from 'fast-check';

import type { PlannerProblem, PlannerStop } from '@/domain/planner';

const START_MINUTE = 600;
const range = (min: number, max: number) => fc.integer({ min, max });

/** Rides, some with a closure, shows, bookings and breaks, in a day that is often too short. */
export function createProblemArbitrary(
  minStopCount: number,
  maxStopCount: number,
  maxDayMinutes: number,
) {
  const minute = range(START_MINUTE - 20, START_MINUTE + maxDayMinutes);
  const rideFields = {
    durationMinutes: range(1, 12),
    waitMinutes: fc.array(range(0, 50), { minLength: 1, maxLength: 16 }),
    isRequired: fc.oneof(fc.constant(false), fc.boolean()),
  };
  const closure = fc.tuple(minute, range(10, 200)).map(([start, length]) => [
    { startMinute: 0, endMinute: start },
    { startMinute: start + length, endMinute: 2000 },
  ]);
  const ride = fc.record({ ...rideFields, isRepeat: fc.oneof(fc.constant(false), fc.boolean()) });
  const closingRide = fc.record({ ...rideFields, openWindows: fc.oneof(closure, fc.constant([])) });
  const show = fc.record({
    durationMinutes: range(15, 40),
    waitMinutes: fc.constant([10]),
    startMinutes: fc.array(minute, { maxLength: 3 }),
    isRequired: fc.boolean(),
  });
  const booking = fc.record({
    durationMinutes: range(30, 75),
    startMinutes: fc.tuple(minute),
    isFixed: fc.constant(true),
  });
  const mealBreak = fc.record({
    durationMinutes: range(20, 45),
    openWindows: fc.tuple(minute.map((start) => ({ startMinute: start, endMinute: start + 60 }))),
    isLocationIndependent: fc.constant(true),
  });
  const stop = fc.oneof({ arbitrary: ride, weight: 4 }, closingRide, show, booking, mealBreak);

  return range(minStopCount, maxStopCount).chain((stopCount) => {
    const size = { minLength: stopCount + 1, maxLength: stopCount + 1 };
    return fc.record<PlannerProblem>({
      startMinute: fc.constant(START_MINUTE),
      endMinute: range(START_MINUTE + maxDayMinutes / 4, START_MINUTE + maxDayMinutes),
      walkMinutes: fc.array(fc.array(range(0, 15), size), size),
      stops: fc.array(stop, { minLength: stopCount, maxLength: stopCount }).map((stops) =>
        stops.map((fields, index): PlannerStop => ({
          ...fields,
          id: `stop-${index}`,
          repeatOfStopId:
            'isRepeat' in fields && fields.isRepeat && index > 0 ? `stop-${index - 1}` : undefined,
        })),
      ),
    });
  });
}
