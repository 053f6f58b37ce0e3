import { createSelector } from '@reduxjs/toolkit';

import { isTableConfirmed } from '@/domain/dining/bookings';
import type { Reminder } from '@/domain/reminders';

import { selectTables } from './bookings-slice';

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
