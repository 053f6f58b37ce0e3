import { parseTime } from '@/domain/resort-time';
import type { Park } from '@/store/api/generated';

import { createPark, createPoi } from '../../support/factories';
import {
  createChoices,
  createReservations,
  listPoiIds,
  planItinerary,
  POIS,
} from './schedule-factories';

describe('planning in advance', () => {
  it('uses the typical wait without a forecast', async () => {
    const { schedule } = await planItinerary({ choices: createChoices('near') });

    expect(schedule.stops[0].waitMinutes).toBe(20);
  });

  it('goes first to the ride whose queue is forecast to grow', async () => {
    const forecast = { poiId: 'far', startMinute: 600, waitMinutes: [5, 90] };

    const { schedule } = await planItinerary(
      {},
      { findForecast: (id) => (id === 'far' ? forecast : undefined) },
    );

    expect(schedule.stops[0].poiId).toBe('far');
  });

  it("waits for a ride's own opening time", async () => {
    const { schedule } = await planItinerary({ choices: createChoices('evening') });

    expect(schedule.stops[0].joinMinute).toBe(parseTime('18:00'));
  });

  it('allows longer walks at a relaxed pace', async () => {
    const relaxed = await planItinerary({ choices: createChoices('far'), pace: 'relaxed' });
    const brisk = await planItinerary({ choices: createChoices('far'), pace: 'brisk' });

    expect(relaxed.schedule.stops[0].walkMinutes).toBeGreaterThan(
      brisk.schedule.stops[0].walkMinutes,
    );
  });

  it('schedules each repeat of a ride', async () => {
    const { schedule } = await planItinerary({
      choices: [{ poiId: 'near', visitCount: 3, isRequired: false }],
    });

    expect(listPoiIds(schedule)).toEqual(['near', 'near', 'near']);
  });

  it('puts the meal break within 45 minutes of the chosen time', async () => {
    const { schedule } = await planItinerary({
      mealBreak: { startMinute: 840, durationMinutes: 45 },
    });

    const meal = schedule.stops.find((stop) => stop.kind === 'meal');
    expect(Math.abs(meal!.startMinute - 840)).toBeLessThanOrEqual(45);
  });

  it('picks the performance that does not clash with a table', async () => {
    const { schedule } = await planItinerary(
      { choices: createChoices('show') },
      { reservations: createReservations('11:00') },
    );

    expect(schedule.stops).toMatchObject([
      { kind: 'table', startMinute: parseTime('11:00') },
      { kind: 'show', startMinute: parseTime('16:00') },
    ]);
  });

  it('keeps the required ride when only one fits', async () => {
    const choices = [...createChoices('near'), { poiId: 'far', visitCount: 1, isRequired: true }];

    const { schedule } = await planItinerary({ choices, departureMinute: parseTime('10:35') });

    expect(schedule).toMatchObject({
      stops: [{ poiId: 'far' }],
      droppedStops: [{ poiId: 'near', reason: 'no_time' }],
    });
  });

  it('plans past midnight when the park is open then', async () => {
    const parks = [createPark({ closeTime: '01:00' })];

    const { schedule } = await planItinerary(
      { arrivalMinute: 1430, departureMinute: 1500, choices: createChoices('near') },
      { parks },
    );

    expect(schedule.stops[0].finishMinute).toBeGreaterThan(1440);
  });

  it('plans a ride that opens only after midnight', async () => {
    const ride = createPoi({ id: 'night', openTime: '00:15', closeTime: '01:00' });

    const { schedule } = await planItinerary(
      { departureMinute: 1500, choices: createChoices('night') },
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
    return planItinerary(
      { parkIds: ['marvento-park', 'water-park'], choices: createChoices(...poiIds) },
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
