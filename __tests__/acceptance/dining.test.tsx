import { screen } from '@testing-library/react-native';

import { createTableBooking } from '../support/dining-factories';
import {
  openTomorrowsSlots,
  pressRadio,
  stubDiningAccount,
  TOMORROWS_TABLE,
} from '../support/dining-steps';
import { createErrorResponse, getRequests, stubRoute } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/ticket-steps';

test('check 9: a table for 4 tomorrow is confirmed', async () => {
  await stubDiningAccount();
  await openTomorrowsSlots();

  await pressButton('Increase: Guests');
  await pressButton('Increase: Guests');
  await pressRadio('14:00');
  await pressButton('Confirm table');

  expect(getRequests('POST /table-bookings')[0].body).toEqual({
    restaurantId: 'la-barca',
    slotStart: '2027-07-11T12:00:00.000Z',
    partySize: 4,
    notes: '',
    guestName: 'Ana Puig',
  });
  expect(screen.getByText('Your table is booked')).toBeOnTheScreen();
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});

test('check 9: a second table that day is rejected, with a link to the first', async () => {
  await stubDiningAccount([TOMORROWS_TABLE]);
  stubRoute('POST /table-bookings', () =>
    createErrorResponse(409, 'table_already_booked', { bookingId: TOMORROWS_TABLE.id }),
  );
  await renderApp('dining/la-barca/book');
  await pressRadio('Sunday 11 July, Booked');

  await pressRadio('20:30');
  await pressButton('Confirm table');

  expect(screen.getByText(/one table per restaurant per day/)).toBeOnTheScreen();
  await pressButton('View booking');
  expect(screen.getByText(TOMORROWS_TABLE.reference)).toBeOnTheScreen();
});

test('check 10: a table 1 hour away cannot be cancelled, and the screen says why', async () => {
  const booking = createTableBooking({
    slotStart: '2027-07-10T12:20:00+02:00',
    cancellableUntil: '2027-07-10T10:20:00+02:00',
  });
  await stubDiningAccount([booking]);

  await renderApp(`table-bookings/${booking.id}`);

  expect(screen.getByText(/Tables can be cancelled until 2 hours before/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
});
