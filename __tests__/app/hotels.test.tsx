import { fireEvent, screen } from '@testing-library/react-native';

import {
  createOrder,
  createRoomOffer,
  createRoomType,
  createStay,
} from '../support/booking-factories';
import { createHotel } from '../support/factories';
import { createErrorResponse, getRequests, stubRoute } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { completeSignIn, storeSession } from '../support/session';
import { stubBookings } from '../support/stub-bookings';
import { stubResort } from '../support/stub-resort';
import { pressButton } from '../support/ticket-steps';

const getSearchButton = () => screen.getByRole('button', { name: 'Search rooms' });

async function chooseDates() {
  await renderApp('hotels/hotel-laguna');
  await pressButton('Choose dates');
  fireEvent.press(screen.getByTestId('calendar-day-2027-07-20'));
  fireEvent.press(screen.getByTestId('calendar-day-2027-07-21'));
}

async function openCheckout() {
  await chooseDates();
  await pressButton('Search rooms');
  await pressButton('Choose room');
}

async function openStay(fields = {}) {
  stubBookings({ stays: [createStay(fields)] });
  await renderApp('hotel-bookings/stay-1');
}

beforeEach(async () => {
  stubResort({ hotels: [createHotel({ roomTypes: [createRoomType()] })] });
  await storeSession();
  stubBookings();
  stubRoute('GET /room-offers', [createRoomOffer()]);
});

describe('booking a room', () => {
  test('the calendar marks a day with tickets', async () => {
    stubBookings({ orders: [createOrder({ visitDate: '2027-07-21' })] });

    await chooseDates();

    expect(screen.getByRole('button', { name: /21.*Tickets$/ })).toBeOnTheScreen();
  });

  test('a party that fits no room blocks the search', async () => {
    await chooseDates();

    await pressButton('Increase: Adults');

    expect(screen.getByText(/too many guests for one room/)).toBeOnTheScreen();
    expect(getSearchButton()).toBeDisabled();
  });

  test('an offer within 48 hours of check-in says that it cannot be cancelled', async () => {
    stubRoute('GET /room-offers', [createRoomOffer({ cancellableUntil: null })]);
    await chooseDates();

    await pressButton('Search rooms');

    expect(screen.getByText(/this booking can't be cancelled/)).toBeOnTheScreen();
  });

  test("the request carries the profile's name and the displayed total", async () => {
    stubRoute('POST /hotel-bookings', createStay());
    await openCheckout();

    await pressButton('Pay €236.00');

    expect(getRequests('POST /hotel-bookings')[0].body).toMatchObject({
      guestName: 'Ana Puig',
      expectedTotalCents: 23600,
    });
  });

  test('a changed price replaces both the nightly price and the total', async () => {
    await openCheckout();
    const nights = [{ date: '2027-07-20', priceCents: 25000 }];
    stubRoute('GET /room-offers', [createRoomOffer({ nights, totalCents: 25000 })]);
    stubRoute('POST /hotel-bookings', () =>
      createErrorResponse(409, 'price_changed', { totalCents: 25000 }),
    );

    await pressButton('Pay €236.00');

    expect(screen.getAllByText('€250.00')).toHaveLength(2);
  });
});

describe('a confirmed stay', () => {
  test('says that park entry is separate, and leads to the tickets', async () => {
    await openStay();

    await pressButton(/Park entry is booked separately/);

    expect(screen.getByText('Choose your parks')).toBeOnTheScreen();
  });

  test('offers no tickets when the guests have some for its dates', async () => {
    stubBookings({ stays: [createStay()], orders: [createOrder({ visitDate: '2027-07-21' })] });

    await renderApp('hotel-bookings/stay-1');

    expect(screen.getByRole('button', { name: 'Getting here' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy tickets/ })).toBeNull();
  });

  test('"Book another room" keeps the dates of an upcoming stay', async () => {
    await openStay();

    await pressButton('Book another room');

    expect(getSearchButton()).toBeEnabled();
  });

  test('"Book another room" opens the current month after a past stay', async () => {
    await openStay({ checkIn: '2027-03-20', checkOut: '2027-03-21' });

    await pressButton('Book another room');

    expect(screen.getByRole('heading', { name: 'July 2027' })).toBeOnTheScreen();
  });

  test('a 401 while cancelling opens sign-in and returns to the confirmation', async () => {
    stubRoute('POST /hotel-bookings/stay-1/cancel', () => createErrorResponse(401, 'unauthorized'));
    await openStay();
    await pressButton('Cancel and refund');

    await pressButton('Yes, cancel and refund');
    await completeSignIn();

    expect(screen.getByRole('button', { name: 'Yes, cancel and refund' })).toBeOnTheScreen();
  });
});
