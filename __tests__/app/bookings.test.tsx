import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { TicketOrder } from '@/store/api/generated';

import {
  createFailedOrder,
  createOrder,
  createPendingOrder,
  TICKET_CODES,
} from '../support/booking-factories';
import { TODAY } from '../support/factories';
import { createErrorResponse, stubRoute } from '../support/fake-api';
import { device } from '../support/native-modules/device';
import { display, USER_BRIGHTNESS } from '../support/native-modules/display';
import { renderApp, restartApp } from '../support/render-app';
import { completeSignIn, createUser } from '../support/session';
import { stubBookings } from '../support/stub-bookings';
import { stubResort } from '../support/stub-resort';
import {
  pressButton,
  queryQrCodes,
  stubOrderChange,
  stubTicketAccount,
} from '../support/ticket-steps';

const CANCEL_ROUTE = 'POST /orders/order-1/cancel';

const queryButton = (name: string) => screen.queryByRole('button', { name });

function expireSession() {
  stubRoute('GET /orders', () => createErrorResponse(401, 'unauthorized'));
}

describe('My bookings', () => {
  test('asks a signed-out visitor to sign in', async () => {
    stubResort();

    await renderApp('bookings');

    expect(screen.getByText('Sign in to see your bookings')).toBeOnTheScreen();
  });

  test('offers a retry when the first load fails', async () => {
    await stubTicketAccount();
    stubRoute('GET /orders', () => createErrorResponse(500, 'internal_error'));
    await renderApp('bookings');
    stubBookings();

    await pressButton('Try again');

    expect(screen.getByText('No upcoming bookings')).toBeOnTheScreen();
  });

  test('mounts only the first cards of 200 bookings', async () => {
    await stubTicketAccount(
      Array.from({ length: 200 }, (_, index) => createOrder({ id: `order-${index}` })),
    );

    await renderApp('bookings');

    expect((await screen.findAllByText('Paid')).length).toBeLessThan(50);
  });

  test("marks only today's booking with Today", async () => {
    await stubTicketAccount([createOrder(), createOrder({ id: 'order-2', visitDate: TODAY })]);

    await renderApp('bookings');

    expect(await screen.findByRole('button', { name: /Today/ })).toHaveTextContent(/10 Jul/);
  });

  test('keeps an earlier visit under Past', async () => {
    await stubTicketAccount([createOrder({ visitDate: '2027-07-01', status: 'used' })]);
    await renderApp('bookings');
    expect(screen.queryByText('Used')).toBeNull();

    fireEvent.press(screen.getByRole('tab', { name: 'Past' }));

    expect(screen.getByText('Used')).toBeOnTheScreen();
  });

  test('shows the deadline of a pending order in the time of the resort', async () => {
    await stubTicketAccount([createPendingOrder()]);

    await renderApp('bookings');

    expect(screen.getByText('Held until 11:50, resort time')).toBeOnTheScreen();
    expect(queryButton('Continue payment')).toBeEnabled();
  });

  test('does not offer to pay after the deadline', async () => {
    await stubTicketAccount([createPendingOrder({ paymentDeadline: '2027-07-10T11:00:00+02:00' })]);

    await renderApp('bookings');

    expect(screen.getByText('Still checking your payment')).toBeOnTheScreen();
    expect(queryButton('Continue payment')).toBeNull();
  });

  test('cancels a pending order', async () => {
    await stubTicketAccount([createPendingOrder()]);
    stubOrderChange(
      CANCEL_ROUTE,
      createFailedOrder({ failureReason: 'cancelled', canRetry: false }),
    );
    await renderApp('bookings');

    await pressButton('Cancel');
    await pressButton('Yes, cancel');

    expect(screen.getByText('No upcoming bookings')).toBeOnTheScreen();
  });
});

test('an order that the gateway has not answered for reads still checking', async () => {
  await stubTicketAccount([createFailedOrder({ failureReason: 'unconfirmed' })]);

  await renderApp('orders/order-1');

  expect(screen.getByRole('heading', { name: 'Still checking your payment' })).toBeOnTheScreen();
});

