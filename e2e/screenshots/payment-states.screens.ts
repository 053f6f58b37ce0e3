import type { Page } from '@playwright/test';

import type { TicketOrder } from '../../store/api/generated';
import { startSignedIn } from '../support/auth';
import { captureScreen, captureWhenVisible } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { openPaymentPage, submitCard, submitCardForm } from '../support/payment';
import { expect, setOffline, test, waitUntilStored } from '../support/phone';
import { stubError, stubJson } from '../support/stub-api';
import { chooseTwoAdultTickets, createOrder, listOrders } from '../support/tickets';

const ANIMATION_FRAME_COUNT = 4;
const ANIMATION_FRAME_INTERVAL_MS = 120;

/** Opens `order` as if the server held it. */
async function openOrder(page: Page, order: TicketOrder) {
  await stubJson(page, '/orders', [order]);
  await stubJson(page, `/orders/${order.id}`, order);
  await page.goto(`/orders/${order.id}`);
}

/** Starts signed in with paid tickets for two parks today. */
async function startWithTickets(page: Page) {
  const { headers } = await startSignedIn(page);
  const options = { parkIds: ['marvento-park', 'circuito'], dayCount: 0 };
  const paymentPage = await page.context().newPage();
  await paymentPage.goto((await createOrder(page, headers, options)).paymentUrl!);
  await submitCard(paymentPage);
  return (await listOrders(page, headers))[0]!;
}

test('payments without tickets', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  const order = await createOrder(page, headers);
  const failedOrder = {
    ...order,
    status: 'failed',
    paymentDeadline: null,
    canRetry: true,
  } as const;

  await openOrder(page, { ...order, paymentDeadline: order.createdAt });
  await captureWhenVisible(page, /^The time to pay is over/, 'payment-overdue');
  await openOrder(page, { ...failedOrder, failureReason: 'unconfirmed' });
  await captureWhenVisible(page, /^The bank hasn't answered/, 'payment-unconfirmed');
  await openOrder(page, { ...failedOrder, failureReason: 'expired' });
  await captureWhenVisible(page, /^We received no payment/, 'payment-expired');

  await stubError(page, `/orders/${order.id}/payment-attempts`, 409, 'sold_out');
  await page.getByRole('button', { name: 'Retry payment' }).click();
  await captureWhenVisible(page, /enough availability/, 'payment-retry-refused');
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await stubError(page, `/orders/${order.id}/cancel`, 503, 'service_unavailable');
  await page.getByRole('button', { name: 'Yes, cancel' }).click();
  await captureScreen(page, 'payment-cancel-failed');

  const endedOrder = { ...failedOrder, canRetry: false };
  await openOrder(page, { ...endedOrder, failureReason: 'cancelled' });
  await captureWhenVisible(page, /haven't been charged/, 'payment-cancelled');
  await openOrder(page, {
    ...endedOrder,
    status: 'refunded',
    failureReason: 'sold_out',
    refundedCents: order.totalCents,
  });
  await captureWhenVisible(page, /sold out before your payment/, 'payment-late-refunded');
  await openOrder(page, { ...endedOrder, status: 'disputed' as TicketOrder['status'] });
  await captureWhenVisible(page, 'This booking has changed', 'payment-unknown-status');

  await stubJson(page, '/orders', [
    { ...order, paymentDeadline: order.createdAt },
    { ...failedOrder, id: 'unconfirmed', failureReason: 'unconfirmed' },
    { ...failedOrder, id: 'declined', failureReason: 'declined' },
  ]);
  await stubJson(page, `/orders/${order.id}`, { ...order, paymentDeadline: order.createdAt });
  await page.goto('/bookings');
  await captureWhenVisible(page, 'Payment failed', 'bookings-unsettled');
});

test('tickets at the gate', async ({ page }) => {
  const order = await startWithTickets(page);
  await page.goto('/bookings');
  await captureWhenVisible(page, 'Today', 'bookings-today');
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureWhenVisible(page, 'No past bookings', 'bookings-past-empty');

  await waitUntilStored(page, 'bookings', order.id);
  await page.route(`${API_URL}/**`, () => undefined);
  await page.goto('/');
  await page.getByTestId('next-booking').click();
  await captureWhenVisible(page, 'Ticket 1 of 2', 'tickets-weak-signal');
  await expect(page.getByText("We couldn't update your bookings.")).toBeAttached();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await captureWhenVisible(page, "We couldn't update your bookings.", 'bookings-refresh-failed');
  await setOffline(page, true);
  await captureWhenVisible(page, /^You're offline\. Showing/, 'bookings-offline');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await setOffline(page, false);

  const tickets = order.tickets.map((ticket) => ({ ...ticket, admittedParkIds: ['circuito'] }));
  await openOrder(page, {
    ...order,
    status: 'used',
    tickets,
    cancellableUntil: null,
    refundedCents: order.totalCents,
  });
  await captureWhenVisible(page, 'Still valid for Marvento Park', 'tickets-used');
  await page.getByText(/has been used/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tickets-used-extra-charge');
});

test('a payment page that does not open', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  await page.addInitScript(() => (window.open = () => null));
  await openOrder(page, await createOrder(page, headers));
  await page.getByRole('button', { name: 'Continue payment' }).click();
  await captureWhenVisible(page, "We couldn't open the payment page", 'payment-page-failed');
});

test('a ticket that cannot be shared', async ({ page }) => {
  await openOrder(page, await startWithTickets(page));
  // The fake share sheet downloads the picture through a link.
  await page.evaluate(() => {
    HTMLAnchorElement.prototype.click = () => {
      throw new Error('The download is blocked.');
    };
  });
  await page.getByRole('button', { name: /^Share/ }).click();
  await captureWhenVisible(page, "We couldn't share the ticket", 'tickets-share-failed');
});

test('the success animation', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.clock.install();
  await startSignedIn(page);
  await page.goto('/tickets');
  await chooseTwoAdultTickets(page);
  const popup = await openPaymentPage(page);
  await submitCardForm(popup);
  // The banner waits for the payment page to close.
  await expect(page.getByText('Ticket 1 of 2')).toBeVisible();

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2_000);
  await popup.close();
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await page.getByText('Payment confirmed').isVisible()).toBe(true);
  }).toPass({ intervals: [20] });
  for (let frameNumber = 1; frameNumber <= ANIMATION_FRAME_COUNT; frameNumber += 1) {
    await page.clock.runFor(ANIMATION_FRAME_INTERVAL_MS);
    await captureScreen(page, `payment-success-frame-${frameNumber}`);
  }
});
