import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFailedOrder,
  createOrder,
  createPendingOrder,
  createTicketDay,
} from '../support/booking-factories';
import { createPark, createPoi, TODAY, TOMORROW } from '../support/factories';
import { createErrorResponse, getRequests, stubHangingRoute, stubRoute } from '../support/fake-api';
import { setNetworkConnected } from '../support/native-modules/device';
import { closeBrowser, webBrowserModule } from '../support/native-modules/web-browser';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { stubBookings } from '../support/stub-bookings';
import { stubResort } from '../support/stub-resort';
import {
  openCheckout,
  pressButton,
  queryQrCodes,
  stubOrderChange,
  stubTicketAccount,
} from '../support/ticket-steps';

const PARKS = [createPark(), createPark({ id: 'laguna', name: 'Laguna', closeTime: '19:00' })];
const REQUEST_TIMEOUT_MS = 10_000;

const getDay = (date: string) => screen.getByTestId(`calendar-day-${date}`);
const getButton = (name: string) => screen.getByRole('button', { name });
const listIdempotencyKeys = () =>
  getRequests('POST /orders').map((request) => request.headers.get('Idempotency-Key'));

beforeEach(() => stubTicketAccount());

describe('choosing tickets', () => {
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
});

describe('checkout', () => {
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
    stubRoute('POST /orders', () =>
      createErrorResponse(409, 'price_changed', { totalCents: 12000 }),
    );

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
});

describe('the result of a payment', () => {
  async function startPayment() {
    await openCheckout();
    await pressButton(/^Pay/);
  }

  test('is confirmed by the server even if the browser was cancelled', async () => {
    await startPayment();
    stubBookings({ orders: [createOrder()] });

    await closeBrowser('cancel');

    expect(screen.getByText("You're going to Marvento!")).toBeOnTheScreen();
  });

  test('reads "still checking" while the server cannot be asked', async () => {
    await startPayment();
    stubRoute('GET /orders/order-1', () => createErrorResponse(503, 'service_unavailable'));

    await closeBrowser('success');
    await advanceTime(10_000);

    expect(screen.getByRole('heading', { name: 'Still checking your payment' })).toBeOnTheScreen();
  });

  test('is polled again after a restart', async () => {
    await startPayment();
    await restartApp('bookings');

    stubRoute('GET /orders/order-1', createOrder());
    await advanceTime(5_000);

    expect(screen.getByText('Paid')).toBeOnTheScreen();
  });

  test('is no longer polled once it is known', async () => {
    await startPayment();
    stubBookings({ orders: [createOrder()] });
    await closeBrowser();
    const pollCount = getRequests('GET /orders/order-1').length;

    await advanceTime(10_000);

    expect(getRequests('GET /orders/order-1')).toHaveLength(pollCount);
  });

  test('opens from the return link on a cold start', async () => {
    stubBookings({ orders: [createOrder()] });

    await renderApp('payment-result?kind=tickets&id=order-1');

    expect(queryQrCodes()).toHaveLength(2);
  });

  test('a retry opens the page of a new attempt for the same order', async () => {
    const paymentUrl = 'https://api.test/pay/payment-2';
    stubBookings({ orders: [createFailedOrder()] });
    stubOrderChange('POST /orders/order-1/payment-attempts', createPendingOrder({ paymentUrl }));
    await renderApp('orders/order-1');

    await pressButton('Retry payment');

    expect(webBrowserModule.openAuthSessionAsync.mock.calls[0][0]).toBe(paymentUrl);
  });

  test('a late payment that was refunded says why', async () => {
    const refund = { status: 'refunded', failureReason: 'sold_out', refundedCents: 11200 } as const;
    stubBookings({ orders: [createFailedOrder({ ...refund, canRetry: false })] });

    await renderApp('orders/order-1');

    expect(
      screen.getByText(/sold out before your payment.*€112.00 is going back/),
    ).toBeOnTheScreen();
  });
});
