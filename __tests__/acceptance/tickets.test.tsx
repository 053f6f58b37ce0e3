import { screen } from '@testing-library/react-native';

import { createFailedOrder, createOrder } from '../support/booking-factories';
import { TOMORROW } from '../support/factories';
import { getRequests } from '../support/fake-api';
import { device } from '../support/native-modules/device';
import { closeBrowser } from '../support/native-modules/web-browser';
import { renderApp, restartApp } from '../support/render-app';
import { stubBookings } from '../support/stub-bookings';
import { stubResort } from '../support/stub-resort';
import {
  openCheckout,
  pressButton,
  queryQrCodes,
  stubTicketAccount,
} from '../support/ticket-steps';

test('check 7: two paid adult tickets show two QR codes in My bookings', async () => {
  await stubTicketAccount();
  await openCheckout();

  await pressButton('Pay €112.00');
  stubBookings({ orders: [createOrder()] });
  await closeBrowser();
  await pressButton('Back');
  expect(screen.getByText('Paid')).toBeOnTheScreen();
  await pressButton('2 adults');

  expect(getRequests('POST /orders')[0].body).toEqual({
    visitDate: TOMORROW,
    lines: [{ parkIds: ['marvento-park'], ticketType: 'adult', qty: 2 }],
    expectedTotalCents: 11200,
  });
  expect(queryQrCodes()).toHaveLength(2);
});

test('check 8: a declined card offers a retry and shows no QR code', async () => {
  await stubTicketAccount();
  await openCheckout();

  await pressButton('Pay €112.00');
  stubBookings({ orders: [createFailedOrder()] });
  await closeBrowser('success');

  expect(screen.getByRole('heading', { name: 'Payment failed' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry payment' })).toBeEnabled();
  expect(queryQrCodes()).toHaveLength(0);
});

test("check 11: in airplane mode, the ticket shop says You're offline", async () => {
  stubResort();
  await renderApp();
  device.isConnected = false;
  await restartApp('bookings');

  await pressButton('Buy tickets');

  expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});
