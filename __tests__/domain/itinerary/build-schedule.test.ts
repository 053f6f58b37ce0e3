import { buildSchedule } from '@/domain/itinerary/build-schedule';
import { listChanges } from '@/domain/itinerary/changes';
import type { LiveContext, PlanningContext } from '@/domain/itinerary/planning-context';
import type { Itinerary, ItinerarySettings, Schedule } from '@/domain/itinerary/types';
import { getResortTimestamp, parseTime } from '@/domain/resort-time';
import type { Park, PoiLive } from '@/store/api/generated';

import { createLive, createPark, createPoi, TODAY } from '../../support/factories';

// On one line north of the entrance, about 2 minutes' walk apart.
const POIS = [
  createPoi({ id: 'near', lat: 41.1 }),
  createPoi({ id: 'middle', lat: 41.101 }),
  createPoi({ id: 'far', lat: 41.102 }),
  createPoi({ id: 'evening', lat: 41.1, openTime: '18:00', closeTime: '22:00' }),
  createPoi({
    id: 'show',
    type: 'show',
    lat: 41.1,
    durationMinutes: 30,
    showTimes: ['11:00', '16:00'],
  }),
  createPoi({ id: 'restaurant', type: 'restaurant', lat: 41.1 }),
];

const choose = (...poiIds: string[]) =>
  poiIds.map((poiId) => ({ poiId, visitCount: 1, isRequired: false }));
const listPoiIds = ({ stops }: Schedule) => stops.map((stop) => stop.poiId);

function createItinerary(settings: Partial<ItinerarySettings>): Itinerary {
  return {
    settings: {
      date: TODAY,
      parkIds: ['marvento-park'],
      arrivalMinute: parseTime('10:00'),
      departureMinute: parseTime('20:00'),
      pace: 'normal',
      mealBreak: null,
      choices: choose('near', 'middle', 'far'),
      ...settings,
    },
    status: 'ready',
    schedule: { stops: [], droppedStops: [] },
    isNextStopAssigned: true,
    history: [],
    changes: [],
  };
}

function createContext(fields: Partial<PlanningContext> = {}): PlanningContext {
  return {
    date: TODAY,
    parks: [createPark()],
    poisById: new Map(POIS.map((poi) => [poi.id, poi])),
    graph: null,
    reservations: [],
    findForecast: () => undefined,
    live: null,
    ...fields,
  };
}

function createLiveContext(
  time: string,
  readings: Partial<PoiLive>[] = [],
  position: LiveContext['position'] = null,
): LiveContext {
  const receivedAt = getResortTimestamp(TODAY, parseTime(time));
  const entries = readings.map((fields) =>
    createLive({ updatedAt: new Date(receivedAt).toISOString(), ...fields }),
  );
  const byPoiId = Object.fromEntries(entries.map((entry) => [entry.poiId, entry]));
  return { nowMinute: parseTime(time), byPoiId, receivedAt, position };
}

function createReservations(time: string) {
  return [
    {
      id: 'booking',
      restaurantId: 'restaurant',
      partySize: 4,
      startMinute: parseTime(time),
      endMinute: parseTime(time) + 75,
    },
  ];
}

/** An itinerary with the schedule that it was given in advance. */
async function plan(
  settings: Partial<ItinerarySettings> = {},
  context: Partial<PlanningContext> = {},
) {
  const itinerary = createItinerary(settings);
  const { schedule } = await buildSchedule(itinerary, createContext(context));
  return { ...itinerary, schedule };
}

async function replan(
  itinerary: Itinerary,
  live: LiveContext,
  context: Partial<PlanningContext> = {},
) {
  const { schedule, savedMinutes } = await buildSchedule(
    itinerary,
    createContext({ ...context, live }),
  );
  return { ...schedule, changes: listChanges(itinerary.schedule, schedule, savedMinutes) };
}

