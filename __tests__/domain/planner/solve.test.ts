import { solveItinerary, type PlannerProblem, type PlannerStop } from '@/domain/planner';

function createRide(id: string, overrides: Partial<PlannerStop> = {}): PlannerStop {
  return { id, durationMinutes: 5, waitMinutes: [10], ...overrides };
}

/** From 10:00 to 18:00, with a walk of 5 minutes between any two locations. */
function createProblem(stops: PlannerStop[], overrides: Partial<PlannerProblem> = {}) {
  const locations = [...Array(stops.length + 1).keys()];
  const walkMinutes = locations.map((from) => locations.map((to) => (from === to ? 0 : 5)));
  return { startMinute: 600, endMinute: 1080, walkMinutes, stops, ...overrides };
}

async function solveOrder(problem: PlannerProblem) {
  return (await solveItinerary(problem)).visits.map((visit) => visit.stopId);
}

const table = { id: 'table', durationMinutes: 60, startMinutes: [630], isFixed: true };

describe('timing', () => {
  it('joins later than it arrives when the queue is about to shrink', async () => {
    const { visits } = await solveItinerary(
      createProblem([createRide('a', { waitMinutes: [60, 5] })]),
    );

    expect(visits[0]).toMatchObject({ arrivalMinute: 605, joinMinute: 615, finishMinute: 625 });
  });

  it('picks the first performance that it can reach with the lead time', async () => {
    const show = createRide('show', { startMinutes: [610, 660, 720] });

    const { visits } = await solveItinerary(createProblem([show]));

    expect(visits[0]).toMatchObject({ joinMinute: 650, startMinute: 660 });
  });

  it('keeps a fixed stop that ends after endMinute', async () => {
    expect(await solveOrder(createProblem([table], { endMinute: 640 }))).toEqual(['table']);
  });
});

describe('dropping', () => {
  it('keeps one required stop in preference to two optional ones', async () => {
    const stops = [
      createRide('a'),
      createRide('b'),
      createRide('c', { waitMinutes: [30], isRequired: true }),
    ];

    expect(await solveOrder(createProblem(stops, { endMinute: 640 }))).toEqual(['c']);
  });

  it('drops a repeat before a first ride', async () => {
    const stops = [
      createRide('a'),
      createRide('a2', { repeatOfStopId: 'a' }),
      createRide('b', { waitMinutes: [20] }),
    ];

    const { droppedStopIds } = await solveItinerary(createProblem(stops, { endMinute: 650 }));

    expect(droppedStopIds).toEqual(['a2']);
  });

  it.each([
    ['closed', { openWindows: [] }],
    ['unreachable', { startMinutes: [605] }],
    ['conflict', { startMinutes: [640] }],
    ['no_time', { waitMinutes: [450] }],
  ])('reports the reason %s', async (reason, overrides) => {
    const { dropReasons } = await solveItinerary(
      createProblem([table, createRide('a', overrides)]),
    );

    expect(dropReasons).toEqual({ a: reason });
  });
});

describe('firstStopId', () => {
  it('stays first although another order is faster', async () => {
    const stops = [createRide('a', { waitMinutes: [5, 60] }), createRide('b')];

    expect(await solveOrder(createProblem(stops, { firstStopId: 'b' }))).toEqual(['b', 'a']);
  });

  it('is ignored when that stop is closed', async () => {
    const stops = [createRide('a'), createRide('b', { openWindows: [] })];

    expect(await solveOrder(createProblem(stops, { firstStopId: 'b' }))).toEqual(['a']);
  });

  it('is ignored when it would lose a fixed stop', async () => {
    const stops = [table, createRide('a', { waitMinutes: [40] })];

    expect(await solveOrder(createProblem(stops, { firstStopId: 'a' }))).toEqual(['table', 'a']);
  });
});

describe('previousOrder', () => {
  const stability = { previousOrder: ['b', 'a'], reorderThresholdMinutes: 10 };

  it('is kept when the gain is below the threshold', async () => {
    const stops = [createRide('a', { waitMinutes: [5, 14] }), createRide('b')];

    expect(await solveOrder(createProblem(stops, stability))).toEqual(['b', 'a']);
  });

  it('is replaced, with the measured saving, when the gain reaches the threshold', async () => {
    const stops = [createRide('a', { waitMinutes: [5, 30] }), createRide('b')];

    const solution = await solveItinerary(createProblem(stops, stability));

    expect(solution).toMatchObject({
      visits: [{ stopId: 'a' }, { stopId: 'b' }],
      savedMinutes: 25,
    });
  });

  it('does not trade a stop that still fits for shorter ones', async () => {
    const stops = [createRide('long', { waitMinutes: [30] }), createRide('a'), createRide('b')];
    const problem = createProblem(stops, { ...stability, previousOrder: ['long'], endMinute: 640 });

    expect(await solveOrder(problem)).toEqual(['long']);
  });

  it('gives up a stop for one of higher priority', async () => {
    const stops = [
      createRide('long', { waitMinutes: [30] }),
      createRide('a', { isRequired: true }),
    ];
    const problem = createProblem(stops, { ...stability, previousOrder: ['long'], endMinute: 640 });

    expect(await solveOrder(problem)).toEqual(['a']);
  });

  it('is reordered with its own stops when other stops would end sooner', async () => {
    const stops = [
      createRide('a', { waitMinutes: [5, 30], durationMinutes: 20 }),
      createRide('b', { openWindows: [{ startMinute: 600, endMinute: 650 }] }),
      createRide('short', { waitMinutes: [0], durationMinutes: 1, startMinutes: [605] }),
    ];

    const order = await solveOrder(createProblem(stops, { ...stability, endMinute: 675 }));

    expect(order).toEqual(['a', 'b']);
  });

  it('gains a stop that it did not contain', async () => {
    const stops = [createRide('a'), createRide('b'), createRide('c', { waitMinutes: [30, 30, 5] })];

    expect(await solveOrder(createProblem(stops, stability))).toEqual(['b', 'a', 'c']);
  });
});

it('lets timers run while it solves 40 stops', async () => {
  const stops = Array.from({ length: 40 }, (_, index) => createRide(`ride-${index}`));
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await solveItinerary(createProblem(stops));

  expect(onTimer).toHaveBeenCalled();
});

it.each([
  ['endMinute 500 is before startMinute 600', createProblem([], { endMinute: 500 })],
  ['walkMinutes must be a 2 by 2 matrix', createProblem([createRide('a')], { walkMinutes: [[0]] })],
  ['id "a" more than once', createProblem([createRide('a'), createRide('a')])],
  ['waitMinutes of stop "a"', createProblem([createRide('a', { waitMinutes: [NaN] })])],
  ['must name an earlier stop', createProblem([createRide('a', { repeatOfStopId: 'b' })])],
  [
    'the maximum is 52',
    createProblem(Array.from({ length: 53 }, (_, index) => createRide(`${index}`))),
  ],
])('rejects an invalid problem with "%s"', async (message, problem) => {
  await expect(solveItinerary(problem)).rejects.toThrow(message);
});
