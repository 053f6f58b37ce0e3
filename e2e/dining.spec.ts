import type { Page } from '@playwright/test';

import { completeSignIn, startSignedIn, waitForMail } from './support/auth';
import {
  chooseTable,
  createImminentBooking,
  createTableBooking,
  fillSmallRestaurant,
  getSlotStart,
  SMALL_RESTAURANT_ID,
} from './support/dining';
import { expect, setOffline, test, waitUntilStored } from './support/phone';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });
const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

async function bookLaBarcaForFour(page: Page, time: string) {
  await page.getByTestId('poi-row-la-barca').getByRole('button', { name: 'Book a table' }).click();
  await getButton(page, 'Increase: Guests').click();
  await getButton(page, 'Increase: Guests').click();
  await chooseTable(page, 1, time);
  await getButton(page, 'Confirm table').click();
}

test('check 9: a table for 4 is confirmed, and a second one that day is rejected', async ({
  page,
}) => {
  await startSignedIn(page);
  await page.goto('/dining');

  await bookLaBarcaForFour(page, '14:00');
  await expect(getHeading(page, 'Your table is booked')).toBeVisible();
  await getButton(page, 'Back').click();
  await bookLaBarcaForFour(page, '20:30');

  await expect(page.getByRole('alert')).toContainText('one table per restaurant per day');
  await getButton(page, 'View booking').click();
  await expect(getText(page, 'Confirmed')).toBeVisible();
  await expect(getText(page, /^14:00$/)).toBeVisible();
});

test('check 10: a table 1 hour away cannot be cancelled', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  const booking = await createImminentBooking(page, headers);

  await page.goto(`/table-bookings/${booking.id}`);

  await expect(getText(page, 'Tables can be cancelled until 2 hours before')).toBeVisible();
  await expect(getButton(page, 'Cancel booking')).toHaveCount(0);
});

test('a cancelled table can be booked again', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  const booking = await createTableBooking(page, headers);
  await page.goto(`/table-bookings/${booking.id}`);

  await getButton(page, 'Cancel booking').click();
  await getButton(page, 'Yes, cancel').click();
  await expect(getHeading(page, 'Table cancelled')).toBeVisible();
  await getButton(page, 'Book again').click();
  await chooseTable(page, 1, '14:00');
  await getButton(page, 'Confirm table').click();

  await expect(getHeading(page, 'Your table is booked')).toBeVisible();
});

test('a slot taken meanwhile is explained, and the slots are refreshed', async ({ page }) => {
  await startSignedIn(page);
  await page.goto(`/dining/${SMALL_RESTAURANT_ID}/book`);
  await chooseTable(page, 2, '13:00');
  await fillSmallRestaurant(page, await getSlotStart(page, 2, '13:00'));

  await getButton(page, 'Confirm table').click();

  await expect(page.getByRole('alert')).toContainText('That time has just been taken');
  await expect(page.getByRole('radio', { name: '13:00, fully booked' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: '14:15', exact: true })).toBeEnabled();
});

test('a visitor who signs in at the end gets the table, and a mail with a calendar file', async ({
  page,
}) => {
  await page.goto('/dining/terraza-luna/book');
  await chooseTable(page, 1, '00:00');
  await page.getByRole('textbox', { name: /^Notes/ }).fill('By the water');

  await getButton(page, 'Confirm table').click();
  const email = await completeSignIn(page);

  await expect(getHeading(page, 'Your table is booked')).toBeVisible();
  const mail = await waitForMail(email, /^Your table is booked/);
  expect(mail.text).toMatch(/00:00[^]*By the water/);
  expect(mail.attachments?.[0]?.filename).toMatch(/\.ics$/);
});

test('a table opens from Home without a network', async ({ page }) => {
  const { headers } = await startSignedIn(page);
  const booking = await createTableBooking(page, headers);
  await page.goto('/');
  await waitUntilStored(page, 'bookings', booking.id);
  await waitUntilStored(page, 'catalogue', 'la-barca');
  await setOffline(page, true);

  await page.reload();
  await getButton(page, /La Barca.*14:00.*Table for 4/).click();

  await expect(getText(page, booking.reference)).toBeVisible();
});