function completeFirstStop(itinerary: Itinerary): Itinerary {
  const [stop, ...stops] = itinerary.schedule.stops;
  const history = [{ stop, outcome: 'done' as const }];
  return {
    ...itinerary,
    schedule: { ...itinerary.schedule, stops },
    history,
    isNextStopAssigned: false,
  };
}

describe('planning in advance', () => {
  it('uses the typical wait without a forecast', async () => {
    const { schedule } = await plan({ choices: choose('near') });

    expect(schedule.stops[0].waitMinutes).toBe(20);
  });

  it('goes first to the ride whose queue is forecast to grow', async () => {
    const forecast = { poiId: 'far', startMinute: 600, waitMinutes: [5, 90] };

    const { schedule } = await plan(
      {},
      { findForecast: (id) => (id === 'far' ? forecast : undefined) },
    );

    expect(schedule.stops[0].poiId).toBe('far');
  });

  it("waits for a ride's own opening time", async () => {
    const { schedule } = await plan({ choices: choose('evening') });

    expect(schedule.stops[0].joinMinute).toBe(parseTime('18:00'));
  });

  it('allows longer walks at a relaxed pace', async () => {
    const relaxed = await plan({ choices: choose('far'), pace: 'relaxed' });
    const brisk = await plan({ choices: choose('far'), pace: 'brisk' });

    expect(relaxed.schedule.stops[0].walkMinutes).toBeGreaterThan(
      brisk.schedule.stops[0].walkMinutes,
    );
  });

  it('schedules each repeat of a ride', async () => {
    const { schedule } = await plan({
      choices: [{ poiId: 'near', visitCount: 3, isRequired: false }],
    });

    expect(listPoiIds(schedule)).toEqual(['near', 'near', 'near']);
  });

  it('puts the meal break within 45 minutes of the chosen time', async () => {
    const { schedule } = await plan({ mealBreak: { startMinute: 840, durationMinutes: 45 } });

    const meal = schedule.stops.find((stop) => stop.kind === 'meal');
    expect(Math.abs(meal!.startMinute - 840)).toBeLessThanOrEqual(45);
  });

  it('picks the performance that does not clash with a table', async () => {
    const { schedule } = await plan(
      { choices: choose('show') },
      { reservations: createReservations('11:00') },
    );

    expect(schedule.stops).toMatchObject([
      { kind: 'table', startMinute: parseTime('11:00') },
      { kind: 'show', startMinute: parseTime('16:00') },
    ]);
  });

  it('keeps the required ride when only one fits', async () => {
    const choices = [...choose('near'), { poiId: 'far', visitCount: 1, isRequired: true }];

    const { schedule } = await plan({ choices, departureMinute: parseTime('10:35') });

    expect(schedule).toMatchObject({
      stops: [{ poiId: 'far' }],
      droppedStops: [{ poiId: 'near', reason: 'no_time' }],
    });
  });

  it('plans past midnight when the park is open then', async () => {
    const parks = [createPark({ closeTime: '01:00' })];

    const { schedule } = await plan(
      { arrivalMinute: 1430, departureMinute: 1500, choices: choose('near') },
      { parks },
    );

    expect(schedule.stops[0].finishMinute).toBeGreaterThan(1440);
  });

  it('plans a ride that opens only after midnight', async () => {
    const ride = createPoi({ id: 'night', openTime: '00:15', closeTime: '01:00' });

    const { schedule } = await plan(
      { departureMinute: 1500, choices: choose('night') },
      { parks: [createPark({ closeTime: '01:00' })], poisById: new Map([[ride.id, ride]]) },
    );

    expect(schedule.stops).toMatchObject([{ poiId: 'night', joinMinute: 1455 }]);
  });
});

