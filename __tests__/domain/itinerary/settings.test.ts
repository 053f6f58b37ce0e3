import { addChoices, MAX_VISIT_COUNT } from '@/domain/itinerary/choices';
import { listPresetPoiIds } from '@/domain/itinerary/presets';
import { getServiceDate } from '@/domain/itinerary/service-day';
import {
  changeVisit,
  createMealBreak,
  createSettings,
  findSettingsError,
  isTableBeforeArrival,
  type SettingsContext,
} from '@/domain/itinerary/settings';

import { createPark, createPoi, TODAY, TOMORROW } from '../../support/factories';

function createContext(fields: Partial<SettingsContext> = {}): SettingsContext {
  const parks = [createPark(), createPark({ id: 'laguna', openTime: '11:00', closeTime: '19:00' })];
  return {
    parks,
    today: TODAY,
    nowMinute: 680,
    ticketParkIdsByDate: new Map(),
    plannedDates: [],
    ...fields,
  };
}

describe('isTableBeforeArrival', () => {
  it.each([
    ['before the arrival', 780, true],
    ['at the arrival', 840, true],
    ['after the arrival', 855, false],
    ['that has started', 660, false],
  ])('for a table %s', (_name, startMinute, expected) => {
    const settings = { ...createSettings(createContext()), arrivalMinute: 840 };
    const table = {
      id: 'table',
      restaurantId: 'la-barca',
      partySize: 4,
      startMinute,
      endMinute: startMinute + 75,
    };

    expect(isTableBeforeArrival(table, settings, createContext())).toBe(expected);
  });
});

describe('createSettings', () => {
  it('starts from today in the first park, from opening to closing', () => {
    expect(createSettings(createContext())).toMatchObject({
      date: TODAY,
      parkIds: ['marvento-park'],
      arrivalMinute: 600,
      departureMinute: 1380,
    });
  });

  it('takes the date and parks of the next tickets', () => {
    const context = createContext({ ticketParkIdsByDate: new Map([[TOMORROW, ['laguna']]]) });

    expect(createSettings(context)).toMatchObject({ date: TOMORROW, parkIds: ['laguna'] });
  });

  it('skips a date that has an itinerary', () => {
    expect(createSettings(createContext({ plannedDates: [TODAY] })).date).toBe(TOMORROW);
  });

  it('skips today when the parks are about to close', () => {
    expect(createSettings(createContext({ nowMinute: 1350 })).date).toBe(TOMORROW);
  });

  it('starts from the park of the first choice', () => {
    const settings = createSettings(createContext(), createPoi({ id: 'slide', parkId: 'laguna' }));

    expect(settings).toMatchObject({ parkIds: ['laguna'], choices: [{ poiId: 'slide' }] });
  });
});

it('moves only the times that the user has not set when the park changes', () => {
  const context = createContext();
  const settings = { ...createSettings(context), arrivalMinute: 720 };

  expect(changeVisit(settings, { parkIds: ['laguna'] }, context)).toMatchObject({
    arrivalMinute: 720,
    departureMinute: 1140,
  });
});

it.each([
  [null, {}],
  ['no_park', { parkIds: [] }],
  ['departure_before_arrival', { arrivalMinute: 900, departureMinute: 900 }],
  ['outside_hours', { arrivalMinute: 480, departureMinute: 600 }],
  ['departure_passed', { departureMinute: 660 }],
  ['meal_outside_visit', { mealBreak: { startMinute: 500, durationMinutes: 45 } }],
])('findSettingsError returns %s', (expected, fields) => {
  const context = createContext();

  expect(findSettingsError({ ...createSettings(context), ...fields }, context)).toBe(expected);
});

it('suggests dinner as the meal break once lunchtime has passed', () => {
  const context = createContext({ nowMinute: 960 });

  expect(createMealBreak(createSettings(context), context).startMinute).toBe(1230);
});

it('adds no more choices than the limit', () => {
  const poiIds = Array.from({ length: 50 }, (_, index) => `ride-${index}`);

  expect(addChoices([], poiIds)).toHaveLength(MAX_VISIT_COUNT);
});

it('counts the small hours as the previous service date', () => {
  expect(getServiceDate(Date.parse('2027-07-11T00:30:00+02:00'))).toBe(TODAY);
});

describe('presets', () => {
  const pois = [
    createPoi({ id: 'big', minHeightCm: 140 }),
    createPoi({ id: 'family', minHeightCm: 110 }),
    createPoi({ id: 'toddler', intensity: 'children', maxHeightCm: 130 }),
  ];

  it('omit a ride that a member of the party is too short for', () => {
    expect(listPresetPoiIds('thrills', pois, [180, 120], new Set())).toEqual(['family']);
  });

  it("keep a children's ride that only the adults are too tall for", () => {
    expect(listPresetPoiIds('children', pois, [180, 120], new Set())).toEqual(['toddler']);
  });

  it('omit a ride that everyone is too tall for', () => {
    expect(listPresetPoiIds('children', pois, [180], new Set())).toEqual([]);
  });

  it('put headliners first among the highlights, then the longest queues', () => {
    const rides = [
      createPoi({ id: 'quiet', typicalWaitMinutes: 5 }),
      createPoi({ id: 'busy', typicalWaitMinutes: 50 }),
      createPoi({ id: 'headliner', isHeadline: true }),
    ];

    expect(listPresetPoiIds('highlights', rides, [], new Set())).toEqual([
      'headliner',
      'busy',
      'quiet',
    ]);
  });

  it('take favourites as they are', () => {
    expect(listPresetPoiIds('favourites', pois, [120], new Set(['big']))).toEqual(['big']);
  });
});
