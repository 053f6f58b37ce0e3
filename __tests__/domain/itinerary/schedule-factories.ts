import { buildSchedule } from '@/domain/itinerary/build-schedule';
import type { PlanningContext } from '@/domain/itinerary/planning-context';
import type { Itinerary, ItinerarySettings, Schedule } from '@/domain/itinerary/types';
import { parseTime } from '@/domain/resort-time';

import { createPark, createPoi, TODAY } from '../../support/factories';

// On one line north of the entrance, about 2 minutes' walk apart.
export const POIS = [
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

export const createChoices = (...poiIds: string[]) =>
  poiIds.map((poiId) => ({ poiId, visitCount: 1, isRequired: false }));
export const listPoiIds = ({ stops }: Schedule) => stops.map((stop) => stop.poiId);

function createItinerary(settings: Partial<ItinerarySettings>): Itinerary {
  return {
    settings: {
      date: TODAY,
      parkIds: ['marvento-park'],
      arrivalMinute: parseTime('10:00'),
      departureMinute: parseTime('20:00'),
      pace: 'normal',
      mealBreak: null,
      choices: createChoices('near', 'middle', 'far'),
      ...settings,
    },
    status: 'ready',
    schedule: { stops: [], droppedStops: [] },
    isNextStopAssigned: true,
    history: [],
    changes: [],
  };
}

export function createContext(fields: Partial<PlanningContext> = {}): PlanningContext {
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

export function createReservations(time: string) {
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
export async function planItinerary(
  settings: Partial<ItinerarySettings> = {},
  context: Partial<PlanningContext> = {},
) {
  const itinerary = createItinerary(settings);
  const { schedule } = await buildSchedule(itinerary, createContext(context));
  return { ...itinerary, schedule };
}