describe('planning several parks', () => {
  // 20 minutes' walk north of `near`.
  const slide = createPoi({ id: 'slide', parkId: 'water-park', lat: 41.109 });

  function planBothParks(poiIds: string[], waterParkFields: Partial<Park>) {
    const waterPark = createPark({ id: 'water-park', entranceLat: 41.108, ...waterParkFields });
    return plan(
      { parkIds: ['marvento-park', 'water-park'], choices: choose(...poiIds) },
      {
        parks: [createPark(), waterPark],
        poisById: new Map([...POIS, slide].map((poi) => [poi.id, poi])),
      },
    );
  }

  it('allows for the walk between the parks', async () => {
    const { schedule } = await planBothParks(['near', 'slide'], {});

    expect(schedule.stops[1]).toMatchObject({ poiId: 'slide', walkMinutes: 20 });
  });

  it('waits for the park that opens later', async () => {
    const { schedule } = await planBothParks(['slide', 'near'], { openTime: '15:00' });

    expect(schedule.stops[1]).toMatchObject({ poiId: 'slide', joinMinute: parseTime('15:00') });
  });

  it('starts with the park that closes earlier', async () => {
    const { schedule } = await planBothParks(['near', 'slide'], { closeTime: '11:00' });

    expect(listPoiIds(schedule)).toEqual(['slide', 'near']);
  });

  it('leaves out the rides of a park that is closed that day', async () => {
    const { schedule } = await planBothParks(['near', 'slide'], { dateOpen: [] });

    expect(schedule.droppedStops).toMatchObject([{ poiId: 'slide', reason: 'closed' }]);
  });

  it('does not start at a park in which nothing is chosen', async () => {
    const { schedule } = await planBothParks(['slide'], {});

    expect(schedule.stops[0].walkMinutes).toBe(2);
  });
});

