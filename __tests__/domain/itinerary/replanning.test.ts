import { buildSchedule } from '@/domain/itinerary/build-schedule';
import { listChanges } from '@/domain/itinerary/changes';
import type { LiveContext, PlanningContext } from '@/domain/itinerary/planning-context';
import type { Itinerary } from '@/domain/itinerary/types';
import { getResortTimestamp, parseTime } from '@/domain/resort-time';
import type { PoiLive } from '@/store/api/generated';

import { createLive, TODAY } from '../../support/factories';
import {
  createChoices,
  createContext,
  createReservations,
  listPoiIds,
  planItinerary,
  POIS,
} from './schedule-factories';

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

async function replanItinerary(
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

it('continues from the last completed stop at the current time', async () => {
  const itinerary = completeFirstStop(await planItinerary());

  const { stops } = await replanItinerary(itinerary, createLiveContext('10:40'));

  expect(stops[0]).toMatchObject({
    poiId: 'middle',
    walkMinutes: 2,
    joinMinute: parseTime('10:42'),
  });
});

it('continues from the measured position when there is one', async () => {
  const itinerary = completeFirstStop(await planItinerary());

  const { stops } = await replanItinerary(
    itinerary,
    createLiveContext('10:40', [], { lat: 41.105, lng: 1.1 }),
  );

  expect(stops[0].walkMinutes).toBe(9);
});

it('reports no change when only the times shift', async () => {
  const { changes } = await replanItinerary(
    completeFirstStop(await planItinerary()),
    createLiveContext('10:40'),
  );

  expect(changes).toEqual([]);
});

it('keeps the stop that the party is heading to when its wait soars', async () => {
  const live = createLiveContext('10:01', [{ poiId: 'near', waitMinutes: 120 }]);

  const { stops } = await replanItinerary(await planItinerary(), live);

  expect(stops[0].poiId).toBe('near');
});

it('does not restart the walk at each replan', async () => {
  const itinerary = await planItinerary({ choices: createChoices('far') });

  const { stops } = await replanItinerary(itinerary, createLiveContext('10:04'));

  expect(stops[0].arrivalMinute).toBe(itinerary.schedule.stops[0].arrivalMinute);
});

it('does not restart the queue that the party is in', async () => {
  const itinerary = await planItinerary();

  const { stops } = await replanItinerary(itinerary, createLiveContext('10:15'));

  expect(stops).toEqual(itinerary.schedule.stops);
});

it('replaces the stop that the party is heading to when it closes', async () => {
  const live = createLiveContext('10:01', [
    { poiId: 'near', status: 'temp_closed', waitMinutes: null },
  ]);

  const schedule = await replanItinerary(await planItinerary(), live);

  expect(listPoiIds(schedule)).toEqual(['middle', 'far']);
  expect(schedule.changes).toMatchObject([
    { type: 'dropped', stop: { poiId: 'near', reason: 'closed' } },
  ]);
});

it('ignores a "closed" reading from before opening time', async () => {
  const live = createLiveContext('09:00', [{ poiId: 'near', status: 'closed', waitMinutes: null }]);

  expect((await replanItinerary(await planItinerary(), live)).droppedStops).toEqual([]);
});

it('leaves out a ride that has stayed closed since before opening time', async () => {
  const updatedAt = `${TODAY}T08:00:00+02:00`;
  const live = createLiveContext('12:00', [{ poiId: 'far', status: 'closed', updatedAt }]);

  const { droppedStops } = await replanItinerary(await planItinerary(), live);

  expect(droppedStops).toMatchObject([{ poiId: 'far', reason: 'closed' }]);
});

it('ignores a "closed" reading that arrives just after opening time', async () => {
  const updatedAt = `${TODAY}T09:59:00+02:00`;
  const live = createLiveContext('10:00', [{ poiId: 'far', status: 'closed', updatedAt }]);

  expect((await replanItinerary(await planItinerary(), live)).droppedStops).toEqual([]);
});

it("ignores yesterday's cached closure", async () => {
  const updatedAt = '2027-07-09T15:00:00+02:00';
  const live = createLiveContext('10:00', [{ poiId: 'near', status: 'temp_closed', updatedAt }]);

  const schedule = await replanItinerary(await planItinerary(), {
    ...live,
    receivedAt: Date.parse(updatedAt),
  });

  expect(schedule.droppedStops).toEqual([]);
});

it('goes on without a ride that has left the catalogue', async () => {
  const poisById = new Map(POIS.slice(1).map((poi) => [poi.id, poi]));

  const { changes } = await replanItinerary(await planItinerary(), createLiveContext('10:05'), {
    poisById,
  });

  expect(changes).toMatchObject([{ type: 'removed', stop: { poiId: 'near' } }]);
});

it('does not reorder for a gain of a few minutes', async () => {
  const live = createLiveContext('10:25', [{ poiId: 'middle', waitMinutes: 45 }]);

  const schedule = await replanItinerary(completeFirstStop(await planItinerary()), live);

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

  const schedule = await replanItinerary(completeFirstStop(await planItinerary()), live, {
    findForecast,
  });

  expect(listPoiIds(schedule)).toEqual(['far', 'middle']);
  expect(schedule.changes).toMatchObject([{ type: 'reordered' }]);
  expect(schedule.changes[0].savedMinutes).toBeGreaterThanOrEqual(10);
});

it('moves a show whose performance is cancelled', async () => {
  const live = createLiveContext('10:50', [{ poiId: 'show', nextShowTimes: ['16:00'] }]);

  const { changes } = await replanItinerary(
    await planItinerary({ choices: createChoices('show') }),
    live,
  );

  expect(changes).toMatchObject([
    { type: 'rescheduled', stop: { startMinute: parseTime('16:00') } },
  ]);
});

it('keeps a show that has started', async () => {
  const live = createLiveContext('11:10', [{ poiId: 'show', nextShowTimes: ['16:00'] }]);

  const { stops } = await replanItinerary(
    await planItinerary({ choices: createChoices('show') }),
    live,
  );

  expect(stops[0].startMinute).toBe(parseTime('11:00'));
});

it('gives up the current stop rather than be late for a table', async () => {
  const { stops } = await replanItinerary(await planItinerary(), createLiveContext('10:05'), {
    reservations: createReservations('10:15'),
  });

  expect(stops[0]).toMatchObject({ kind: 'table', startMinute: parseTime('10:15') });
});

it('still sends a party that is already late to its table', async () => {
  const reservations = createReservations('10:35');
  const itinerary = completeFirstStop(await planItinerary({}, { reservations }));

  const { stops } = await replanItinerary(itinerary, createLiveContext('10:40'), { reservations });

  expect(stops[0].kind).toBe('table');
});