describe('paid tickets', () => {
  beforeEach(() => stubTicketAccount([createOrder()]));

  test('open from Home on a cold start in airplane mode', async () => {
    await renderApp();
    device.isConnected = false;
    await restartApp();

    await pressButton(/2 adults/);

    expect(screen.getByText('K7QM 2XHD 9PTA 4WRC')).toBeOnTheScreen();
    expect(queryQrCodes()).toHaveLength(2);
  });

  test('stay on display when the session expires, and after a restart', async () => {
    await renderApp();
    expireSession();

    await restartApp('orders/order-1');
    expect(queryQrCodes()).toHaveLength(2);

    await restartApp('orders/order-1');
    expect(queryQrCodes()).toHaveLength(2);
  });

  test('are erased when another person signs in', async () => {
    await renderApp();
    expireSession();
    await restartApp('orders/order-1');
    stubRoute('GET /orders', () => createErrorResponse(500, 'internal_error'));

    await pressButton('Sign in');
    await completeSignIn(createUser({ id: 'marc', email: 'marc@example.com' }));

    expect(queryQrCodes()).toHaveLength(0);
    expect(await AsyncStorage.getItem('persist:bookings')).not.toContain(TICKET_CODES[0]);
  });

  test('hold the screen bright and awake only while on display', async () => {
    await renderApp('orders/order-1');
    expect(display).toEqual({ brightness: 1, isKeptAwake: true });

    await pressButton('Back');

    expect(display).toEqual({ brightness: USER_BRIGHTNESS, isKeptAwake: false });
  });

  test('show which one is on display after a swipe', async () => {
    await renderApp('orders/order-1');

    fireEvent.scroll(screen.getByTestId('ticket-pager'), {
      nativeEvent: { contentOffset: { x: 700 } },
    });

    expect(screen.getByText('Ticket 2 of 2')).toBeOnTheScreen();
  });

  test('are shared as a picture that names the park, the date and the ticket', async () => {
    await stubTicketAccount([createOrder()]);
    await renderApp('orders/order-1');

    const image = screen.getByTestId('shared-ticket-image', { includeHiddenElements: true });
    const spans = image.findAll((node) => String(node.type) === 'RNSVGTSpan');

    expect(spans.map((span) => span.props.content)).toEqual([
      'Marvento Park',
      '11 July 2027 · Adult',
      'K7QM 2XHD 9PTA 4WRC',
    ]);
  });

  test('stay valid when the server refuses to cancel them', async () => {
    stubRoute(CANCEL_ROUTE, () => createErrorResponse(409, 'not_cancellable'));
    await renderApp('orders/order-1');

    await pressButton('Cancel and refund');
    await pressButton('Yes, cancel and refund');

    expect(screen.getByText('This booking can no longer be cancelled.')).toBeOnTheScreen();
    await pressButton('Keep booking');
    expect(queryQrCodes()).toHaveLength(2);
  });

  test('cannot be cancelled on the day of the visit', async () => {
    const cancellableUntil = '2027-07-09T23:59:59+02:00';
    stubBookings({ orders: [createOrder({ visitDate: TODAY, cancellableUntil })] });

    await renderApp('orders/order-1');

    expect(queryButton('Cancel and refund')).toBeNull();
    expect(screen.getByText(/only be cancelled until the day before/)).toBeOnTheScreen();
  });
});

describe('a value from a newer server', () => {
  async function openOrder(order: TicketOrder) {
    await stubTicketAccount([order]);
    await renderApp(`orders/${order.id}`);
  }

  test('as the status asks for an update instead of reporting a cancellation', async () => {
    await openOrder(createOrder({ status: 'on_hold' as never, tickets: [] }));

    expect(screen.getByText(/^Update the app/)).toBeOnTheScreen();
  });

  test('as the reason of a failure gets a general explanation', async () => {
    await openOrder(createFailedOrder({ failureReason: 'card_expired' as never }));

    expect(screen.getByText(/^The payment didn't go through/)).toBeOnTheScreen();
  });

  test('as the reason of a cancellation gets a general explanation', async () => {
    await openOrder(createFailedOrder({ failureReason: 'fraud' as never, canRetry: false }));

    expect(screen.getByText(/^This booking is no longer valid/)).toBeOnTheScreen();
  });

  test('as the ticket type reads as a ticket', async () => {
    const [line] = createOrder().lines;

    await openOrder(createOrder({ lines: [{ ...line, ticketType: 'student' as never }] }));

    expect(screen.getByText('2 tickets × €56')).toBeOnTheScreen();
  });
});
