import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { completeSignIn, startSignedIn, waitForMail } from './support/auth';
import { API_URL } from './support/environment';
import { openPaymentPage, payWithCard, submitCard, TEST_CARDS } from './support/payment';
import { expect, setOffline, test, waitUntilStored } from './support/phone';
import { chooseTwoAdultTickets, createOrder, decodeQrCode, listOrders } from './support/tickets';

const getQrCodes = (page: Page) => page.getByRole('img', { name: /^QR code/ });
const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function openCheckout(page: Page) {
  const session = await startSignedIn(page);
  await page.goto('/tickets');
  await chooseTwoAdultTickets(page);
  return session;
}

/** Buys two tickets and leaves them on display. */
async function buyTickets(page: Page) {
  const session = await openCheckout(page);
  await payWithCard(page);
  await expect(getQrCodes(page)).toHaveCount(2);
  const [order] = await listOrders(page, session.headers);
  return { ...session, order: order!, codes: order!.tickets.map((ticket) => ticket.code) };
}

test('check 7: two adult tickets are paid and shown as QR codes in My bookings', async ({
  page,
}) => {
  const { order, email } = await buyTickets(page);

  await getButton(page, 'Back').click();
  await getButton(page, /Marvento Park.*2 adults.*Paid/).click();

  await expect(getQrCodes(page)).toHaveCount(2);
  expect(order.status).toBe('paid');
  await waitForMail(email, /tickets/i);
});

test('check 8: a declined card fails the order and offers a retry, which can succeed', async ({
  page,
}) => {
  const { headers } = await openCheckout(page);

  await payWithCard(page, TEST_CARDS.declined);

  await expect(page.getByRole('heading', { name: 'Payment failed' })).toBeVisible();
  await expect(getQrCodes(page)).toHaveCount(0);
  expect(await listOrders(page, headers)).toMatchObject([{ status: 'failed', tickets: [] }]);

  await payWithCard(page, TEST_CARDS.approved, getButton(page, 'Retry payment'));

  await expect(getQrCodes(page)).toHaveCount(2);
  expect(await listOrders(page, headers)).toMatchObject([{ status: 'paid' }]);
});

test("check 11: in airplane mode, checkout says You're offline until the network is back", async ({
  page,
}) => {
  await openCheckout(page);

  await setOffline(page, true);
  await expect(page.getByText("You're offlineConnect to the internet to pay.")).toBeVisible();
  await expect(getButton(page, /^Pay /)).toBeDisabled();

  await setOffline(page, false);
  await expect(getButton(page, /^Pay /)).toBeEnabled();
});

test('each QR code decodes to its ticket, from a cold start in airplane mode and dark mode', async ({
  page,
}) => {
  const { codes } = await buyTickets(page);
  await waitUntilStored(page, 'bookings', codes[0]!);
  await setOffline(page, true);
  await page.emulateMedia({ colorScheme: 'dark' });

  await page.goto('/');
  await page.getByTestId('next-booking').click();
  const firstCode = decodeQrCode(await getQrCodes(page).first().screenshot());
  await getButton(page, 'Next ticket').click();
  await expect(page.getByText('Ticket 2 of 2')).toBeVisible();
  const secondCode = decodeQrCode(await getQrCodes(page).last().screenshot());

  expect([firstCode, secondCode]).toEqual(codes);
});

test('the shared picture is the QR code of the ticket on display', async ({ page }) => {
  const { codes } = await buyTickets(page);
  await getButton(page, 'Next ticket').click();
  await expect(page.getByText('Ticket 2 of 2')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share this ticket').click(),
  ]);

  expect(decodeQrCode(await readFile(await download.path()))).toBe(codes[1]);
});

test('tickets still open after the server has ended the session', async ({ page }) => {
  const { codes, headers } = await buyTickets(page);
  await waitUntilStored(page, 'bookings', codes[0]!);
  await page.request.post(`${API_URL}/auth/sign-out`, { headers, failOnStatusCode: true });

  await page.reload();

  await expect(page.getByText('Sign in again to update them').last()).toBeVisible();
  await expect(getQrCodes(page)).toHaveCount(2);
});

test('cancelling paid tickets refunds them and removes the QR codes', async ({ page }) => {
  const { headers, order } = await buyTickets(page);

  await getButton(page, 'Cancel and refund').click();
  await getButton(page, 'Yes, cancel and refund').click();

  await expect(page.getByRole('heading', { name: 'Cancelled and refunded' })).toBeVisible();
  await expect(getQrCodes(page)).toHaveCount(0);
  expect(await listOrders(page, headers)).toMatchObject([
    { status: 'refunded', refundedCents: order.totalCents },
  ]);
});

test('a visitor signs in at checkout, leaves the payment page and continues later', async ({
  page,
}) => {
  await page.goto('/tickets');
  await chooseTwoAdultTickets(page);
  await getButton(page, /^Pay /).click();
  const [popup] = await Promise.all([page.waitForEvent('popup'), completeSignIn(page)]);
  await popup.close();

  await page.goto('/bookings');
  await submitCard(await openPaymentPage(page, getButton(page, 'Continue payment')));

  await expect(getQrCodes(page)).toHaveCount(2);
});

test('the return link opens the paid order on a cold start', async ({ page, context }) => {
  const { headers } = await startSignedIn(page);
  const order = await createOrder(page, headers);
  const paymentPage = await context.newPage();
  await paymentPage.goto(order.paymentUrl!);
  await submitCard(paymentPage);

  await page.goto(`/payment-result?kind=tickets&id=${order.id}`);

  await expect(getQrCodes(page)).toHaveCount(2);
});
