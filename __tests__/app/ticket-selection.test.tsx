import { fireEvent, screen } from '@testing-library/react-native';

import { createOrder, createTicketDay } from '../support/booking-factories';
import { createPark, createPoi, TODAY, TOMORROW } from '../support/factories';
import { createErrorResponse, stubRoute } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { stubBookings } from '../support/stub-bookings';
import { stubResort } from '../support/stub-resort';
import { pressButton, stubTicketAccount } from '../support/ticket-steps';

const PARKS = [createPark(), createPark({ id: 'laguna', name: 'Laguna', closeTime: '19:00' })];

const getDay = (date: string) => screen.getByTestId(`calendar-day-${date}`);
const getButton = (name: string) => screen.getByRole('button', { name });

beforeEach(() => stubTicketAccount());

test('the calendar shows prices, and disables closed and sold-out days', async () => {
  stubRoute('GET /ticket-availability', [
    createTicketDay({ date: TODAY, status: 'closed', prices: null }),
    createTicketDay({ date: TOMORROW, status: 'sold_out' }),
    createTicketDay({ date: '2027-07-12' }),
  ]);

  await renderApp('tickets');

  expect(screen.getByRole('button', { name: /10.*Closed/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /11.*Sold out/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /12.*€56/ })).toBeEnabled();
});

test('the park of the link is preselected', async () => {
  stubResort({ parks: PARKS });

  await renderApp('tickets?parkId=laguna');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Laguna/);
});

test('adding a park that is closed on the chosen date blocks Continue', async () => {
  stubResort({ parks: PARKS });
  await renderApp('tickets');
  fireEvent.press(getDay(TOMORROW));
  stubRoute('GET /ticket-availability', [createTicketDay({ status: 'closed', prices: null })]);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Laguna' }));

  expect(await screen.findByText(/That date isn't available/)).toBeOnTheScreen();
  expect(getButton('Continue')).toBeDisabled();
});

test('no ticket type can be increased beyond ten tickets in total', async () => {
  const lines = [{ ...createOrder().lines[0], qty: 9 }];
  stubBookings({ orders: [createOrder({ lines })] });
  await renderApp('orders/order-1');
  await pressButton('Add another day');

  await pressButton('Increase: Child');

  expect(getButton('Increase: Adult')).toBeDisabled();
  expect(getButton('Increase: Senior')).toBeDisabled();
});

test('asking for more tickets than are left says how many remain', async () => {
  stubRoute('GET /ticket-availability', [createTicketDay({ maxTicketCount: 1 })]);
  await renderApp('tickets');
  fireEvent.press(getDay(TOMORROW));

  await pressButton('Increase: Adult');

  expect(screen.getByText('Only 1 ticket is left for that day.')).toBeOnTheScreen();
  expect(getButton('Continue')).toBeDisabled();
});

test('the comparison shows the hours and the rides by intensity of each park', async () => {
  const pois = ['a', 'b'].map((id) => createPoi({ id, parkId: 'laguna', intensity: 'gentle' }));
  stubResort({ parks: PARKS, pois });
  await renderApp('tickets');

  await pressButton('Compare');

  expect(screen.getByText('10:00–19:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Laguna, Gentle rides: 2')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  stubRoute('GET /ticket-availability', () => createErrorResponse(503, 'service_unavailable'));
  await renderApp('tickets');
  stubRoute('GET /ticket-availability', [createTicketDay()]);

  await pressButton('Try again');

  expect(getDay(TOMORROW)).toBeEnabled();
});

test('Add another day keeps the quantities', async () => {
  stubBookings({ orders: [createOrder()] });
  await renderApp('orders/order-1');

  await pressButton('Add another day');
  fireEvent.press(getDay(TOMORROW));

  expect(screen.getByText(/^2 tickets/)).toBeOnTheScreen();
});
