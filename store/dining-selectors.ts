import { createSelector } from '@reduxjs/toolkit';

import { isTableConfirmed } from '@/domain/dining/bookings';
import { filterPois, type PoiFilters } from '@/domain/poi/filters';
import type { Reminder } from '@/domain/reminders';

import { selectTables } from './bookings-slice';
import { selectPois } from './catalogue-slice';
import { selectLiveByPoiId } from './live-slice';
import type { RootState } from './types';

export const selectConfirmedTables = createSelector(selectTables, (bookings) =>
  bookings.filter(isTableConfirmed),
);

export const selectTableReminders = createSelector(selectConfirmedTables, (bookings): Reminder[] =>
  bookings.map((booking) => ({
    id: booking.id,
    kind: 'table',
    name: booking.restaurantName,
    startsAt: Date.parse(booking.slotStart),
    path: `/table-bookings/${booking.id}`,
  })),
);

/** The POIs of the whole resort that match `filters`, in the catalogue's order. */
export const selectPoisByFilters = createSelector(
  [selectPois, (_state: RootState, filters: PoiFilters) => filters, selectLiveByPoiId],
  (pois, filters, liveByPoiId) => filterPois(pois, filters, liveByPoiId),
);
