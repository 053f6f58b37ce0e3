import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOrder } from '../support/booking-factories';
import { createRestaurant, createTableBooking, createTableSlot } from '../support/dining-factories';
import {
  openTomorrowsSlots,
  pressRadio,
  stubDiningAccount,
  stubSlots,
  stubTableChange,
  TOMORROWS_TABLE,
} from '../support/dining-steps';
import { createPark, TOMORROW } from '../support/factories';
import { createErrorResponse, getRequests, stubHangingRoute, stubRoute } from '../support/fake-api';
import { setNetworkConnected } from '../support/native-modules/device';
import { advanceTime, renderApp } from '../support/render-app';
import { stubBookings } from '../support/stub-bookings';
import { stubResort } from '../support/stub-resort';
import { pressButton } from '../support/ticket-steps';

const CREATE_ROUTE = 'POST /table-bookings';
const CANCEL_ROUTE = `POST /table-bookings/${TOMORROWS_TABLE.id}/cancel`;

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm table' });
const pressChip = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));
const listRestaurantIds = () =>
  screen.queryAllByTestId(/^poi-row-/).map(({ props }) => props.testID.replace('poi-row-', ''));

describe('restaurant list', () => {
  beforeEach(async () => {
    stubResort({
      pois: [
        createRestaurant({ id: 'tacos', cuisine: 'mexican', serviceType: 'counter' }),
        createRestaurant({ id: 'terrace', parkId: null, hotelId: 'hotel-laguna' }),
        createRestaurant({ id: 'la-barca', dietaryOptions: ['vegan'] }),
      ],
    });
    await renderApp('dining');
  });

  test('offers booking only at table-service restaurants', () => {
    expect(listRestaurantIds()).toEqual(['la-barca', 'tacos', 'terrace']);
    expect(screen.getAllByRole('button', { name: 'Book a table' })).toHaveLength(2);
  });

  test('filters by table service', () => {
    pressChip('Table service');

    expect(listRestaurantIds()).toEqual(['la-barca', 'terrace']);
  });

  test('filters by dietary option', () => {
    pressChip('Vegan');

    expect(listRestaurantIds()).toEqual(['la-barca']);
  });

  test('filters by cuisine in the sheet', async () => {
    await pressButton('Filters');
    pressChip('Mexican');
    await pressButton('Show 1 result');

    expect(listRestaurantIds()).toEqual(['tacos']);
  });

  test('offers to clear filters that match nothing', async () => {
    pressChip('Halal');
    await pressButton('Clear filters');

    expect(listRestaurantIds()).toHaveLength(3);
  });
});

test('the list shows no hours for a restaurant whose park is closed today', async () => {
  stubResort({ parks: [createPark({ dateOpen: [TOMORROW] })], pois: [createRestaurant()] });

  await renderApp('dining');

  expect(screen.getByText('Closed today')).toBeOnTheScreen();
});

test('a restaurant whose park has no open day offers no form', async () => {
  stubResort({
    parks: [createPark({ dateOpen: [] })],
    pois: [createRestaurant({ id: 'la-barca' })],
  });

  await renderApp('dining/la-barca/book');

  expect(screen.getByRole('heading', { name: 'Closed for now' })).toBeOnTheScreen();
});

test('a link to book a walk-in restaurant leads to that restaurant', async () => {
  stubResort({ pois: [createRestaurant({ id: 'tacos', serviceType: 'counter' })] });
  await renderApp('dining/tacos/book');

  await pressButton('See the restaurant');

  expect(screen.getByRole('button', { name: /View menu/ })).toBeOnTheScreen();
});

