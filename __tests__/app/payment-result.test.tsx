import { screen } from '@testing-library/react-native';

import { createFailedOrder, createOrder, createPendingOrder } from '../support/booking-factories';
import { createErrorResponse, getRequests, stubRoute } from '../support/fake-api';
import { closeBrowser, webBrowserModule } from '../support/native-modules/web-browser';
import { advanceTime, renderApp, restartApp } from '../support/render-app';
import { stubBookings } from '../support/stub-bookings';
import {
  openCheckout,
  pressButton,
  queryQrCodes,
  stubOrderChange,
  stubTicketAccount,
} from '../support/ticket-steps';

beforeEach(() => stubTicketAccount());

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
