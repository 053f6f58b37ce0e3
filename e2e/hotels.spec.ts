import type { Page } from '@playwright/test';

import { startSignedIn, waitForMail } from './support/auth';
import { chooseStayDates, countDaysToSoldOutNight } from './support/hotels';
import { payWithCard, TEST_CARDS } from './support/payment';
import { expect, setOffline, test, waitUntilStored } from './support/phone';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

async function openCheckout(page: Page) {
  const session = await startSignedIn(page);
  await chooseStayDates(page, 5, 7);
  await getButton(page, 'Search rooms').click();
  await getButton(page, 'Choose room').first().click();
  return session;
}

async function payForStay(page: Page, cardNumber = TEST_CARDS.approved) {
  const session = await openCheckout(page);
  await page.getByLabel('Name on the booking').fill('Ana Puig');
  await payWithCard(page, cardNumber);
  return session;
}

test('check 12: a check-out before the check-in shows an error and blocks the search', async ({
  page,
}) => {
  await chooseStayDates(page, 5, 3);

  await expect(page.getByText('Check-out must be after check-in.')).toBeVisible();
  await expect(getButton(page, 'Search rooms')).toBeDisabled();
});

test('a paid stay is confirmed by mail and opens offline', async ({ page }) => {
  const { email } = await payForStay(page);
  await expect(page.getByRole('heading', { name: 'Your room is booked' })).toBeVisible();
  await waitForMail(email, /Your stay is confirmed/);
  await waitUntilStored(page, 'bookings', 'confirmed');

  await setOffline(page, true);
  await page.goto('/bookings');
  await getButton(page, /Hotel Laguna.*Confirmed/).click();

  await expect(page.getByText('Ana Puig')).toBeVisible();
});

test('a declined stay offers a retry', async ({ page }) => {
  await payForStay(page, TEST_CARDS.declined);

  await expect(getButton(page, 'Retry payment')).toBeEnabled();
});

test('a cancelled stay is refunded', async ({ page }) => {
  await payForStay(page);

  await getButton(page, 'Cancel and refund').click();
  await getButton(page, 'Yes, cancel and refund').click();

  await expect(page.getByRole('heading', { name: 'Cancelled and refunded' })).toBeVisible();
});

test('paying needs a guest name', async ({ page }) => {
  await openCheckout(page);

  await getButton(page, /^Pay /).click();

  await expect(page.getByText('Enter your name.')).toBeVisible();
});

test('a full hotel offers the others that have a room', async ({ page }) => {
  const dayCount = await countDaysToSoldOutNight(page);
  await chooseStayDates(page, dayCount, dayCount + 1);
  await getButton(page, 'Search rooms').click();

  await getButton(page, /Hotel Sierra Roja.*in total/).click();

  await expect(getButton(page, 'Choose room').first()).toBeVisible();
});
