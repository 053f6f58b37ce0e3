import { createSelector } from '@reduxjs/toolkit';

import { getLineParkIds, isOrderValid } from '@/domain/bookings/tickets';
import { getMinuteOnDate } from '@/domain/itinerary/service-day';
import type { SettingsContext } from '@/domain/itinerary/settings';
import type { TableReservation } from '@/domain/itinerary/types';
import type { Reminder } from '@/domain/reminders';
import { getResortTimestamp } from '@/domain/resort-time';

import { selectOrders, selectTables } from './bookings-slice';
import { selectParks, selectPoisById } from './catalogue-slice';
import { selectNow } from './clock-slice';
import { selectItinerary, selectServiceDate, selectUpcomingItineraries } from './itinerary-slice';
import { selectPoiLive } from './live-slice';
import type { RootState } from './types';

/** Minutes from midnight of the service date. */
export function selectServiceMinute(state: RootState): number {
  return getMinuteOnDate(selectServiceDate(state), selectNow(state));
}

/** Staff may mark a booking completed while the party is still at the table, so those count too. */
export const selectReservations = createSelector(
  [selectTables, (_state: RootState, date: string) => date],
  (bookings, date): TableReservation[] =>
    bookings
      .filter(
        ({ serviceDate, status }) =>
          serviceDate === date && (status === 'confirmed' || status === 'completed'),
      )
      .map(({ id, restaurantId, partySize, slotStart, slotEnd }) => ({
        id,
        restaurantId,
        partySize,
        startMinute: getMinuteOnDate(date, Date.parse(slotStart)),
        endMinute: getMinuteOnDate(date, Date.parse(slotEnd)),
      })),
);

export const selectTicketParkIdsByDate = createSelector(selectOrders, (orders) => {
  const parkIdsByDate = new Map<string, string[]>();
  for (const { visitDate, lines } of orders.filter(isOrderValid)) {
    const parkIds = getLineParkIds(lines);
    parkIdsByDate.set(visitDate, [...(parkIdsByDate.get(visitDate) ?? []), ...parkIds]);
  }
  return parkIdsByDate;
});

export const selectSettingsContext = createSelector(
  [
    selectParks,
    selectServiceDate,
    selectServiceMinute,
    selectTicketParkIdsByDate,
    selectUpcomingItineraries,
  ],
  (parks, today, nowMinute, ticketParkIdsByDate, itineraries): SettingsContext => ({
    parks,
    today,
    nowMinute,
    ticketParkIdsByDate,
    plannedDates: itineraries.map(({ settings }) => settings.date),
  }),
);

/** The stops that the weather keeps out of the itinerary of `date`. Compare it shallowly. */
export function selectWeatherClosedStopIds(state: RootState, date: string): string[] {
  if (date !== selectServiceDate(state)) return [];
  return (selectItinerary(state, date)?.schedule.droppedStops ?? [])
    .filter(({ poiId }) => poiId && selectPoiLive(state, poiId)?.status === 'weather_closed')
    .map(({ id }) => id);
}

/** The first date after today with an itinerary or tickets. */
export function selectNextVisitDate(state: RootState): string | undefined {
  const { today, plannedDates, ticketParkIdsByDate } = selectSettingsContext(state);
  return [...plannedDates, ...ticketParkIdsByDate.keys()].filter((date) => date > today).sort()[0];
}

export const selectShowReminders = createSelector(
  [selectUpcomingItineraries, selectPoisById],
  (itineraries, poisById): Reminder[] =>
    itineraries.flatMap(({ settings: { date }, schedule }) =>
      schedule.stops.flatMap((stop): Reminder[] => {
        const show = stop.kind === 'show' && stop.poiId ? poisById.get(stop.poiId) : undefined;
        if (!show) return [];
        const startsAt = getResortTimestamp(date, stop.startMinute);
        return [
          {
            id: `${date}/${stop.id}`,
            kind: 'show',
            name: show.name,
            startsAt,
            path: `/my-day?date=${date}`,
          },
        ];
      }),
    ),
);
