import type { Page } from '@playwright/test';

import { startSignedIn } from '../support/auth';
import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { openPaymentPage, payWithCard, submitCard, TEST_CARDS } from '../support/payment';
import { expect, setOffline, test, waitUntilStored } from '../support/phone';
import { chooseTwoAdultTickets, createOrder, getServerDate, selectDate } from '../support/tickets';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('Buying tickets', async ({ page }) => {
  await startSignedIn(page);
  await page.goto('/bookings');
  await captureWhenShown(page, 'No upcoming bookings', 'bookings-empty');

  await page.goto('/tickets');
  await captureWhenShown(page, 'Choose a date', 'tickets-start');
  await page.getByRole('checkbox', { name: 'Marvento Park' }).click();
  await captureWhenShown(page, 'Choose at least one park', 'tickets-no-park');
  await page.getByRole('checkbox', { name: 'Marvento Park' }).click();
  await page.getByRole('checkbox', { name: 'Circuito' }).click();
  await selectDate(page, await getServerDate(page, 6));
  await getButton(page, 'Increase: Adult').click();
  await getButton(page, 'Increase: Child').click({ clickCount: 2 });
  await captureScreen(page, 'tickets-selection');
  await getButton(page, 'Compare').click();
  await captureWhenShown(page, 'Thrill rides', 'tickets-comparison');
  await getButton(page, 'Done').click();
  await getButton(page, 'Continue').click();
  await captureWhenShown(page, 'Secure payment', 'tickets-checkout');

  const popup = await openPaymentPage(page);
  await captureWhenShown(page, 'Finish your payment', 'tickets-paying');
  await popup.close();
  await captureWhenShown(page, /^Checking your payment/, 'tickets-checking');
  await captureWhenShown(page, 'Still checking', 'tickets-still-checking');
  await payWithCard(page, TEST_CARDS.declined, getButton(page, 'Continue payment'));
  await captureWhenShown(page, 'Your card was declined', 'tickets-failed');
  await payWithCard(page, TEST_CARDS.approved, getButton(page, 'Retry payment'));
  await captureWhenShown(page, 'Payment confirmed', 'tickets-paid');

  await getButton(page, 'Cancel and refund').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tickets-order-details');
  await getButton(page, 'Cancel and refund').click();
  await captureWhenShown(page, 'Cancel this booking?', 'tickets-cancel');
  await getButton(page, 'Yes, cancel and refund').click();
  await captureWhenShown(page, 'Cancelled and refunded', 'tickets-refunded');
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
  await captureWhenShown(page, 'The price has changed', 'tickets-price-changed');

  for (const dayCount of [1, 2, 3]) await createOrder(page, headers, { dayCount });
  await getButton(page, /^Pay /).click();
  await captureWhenShown(page, 'three payments pending', 'tickets-too-many-pending');
  await setOffline(page, true);
  await captureWhenShown(page, 'Connect to the internet', 'tickets-checkout-offline');
  await page.goto('/tickets');
  await captureWhenShown(page, 'need a connection', 'tickets-offline');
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
  await captureWhenShown(page, 'Continue payment', 'bookings-upcoming');
  await page.goto('/orders/unknown');
  await captureWhenShown(page, "We can't find this booking", 'bookings-not-found');
  await page.goto(`/orders/${order.id}`);
  await captureWhenShown(page, 'Ticket 1 of 2', 'tickets-wallet');

  await waitUntilStored(page, 'bookings', order.id);
  await setOffline(page, true);
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'tickets-wallet-offline-dark');
  await setOffline(page, false);
  await page.request.post(`${API_URL}/auth/sign-out`, { headers });
  await page.goto('/bookings');
  await captureWhenShown(page, 'Sign in again', 'bookings-session-expired-dark');
});

test('Loading and failed bookings', async ({ page }) => {
  await startSignedIn(page);
  await page.route(`${API_URL}/orders`, () => undefined);
  await page.goto('/bookings');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen(page, 'bookings-loading');
  await captureWhenShown(page, 'taking too long', 'bookings-error');
});
