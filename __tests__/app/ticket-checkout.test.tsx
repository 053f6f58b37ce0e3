import { act, fireEvent, screen } from '@testing-library/react-native';

import { createOrder, createPendingOrder, createTicketDay } from '../support/booking-factories';
import { TOMORROW } from '../support/factories';
import { createErrorResponse, getRequests, stubHangingRoute, stubRoute } from '../support/fake-api';
import { setNetworkConnected } from '../support/native-modules/device';
import { closeBrowser, webBrowserModule } from '../support/native-modules/web-browser';
import { advanceTime } from '../support/render-app';
import { stubBookings } from '../support/stub-bookings';
import { openCheckout, pressButton, stubTicketAccount } from '../support/ticket-steps';

const REQUEST_TIMEOUT_MS = 10_000;

const getDay = (date: string) => screen.getByTestId(`calendar-day-${date}`);
const getButton = (name: string) => screen.getByRole('button', { name });
const listIdempotencyKeys = () =>
  getRequests('POST /orders').map((request) => request.headers.get('Idempotency-Key'));

beforeEach(() => stubTicketAccount());

test('a double tap sends one order and opens one payment page', async () => {
  await openCheckout();

  fireEvent.press(getButton('Pay €112.00'));
  await pressButton(/^Pay/);

  expect(getRequests('POST /orders')).toHaveLength(1);
  expect(webBrowserModule.openAuthSessionAsync.mock.calls).toEqual([
    [
      createPendingOrder().paymentUrl,
      'marvento://payment-result',
      { preferEphemeralSession: true },
    ],
  ]);
});

describe('after a timeout', () => {
  beforeEach(async () => {
    stubHangingRoute('POST /orders');
    await openCheckout();
    await pressButton(/^Pay/);
    await advanceTime(REQUEST_TIMEOUT_MS);
    await pressButton('Back');
  });

  test('the same selection repeats its idempotency key', async () => {
    await pressButton('Continue');
    await pressButton(/^Pay/);

    const [firstKey, secondKey] = listIdempotencyKeys();
    expect(secondKey).toBe(firstKey);
  });

  test('another selection gets another idempotency key', async () => {
    await pressButton('Increase: Child');
    await pressButton('Continue');
    await pressButton(/^Pay/);

    expect(new Set(listIdempotencyKeys()).size).toBe(2);
  });
});

test('buying the same selection a second time is a new order', async () => {
  await openCheckout();
  await pressButton(/^Pay/);
  stubBookings({ orders: [createOrder()] });
  await closeBrowser();

  await pressButton('Add another day');
  fireEvent.press(getDay(TOMORROW));
  await pressButton('Continue');
  await pressButton(/^Pay/);

  expect(new Set(listIdempotencyKeys()).size).toBe(2);
});

test('a changed price is shown, and paid only after another tap', async () => {
  await openCheckout();
  const prices = { adultCents: 6000, childCents: 5100, seniorCents: 5100 };
  stubRoute('GET /ticket-availability', [createTicketDay({ prices })]);
  stubRoute('POST /orders', () => createErrorResponse(409, 'price_changed', { totalCents: 12000 }));

  await pressButton('Pay €112.00');

  expect(screen.getByText(/now €120.00 instead of €112.00/)).toBeOnTheScreen();
  expect(await screen.findByText('2 adults × €60')).toBeOnTheScreen();
  expect(webBrowserModule.openAuthSessionAsync).not.toHaveBeenCalled();

  await pressButton('Pay €120.00');

  expect(getRequests('POST /orders')[1].body).toMatchObject({ expectedTotalCents: 12000 });
});

test('a refusal is explained on the summary', async () => {
  stubRoute('POST /orders', () => createErrorResponse(409, 'sold_out'));
  await openCheckout();

  await pressButton(/^Pay/);

  expect(screen.getByText(/isn't enough availability/)).toBeOnTheScreen();
});

test('paying is disabled offline', async () => {
  await openCheckout();

  await act(async () => setNetworkConnected(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getButton('Pay €112.00')).toBeDisabled();
});

test('a payment page that cannot open leaves Continue payment available', async () => {
  webBrowserModule.openAuthSessionAsync.mockRejectedValueOnce(new Error('No browser'));
  await openCheckout();

  await pressButton(/^Pay/);

  expect(screen.getByText(/couldn't open the payment page/)).toBeOnTheScreen();
  expect(getButton('Continue payment')).toBeEnabled();
});