describe('replanning', () => {
  it('continues from the last completed stop at the current time', async () => {
    const itinerary = completeFirstStop(await plan());

    const { stops } = await replan(itinerary, createLiveContext('10:40'));

    expect(stops[0]).toMatchObject({
      poiId: 'middle',
      walkMinutes: 2,
      joinMinute: parseTime('10:42'),
    });
  });

  it('continues from the measured position when there is one', async () => {
    const itinerary = completeFirstStop(await plan());

    const { stops } = await replan(
      itinerary,
      createLiveContext('10:40', [], { lat: 41.105, lng: 1.1 }),
    );

    expect(stops[0].walkMinutes).toBe(9);
  });

  it('reports no change when only the times shift', async () => {
    const { changes } = await replan(completeFirstStop(await plan()), createLiveContext('10:40'));

    expect(changes).toEqual([]);
  });

  it('keeps the stop that the party is heading to when its wait soars', async () => {
    const live = createLiveContext('10:01', [{ poiId: 'near', waitMinutes: 120 }]);

    const { stops } = await replan(await plan(), live);

    expect(stops[0].poiId).toBe('near');
  });

  it('does not restart the walk at each replan', async () => {
    const itinerary = await plan({ choices: choose('far') });

    const { stops } = await replan(itinerary, createLiveContext('10:04'));

    expect(stops[0].arrivalMinute).toBe(itinerary.schedule.stops[0].arrivalMinute);
  });

  it('does not restart the queue that the party is in', async () => {
    const itinerary = await plan();

    const { stops } = await replan(itinerary, createLiveContext('10:15'));

    expect(stops).toEqual(itinerary.schedule.stops);
  });

  it('replaces the stop that the party is heading to when it closes', async () => {
    const live = createLiveContext('10:01', [
      { poiId: 'near', status: 'temp_closed', waitMinutes: null },
    ]);

    const schedule = await replan(await plan(), live);

    expect(listPoiIds(schedule)).toEqual(['middle', 'far']);
    expect(schedule.changes).toMatchObject([
      { type: 'dropped', stop: { poiId: 'near', reason: 'closed' } },
    ]);
  });

  it('ignores a "closed" reading from before opening time', async () => {
    const live = createLiveContext('09:00', [
      { poiId: 'near', status: 'closed', waitMinutes: null },
    ]);

    expect((await replan(await plan(), live)).droppedStops).toEqual([]);
  });

  it('leaves out a ride that has stayed closed since before opening time', async () => {
    const updatedAt = `${TODAY}T08:00:00+02:00`;
    const live = createLiveContext('12:00', [{ poiId: 'far', status: 'closed', updatedAt }]);

    const { droppedStops } = await replan(await plan(), live);

    expect(droppedStops).toMatchObject([{ poiId: 'far', reason: 'closed' }]);
  });

  it('ignores a "closed" reading that arrives just after opening time', async () => {
    const updatedAt = `${TODAY}T09:59:00+02:00`;
    const live = createLiveContext('10:00', [{ poiId: 'far', status: 'closed', updatedAt }]);

    expect((await replan(await plan(), live)).droppedStops).toEqual([]);
  });

  it("ignores yesterday's cached closure", async () => {
    const updatedAt = '2027-07-09T15:00:00+02:00';
    const live = createLiveContext('10:00', [{ poiId: 'near', status: 'temp_closed', updatedAt }]);

    const schedule = await replan(await plan(), { ...live, receivedAt: Date.parse(updatedAt) });

    expect(schedule.droppedStops).toEqual([]);
  });

  it('goes on without a ride that has left the catalogue', async () => {
    const poisById = new Map(POIS.slice(1).map((poi) => [poi.id, poi]));

    const { changes } = await replan(await plan(), createLiveContext('10:05'), { poisById });

    expect(changes).toMatchObject([{ type: 'removed', stop: { poiId: 'near' } }]);
  });

  it('does not reorder for a gain of a few minutes', async () => {
    const live = createLiveContext('10:25', [{ poiId: 'middle', waitMinutes: 45 }]);

    const schedule = await replan(completeFirstStop(await plan()), live);

    expect(listPoiIds(schedule)).toEqual(['middle', 'far']);
  });

  it('reorders for a large gain and reports the measured saving', async () => {
    const live = createLiveContext('10:25', [
      { poiId: 'middle', waitMinutes: 150 },
      { poiId: 'far', waitMinutes: 0 },
    ]);
    const findForecast = (poiId: string) => ({
      poiId,
      startMinute: 600,
      waitMinutes: poiId === 'far' ? [5, 5, 5, 80] : [20],
    });

    const schedule = await replan(completeFirstStop(await plan()), live, { findForecast });

    expect(listPoiIds(schedule)).toEqual(['far', 'middle']);
    expect(schedule.changes).toMatchObject([{ type: 'reordered' }]);
    expect(schedule.changes[0].savedMinutes).toBeGreaterThanOrEqual(10);
  });

  it('moves a show whose performance is cancelled', async () => {
    const live = createLiveContext('10:50', [{ poiId: 'show', nextShowTimes: ['16:00'] }]);

    const { changes } = await replan(await plan({ choices: choose('show') }), live);

    expect(changes).toMatchObject([
      { type: 'rescheduled', stop: { startMinute: parseTime('16:00') } },
    ]);
  });

  it('keeps a show that has started', async () => {
    const live = createLiveContext('11:10', [{ poiId: 'show', nextShowTimes: ['16:00'] }]);

    const { stops } = await replan(await plan({ choices: choose('show') }), live);

    expect(stops[0].startMinute).toBe(parseTime('11:00'));
  });

  it('gives up the current stop rather than be late for a table', async () => {
    const { stops } = await replan(await plan(), createLiveContext('10:05'), {
      reservations: createReservations('10:15'),
    });

    expect(stops[0]).toMatchObject({ kind: 'table', startMinute: parseTime('10:15') });
  });

  it('still sends a party that is already late to its table', async () => {
    const reservations = createReservations('10:35');
    const itinerary = completeFirstStop(await plan({}, { reservations }));

    const { stops } = await replan(itinerary, createLiveContext('10:40'), { reservations });

    expect(stops[0].kind).toBe('table');
  });
});
