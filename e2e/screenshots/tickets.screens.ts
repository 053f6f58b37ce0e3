import type { Page } from '@playwright/test';

import { startSignedIn } from '../support/auth';
import { captureScreen, captureWhenVisible } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { openPaymentPage, payWithCard, submitCard, TEST_CARDS } from '../support/payment';
import { expect, setOffline, test, waitUntilStored } from '../support/phone';
import { stubJson } from '../support/stub-api';
import { chooseTwoAdultTickets, createOrder, getServerDate, selectDate } from '../support/tickets';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('Buying tickets', async ({ page }) => {
  await startSignedIn(page);
  await page.goto('/bookings');
  await captureWhenVisible(page, 'No upcoming bookings', 'bookings-empty');

  await page.goto('/tickets');
  await captureWhenVisible(page, 'Choose a date', 'tickets-start');
  await page.getByRole('checkbox', { name: 'Marvento Park' }).click();
  await captureWhenVisible(page, 'Choose at least one park', 'tickets-no-park');
  await page.getByRole('checkbox', { name: 'Marvento Park' }).click();
  await page.getByRole('checkbox', { name: 'Circuito' }).click();
  await selectDate(page, await getServerDate(page, 6));
  await getButton(page, 'Increase: Adult').click();
  await getButton(page, 'Increase: Child').click({ clickCount: 2 });
  await captureScreen(page, 'tickets-selection');
  await getButton(page, 'Compare').click();
  await captureWhenVisible(page, 'Thrill rides', 'tickets-comparison');
  await getButton(page, 'Done').click();
  await getButton(page, 'Continue').click();
  await captureWhenVisible(page, 'Secure payment', 'tickets-checkout');

  const popup = await openPaymentPage(page);
  await captureWhenVisible(page, 'Finish your payment', 'tickets-paying');
  await popup.close();
  await captureWhenVisible(page, /^Checking your payment/, 'tickets-checking');
  await captureWhenVisible(page, 'Still checking', 'tickets-still-checking');
  await payWithCard(page, TEST_CARDS.declined, getButton(page, 'Continue payment'));
  await captureWhenVisible(page, 'Your card was declined', 'tickets-failed');
  await payWithCard(page, TEST_CARDS.approved, getButton(page, 'Retry payment'));
  await captureWhenVisible(page, 'Payment confirmed', 'tickets-paid');

  await getButton(page, 'Cancel and refund').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tickets-order-details');
  await getButton(page, 'Cancel and refund').click();
  await captureWhenVisible(page, 'Cancel this booking?', 'tickets-cancel');
  await getButton(page, 'Yes, cancel and refund').click();
  await captureWhenVisible(page, 'Cancelled and refunded', 'tickets-refunded');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureScreen(page, 'bookings-past');
});

test('Refused checkout', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  // The calendar gets outdated prices once, so the server refuses the total.
  await page.route(
    `${API_URL}/ticket-availability?*`,
    async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace(/"adultCents":\d+/g, '"adultCents":4500');
      await route.fulfill({ response, body });
    },
    { times: 1 },
  );
  await page.goto('/tickets');
  await chooseTwoAdultTickets(page);
  await getButton(page, /^Pay /).click();
  await captureWhenVisible(page, 'The price has changed', 'tickets-price-changed');

  for (const dayCount of [1, 2, 3]) await createOrder(page, headers, { dayCount });
  await getButton(page, /^Pay /).click();
  await captureWhenVisible(page, 'three payments pending', 'tickets-too-many-pending');
  await setOffline(page, true);
  await captureWhenVisible(page, 'Connect to the internet', 'tickets-checkout-offline');
  await page.goto('/tickets');
  await captureWhenVisible(page, 'need a connection', 'tickets-offline');
});

test('My bookings', async ({ page, context }) => {
  const { headers } = await startSignedIn(page);
  const order = await createOrder(page, headers, { parkIds: ['circuito', 'laguna'] });
  const paymentPage = await context.newPage();
  await paymentPage.goto(order.paymentUrl!);
  await submitCard(paymentPage);
  await page.goto('/');
  await page.getByTestId('next-booking').scrollIntoViewIfNeeded();
  await captureScreen(page, 'bookings-home');

  await createOrder(page, headers, { dayCount: 2 });
  await page.goto('/bookings');
  await captureWhenVisible(page, 'Continue payment', 'bookings-upcoming');
  await page.goto('/orders/unknown');
  await captureWhenVisible(page, "We can't find this booking", 'bookings-not-found');
  await page.goto(`/orders/${order.id}`);
  await captureWhenVisible(page, 'Ticket 1 of 2', 'tickets-wallet');

  await waitUntilStored(page, 'bookings', order.id);
  await setOffline(page, true);
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'tickets-wallet-offline-dark');
  await setOffline(page, false);
  await page.request.post(`${API_URL}/auth/sign-out`, { headers });
  await page.goto('/bookings');
  await captureWhenVisible(page, 'Sign in again', 'bookings-session-expired-dark');
});

test('Loading and failed bookings', async ({ page }) => {
  await startSignedIn(page);
  await page.route(`${API_URL}/orders`, () => undefined);
  await page.goto('/bookings');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, 'bookings-loading');
  await captureWhenVisible(page, 'taking too long', 'bookings-error');
});

test('Ticket availability', async ({ page }) => {
  await page.route(`${API_URL}/ticket-availability?*`, () => undefined);
  await page.goto('/tickets');
  await captureWhenVisible(page, 'Choose your parks', 'tickets-loading');
  await captureWhenVisible(page, 'taking too long', 'tickets-error');

  const date = await getServerDate(page, 1);
  const prices = { adultCents: 4900, childCents: 4200, seniorCents: 4200 };
  const day = { date, status: 'available', prices, maxTicketCount: 1 };
  await stubJson(page, '/ticket-availability', [day]);
  await getButton(page, 'Try again').click();
  await selectDate(page, date);
  await getButton(page, 'Increase: Adult').click();
  await captureWhenVisible(page, 'Only 1 ticket is left', 'tickets-few-left');

  await stubJson(page, '/ticket-availability', [{ ...day, status: 'closed', prices: null }]);
  await page.getByRole('checkbox', { name: 'Laguna' }).click();
  await captureWhenVisible(page, "That date isn't available", 'tickets-date-unavailable');
});

test('Tickets for all parks today', async ({ page }) => {
  await page.goto('/tickets');
  await page.getByRole('checkbox', { name: 'Circuito' }).click();
  await page.getByRole('checkbox', { name: 'Laguna' }).click();
  await selectDate(page, await getServerDate(page));
  await getButton(page, 'Continue').click();
  await captureWhenVisible(page, 'Non-refundable', 'tickets-checkout-today');
});