describe('booking form', () => {
  beforeEach(() => stubDiningAccount());

  test('disables the days on which the park is closed', async () => {
    await renderApp('dining/la-barca/book');

    expect(screen.getByRole('radio', { name: 'Monday 12 July, Closed' })).toBeDisabled();
  });

  test('offers the next day when today has no slots left', async () => {
    await renderApp('dining/la-barca/book');

    await pressButton('Try Sun 11 Jul');

    expect(screen.getByRole('heading', { name: 'Lunch' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Dinner' })).toBeOnTheScreen();
  });

  test('says that a restaurant in a park needs a ticket', async () => {
    await openTomorrowsSlots();

    expect(screen.getByText(/Marvento Park: everyone needs a park ticket/)).toBeOnTheScreen();
  });

  test("recognises the visitor's tickets for that day", async () => {
    stubBookings({ orders: [createOrder()] });

    await openTomorrowsSlots();

    expect(screen.getByText(/You have tickets for that day/)).toBeOnTheScreen();
  });

  test('drops the chosen slot when a larger party does not fit', async () => {
    await openTomorrowsSlots();
    await pressRadio('14:00');
    stubSlots([createTableSlot('14:00', { isAvailable: false })]);

    await pressButton('Increase: Guests');

    expect(screen.getByText('No table for 3 is left that day.')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('explains a slot taken meanwhile, and refreshes the slots', async () => {
    await openTomorrowsSlots();
    await pressRadio('14:00');
    stubSlots([createTableSlot('14:00', { isAvailable: false }), createTableSlot('15:30')]);
    stubRoute(CREATE_ROUTE, () => createErrorResponse(409, 'slot_taken'));

    await pressButton('Confirm table');

    expect(screen.getByText(/That time has just been taken/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '14:00, fully booked' })).toBeDisabled();
  });

  test('needs a guest name', async () => {
    await openTomorrowsSlots();
    await pressRadio('14:00');
    fireEvent.changeText(screen.getByDisplayValue('Ana Puig'), ' ');

    await pressButton('Confirm table');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
    expect(getRequests(CREATE_ROUTE)).toEqual([]);
  });

  test('repeats the idempotency key after a timeout', async () => {
    stubHangingRoute(CREATE_ROUTE);
    await openTomorrowsSlots();
    await pressRadio('14:00');
    await pressButton('Confirm table');
    await advanceTime(10_000);

    await pressButton('Confirm table');

    const [firstKey, secondKey] = getRequests(CREATE_ROUTE).map(({ headers }) =>
      headers.get('Idempotency-Key'),
    );
    expect(secondKey).toBe(firstKey);
  });

  test('offers the slots of a meal that the app does not know', async () => {
    stubSlots([createTableSlot('09:00', { meal: 'breakfast' as never })]);

    await openTomorrowsSlots();

    expect(screen.getByRole('heading', { name: 'More times' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '09:00' })).toBeOnTheScreen();
  });

  test('retries slots that failed to load', async () => {
    stubRoute('GET /table-slots', () => createErrorResponse(500, 'internal_error'));
    await openTomorrowsSlots();
    stubSlots([createTableSlot('14:00')]);

    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: '14:00' })).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await openTomorrowsSlots();
    await pressRadio('14:00');

    await act(async () => setNetworkConnected(false));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });

  test('asks before discarding typed notes', async () => {
    await openTomorrowsSlots();
    fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'A high chair');

    await pressButton('Back');

    expect(screen.getByText('Leave without booking?')).toBeOnTheScreen();
  });
});

describe('booking', () => {
  test('is cancelled after a confirmation', async () => {
    await stubDiningAccount([TOMORROWS_TABLE]);
    stubTableChange(CANCEL_ROUTE, { ...TOMORROWS_TABLE, status: 'cancelled' });
    await renderApp(`table-bookings/${TOMORROWS_TABLE.id}`);

    await pressButton('Cancel booking');
    await pressButton('Yes, cancel');

    expect(screen.getByText('Table cancelled')).toBeOnTheScreen();
  });

  test('stays confirmed when the cancellation fails', async () => {
    await stubDiningAccount([TOMORROWS_TABLE]);
    stubRoute(CANCEL_ROUTE, () => createErrorResponse(500, 'internal_error'));
    await renderApp(`table-bookings/${TOMORROWS_TABLE.id}`);

    await pressButton('Cancel booking');
    await pressButton('Yes, cancel');

    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    await pressButton('Keep booking');
    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  });

  test('closes its confirmation to sign in when the session has expired', async () => {
    await stubDiningAccount([TOMORROWS_TABLE]);
    stubRoute(CANCEL_ROUTE, () => createErrorResponse(401, 'unauthorized'));
    await renderApp(`table-bookings/${TOMORROWS_TABLE.id}`);

    await pressButton('Cancel booking');
    await pressButton('Yes, cancel');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('asks for an update when the app does not know its status', async () => {
    await stubDiningAccount([{ ...TOMORROWS_TABLE, status: 'seated' as never }]);

    await renderApp(`table-bookings/${TOMORROWS_TABLE.id}`);

    expect(screen.getByText(/^Update the app/)).toBeOnTheScreen();
  });

  test('loses its cancel button when the deadline passes', async () => {
    const booking = createTableBooking({ cancellableUntil: '2027-07-10T11:20:10+02:00' });
    await stubDiningAccount([booking]);
    await renderApp(`table-bookings/${booking.id}`);
    expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();

    await advanceTime(30_000);

    expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
  });

  test('is listed in My bookings', async () => {
    await stubDiningAccount([TOMORROWS_TABLE]);

    await renderApp('bookings');

    expect(screen.getByText('Sun 11 Jul · 14:00')).toBeOnTheScreen();
  });
});
